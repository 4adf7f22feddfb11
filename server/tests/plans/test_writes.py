from uuid import uuid4

import pytest

from saltbush.plans.schemas import PlanRecord
from tests.support.factories import build_plan, build_write


def fill_account(resident):
    return [resident.create_plan() for _ in range(20)]


def test_put_plan_returns_the_record_at_version_1(resident):
    plan_id, mutation_id = str(uuid4()), str(uuid4())
    assert resident.put_plan(plan_id, mutationId=mutation_id, localEditCount=3).json == {
        "id": plan_id,
        "version": 1,
        "mutationId": mutation_id,
        "acceptedWrites": [{"mutationId": mutation_id, "localEditCount": 3}],
        "deletedAt": None,
        "plan": build_plan(),
    }


def test_deleted_record_matches_the_declared_schema(resident):
    response = resident.delete_plan(resident.create_plan(), 1)
    assert PlanRecord.model_validate_json(response.data).model_dump(mode="json") == response.json


def test_put_plan_returns_409_with_the_current_record_when_base_version_is_stale(resident):
    plan_id = resident.create_plan()
    current = resident.put_plan(plan_id, 1, build_plan(name="Newer")).json
    response = resident.put_plan(plan_id, 1, build_plan(name="Stale"))
    assert (response.status_code, response.json["code"]) == (409, "version_conflict")
    assert response.json["currentRecord"] == current


def test_conflict_changes_neither_the_plan_nor_the_cursor(resident):
    plan_id = resident.create_plan()
    before = resident.pull()
    resident.put_plan(plan_id, 0, build_plan(name="Stale"))
    assert resident.pull() == before
    assert resident.pull(since=2) == before


def test_base_version_ahead_of_the_stored_version_is_accepted(resident):
    assert resident.put_plan(resident.create_plan(), 7).json["version"] == 8


def test_accepted_writes_keeps_the_last_write_of_each_session(sign_in):
    phone, laptop, plan_id = sign_in(), sign_in(), uuid4()
    phone.put_plan(plan_id, 0, localEditCount=1)
    laptop.put_plan(plan_id, 1, localEditCount=2)
    record = phone.put_plan(plan_id, 2, localEditCount=3).json
    assert [write["localEditCount"] for write in record["acceptedWrites"]] == [2, 3]


def test_accepted_writes_keeps_the_latest_ten_sessions(sign_in, execute_sql):
    plan_id = uuid4()
    for version in range(11):
        execute_sql("DELETE FROM sign_in_codes")
        record = sign_in().put_plan(plan_id, version, localEditCount=version).json
    assert [write["localEditCount"] for write in record["acceptedWrites"]] == list(range(1, 11))


def test_delete_marks_the_plan_and_keeps_its_content(resident):
    record = resident.delete_plan(resident.create_plan(), 1).json
    assert (record["version"], record["plan"]) == (2, build_plan())
    assert record["deletedAt"] is not None


def test_delete_returns_409_when_base_version_is_stale(resident):
    response = resident.delete_plan(resident.create_plan(), 0)
    assert (response.status_code, response.json["currentRecord"]["deletedAt"]) == (409, None)


def test_second_delete_keeps_the_first_deletion_time(resident):
    plan_id = resident.create_plan()
    first = resident.delete_plan(plan_id, 1).json
    assert resident.delete_plan(plan_id, 2).json["deletedAt"] == first["deletedAt"]


def test_delete_of_an_unknown_id_blocks_a_delayed_create(resident):
    plan_id = uuid4()
    tombstone = resident.delete_plan(plan_id, 0).json
    assert tombstone["plan"] is None
    assert resident.put_plan(plan_id, 0).json["currentRecord"] == tombstone


def test_put_on_the_deleted_version_restores_the_plan(resident):
    plan_id = resident.create_plan()
    resident.delete_plan(plan_id, 1)
    assert resident.put_plan(plan_id, 2).json["deletedAt"] is None


def test_21st_plan_is_refused(resident):
    fill_account(resident)
    response = resident.put_plan(uuid4())
    assert (response.status_code, response.json["code"]) == (422, "plan_limit_reached")


def test_full_account_can_still_edit(resident):
    assert resident.put_plan(fill_account(resident)[0], 1).status_code == 200


def test_restore_counts_against_the_limit(resident):
    plan_id = fill_account(resident)[0]
    resident.delete_plan(plan_id, 1)
    resident.create_plan()
    assert resident.put_plan(plan_id, 2).json["code"] == "plan_limit_reached"


def test_only_accepted_writes_publish_an_event(resident, published_events):
    plan_id = resident.create_plan()
    resident.put_plan(plan_id, 0)
    resident.delete_plan(plan_id, 1)
    assert published_events == [("plans.changed", resident.user["id"])] * 2


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_write_to_another_users_plan_id_neither_reveals_nor_changes_it(resident, sign_in, method):
    plan_id = resident.create_plan(name="Private")
    before = resident.pull()
    response = sign_in("neighbour@example.com").client.open(
        f"/plans/{plan_id}",
        method=method,
        query_string=build_write(),
        json=build_write(plan=build_plan()),
    )
    assert (response.json["version"], "Private" in response.text) == (1, False)
    assert resident.pull() == before


def test_plan_id_that_is_not_a_uuid_is_not_found(resident):
    assert resident.put_plan("first").json["code"] == "not_found"
