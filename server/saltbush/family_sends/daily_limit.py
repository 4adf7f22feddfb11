"""Limits how much email one account can cause, so that Saltbush is of no use to a spammer."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import any_, select

from saltbush.database import db
from saltbush.errors import RateLimitedError
from saltbush.family_sends.models import FamilySendRow

DAILY_EMAIL_LIMIT = 50
WINDOW = timedelta(hours=24)


def check_daily_limit(owner_id: UUID, email_count: int) -> None:
    """Raise unless `email_count` more emails fit. The caller must hold the user's row lock."""
    window_start = datetime.now(UTC) - WINDOW
    request_times = _list_request_times(owner_id, window_start)
    remaining_count = DAILY_EMAIL_LIMIT - len(request_times)
    if email_count <= remaining_count:
        return
    last_blocking_time = request_times[email_count - remaining_count - 1]
    remainder = f"{remaining_count} left" if remaining_count > 0 else "none left"
    raise RateLimitedError(
        last_blocking_time - window_start,
        f"You can send {DAILY_EMAIL_LIMIT} emails in 24 hours, and you have {remainder}. "
        "Nothing was sent. You can still share the PDF.",
    )


def _list_request_times(owner_id: UUID, window_start: datetime) -> list[datetime]:
    time_lists = db.session.scalars(
        select(FamilySendRow.request_times).where(
            FamilySendRow.owner_id == owner_id, any_(FamilySendRow.request_times) > window_start
        )
    )
    return sorted(time for times in time_lists for time in times if time > window_start)
