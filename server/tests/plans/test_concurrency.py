"""Each thread has its own PostgreSQL connection."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from uuid import uuid4

import pytest

from saltbush.auth.authentication import authenticate_token
from saltbush.database import db
from saltbush.plans.schemas import PutPlanRequest
from saltbush.plans.service import put_plan
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_plan, build_write
from tests.support.network import wait_until

COUNT_BLOCKED_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def start_blocked(execute_sql):
    """Start a request on another connection, and return once it is waiting for a lock."""
    with ThreadPoolExecutor(1) as executor:

        def start(request):
            future = executor.submit(request)
            wait_until(lambda: execute_sql(COUNT_BLOCKED_CONNECTIONS) == [(1,)])
            return future

        yield start


@contextmanager
def hold_uncommitted_write(app, resident, plan_id, base_version):
    request = PutPlanRequest.model_validate(build_write(base_version, plan=build_plan()))
    with app.app_context():
        put_plan(authenticate_token(resident.token), plan_id, request)
        yield
        db.session.commit()


def test_write_that_waits_behind_another_on_the_same_version_gets_409(app, resident, start_blocked):
    plan_id = resident.create_plan()
    with hold_uncommitted_write(app, resident, plan_id, 1):
        second = start_blocked(lambda: resident.put_plan(plan_id, 1))
    assert (second.result().status_code, second.result().json["currentRecord"]["version"]) == (
        409,
        2,
    )


@pytest.mark.parametrize("base_version", [0, 1], ids=["create", "edit"])
def test_concurrent_writes_to_one_version_give_exactly_one_409(sign_in, base_version):
    devices = [sign_in(), sign_in()]
    plan_id = devices[0].create_plan() if base_version else uuid4()
    responses = run_concurrently([partial(d.put_plan, plan_id, base_version) for d in devices])
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_cursor_does_not_skip_a_write_that_commits_late(app, sign_in, start_blocked):
    phone, laptop, slow_id, fast_id = sign_in(), sign_in(), uuid4(), uuid4()
    with hold_uncommitted_write(app, phone, slow_id, 0):
        fast_write = start_blocked(lambda: laptop.put_plan(fast_id))
        [page_during_writes] = run_concurrently([phone.pull])
    fast_write.result()
    records = phone.pull(page_during_writes["cursor"])["records"]
    assert [record["id"] for record in records] == [str(slow_id), str(fast_id)]


def test_parallel_creates_stop_at_20_plans(resident):
    responses = run_concurrently([partial(resident.put_plan, uuid4()) for _ in range(25)])
    assert sorted(response.status_code for response in responses) == [200] * 20 + [422] * 5
    assert len(resident.pull()["records"]) == 20


def test_write_that_waits_behind_account_deletion_gets_account_deleted(
    app, resident, start_blocked
):
    with app.app_context():
        db.session.execute(db.text("DELETE FROM users"))
        write = start_blocked(lambda: resident.put_plan(uuid4()))
        db.session.commit()
    assert write.result().json["code"] == "account_deleted"
