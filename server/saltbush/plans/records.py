"""Writes PlanRecord and PlanChanges as JSON around the stored documents.

A document was validated when it was stored. Parsing and serialising it again would be most of
the cost of a pull.
"""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json

from saltbush.plans.models import SessionWrite
from saltbush.schemas import format_instant


class StoredPlan(NamedTuple):
    id: UUID
    version: int
    change_sequence: int
    mutation_id: UUID
    accepted_writes: list[SessionWrite]
    deleted_at: datetime | None
    document: str | None


def serialize_record(plan: StoredPlan) -> str:
    envelope = {
        "id": plan.id,
        "version": plan.version,
        "mutationId": plan.mutation_id,
        "acceptedWrites": [
            {"mutationId": write["mutation_id"], "localEditCount": write["local_edit_count"]}
            for write in plan.accepted_writes
        ],
        "deletedAt": plan.deleted_at and format_instant(plan.deleted_at),
    }
    return _append_raw_member(envelope, "plan", plan.document or "null")


def serialize_changes(plans: list[StoredPlan], cursor: int, has_more: bool) -> str:
    records = ",".join(map(serialize_record, plans))
    return _append_raw_member({"cursor": cursor, "hasMore": has_more}, "records", f"[{records}]")


def _append_raw_member(members: object, key: str, value_json: str) -> str:
    return f'{to_json(members).decode().removesuffix("}")},"{key}":{value_json}}}'
