import logging
from collections.abc import Iterable
from uuid import UUID

from celery import shared_task

from saltbush.accounts.models import UserRow
from saltbush.accounts.service import get_user
from saltbush.database import db
from saltbush.events import Event, publish_event
from saltbush.family_sends import claims
from saltbush.family_sends.email_message import build_plan_email
from saltbush.family_sends.models import FailureReason, FamilySendRow
from saltbush.mail import MailError, PermanentMailError, send_email
from saltbush.task_queue import enqueue_task

logger = logging.getLogger(__name__)

RETRY_DELAYS_SECONDS = (5, 15, 30)
MAX_ATTEMPTS = len(RETRY_DELAYS_SECONDS) + 1


def enqueue_deliveries(send_ids: Iterable[UUID]) -> None:
    """Call it after the commit. If Redis is down, `requeue_stale_sends` queues them later."""
    for send_id in send_ids:
        if not enqueue_task(deliver_send, str(send_id)):
            return


@shared_task
def deliver_send(send_id: str) -> None:
    """Make one delivery attempt. Safe to run any number of times, also concurrently."""
    send = claims.claim_send(UUID(send_id))
    if send is None:
        return
    sender = get_user(send.owner_id)
    # Publishes the claim, and holds no connection or lock during the SMTP conversation.
    db.session.commit()

    if send.attempt_count > MAX_ATTEMPTS:
        # The earlier attempts crashed without recording a result.
        claims.record_failure(send, FailureReason.UNAVAILABLE)
        db.session.commit()
    else:
        _attempt_delivery(send, sender)
    publish_event(Event.SENDS_CHANGED, send.owner_id)


@shared_task
def requeue_stale_sends() -> None:
    """Replace the tasks that a worker crash or a Redis outage has lost."""
    send_ids = claims.mark_stale_sends_enqueued()
    db.session.commit()
    enqueue_deliveries(send_ids)


def _attempt_delivery(send: FamilySendRow, sender: UserRow) -> None:
    try:
        send_email(build_plan_email(send, sender))
    except MailError as error:
        logger.warning("Attempt %d of send %s failed: %s", send.attempt_count, send.id, error)
        _handle_mail_error(send, error)
    else:
        claims.record_sent(send)
        db.session.commit()


def _handle_mail_error(send: FamilySendRow, error: MailError) -> None:
    is_permanent = isinstance(error, PermanentMailError)
    if is_permanent or send.attempt_count == MAX_ATTEMPTS:
        reason = FailureReason.REFUSED if is_permanent else FailureReason.UNAVAILABLE
        claims.record_failure(send, reason)
        db.session.commit()
        return
    claims.release_for_retry(send)
    db.session.commit()
    delay_seconds = RETRY_DELAYS_SECONDS[send.attempt_count - 1]
    enqueue_task(deliver_send, str(send.id), delay_seconds=delay_seconds)
