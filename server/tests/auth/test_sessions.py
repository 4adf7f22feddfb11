from datetime import UTC, datetime, timedelta

import jwt
import pytest

from saltbush.auth.tasks import delete_expired_credentials
from saltbush.auth.tokens import decode_token, encode_token


def get_account(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_token_names_the_auth_id_and_lasts_90_days(resident):
    claims = read_claims(resident.token)
    assert claims["sub"] == resident.user["authId"]
    assert claims["exp"] - claims["iat"] == timedelta(days=90).total_seconds()


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_is_refused(client, header):
    response = client.get("/account", headers={"Authorization": header})
    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_token_signed_with_another_key_is_refused(client, resident):
    token = jwt.encode(read_claims(resident.token), jwt.Key.load("x" * 32, "HS256"))
    assert get_account(client, token).json["code"] == "invalid_token"


def test_unsigned_token_is_refused(client, resident):
    token = jwt.encode(read_claims(resident.token), None, "none")
    assert get_account(client, token).json["code"] == "invalid_token"


def test_expired_token_is_refused(app, client, resident):
    yesterday = datetime.now(UTC) - timedelta(days=1)
    with app.app_context():
        token = encode_token(decode_token(resident.token), yesterday, yesterday)
    assert get_account(client, token).json["code"] == "invalid_token"


def test_token_that_expires_after_a_successful_request_is_refused(client, resident, monkeypatch):
    get_account(client, resident.token)
    monkeypatch.setattr("saltbush.auth.tokens.time", lambda: read_claims(resident.token)["exp"])
    assert get_account(client, resident.token).json["code"] == "invalid_token"


def test_old_and_new_tokens_both_work_after_a_refresh(client, resident):
    new_token = resident.client.post("/auth/refresh").json["token"]
    assert get_account(client, new_token).json == resident.user
    assert get_account(client, resident.token).json == resident.user


def test_refresh_extends_the_session(resident, execute_sql):
    execute_sql("UPDATE sessions SET expires_at = now() + interval '1 day'")
    resident.client.post("/auth/refresh")
    assert execute_sql("SELECT expires_at > now() + interval '89 days' FROM sessions") == [(True,)]


def test_sign_out_revokes_every_token_of_the_session(client, resident):
    new_token = resident.client.post("/auth/refresh").json["token"]
    assert resident.client.delete("/auth/session").status_code == 204
    assert get_account(client, resident.token).json["code"] == "invalid_token"
    assert get_account(client, new_token).json["code"] == "invalid_token"


def test_sign_out_leaves_other_devices_signed_in(sign_in):
    phone, laptop = sign_in(), sign_in()
    phone.client.delete("/auth/session")
    assert laptop.client.get("/account").status_code == 200


def test_sign_out_of_other_devices_revokes_only_the_users_other_sessions(sign_in):
    devices = [sign_in(), sign_in(), sign_in("neighbour@example.com")]
    devices[0].client.delete("/auth/other-sessions")
    assert [device.client.get("/account").status_code for device in devices] == [200, 401, 200]


def test_clean_up_deletes_only_expired_sessions(sign_in, execute_sql):
    sign_in()
    execute_sql("UPDATE sessions SET expires_at = now() - interval '1 minute'")
    current = sign_in()
    delete_expired_credentials()
    assert execute_sql("SELECT id::text FROM sessions") == [(read_claims(current.token)["sid"],)]
