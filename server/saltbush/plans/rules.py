"""The two unsafe states that the server refuses. Every other plan rule lives in the app."""

from saltbush.errors import ValidationFailedError
from saltbush.plans.document import Decision, Destination, Plan, PlanStatus
from saltbush.reference import LIMITS


def is_eligible_to_defend(plan: Plan) -> bool:
    """An unanswered question, including any one property check, makes the household ineligible."""
    assessment = plan.assessment
    return (
        assessment.mobility_ok is True
        and assessment.trained_defender is True
        and None not in assessment.prep_items
        and assessment.prep_items.count(True) >= LIMITS.count.prep_items_to_defend
        and plan.household.special_needs == 0
    )


def get_named_destinations(plan: Plan) -> list[Destination]:
    return [destination for destination in plan.destinations if destination.name.strip()]


def check_plan_state(plan: Plan) -> None:
    if plan.decision is Decision.STAY_AND_DEFEND and not is_eligible_to_defend(plan):
        raise _create_refusal("plan.decision", "This household can’t choose to stay and defend.")
    if plan.status is PlanStatus.READY and plan.decision is Decision.UNDECIDED:
        raise _create_refusal("plan.decision", "A ready plan needs a decision.")
    if plan.status is PlanStatus.READY and not get_named_destinations(plan):
        raise _create_refusal("plan.destinations", "Add at least one place to go.")


def _create_refusal(field_path: str, message: str) -> ValidationFailedError:
    return ValidationFailedError(message, {field_path: message})
