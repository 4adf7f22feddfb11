"""Request bodies for tests."""

import json
from pathlib import Path
from typing import Any
from uuid import uuid4

READY_PLAN_JSON = (Path(__file__).parent / "ready_plan.json").read_text(encoding="utf-8")


def build_plan(**overrides: object) -> dict[str, Any]:
    """Return a Ready leave-early plan. A dict in `overrides` is merged into that section."""
    plan: dict[str, Any] = json.loads(READY_PLAN_JSON)
    for key, value in overrides.items():
        plan[key] = {**plan[key], **value} if isinstance(value, dict) else value
    return plan


def build_write(base_version: int = 0, **overrides: object) -> dict[str, Any]:
    return {
        "baseVersion": base_version,
        "mutationId": str(uuid4()),
        "localEditCount": 1,
        **overrides,
    }


def build_empty_draft() -> dict[str, Any]:
    """Return a Draft in which no question is answered."""
    plan = build_plan()
    return build_plan(
        name="",
        scenario=None,
        status="Draft",
        decision="Undecided",
        property=dict.fromkeys(plan["property"]),
        household=dict.fromkeys(plan["household"]),
        assessment={**dict.fromkeys(plan["assessment"]), "prepItems": [None] * 8},
        trigger={**dict.fromkeys(plan["trigger"]), "kitItems": []},
        destinations=[],
        contacts=[],
    )
