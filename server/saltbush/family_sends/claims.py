"""The worker's updates to a send. Each is one conditional UPDATE, so workers can race safely.

Claims are timed by the database's clock, which all workers share.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Update, and_, func, or_, update
from sqlalchemy.orm import undefer

from saltbush.database import db
from saltbush.family_sends.models import FailureReason, FamilySendRow, SendResult

# Longer than an SMTP conversation in which every command takes the default timeout.
CLAIM_DURATION = timedelta(minutes=2)
# Longer than the longest retry delay, so that a waiting retry does not count as a lost task.
STALE_AFTER = timedelta(seconds=45)

IS_CLAIMABLE = and_(
    FamilySendRow.result == SendResult.QUEUED,
    or_(FamilySendRow.claim_expires_at.is_(None), FamilySendRow.claim_expires_at < func.now()),
)


def claim_send(send_id: UUID) -> FamilySendRow | None:
    """Start an attempt. Returns None if the send is finished, deleted or held by another worker."""
    return db.session.scalar(
        update(FamilySendRow)
        .where(FamilySendRow.id == send_id, IS_CLAIMABLE)
        .values(
            claim_expires_at=func.now() + CLAIM_DURATION,
            attempt_count=FamilySendRow.attempt_count + 1,
        )
        .returning(FamilySendRow)
        .options(undefer(FamilySendRow.plan_snapshot))
    )


def record_sent(send: FamilySendRow) -> None:
    """Applies even after the claim has expired, because the SMTP server has accepted the email."""
    db.session.execute(
        update(FamilySendRow)
        .where(FamilySendRow.id == send.id)
        .values(
            result=SendResult.SENT, failure_reason=None, sent_at=func.now(), claim_expires_at=None
        )
    )


def record_failure(send: FamilySendRow, reason: FailureReason) -> None:
    db.session.execute(_build_release(send).values(result=SendResult.FAILED, failure_reason=reason))


def release_for_retry(send: FamilySendRow) -> None:
    db.session.execute(_build_release(send).values(enqueued_at=func.now()))


def mark_stale_sends_enqueued() -> Sequence[UUID]:
    """Return the Queued sends whose task was lost, and mark them as queued just now."""
    return db.session.scalars(
        update(FamilySendRow)
        .where(IS_CLAIMABLE, FamilySendRow.enqueued_at < func.now() - STALE_AFTER)
        .values(enqueued_at=func.now())
        .returning(FamilySendRow.id)
    ).all()


def _build_release(send: FamilySendRow) -> Update:
    """Matches no row if another worker has taken over the claim."""
    return (
        update(FamilySendRow)
        .where(FamilySendRow.id == send.id, FamilySendRow.claim_expires_at == send.claim_expires_at)
        .values(claim_expires_at=None)
    )
