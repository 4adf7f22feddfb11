"""The plan document. Every key is always present, and an unanswered question is null."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt

from saltbush.reference import LIMITS, AustralianState
from saltbush.schemas import ApiModel, Instant

LENGTH, COUNT = LIMITS.length, LIMITS.count

ShortText = Annotated[str, Field(max_length=LENGTH.short_text)]
LongAnswer = Annotated[str, Field(max_length=LENGTH.long_answer)]


class Scenario(StrEnum):
    HOME_WORKDAY = "HomeWorkday"
    HOME_WEEKEND = "HomeWeekend"
    TRAVELLING = "Travelling"
    HOLIDAY_HOUSE = "HolidayHouse"
    OTHER = "Other"


class PlanStatus(StrEnum):
    DRAFT = "Draft"
    READY = "Ready"
    NEEDS_REVIEW = "NeedsReview"


class Decision(StrEnum):
    LEAVE_EARLY = "LeaveEarly"
    STAY_AND_DEFEND = "StayAndDefend"
    UNDECIDED = "Undecided"


class PropertyType(StrEnum):
    HOUSE = "House"
    UNIT = "Unit"
    FARM = "Farm"
    OTHER = "Other"


class BushDistance(StrEnum):
    UNDER_100M = "Under100m"
    FROM_100M_TO_1KM = "From100mTo1km"
    OVER_1KM = "Over1km"


class ReviewReason(StrEnum):
    HOUSEHOLD_CHANGED = "HouseholdChanged"
    ASSESSMENT_CHANGED = "AssessmentChanged"
    DECISION_CHANGED = "DecisionChanged"
    INCOMPLETE = "Incomplete"
    CONFLICT_COPY = "ConflictCopy"


class Property(ApiModel):
    label: ShortText | None
    address: Annotated[str, Field(max_length=LENGTH.address)] | None
    locality: ShortText | None
    state: AustralianState | None
    lat: Annotated[float, Field(strict=True, ge=-90, le=90)] | None
    lng: Annotated[float, Field(strict=True, ge=-180, le=180)] | None
    type: PropertyType | None
    bush_distance: BushDistance | None


class Household(ApiModel):
    people: Annotated[StrictInt, Field(ge=1, le=COUNT.people)] | None
    special_needs: Annotated[StrictInt, Field(ge=0, le=COUNT.people)] | None
    pets: Annotated[StrictInt, Field(ge=0, le=COUNT.pets)] | None
    livestock: StrictBool | None
    notes: Annotated[str, Field(max_length=LENGTH.notes)] | None
    animal_plan: LongAnswer | None


class Assessment(ApiModel):
    mobility_ok: StrictBool | None
    trained_defender: StrictBool | None
    prep_items: Annotated[
        list[StrictBool | None], Field(min_length=COUNT.prep_items, max_length=COUNT.prep_items)
    ]


class KitItem(ApiModel):
    label: ShortText
    packed: StrictBool


class Trigger(ApiModel):
    leave_when: Annotated[str, Field(max_length=LENGTH.leave_when)] | None
    transport_plan: LongAnswer | None
    backup_shelter: LongAnswer | None
    kit_items: Annotated[list[KitItem], Field(max_length=COUNT.kit_items)]


class Destination(ApiModel):
    id: UUID
    name: ShortText
    route: Annotated[str, Field(max_length=LENGTH.route)]
    order: Annotated[StrictInt, Field(ge=1, le=COUNT.destinations)]


class Contact(ApiModel):
    id: UUID
    name: ShortText
    phone: Annotated[str, Field(max_length=LENGTH.phone)]
    role: ShortText


class Plan(ApiModel):
    name: Annotated[str, Field(max_length=LENGTH.plan_name)]
    scenario: Scenario | None
    status: PlanStatus
    decision: Decision
    eligible_to_defend: StrictBool
    current_step: Annotated[StrictInt, Field(ge=1, le=COUNT.wizard_steps)]
    progress: Annotated[StrictInt, Field(ge=0, le=100)]
    updated_at: Instant
    reviewed_at: Instant | None
    review_reasons: Annotated[list[ReviewReason], Field(max_length=len(ReviewReason))]
    conflict_source_plan_id: UUID | None
    property: Property
    household: Household
    assessment: Assessment
    trigger: Trigger
    destinations: Annotated[list[Destination], Field(max_length=COUNT.destinations)]
    contacts: Annotated[list[Contact], Field(max_length=COUNT.contacts)]
