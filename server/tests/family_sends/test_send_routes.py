from uuid import uuid4

import pytest

from saltbush.plans.tasks import purge_deleted_plans
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_plan
from tests.support.family_sends import NAN, SAM, PlanSender, build_recipients


def test_send_returns_a_queued_send_for_each_recipient_in_order(sender, inbox):
    response = sender.send(SAM, NAN)

    assert response.status_code == 202
    assert [(s["recipientName"], s["result"], s["sentAt"]) for s in response.json["sends"]] == [
        ("Sam", "Queued", None),
        ("Nan", "Queued", None),
    ]
    assert inbox.messages == []


def test_repeated_address_gets_one_send(sender):
    response = sender.send(NAN, {"name": "Grandma", "email": " June <NAN@Example.com> "})

    assert [send["recipientEmail"] for send in response.json["sends"]] == ["nan@example.com"]


@pytest.mark.parametrize("recipient_count", [0, 11])
def test_send_returns_422_when_the_recipient_count_is_out_of_range(sender, recipient_count):
    response = sender.send(*build_recipients(recipient_count))

    assert response.status_code == 422
    assert "recipients" in response.json["fieldErrors"]


@pytest.mark.parametrize("email", ["sam", "sam@example.com\r\nBcc: other@example.com"])
def test_one_invalid_address_refuses_the_whole_request(sender, email):
    response = sender.send(NAN, {"name": "Sam", "email": email})

    assert list(response.json["fieldErrors"]) == ["recipients.1.email"]
    assert sender.list_sends() == []


def test_repeated_request_returns_the_first_sends(sender):
    request_id = uuid4()
    first = sender.send(NAN, SAM, request_id=request_id)

    assert sender.send(NAN, SAM, request_id=request_id).json == first.json


def test_concurrent_repeats_send_one_email_to_each_recipient(sender, task_queue, inbox):
    request_id = uuid4()
    responses = run_concurrently([lambda: sender.send(NAN, SAM, request_id=request_id)] * 4)
    task_queue.run_all()

    assert [response.status_code for response in responses] == [202] * 4
    assert len(inbox.messages) == 2


def test_sends_are_listed_newest_first(sender):
    sender.send(NAN)
    sender.send(SAM)

    assert [send["recipientName"] for send in sender.list_sends()] == ["Sam", "Nan"]


def test_send_returns_404_for_a_deleted_plan(sender, resident):
    resident.delete_plan(sender.plan_id, base_version=1)

    assert sender.send(NAN).status_code == 404


def test_another_users_ids_return_404_on_every_route(sender, sign_in, task_queue, inbox):
    inbox.refusals[NAN["email"]] = "550 No such user"
    [send] = sender.send(NAN).json["sends"]
    task_queue.run_all()
    sender.client = sign_in("stranger@example.com").client

    assert sender.send(SAM).status_code == 404
    assert sender.client.get(f"/plans/{sender.plan_id}/sends").status_code == 404
    assert sender.retry(send).status_code == 404


def test_user_with_the_same_plan_id_sees_none_of_the_owners_sends(sender, sign_in, task_queue):
    sender.send(NAN)
    task_queue.run_all()
    stranger = sign_in("stranger@example.com")
    stranger.put_plan(sender.plan_id)

    assert stranger.client.get(f"/plans/{sender.plan_id}/sends").json == {"sends": []}
    assert stranger.client.get("/recipients").json == {"recipients": []}


def test_recipients_lists_each_reached_address_once_across_plans(
    sender, resident, task_queue, inbox
):
    inbox.refusals["typo@example.com"] = "550 No such user"
    sender.send({**NAN, "name": "June"}, SAM, {"name": "", "email": "typo@example.com"})
    PlanSender(resident).send(NAN)
    task_queue.run_all()

    assert resident.client.get("/recipients").json == {"recipients": [NAN, SAM]}


def test_send_is_outdated_after_a_content_change(sender, resident):
    sender.send(NAN)

    resident.put_plan(sender.plan_id, 1, build_plan(trigger={"leaveWhen": "On High days"}))

    assert sender.list_sends()[0]["isOutdated"] is True


def test_send_is_not_outdated_by_kit_ticks_or_bookkeeping(sender, resident):
    sender.send(NAN)
    plan = build_plan(currentStep=3, updatedAt="2027-02-01T00:00:00.000Z", reviewedAt=None)
    for item in plan["trigger"]["kitItems"]:
        item["packed"] = not item["packed"]

    assert resident.put_plan(sender.plan_id, 1, plan).status_code == 200
    assert sender.list_sends()[0]["isOutdated"] is False


def test_purge_removes_only_the_purged_plans_sends(app, sender, resident, execute_sql):
    kept_sender = PlanSender(resident)
    kept_sender.send(SAM)
    sender.send(NAN)
    resident.delete_plan(sender.plan_id, base_version=1)
    execute_sql("UPDATE plans SET deleted_at = deleted_at - interval '31 days'")

    with app.app_context():
        purge_deleted_plans.run()

    assert execute_sql("SELECT recipient_name FROM family_sends") == [("Sam",)]


def test_account_deletion_removes_sends_and_stops_their_emails(
    sender, execute_sql, task_queue, inbox
):
    sender.send(NAN)

    sender.client.delete("/account")
    task_queue.run_all()

    assert execute_sql("SELECT count(*) FROM family_sends") == [(0,)]
    assert inbox.messages == []
