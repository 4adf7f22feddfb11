import pytest

from saltbush.auth.errors import InvalidCodeError
from saltbush.auth.models import CodePurpose
from saltbush.auth.sign_in import verify_sign_in_code
from saltbush.auth.tasks import delete_expired_credentials
from tests.support.concurrency import run_concurrently

EMAIL = "kim@example.com"
WRONG_CODE = "0000000"


@pytest.fixture
def request_code(client, inbox):
    def request_and_read_code():
        assert client.post("/auth/code", json={"email": EMAIL}).status_code == 204
        return inbox.get_latest_code(EMAIL)

    return request_and_read_code


def verify_code(client, code, **body):
    return client.post("/auth/verify", json={"email": EMAIL, "code": code, **body})


def submit_wrong_codes(client, count):
    return [verify_code(client, WRONG_CODE).status_code for _ in range(count)]


def test_first_sign_in_creates_the_user_with_the_region(client, request_code):
    user = verify_code(client, request_code(), region="NT-North").json["user"]
    assert (user["email"], user["region"], user["pushEnabled"]) == (EMAIL, "NT-North", False)


def test_later_sign_in_keeps_the_user_and_their_region(client, request_code):
    first = verify_code(client, request_code(), region="VIC").json["user"]
    assert verify_code(client, request_code(), region="TAS").json["user"] == first


def test_code_request_answers_alike_for_known_and_unknown_addresses(client, resident):
    responses = [
        client.post("/auth/code", json={"email": email})
        for email in (resident.user["email"], EMAIL)
    ]
    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize("typed", [" Kim@Example.COM ", "Kim Lee <kim@example.com>"])
def test_address_is_normalised(client, inbox, typed):
    client.post("/auth/code", json={"email": typed})
    assert verify_code(client, inbox.get_latest_code(EMAIL)).status_code == 200


@pytest.mark.parametrize("typed", ["", "kim", "kim@example", "kim@example.com\nBcc: a@example.com"])
def test_invalid_address_gets_a_field_error(client, typed):
    response = client.post("/auth/code", json={"email": typed})
    assert response.json["fieldErrors"] == {"email": "Enter an email like name@example.com."}


def test_code_may_contain_spaces(client, request_code):
    code = request_code()
    assert verify_code(client, f" {code[:4]} {code[4:]}\n").status_code == 200


def test_email_holds_the_code_in_subject_and_html(inbox, request_code):
    code = request_code()
    assert inbox.messages[0]["Subject"] == f"{code} is your Saltbush sign-in code"
    assert code in inbox.messages[0].get_body(("html",)).get_content()


def test_code_is_not_stored_in_clear(request_code, execute_sql):
    assert request_code() not in str(execute_sql("SELECT * FROM sign_in_codes"))


def test_reused_code_is_refused(client, request_code):
    code = request_code()
    verify_code(client, code)
    response = verify_code(client, code)
    assert (response.status_code, response.json["code"]) == (401, "invalid_code")


def test_expired_code_is_refused(client, request_code, execute_sql):
    code = request_code()
    execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")
    assert verify_code(client, code).json["code"] == "invalid_code"


def test_address_without_a_code_is_refused(client):
    assert verify_code(client, "12345678").json["code"] == "invalid_code"


def test_new_code_replaces_the_last(client, request_code):
    old_code, new_code = request_code(), request_code()
    assert [verify_code(client, code).status_code for code in (old_code, new_code)] == [401, 200]


def test_resident_code_does_not_sign_in_an_editor(app, request_code):
    code = request_code()
    with app.app_context(), pytest.raises(InvalidCodeError):
        verify_sign_in_code(EMAIL, code, CodePurpose.EDITOR)


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, request_code, guess_count, expected_status):
    code = request_code()
    submit_wrong_codes(client, guess_count)
    assert verify_code(client, code).status_code == expected_status


def test_new_codes_do_not_reset_the_twenty_daily_failures(client, request_code):
    for _ in range(4):
        request_code()
        assert submit_wrong_codes(client, 4) == [401] * 4
    code = request_code()
    submit_wrong_codes(client, 4)
    response = verify_code(client, code)
    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_failures_stop_counting_after_a_day(client, request_code, execute_sql):
    code = request_code()
    execute_sql(
        "UPDATE sign_in_codes SET failure_times = array_fill(now() - interval '25 h', ARRAY[20])"
    )
    assert verify_code(client, code).status_code == 200


def test_sixth_code_in_an_hour_is_refused_with_retry_after(client, request_code):
    for _ in range(5):
        request_code()
    response = client.post("/auth/code", json={"email": EMAIL})
    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_concurrent_uses_of_one_code_sign_in_once(app, request_code):
    code = request_code()
    responses = run_concurrently([lambda: verify_code(app.test_client(), code)] * 4)
    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_concurrent_code_requests_stop_at_five(app, inbox):
    run_concurrently([lambda: app.test_client().post("/auth/code", json={"email": EMAIL})] * 8)
    assert len(inbox.messages) == 5


def test_ip_limit_applies_across_addresses(client, override_settings):
    override_settings(sign_in_ip_rate_limit="2/hour")
    client.environ_base["REMOTE_ADDR"] = "192.0.2.1"
    responses = [client.post("/auth/code", json={"email": f"{n}@example.com"}) for n in range(3)]
    assert [response.status_code for response in responses] == [204, 204, 429]
    assert responses[2].json["code"] == "rate_limited"
    assert int(responses[2].headers["Retry-After"]) > 0


def test_ip_limit_ignores_a_forwarded_address_without_a_trusted_proxy(client, override_settings):
    override_settings(sign_in_ip_rate_limit="1/hour")
    client.environ_base["REMOTE_ADDR"] = "192.0.2.2"
    client.post("/auth/code", json={"email": EMAIL}, headers={"X-Forwarded-For": "192.0.2.3"})
    assert verify_code(client, WRONG_CODE).status_code == 429


def test_smtp_outage_answers_503_and_does_not_use_up_the_hourly_limit(client, inbox):
    inbox.refusals[EMAIL] = "451 Try again later"
    statuses = {client.post("/auth/code", json={"email": EMAIL}).status_code for _ in range(6)}
    assert statuses == {503}


def test_address_that_smtp_refuses_gets_a_field_error(client, inbox):
    inbox.refusals[EMAIL] = "550 No such user"
    response = client.post("/auth/code", json={"email": EMAIL})
    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["email"])


def test_smtp_refusal_is_logged_without_the_address(client, inbox, caplog):
    inbox.refusals[EMAIL] = f"554 Relay access denied for {EMAIL}"
    client.post("/auth/code", json={"email": EMAIL})
    assert "554" in caplog.text
    assert EMAIL not in caplog.text


def test_code_is_not_sent_when_smtp_lacks_the_required_tls(client, inbox, override_settings):
    override_settings(smtp_security="starttls")
    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 503
    assert inbox.messages == []


@pytest.mark.parametrize(("hours_expired", "expected_count"), [(23, 1), (25, 0)])
def test_clean_up_keeps_a_code_row_while_its_failures_count(
    request_code, execute_sql, hours_expired, expected_count
):
    request_code()
    execute_sql(
        "UPDATE sign_in_codes SET expires_at = now() - :n * interval '1 h'", n=hours_expired
    )
    delete_expired_credentials()
    assert len(execute_sql("SELECT 1 FROM sign_in_codes")) == expected_count
