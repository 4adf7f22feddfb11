import pytest
from kombu.exceptions import OperationalError

from saltbush.family_sends import claims, tasks
from saltbush.mail import PermanentMailError
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_plan
from tests.support.family_sends import NAN, SAM


class WorkerCrash(BaseException):
    """Ends a task the way a killed process would, with no handler running."""


def refuse_connection(*args, **kwargs):
    raise OperationalError("Connection refused")


@pytest.fixture
def crash_task(task_queue, monkeypatch):
    """Run the next task until it calls `module.function_name`."""

    def raise_crash(*args):
        raise WorkerCrash

    def run_until_crash(module, function_name):
        with monkeypatch.context() as patch:
            patch.setattr(module, function_name, raise_crash)
            with pytest.raises(WorkerCrash):
                task_queue.run_next()

    return run_until_crash


def test_each_recipient_gets_one_email_and_is_recorded_as_sent(sender, task_queue, inbox):
    sender.send(NAN, SAM)
    task_queue.run_all()

    assert [m["To"] for m in inbox.messages] == ["Nan <nan@example.com>", "Sam <sam@example.com>"]
    assert sender.get_results() == ["Sent", "Sent"]
    assert all(send["sentAt"] for send in sender.list_sends())


def test_result_notifies_the_senders_devices(sender, resident, task_queue, published_events):
    sender.send(NAN)
    published_events.clear()
    task_queue.run_all()

    assert published_events == [("sends.changed", resident.user["id"])]


def test_email_carries_the_plan_as_it_was_when_sent(sender, resident, task_queue, inbox):
    sender.send(NAN)
    resident.put_plan(sender.plan_id, 1, build_plan(name="Renamed"))
    task_queue.run_all()

    assert inbox.messages[0]["Subject"].endswith("Home on a workday")


def test_permanent_refusal_fails_at_once_and_only_for_that_recipient(sender, task_queue, inbox):
    inbox.refusals[NAN["email"]] = "550 No such user"
    sender.send(NAN, SAM)
    task_queue.run_all()

    assert [(send["result"], send["failureReason"]) for send in sender.list_sends()] == [
        ("Failed", "Refused"),
        ("Sent", None),
    ]
    assert task_queue.countdowns == []


def test_transient_error_is_retried(sender, task_queue, inbox):
    inbox.refusals[NAN["email"]] = "451 Try again later"
    sender.send(NAN)
    task_queue.run_next()
    assert sender.get_results() == ["Queued"]

    inbox.refusals.clear()
    task_queue.run_all()

    assert sender.get_results() == ["Sent"]


def test_lasting_transient_error_fails_after_three_retries(sender, task_queue, inbox):
    inbox.refusals[NAN["email"]] = "451 Try again later"
    sender.send(NAN)
    task_queue.run_all()

    assert sender.list_sends()[0]["failureReason"] == "Unavailable"
    assert task_queue.countdowns == [5, 15, 30]


def test_retry_delivers_a_failed_send_with_the_current_plan(sender, resident, task_queue, inbox):
    inbox.refusals[NAN["email"]] = "550 No such user"
    [send] = sender.send(NAN).json["sends"]
    task_queue.run_all()
    inbox.refusals.clear()
    resident.put_plan(sender.plan_id, 1, build_plan(name="Renamed"))

    response = sender.retry(send)
    task_queue.run_all()

    assert (response.json["result"], response.json["isOutdated"]) == ("Queued", False)
    assert sender.get_results() == ["Sent"]
    assert inbox.messages[0]["Subject"].endswith("Renamed")


def test_retry_refuses_a_queued_or_sent_send(sender, task_queue):
    sends = sender.send(NAN, SAM).json["sends"]
    task_queue.run_next()

    assert [sender.retry(send).status_code for send in sends] == [422, 422]


def test_task_that_runs_twice_sends_one_email(sender, task_queue, inbox):
    [send] = sender.send(NAN).json["sends"]

    task_queue.run_task(send["id"])
    task_queue.run_task(send["id"])

    assert len(inbox.messages) == 1


def test_concurrent_runs_of_one_task_send_one_email(sender, task_queue, inbox):
    [send] = sender.send(NAN).json["sends"]

    run_concurrently([lambda: task_queue.run_task(send["id"])] * 4)

    assert len(inbox.messages) == 1


def test_send_is_accepted_while_redis_is_down_and_delivered_later(
    sender, task_queue, inbox, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(tasks.deliver_send, "apply_async", refuse_connection)
        assert sender.send(NAN, SAM).status_code == 202
    task_queue.advance_time("1 minute")
    task_queue.run_periodic_task()
    task_queue.run_all()

    assert sender.get_results() == ["Sent", "Sent"]
    assert len(inbox.messages) == 2


def test_retry_that_redis_cannot_queue_is_delivered_later(sender, task_queue, inbox, monkeypatch):
    inbox.refusals[NAN["email"]] = "451 Try again later"
    sender.send(NAN)
    with monkeypatch.context() as patch:
        patch.setattr(tasks.deliver_send, "apply_async", refuse_connection)
        task_queue.run_next()
    inbox.refusals.clear()
    task_queue.advance_time("1 minute")
    task_queue.run_periodic_task()
    task_queue.run_all()

    assert sender.get_results() == ["Sent"]


def test_periodic_task_leaves_recent_and_claimed_sends_alone(sender, task_queue, crash_task):
    sender.send(NAN)
    crash_task(tasks, "send_email")
    task_queue.advance_time("1 minute")
    sender.send(SAM)
    task_queue.send_ids.clear()

    task_queue.run_periodic_task()

    assert task_queue.send_ids == []


def test_crash_after_smtp_accepts_repeats_the_same_message_id(
    sender, task_queue, inbox, crash_task
):
    [send] = sender.send(NAN).json["sends"]
    crash_task(claims, "record_sent")

    task_queue.advance_time("3 minutes")
    task_queue.run_periodic_task()
    task_queue.run_all()

    assert [m["Message-ID"] for m in inbox.messages] == [f"<{send['id']}@example.com>"] * 2
    assert sender.get_results() == ["Sent"]


def test_send_that_crashes_every_attempt_ends_as_failed(sender, task_queue, crash_task):
    sender.send(NAN)
    for _ in range(tasks.MAX_ATTEMPTS):
        crash_task(tasks, "send_email")
        task_queue.advance_time("3 minutes")
        task_queue.run_periodic_task()

    task_queue.run_all()

    assert sender.get_results() == ["Failed"]


def test_worker_whose_claim_expired_cannot_fail_a_sent_email(sender, task_queue, monkeypatch):
    [send] = sender.send(NAN).json["sends"]
    send_email = tasks.send_email

    def fail_after_takeover(message):
        monkeypatch.setattr(tasks, "send_email", send_email)
        task_queue.advance_time("3 minutes")
        task_queue.run_task(send["id"])
        raise PermanentMailError

    monkeypatch.setattr(tasks, "send_email", fail_after_takeover)
    task_queue.run_all()

    assert sender.get_results() == ["Sent"]
