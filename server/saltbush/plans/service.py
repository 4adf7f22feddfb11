"""The server's side of the sync protocol."""

from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from saltbush.auth.authentication import CurrentSession
from saltbush.auth.errors import AccountDeletedError
from saltbush.database import db
from saltbush.errors import NotFoundError
from saltbush.plans import queries
from saltbush.plans.document import Plan
from saltbush.plans.errors import PlanLimitReachedError, VersionConflictError
from saltbush.plans.models import PlanRow, SessionWrite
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
    """Read in `db.session`, because the caller may hold a lock that sync writes are waiting for."""
    stored = db.session.get(PlanRow, (owner_id, plan_id))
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
    """Create, replace or restore a plan, and commit."""
    check_plan_state(request.plan)
    return _commit_write(session, plan_id, request, request.plan.model_dump_json())


def delete_plan(session: CurrentSession, plan_id: UUID, request: PlanWrite) -> StoredPlan:
    """Delete a plan, and commit. An unknown id gets a tombstone, which stops a delayed create."""
    return _commit_write(session, plan_id, request, document=None)


def _commit_write(
    session: CurrentSession, plan_id: UUID, write: PlanWrite, document: str | None
) -> StoredPlan:
    """Store `document`, or delete the plan if it is None.

    This is a compare-and-set on the user's sequence, which is read before the checks. If the
    sequence is unchanged at the save, no other write came between, so the checks still hold.
    """
    sequence: int | None = session.change_sequence
    while sequence is not None:
        previous = queries.find_plan(session.user_id, plan_id)
        if previous is not None and previous.version > write.base_version:
            raise VersionConflictError(serialize_record(previous))
        if document is not None and (previous is None or previous.deleted_at is not None):
            _check_plan_limit(session.user_id)
        plan = StoredPlan(
            id=plan_id,
            version=write.base_version + 1,
            change_sequence=sequence + 1,
            mutation_id=write.mutation_id,
            accepted_writes=_record_write(previous, session, write),
            deleted_at=None if document else _get_deletion_time(previous),
            document=document or (previous.document if previous else None),
        )
        if queries.save_plan_if_next(session.user_id, plan):
            return plan
        sequence = queries.find_change_sequence(session.user_id)
    raise AccountDeletedError


def _check_plan_limit(owner_id: UUID) -> None:
    if queries.count_live_plans(owner_id) >= LIMITS.count.plans:
        raise PlanLimitReachedError


def _get_deletion_time(previous: StoredPlan | None) -> datetime:
    """Deleting twice does not postpone the purge."""
    return previous.deleted_at if previous and previous.deleted_at else datetime.now(UTC)


def _record_write(
    previous: StoredPlan | None, session: CurrentSession, write: PlanWrite
) -> list[SessionWrite]:
    latest = SessionWrite(
        session_id=str(session.id),
        mutation_id=str(write.mutation_id),
        local_edit_count=write.local_edit_count,
    )
    earlier = previous.accepted_writes if previous else []
    others = [other for other in earlier if other["session_id"] != latest["session_id"]]
    return [*others, latest][-MAX_ACCEPTED_WRITES:]
