from typing import Annotated
from uuid import UUID

from pydantic import Field

from saltbush.errors import ErrorBody
from saltbush.plans.document import Plan
from saltbush.schemas import ApiModel, Instant, QueryModel

# JavaScript's largest safe integer, which also leaves room to increment in a bigint.
Counter = Annotated[int, Field(ge=0, le=2**53 - 1)]


class AcceptedWrite(ApiModel):
    mutation_id: UUID
    local_edit_count: int


class PlanRecord(ApiModel):
    """`plan` is null in a purged or empty tombstone.

    `acceptedWrites` holds the last accepted write of each of the latest ten sessions.
    """

    id: UUID
    version: int
    mutation_id: UUID
    accepted_writes: list[AcceptedWrite]
    deleted_at: Instant | None
    plan: Plan | None


class PlanChanges(ApiModel):
    records: list[PlanRecord]
    cursor: int
    has_more: bool


class VersionConflictBody(ErrorBody):
    current_record: PlanRecord


class PlanPath(ApiModel):
    id: UUID


class PullQuery(QueryModel):
    since: Counter = 0


class PlanWrite(ApiModel):
    base_version: Counter
    mutation_id: UUID
    local_edit_count: Counter


class PutPlanRequest(PlanWrite):
    plan: Plan


class DeletePlanQuery(PlanWrite, QueryModel):
    pass
