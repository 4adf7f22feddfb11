"""A real API, worker and private Redis, killed with SIGKILL while emails are in flight."""

from uuid import uuid4

import pytest

from saltbush.family_sends.tasks import requeue_stale_sends
from saltbush.task_queue import get_celery
from tests.support.family_sends import NAN, SAM
from tests.support.http_client import send_request
from tests.support.network import find_free_port, open_unresponsive_port, wait_until
from tests.support.private_services import create_redis
from tests.support.processes import (
    CELERY_COMMAND,
    ApiProcess,
    create_celery_process,
    run_server_command,
)


@pytest.fixture(scope="module")
def redis_port():
    return find_free_port()


@pytest.fixture(scope="module")
def private_settings(settings, redis_port):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}"})


@pytest.fixture
def redis(redis_port):
    with create_redis(str(redis_port)) as process:
        yield process


@pytest.fixture(scope="module")
def api(migrated_app, private_settings):
    with ApiProcess(private_settings) as process:
        yield process


@pytest.fixture
def send_plan_to(api, redis, resident, sender):
    def post_send(*recipients):
        body = {"requestId": str(uuid4()), "recipients": recipients}
        path = f"/plans/{sender.plan_id}/send"
        assert send_request(api, "POST", path, resident.token, json=body).status_code == 202

    return post_send


@pytest.fixture
def wait_for_recovery(private_settings, task_queue, sender):
    """Let the claims expire, queue the periodic task as beat would, and wait for the results."""

    def requeue_and_wait():
        task_queue.advance_time("3 minutes")
        run_server_command(private_settings, *CELERY_COMMAND, "call", requeue_stale_sends.name)
        wait_until(lambda: "Queued" not in sender.get_results())

    return requeue_and_wait


def create_worker(settings):
    return create_celery_process(settings, "worker", "--pool", "threads", "--concurrency", "2")


def get_delivered_addresses(inbox):
    return sorted(message["To"].addresses[0].addr_spec for message in inbox.messages)


def test_beat_runs_the_periodic_task(app):
    assert requeue_stale_sends.name in get_celery(app).conf.beat_schedule


def test_redis_restart_loses_no_email(
    redis, send_plan_to, wait_for_recovery, private_settings, inbox
):
    send_plan_to(NAN)
    redis.kill()
    send_plan_to(SAM)
    redis.start()

    with create_worker(private_settings):
        wait_for_recovery()

    assert get_delivered_addresses(inbox) == [NAN["email"], SAM["email"]]


def test_worker_restart_loses_no_email(
    send_plan_to, wait_for_recovery, private_settings, inbox, execute_sql
):
    send_plan_to(NAN, SAM)
    with open_unresponsive_port() as smtp_port:
        changes = {"smtp_port": smtp_port, "smtp_timeout_seconds": 600}
        with create_worker(private_settings.model_copy(update=changes)):
            count_claims = "SELECT count(claim_expires_at) FROM family_sends"
            wait_until(lambda: execute_sql(count_claims) == [(2,)])

    with create_worker(private_settings):
        wait_for_recovery()

    assert get_delivered_addresses(inbox) == [NAN["email"], SAM["email"]]
