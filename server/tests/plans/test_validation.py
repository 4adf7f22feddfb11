import json
from uuid import uuid4

import pytest

from saltbush.reference import CONTENT_DIRECTORY
from tests.support.factories import build_empty_draft, build_plan

ELIGIBILITY_CASES = json.loads((CONTENT_DIRECTORY / "reference/eligibility-cases.json").read_text())


def put_new_plan(resident, plan):
    return resident.put_plan(uuid4(), plan=plan)


@pytest.mark.parametrize("case", ELIGIBILITY_CASES, ids=lambda case: case["name"])
def test_stay_and_defend_is_accepted_only_when_eligible(resident, case):
    plan = build_plan(
        decision="StayAndDefend",
        eligibleToDefend=True,
        assessment={key: case[key] for key in ("mobilityOk", "trainedDefender", "prepItems")},
        household={"specialNeeds": case["specialNeeds"]},
    )
    assert put_new_plan(resident, plan).status_code == (200 if case["eligible"] else 422)


def test_ready_plan_without_a_decision_is_refused(resident):
    response = put_new_plan(resident, build_plan(decision="Undecided"))
    assert list(response.json["fieldErrors"]) == ["plan.decision"]


@pytest.mark.parametrize(
    "destinations", [[], [{"id": str(uuid4()), "name": " ", "route": "North", "order": 1}]]
)
def test_ready_plan_without_a_named_destination_is_refused(resident, destinations):
    response = put_new_plan(resident, build_plan(destinations=destinations))
    assert response.json["fieldErrors"] == {"plan.destinations": "Add at least one place to go."}


def test_draft_with_nothing_answered_is_accepted(resident):
    plan = build_empty_draft()
    assert put_new_plan(resident, plan).json["plan"] == plan


@pytest.mark.parametrize(
    "name", ["🌿" * 60, " 家 مرحبا ", '"},{"a\\', "%s :id <b>{{ x }}", "a\0\nb"]
)
def test_text_round_trips_unchanged(resident, name):
    resident.create_plan(name=name)
    assert resident.pull()["records"][0]["plan"]["name"] == name


def test_instants_keep_their_milliseconds(resident):
    updated_at = "2027-01-09T21:15:00.120Z"
    assert (
        put_new_plan(resident, build_plan(updatedAt=updated_at)).json["plan"]["updatedAt"]
        == updated_at
    )


@pytest.mark.parametrize(
    ("overrides", "field_path"),
    [
        ({"name": "🌿" * 61}, "plan.name"),
        ({"currentStep": 8}, "plan.currentStep"),
        ({"updatedAt": "0001-01-01T00:00:00+10:00"}, "plan.updatedAt"),
        ({"household": {"people": 21}}, "plan.household.people"),
        ({"household": {"notes": "x" * 501}}, "plan.household.notes"),
        ({"assessment": {"mobilityOk": "yes"}}, "plan.assessment.mobilityOk"),
        ({"assessment": {"prepItems": [True] * 7}}, "plan.assessment.prepItems"),
        ({"destinations": build_plan()["destinations"] * 4}, "plan.destinations"),
        ({"contacts": build_plan()["contacts"] * 11}, "plan.contacts"),
        ({"keyOfALaterRelease": 1}, "plan.keyOfALaterRelease"),
    ],
)
def test_invalid_field_is_named(resident, overrides, field_path):
    body = put_new_plan(resident, build_plan(**overrides)).json
    assert (body["code"], list(body["fieldErrors"])) == ("validation_failed", [field_path])


def test_body_over_128_kb_is_refused(resident):
    response = put_new_plan(resident, build_plan(name="x" * 128 * 1024))
    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")
