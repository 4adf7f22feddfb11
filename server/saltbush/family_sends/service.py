"""Creates, lists and retries sends. The user's row lock serialises the writes."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, delete, select

from saltbush.accounts.service import get_user
from saltbush.database import db
from saltbush.errors import NotFoundError, ValidationFailedError
from saltbush.family_sends.content_hash import hash_plan_content
from saltbush.family_sends.daily_limit import check_daily_limit
from saltbush.family_sends.models import FamilySendRow, SendResult
from saltbush.family_sends.schemas import FamilySend, Recipient, SendPlanRequest
from saltbush.plans.document import Plan
from saltbush.plans.models import PlanRow
from saltbush.plans.service import get_live_plan

MAX_LISTED_SENDS = 200
MAX_LISTED_RECIPIENTS = 20
NEWEST_FIRST = (FamilySendRow.created_at.desc(), FamilySendRow.recipient_index)


def create_sends(owner_id: UUID, plan_id: UUID, request: SendPlanRequest) -> list[FamilySend]:
    """Store a Queued send for each distinct address. A repeated request gets its first sends."""
    get_user(owner_id, for_update=True)
    plan = get_live_plan(owner_id, plan_id)
    same_request = FamilySendRow.request_id == request.request_id
    rows = db.session.scalars(_select_sends(owner_id, plan_id).where(same_request)).all()
    if not rows:
        rows = _insert_sends(owner_id, plan_id, plan, request)
    return _build_sends(rows, plan)


def list_sends(owner_id: UUID, plan_id: UUID) -> list[FamilySend]:
    plan = get_live_plan(owner_id, plan_id)
    rows = db.session.scalars(_select_sends(owner_id, plan_id).limit(MAX_LISTED_SENDS))
    return _build_sends(rows, plan)


def retry_send(owner_id: UUID, send_id: UUID) -> FamilySend:
    """Queue a Failed send again. It takes the current plan, as an older one may be unsafe."""
    get_user(owner_id, for_update=True)
    row = db.session.get(FamilySendRow, send_id)
    if row is None or row.owner_id != owner_id:
        raise NotFoundError("We couldn’t find that email.")
    plan = get_live_plan(owner_id, row.plan_id)
    if row.result is not SendResult.FAILED:
        raise ValidationFailedError("That email is already sent or on its way.")
    check_daily_limit(owner_id, 1)
    _mark_queued([row], plan, datetime.now(UTC))
    return _build_sends([row], plan)[0]


def list_recipients(owner_id: UUID) -> list[Recipient]:
    """The people who have received any of the user's plans, most recent first."""
    rows = db.session.execute(
        select(FamilySendRow.recipient_name, FamilySendRow.recipient_email)
        .where(FamilySendRow.owner_id == owner_id, FamilySendRow.result == SendResult.SENT)
        .order_by(*NEWEST_FIRST)
        .limit(MAX_LISTED_SENDS)
    )
    recipients = (Recipient.model_construct(name=name, email=email) for name, email in rows)
    return _remove_duplicates(recipients)[:MAX_LISTED_RECIPIENTS]


def delete_sends_of_purged_plans(_sender: object) -> None:
    db.session.execute(
        delete(FamilySendRow).where(
            FamilySendRow.owner_id == PlanRow.owner_id,
            FamilySendRow.plan_id == PlanRow.id,
            PlanRow.document.is_(None),
        )
    )


def _select_sends(owner_id: UUID, plan_id: UUID) -> Select[FamilySendRow]:
    return (
        select(FamilySendRow)
        .where(FamilySendRow.owner_id == owner_id, FamilySendRow.plan_id == plan_id)
        .order_by(*NEWEST_FIRST)
    )


def _remove_duplicates(recipients: Iterable[Recipient]) -> list[Recipient]:
    first_by_email: dict[str, Recipient] = {}
    for recipient in recipients:
        first_by_email.setdefault(recipient.email, recipient)
    return list(first_by_email.values())


def _insert_sends(
    owner_id: UUID, plan_id: UUID, plan: Plan, request: SendPlanRequest
) -> list[FamilySendRow]:
    recipients = _remove_duplicates(request.recipients)
    check_daily_limit(owner_id, len(recipients))
    now = datetime.now(UTC)
    rows = [
        FamilySendRow(
            owner_id=owner_id,
            plan_id=plan_id,
            request_id=request.request_id,
            recipient_index=index,
            recipient_name=recipient.name,
            recipient_email=recipient.email,
            created_at=now,
            request_times=[],
        )
        for index, recipient in enumerate(recipients)
    ]
    _mark_queued(rows, plan, now)
    db.session.add_all(rows)
    db.session.flush()
    return rows


def _mark_queued(rows: Sequence[FamilySendRow], plan: Plan, now: datetime) -> None:
    snapshot, content_hash = plan.model_dump_json(), hash_plan_content(plan)
    for row in rows:
        row.plan_snapshot = snapshot
        row.plan_content_hash = content_hash
        row.result = SendResult.QUEUED
        row.failure_reason = None
        row.request_times = [*row.request_times, now]
        row.enqueued_at = now
        row.attempt_count = 0


def _build_sends(rows: Iterable[FamilySendRow], current_plan: Plan) -> list[FamilySend]:
    current_hash = hash_plan_content(current_plan)
    return [
        FamilySend(
            id=row.id,
            plan_id=row.plan_id,
            recipient_name=row.recipient_name,
            recipient_email=row.recipient_email,
            result=row.result,
            failure_reason=row.failure_reason,
            created_at=row.created_at,
            sent_at=row.sent_at,
            is_outdated=row.plan_content_hash != current_hash,
        )
        for row in rows
    ]
