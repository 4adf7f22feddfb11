"""The server's side of the sync protocol."""

from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from saltbush.auth.authentication import CurrentSession
from saltbush.auth.errors import AccountDeletedError
from saltbush.errors import NotFoundError
from saltbush.plans import queries
from saltbush.plans.document import Plan
from saltbush.plans.errors import PlanLimitReachedError, VersionConflictError
from saltbush.plans.models import SessionWrite
from saltbush.plans.records import StoredPlan, serialize_record
from saltbush.plans.rules import check_plan_state
from saltbush.plans.schemas import PlanWrite, PutPlanRequest
from saltbush.reference import LIMITS

PAGE_SIZE = 100
MAX_ACCEPTED_WRITES = 10


class ChangePage(NamedTuple):
    plans: list[StoredPlan]
    cursor: int
    has_more: bool


def get_live_plan(owner_id: UUID, plan_id: UUID) -> Plan:
    stored = queries.find_plan(owner_id, plan_id)
    if stored is None or stored.deleted_at is not None or stored.document is None:
        raise NotFoundError("We couldn’t find that plan in your account.")
    return Plan.model_validate_json(stored.document)


def get_changes(session: CurrentSession, since: int) -> ChangePage:
    if since == session.change_sequence:
        return ChangePage([], since, has_more=False)
    if since > session.change_sequence:
        # The database was restored from a backup that is older than the cursor.
        since = 0
    plans = queries.list_changed_plans(session.user_id, since, PAGE_SIZE + 1)
    page = plans[:PAGE_SIZE]
    cursor = page[-1].change_sequence if page else since
    return ChangePage(page, cursor, has_more=len(plans) > PAGE_SIZE)


def put_plan(session: CurrentSession, plan_id: UUID, request: PutPlanRequest) -> StoredPlan:
    """Create, replace or restore a plan."""
    check_plan_state(request.plan)
    previous, successor = _begin_write(session, plan_id, request)
    is_new_live_plan = previous is None or previous.deleted_at is not None
    if is_new_live_plan and queries.count_live_plans(session.user_id) >= LIMITS.count.plans:
        raise PlanLimitReachedError
    plan = successor._replace(deleted_at=None, document=request.plan.model_dump_json())
    queries.save_plan(session.user_id, plan)
    return plan


def delete_plan(session: CurrentSession, plan_id: UUID, request: PlanWrite) -> StoredPlan:
    """An unknown id gets an empty tombstone, so that a delayed create cannot revive it."""
    _, successor = _begin_write(session, plan_id, request)
    plan = successor._replace(deleted_at=successor.deleted_at or datetime.now(UTC))
    queries.save_plan(session.user_id, plan)
    return plan


def _begin_write(
    session: CurrentSession, plan_id: UUID, write: PlanWrite
) -> tuple[StoredPlan | None, StoredPlan]:
    """Take the user's lock and check the version.

    Returns the stored plan, and its next version with the content unchanged. The lock makes
    writes commit in the order of their sequence numbers, so a cursor never skips one.
    """
    change_sequence = queries.increment_change_sequence(session.user_id)
    if change_sequence is None:
        raise AccountDeletedError
    previous = queries.find_plan(session.user_id, plan_id)
    if previous is not None and previous.version > write.base_version:
        raise VersionConflictError(serialize_record(previous))
    return previous, StoredPlan(
        id=plan_id,
        version=write.base_version + 1,
        change_sequence=change_sequence,
        mutation_id=write.mutation_id,
        accepted_writes=_record_write(previous.accepted_writes if previous else [], session, write),
        deleted_at=previous.deleted_at if previous else None,
        document=previous.document if previous else None,
    )


def _record_write(
    accepted_writes: list[SessionWrite], session: CurrentSession, write: PlanWrite
) -> list[SessionWrite]:
    latest = SessionWrite(
        session_id=str(session.id),
        mutation_id=str(write.mutation_id),
        local_edit_count=write.local_edit_count,
    )
    others = [other for other in accepted_writes if other["session_id"] != latest["session_id"]]
    return [*others, latest][-MAX_ACCEPTED_WRITES:]
