from datetime import UTC, datetime, timedelta

from celery import shared_task
from sqlalchemy import update

from saltbush.database import db
from saltbush.plans.models import PlanRow
from saltbush.plans.signals import plans_purged
from saltbush.reference import LIMITS


@shared_task
def purge_deleted_plans() -> None:
    """Erase the content of long-deleted plans. Tombstones stay, as a phone can be away a year."""
    cutoff = datetime.now(UTC) - timedelta(days=LIMITS.deleted_plan_retention_days)
    db.session.execute(
        update(PlanRow)
        .where(PlanRow.deleted_at < cutoff, PlanRow.document.is_not(None))
        .values(document=None)
    )
    plans_purged.send()
    db.session.commit()
