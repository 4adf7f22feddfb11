import pytest

from tests.support.http_client import create_plan, fetch_token, request_code, send_request
from tests.support.network import find_free_port, open_unresponsive_port


@pytest.fixture
def closed_port():
    return find_free_port()


@pytest.fixture
def unresponsive_port():
    with open_unresponsive_port() as port:
        yield port


@pytest.fixture
def api_without_postgresql(start_api, closed_port):
    return start_api(database_url=f"postgresql://127.0.0.1:{closed_port}/saltbush")


@pytest.mark.parametrize("port_fixture", ["closed_port", "unresponsive_port"])
def test_sign_in_and_sync_work_with_redis_down(start_api, inbox, request, port_fixture):
    api = start_api(redis_url=f"redis://127.0.0.1:{request.getfixturevalue(port_fixture)}")
    token = fetch_token(api, inbox, "kim@example.com")
    record = create_plan(api, token).json()
    assert send_request(api, "GET", "/plans", token).json()["records"] == [record]


def test_address_limit_holds_with_redis_down(start_api, inbox, closed_port):
    api = start_api(redis_url=f"redis://127.0.0.1:{closed_port}")
    statuses = [request_code(api, "kim@example.com").status_code for _ in range(6)]
    assert statuses == [204] * 5 + [429]


def test_health_and_sync_answer_503_with_postgresql_down(api_without_postgresql, resident):
    api = api_without_postgresql
    responses = [send_request(api, "GET", "/health"), create_plan(api, resident.token)]
    assert {(r.status_code, r.json()["code"]) for r in responses} == {(503, "service_unavailable")}


def test_socket_is_refused_with_postgresql_down(api_without_postgresql, resident, open_socket):
    with pytest.raises(ConnectionRefusedError, match="service_unavailable"):
        open_socket(api_without_postgresql, {"token": resident.token})


def test_code_request_answers_503_when_smtp_hangs(client, override_settings, unresponsive_port):
    override_settings(smtp_port=unresponsive_port, smtp_timeout_seconds=0.01)
    assert client.post("/auth/code", json={"email": "kim@example.com"}).status_code == 503
