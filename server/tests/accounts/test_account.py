from functools import partial
from uuid import uuid4

from saltbush.database import db


def update_account(resident, **changes):
    return resident.client.patch("/account", json=changes)


def register_device(resident, token):
    return resident.client.put("/devices", json={"token": token, "platform": "ios"})


def test_update_changes_only_the_given_fields(resident):
    update_account(resident, displayName="Kim", region="VIC")
    update_account(resident, pushEnabled=True)
    expected = {**resident.user, "displayName": "Kim", "region": "VIC", "pushEnabled": True}
    assert resident.client.get("/account").json == expected


def test_display_name_becomes_one_trimmed_line(resident):
    assert (
        update_account(resident, displayName=" 金 🌿\r\nLee\0 ").json["displayName"] == "金 🌿 Lee"
    )


def test_blank_display_name_clears_the_name(resident):
    update_account(resident, displayName="Kim")
    assert update_account(resident, displayName="  ").json["displayName"] is None


def test_update_names_each_invalid_field(resident):
    response = update_account(
        resident, region="Narnia", displayName="x" * 81, email="a@example.com"
    )
    assert set(response.json["fieldErrors"]) == {"region", "displayName", "email"}


def test_deleted_account_answers_account_deleted_on_every_device(sign_in):
    phone, laptop = sign_in(), sign_in()
    assert phone.client.delete("/account").status_code == 204
    assert {phone.pull()["code"], laptop.pull()["code"]} == {"account_deleted"}


def test_deletion_leaves_no_row_in_any_table(resident, execute_sql):
    register_device(resident, "installation")
    body = {"requestId": str(uuid4()), "recipients": [{"name": "Nan", "email": "nan@example.com"}]}
    sent = resident.client.post(f"/plans/{resident.create_plan()}/send", json=body)
    assert sent.status_code == 202
    resident.client.delete("/account")
    assert [name for name in db.metadata.tables if execute_sql(f"SELECT 1 FROM {name}")] == []


def test_deletion_leaves_other_users_whole(resident, sign_in):
    neighbour = sign_in("neighbour@example.com")
    neighbour.create_plan()
    resident.client.delete("/account")
    assert len(neighbour.pull()["records"]) == 1


def test_deletion_prompts_the_other_devices_to_sync(resident, published_events):
    resident.client.delete("/account")
    assert published_events == [("plans.changed", resident.user["id"])]


def test_deletion_and_a_concurrent_sign_in_do_not_deadlock(resident, client, inbox, block_requests):
    email = resident.user["email"]
    client.post("/auth/code", json={"email": email})
    body = {"email": email, "code": inbox.get_latest_code(email)}
    requests = [
        partial(resident.client.delete, "/account"),
        partial(client.post, "/auth/verify", json=body),
    ]
    with block_requests("SELECT 1 FROM users FOR UPDATE", *requests) as responses:
        pass
    assert [response.status_code for response in responses] == [204, 401]


def test_same_email_becomes_a_new_account_after_deletion(sign_in):
    old = sign_in()
    old.client.delete("/account")
    assert sign_in().user["id"] != old.user["id"]
    assert old.pull()["code"] == "account_deleted"


def test_session_keeps_only_its_latest_device_token(resident, execute_sql):
    for token in ("first", "second", "second"):
        assert register_device(resident, token).status_code == 204
    assert execute_sql("SELECT token FROM device_tokens") == [("second",)]


def test_device_token_moves_to_the_account_that_last_sent_it(resident, sign_in, execute_sql):
    neighbour = sign_in("neighbour@example.com")
    register_device(resident, "installation")
    register_device(neighbour, "installation")
    assert execute_sql("SELECT user_id::text FROM device_tokens") == [(neighbour.user["id"],)]


def test_unregistering_removes_the_device_token(resident, execute_sql):
    register_device(resident, "installation")
    assert resident.client.delete("/devices/installation").status_code == 204
    assert execute_sql("SELECT token FROM device_tokens") == []


def test_another_user_cannot_remove_a_device_token(resident, sign_in, execute_sql):
    register_device(resident, "installation")
    sign_in("neighbour@example.com").client.delete("/devices/installation")
    assert execute_sql("SELECT token FROM device_tokens") == [("installation",)]


def test_sign_out_removes_the_device_token(resident, execute_sql):
    register_device(resident, "installation")
    resident.client.delete("/auth/session")
    assert execute_sql("SELECT token FROM device_tokens") == []
