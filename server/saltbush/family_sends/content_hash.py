from hashlib import sha256
from typing import Any

from saltbush.plans.document import Plan

# Changes to these fields do not make the family's copy out of date.
IGNORED_FIELDS: dict[str, Any] = {
    "current_step": True,
    "progress": True,
    "updated_at": True,
    "reviewed_at": True,
    "review_reasons": True,
    "conflict_source_plan_id": True,
    "trigger": {"kit_items": {"__all__": {"packed"}}},
    "destinations": {"__all__": {"id"}},
    "contacts": {"__all__": {"id"}},
}


def hash_plan_content(plan: Plan) -> str:
    return sha256(plan.model_dump_json(exclude=IGNORED_FIELDS).encode()).hexdigest()
