"""Typed access to content/reference, the data that the app and the server share."""

from enum import StrEnum
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel

CONTENT_DIRECTORY = Path(__file__).resolve().parent.parent / "content"

T = TypeVar("T")


class AustralianState(StrEnum):
    ACT = "ACT"
    NSW = "NSW"
    NT = "NT"
    QLD = "QLD"
    SA = "SA"
    TAS = "TAS"
    VIC = "VIC"
    WA = "WA"


class Region(StrEnum):
    ACT = "ACT"
    NSW = "NSW"
    NT_NORTH = "NT-North"
    NT_CENTRAL = "NT-Central"
    QLD = "QLD"
    SA = "SA"
    TAS = "TAS"
    VIC = "VIC"
    WA_NORTH = "WA-North"
    WA_SOUTH = "WA-South"


class ReferenceModel(BaseModel):
    """Declares only the keys that the server reads; the others are the app's."""

    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class Website(ReferenceModel):
    name: str
    url: str


class PhoneLine(ReferenceModel):
    name: str
    phone: str


class StateDetails(ReferenceModel):
    name: str
    fire_agency: str
    warnings_site: Website
    information_line: PhoneLine | None


class RegionDetails(ReferenceModel):
    name: str
    state: AustralianState
    time_zone: str


class PrepItemLabel(ReferenceModel):
    title: str
    detail: str


class Labels(ReferenceModel):
    scenario: dict[str, str]
    status: dict[str, str]
    decision: dict[str, str]
    property_type: dict[str, str]
    bush_distance: dict[str, str]
    review_reason: dict[str, str]
    topic: dict[str, str]
    prep_items: list[PrepItemLabel]
    untitled_plan: str


class Notices(ReferenceModel):
    disclaimer: str
    not_a_warning: str
    check_rating: str
    defend_cautions: list[str]
    unconfirmed_plan: dict[str, str]
    weather_site: Website
    emergency_number: str


class LengthLimits(ReferenceModel):
    plan_name: int
    short_text: int
    address: int
    phone: int
    notes: int
    leave_when: int
    route: int
    long_answer: int
    email: int
    sign_in_code: int


class CountLimits(ReferenceModel):
    plans: int
    people: int
    pets: int
    prep_items: int
    prep_items_to_defend: int
    kit_items: int
    destinations: int
    contacts: int
    recipients: int
    wizard_steps: int


class Limits(ReferenceModel):
    length: LengthLimits
    count: CountLimits
    deleted_plan_retention_days: int


def _load_reference(file_name: str, data_type: type[T]) -> T:
    path = CONTENT_DIRECTORY / "reference" / file_name
    return TypeAdapter(data_type).validate_json(path.read_bytes())


STATES = _load_reference("states.json", dict[AustralianState, StateDetails])
REGIONS = _load_reference("regions.json", dict[Region, RegionDetails])
LABELS = _load_reference("labels.json", Labels)
NOTICES = _load_reference("notices.json", Notices)
LIMITS = _load_reference("limits.json", Limits)
