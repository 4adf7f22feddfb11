"""Kills the API, the worker, Redis and PostgreSQL in turn, under load. Run `pytest -m recovery`."""

from contextlib import ExitStack
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.recovery.workload import AccountWorkload
from tests.support.http_client import fetch_token
from tests.support.network import wait_until
from tests.support.private_services import start_private_services
from tests.support.processes import ApiProcess, create_celery_process

pytestmark = pytest.mark.recovery

ACCOUNT_COUNT = 4
WRITES_BETWEEN_OUTAGES = 100
# A send that a killed worker had claimed waits for the claim's expiry, then for beat.
DELIVERY_TIMEOUT_SECONDS = 300


@pytest.fixture
def deployment(smtp_server, tmp_path):
    with (
        start_private_services(smtp_server.port) as (postgres, redis, settings),
        ApiProcess(settings, worker_count=2) as api,
        create_celery_process(settings, "worker", "--pool", "threads") as worker,
        create_celery_process(settings, "beat", "--schedule", str(tmp_path / "schedule")),
    ):
        yield SimpleNamespace(api=api, worker=worker, redis=redis, postgres=postgres)


def wait_for_progress(workloads):
    """Return after more plans are acknowledged or, during an outage, more requests have failed."""

    def count_outcomes():
        return sum(len(w.acknowledged_records) + w.retry_count for w in workloads)

    expected_count = count_outcomes() + WRITES_BETWEEN_OUTAGES
    wait_until(lambda: count_outcomes() >= expected_count)


def email_plan(workload, plan_id):
    recipients = [{"name": "Nan", "email": f"{uuid4().hex}@example.com"} for _ in range(3)]
    body = {"requestId": str(uuid4()), "recipients": recipients}
    workload.send_with_retries("POST", f"/plans/{plan_id}/send", json=body)
    return [recipient["email"] for recipient in recipients]


def restart_services_in_turn(deployment, workloads, plan_id):
    """Email the plan around each outage, and return the recipients' addresses."""
    addresses = []
    for service in (deployment.api, deployment.worker, deployment.redis, deployment.postgres):
        wait_for_progress(workloads)
        addresses += email_plan(workloads[0], plan_id)
        service.kill()
        if service in (deployment.worker, deployment.redis):
            addresses += email_plan(workloads[0], plan_id)
        wait_for_progress(workloads)
        service.start()
    addresses += email_plan(workloads[0], plan_id)
    wait_for_progress(workloads)
    return addresses


def test_killing_each_service_loses_no_acknowledged_write_or_email(deployment, inbox):
    tokens = [fetch_token(deployment.api, inbox, f"{n}@example.com") for n in range(ACCOUNT_COUNT)]
    with ExitStack() as stack:
        workloads = [
            stack.enter_context(AccountWorkload(deployment.api, token)) for token in tokens
        ]
        plan_id = workloads[0].create_plan()
        addresses = restart_services_in_turn(deployment, workloads, plan_id)

    for workload in workloads:
        workload.pull_changes()
        assert workload.pulled_records == workload.acknowledged_records
        assert workload.retry_count > 0

    def list_results():
        return {
            s["result"]
            for s in workloads[0].send_with_retries("GET", f"/plans/{plan_id}/sends")["sends"]
        }

    wait_until(lambda: "Queued" not in list_results(), DELIVERY_TIMEOUT_SECONDS)
    assert list_results() == {"Sent"}
    for address in addresses:
        assert len({message["Message-ID"] for message in inbox.get_messages_to(address)}) == 1
    plan_count = sum(len(workload.acknowledged_records) for workload in workloads)
    print(f"{plan_count} plans and {len(addresses)} emails acknowledged; none lost.")
