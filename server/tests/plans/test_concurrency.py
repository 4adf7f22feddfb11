"""Each thread has its own PostgreSQL connection. A held lock forces the interleaving."""

from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently

LOCK_USERS = "SELECT 1 FROM users FOR UPDATE"


@pytest.fixture
def race_requests(block_requests):
    """Let every request pass its checks before any of them saves. Returns the sorted statuses."""

    def run_requests(*requests):
        with block_requests(LOCK_USERS, *requests) as responses:
            pass
        return sorted(response.status_code for response in responses)

    return run_requests


@pytest.mark.parametrize("base_version", [0, 1], ids=["create", "edit"])
def test_concurrent_writes_to_one_version_give_exactly_one_409(
    sign_in, race_requests, base_version
):
    devices = [sign_in(), sign_in()]
    plan_id = devices[0].create_plan() if base_version else uuid4()
    assert race_requests(*(partial(d.put_plan, plan_id, base_version) for d in devices)) == [
        200,
        409,
    ]


def test_concurrent_edit_and_delete_give_exactly_one_409(resident, race_requests):
    plan_id = resident.create_plan()
    writes = [partial(write, plan_id, 1) for write in (resident.put_plan, resident.delete_plan)]
    assert race_requests(*writes) == [200, 409]


def test_concurrent_writes_to_different_plans_both_succeed(resident, race_requests):
    assert race_requests(*(partial(resident.put_plan, uuid4()) for _ in range(2))) == [200, 200]


def test_two_creates_that_both_saw_room_store_only_the_20th_plan(resident, race_requests):
    for _ in range(19):
        resident.create_plan()
    assert race_requests(*(partial(resident.put_plan, uuid4()) for _ in range(2))) == [200, 422]


def test_parallel_creates_stop_at_20_plans(resident):
    responses = run_concurrently([partial(resident.put_plan, uuid4()) for _ in range(25)])
    assert sorted(response.status_code for response in responses) == [200] * 20 + [422] * 5
    assert len(resident.pull()["records"]) == 20


def test_cursor_does_not_skip_a_write_that_commits_late(resident, block_requests):
    slow_id, fast_id = resident.create_plan(), str(uuid4())
    writes = partial(resident.put_plan, slow_id, 1), partial(resident.put_plan, fast_id)
    with block_requests("SELECT 1 FROM plans FOR UPDATE", *writes):
        cursor_during_writes = resident.pull()["cursor"]
    records = resident.pull(cursor_during_writes)["records"]
    assert [record["id"] for record in records] == [slow_id, fast_id]


def test_write_that_waits_behind_account_deletion_gets_account_deleted(resident, block_requests):
    with block_requests("DELETE FROM users", partial(resident.put_plan, uuid4())) as responses:
        pass
    assert responses[0].json["code"] == "account_deleted"
