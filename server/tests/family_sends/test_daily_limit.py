from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.family_sends import NAN, SAM, PlanSender, build_recipients


def send_emails(sender, email_count):
    for start in range(0, email_count, 10):
        assert sender.send(*build_recipients(min(10, email_count - start))).status_code == 202


def test_request_that_would_pass_the_limit_is_refused_whole(sender):
    send_emails(sender, 49)

    response = sender.send(NAN, SAM)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert "you have 1 left" in response.json["message"]
    assert len(sender.list_sends()) == 49


def test_limit_covers_all_plans_of_an_account(sender, resident):
    send_emails(sender, 50)

    assert PlanSender(resident).send(NAN).status_code == 429


def test_limit_ignores_other_accounts(sender, sign_in):
    send_emails(sender, 50)

    assert PlanSender(sign_in("other@example.com")).send(NAN).status_code == 202


def test_retry_after_is_the_time_until_the_request_fits(sender, task_queue):
    send_emails(sender, 1)
    task_queue.advance_time("3 hours")
    send_emails(sender, 49)
    task_queue.advance_time("20 hours")

    assert int(sender.send(NAN).headers["Retry-After"]) == pytest.approx(3600, abs=600)
    assert int(sender.send(NAN, SAM).headers["Retry-After"]) == pytest.approx(4 * 3600, abs=600)


def test_emails_older_than_24_hours_do_not_count(sender, task_queue):
    send_emails(sender, 50)
    task_queue.advance_time("24 hours")

    assert sender.send(NAN).status_code == 202


def test_each_retry_counts(sender, task_queue, inbox):
    inbox.refusals[NAN["email"]] = "550 No such user"
    [send] = sender.send(NAN).json["sends"]
    send_emails(sender, 48)
    task_queue.run_task(send["id"])

    assert sender.retry(send).status_code == 202
    task_queue.run_task(send["id"])
    assert sender.retry(send).status_code == 429


def test_repeated_request_succeeds_at_the_limit(sender):
    request_id = uuid4()
    send_emails(sender, 49)
    sender.send(NAN, request_id=request_id)

    assert sender.send(NAN, request_id=request_id).status_code == 202


def test_concurrent_requests_stop_at_the_limit(sender):
    responses = run_concurrently([lambda: sender.send(*build_recipients(10))] * 8)

    assert sorted(response.status_code for response in responses) == [202] * 5 + [429] * 3
