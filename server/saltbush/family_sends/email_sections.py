"""The plan as headed lists of rows, which the HTML and the text template both render."""

from dataclasses import dataclass
from typing import Literal

from saltbush.family_sends.phone_links import build_phone_url
from saltbush.plans.document import (
    Assessment,
    Contact,
    Decision,
    Household,
    Plan,
    PlanStatus,
    Property,
)
from saltbush.plans.rules import get_named_destinations, is_eligible_to_defend
from saltbush.reference import LABELS, NOTICES, STATES, AustralianState

RowStyle = Literal["lead", "strong", "body", "note"]


@dataclass(frozen=True)
class Row:
    text: str
    style: RowStyle = "body"
    # A list number or a checkbox.
    marker: str | None = None
    # A second line, which is a link if it has a URL.
    detail: str | None = None
    detail_url: str | None = None


@dataclass(frozen=True)
class Section:
    heading: str
    rows: list[Row]
    tone: Literal["plain", "accent", "info"] = "plain"


def build_sections(plan: Plan, state: AustralianState | None) -> list[Section]:
    """What is needed on the day comes first. `state` selects the official warnings site."""
    trigger, decision = plan.trigger, _get_effective_decision(plan)
    trigger_heading = "We leave early when" if decision is Decision.LEAVE_EARLY else "We leave when"
    kit_rows = [
        _build_checkbox_row(item.label, item.packed)
        for item in trigger.kit_items
        if item.label.strip()
    ]
    return [
        Section("Our decision", _build_decision_rows(decision, plan.status), "accent"),
        Section(trigger_heading, _build_rows("lead", trigger.leave_when)),
        Section("Places to go", _build_destination_rows(plan)),
        Section("How we leave", _build_rows("body", trigger.transport_plan)),
        Section("Who to call", _build_contact_rows(plan.contacts)),
        Section("If it’s too late to leave", _build_rows("body", trigger.backup_shelter)),
        Section("For warnings, use the official site", _build_warnings_rows(state), "info"),
        Section("Emergency kit", kit_rows),
        Section("Household", _build_household_rows(plan)),
        Section("Property", _build_property_rows(plan.property)),
        Section("How prepared we are", _build_assessment_rows(plan.assessment)),
    ]


def _get_effective_decision(plan: Plan) -> Decision:
    """A stored plan may predate a stricter eligibility rule."""
    is_unsafe = plan.decision is Decision.STAY_AND_DEFEND and not is_eligible_to_defend(plan)
    return Decision.UNDECIDED if is_unsafe else plan.decision


def _join_parts(*parts: str | None, separator: str = " · ") -> str:
    return separator.join(part for part in parts if part and part.strip())


def _format_count(count: int | None, singular: str, plural: str) -> str | None:
    return f"{count} {singular if count == 1 else plural}" if count else None


def _build_rows(style: RowStyle, *texts: str | None) -> list[Row]:
    return [Row(text, style) for text in texts if text and text.strip()]


def _build_checkbox_row(text: str, is_checked: bool) -> Row:
    return Row(text, marker="✓" if is_checked else "☐")


def _build_phone_row(name: str, phone: str) -> Row:
    return Row(name, "strong", detail=phone, detail_url=build_phone_url(phone))


def _build_decision_rows(decision: Decision, status: PlanStatus) -> list[Row]:
    cautions = NOTICES.defend_cautions if decision is Decision.STAY_AND_DEFEND else []
    return [
        Row(LABELS.decision[decision], "lead"),
        *_build_rows("strong", *cautions),
        *_build_rows("body", NOTICES.unconfirmed_plan.get(status)),
    ]


def _build_destination_rows(plan: Plan) -> list[Row]:
    destinations = sorted(get_named_destinations(plan), key=lambda destination: destination.order)
    return [
        Row(destination.name, "strong", marker=f"{number}.", detail=destination.route)
        for number, destination in enumerate(destinations, start=1)
    ]


def _build_contact_rows(contacts: list[Contact]) -> list[Row]:
    contact_rows = [
        _build_phone_row(_join_parts(contact.name, contact.role) or "Contact", contact.phone)
        for contact in contacts
        if _join_parts(contact.name, contact.phone)
    ]
    return [_build_phone_row("In an emergency", NOTICES.emergency_number), *contact_rows]


def _build_warnings_rows(state: AustralianState | None) -> list[Row]:
    closing_row = Row(f"Listen to ABC local radio. {NOTICES.check_rating}")
    if state is None:
        return [Row("Use your state’s official warnings site.", "strong"), closing_row]
    site, phone_line = STATES[state].warnings_site, STATES[state].information_line
    site_row = Row(site.name, "strong", detail=site.url, detail_url=site.url)
    phone_rows = [_build_phone_row(phone_line.name, phone_line.phone)] if phone_line else []
    return [site_row, *phone_rows, closing_row]


def _describe_household(household: Household) -> str:
    return _join_parts(
        _format_count(household.people, "person", "people"),
        _format_count(household.special_needs, "needs extra help", "need extra help"),
        _format_count(household.pets, "pet", "pets"),
        "Livestock" if household.livestock else None,
    )


def _build_household_rows(plan: Plan) -> list[Row]:
    household = plan.household
    return [
        *_build_rows("strong", _describe_household(household)),
        *_build_rows(
            "body",
            plan.scenario and f"Scenario: {LABELS.scenario[plan.scenario]}",
            household.animal_plan and f"Animals: {household.animal_plan}",
            household.notes,
        ),
    ]


def _build_property_rows(plan_property: Property) -> list[Row]:
    town = _join_parts(plan_property.locality, plan_property.state, separator=" ")
    distance = plan_property.bush_distance
    setting = _join_parts(
        plan_property.type and LABELS.property_type[plan_property.type],
        distance and f"{LABELS.bush_distance[distance]} from bush, scrub or grassland",
    )
    return [
        *_build_rows("strong", plan_property.label),
        *_build_rows("body", _join_parts(plan_property.address, town, separator=", "), setting),
    ]


def _build_assessment_rows(assessment: Assessment) -> list[Row]:
    mobility = {
        True: "Everyone can move quickly without help.",
        False: "Someone needs help to move quickly.",
        None: None,
    }[assessment.mobility_ok]
    defender = {
        True: "Someone is fit and trained to defend.",
        False: "No one is fit and trained to defend.",
        None: None,
    }[assessment.trained_defender]
    prep_item_rows = [
        _build_checkbox_row(label.title, answer)
        for label, answer in zip(LABELS.prep_items, assessment.prep_items, strict=True)
        if answer is not None
    ]
    return [*_build_rows("body", mobility, defender), *prep_item_rows]
