from uuid import uuid4

from saltbush.plans import service
from saltbush.plans.schemas import PlanChanges
from saltbush.plans.tasks import purge_deleted_plans
from tests.support.factories import build_plan


def get_ids(page):
    return [record["id"] for record in page["records"]]


def delete_days_ago(resident, execute_sql, days):
    record = resident.delete_plan(resident.create_plan(), 1).json
    execute_sql("UPDATE plans SET deleted_at = now() - :days * interval '1 day'", days=days)
    return record


def test_new_account_pulls_nothing(resident):
    assert resident.pull() == {"records": [], "cursor": 0, "hasMore": False}


def test_pull_matches_the_declared_schema(resident):
    resident.create_plan()
    resident.delete_plan(uuid4(), 0)
    page = resident.pull()
    assert PlanChanges.model_validate(page).model_dump(mode="json") == page


def test_pull_returns_only_later_writes_oldest_first(resident):
    edited_id, _unchanged_id = resident.create_plan(), resident.create_plan()
    cursor = resident.pull()["cursor"]
    created_id = resident.create_plan()
    resident.put_plan(edited_id, 1)
    assert get_ids(resident.pull(cursor)) == [created_id, edited_id]


def test_pull_at_the_current_cursor_is_empty(resident):
    resident.create_plan()
    assert resident.pull(1) == {"records": [], "cursor": 1, "hasMore": False}


def test_cursor_ahead_of_the_sequence_counts_as_zero(resident):
    resident.create_plan()
    assert resident.pull(99) == resident.pull(0)


def test_pull_pages_through_all_records(resident, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    plan_ids = [resident.create_plan() for _ in range(4)]
    first = resident.pull()
    second = resident.pull(first["cursor"])
    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert get_ids(first) + get_ids(second) == plan_ids


def test_pull_omits_other_users_plans(resident, sign_in):
    sign_in("neighbour@example.com").create_plan()
    plan_id = resident.create_plan()
    assert get_ids(resident.pull()) == [plan_id]


def test_purge_keeps_content_for_30_days(resident, execute_sql):
    delete_days_ago(resident, execute_sql, 29)
    purge_deleted_plans()
    assert resident.pull()["records"][0]["plan"] == build_plan()


def test_purge_keeps_live_plans(resident):
    resident.create_plan()
    purge_deleted_plans()
    assert resident.pull()["records"][0]["plan"] == build_plan()


def test_phone_that_returns_after_the_purge_pulls_the_tombstone(resident, execute_sql):
    deleted = delete_days_ago(resident, execute_sql, 31)
    purge_deleted_plans()
    [tombstone] = resident.pull(since=1)["records"]
    assert tombstone == {**deleted, "plan": None, "deletedAt": tombstone["deletedAt"]}


def test_phone_that_edited_a_purged_plan_can_restore_it(resident, execute_sql):
    deleted = delete_days_ago(resident, execute_sql, 31)
    purge_deleted_plans()
    record = resident.put_plan(deleted["id"], deleted["version"]).json
    assert (record["deletedAt"], record["plan"]) == (None, build_plan())
