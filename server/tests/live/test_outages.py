import socket

import pytest

from tests.support.http_client import create_plan, fetch_token, request_code, send_request


@pytest.fixture
def idle_socket():
    """A reserved port. It refuses connections, or after `listen()` accepts and never answers."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved


def get_address(idle_socket):
    return "{}:{}".format(*idle_socket.getsockname())


@pytest.mark.parametrize("is_hanging", [False, True], ids=["refusing", "hanging"])
def test_sign_in_and_sync_work_with_redis_down(start_api, inbox, idle_socket, is_hanging):
    if is_hanging:
        idle_socket.listen()
    api = start_api(redis_url=f"redis://{get_address(idle_socket)}")
    token = fetch_token(api, inbox, "kim@example.com")
    record = create_plan(api, token).json()
    assert send_request(api, "GET", "/plans", token).json()["records"] == [record]


def test_address_limit_holds_with_redis_down(start_api, inbox, idle_socket):
    api = start_api(redis_url=f"redis://{get_address(idle_socket)}")
    statuses = [request_code(api, "kim@example.com").status_code for _ in range(6)]
    assert statuses == [204] * 5 + [429]


def test_health_and_sync_answer_503_with_postgresql_down(start_api, resident, idle_socket):
    api = start_api(database_url=f"postgresql://{get_address(idle_socket)}/saltbush")
    responses = [send_request(api, "GET", "/health"), create_plan(api, resident.token)]
    assert {(r.status_code, r.json()["code"]) for r in responses} == {(503, "service_unavailable")}


def test_code_request_answers_503_when_smtp_hangs(client, override_settings, idle_socket):
    idle_socket.listen()
    override_settings(smtp_port=idle_socket.getsockname()[1], smtp_timeout_seconds=0.01)
    assert client.post("/auth/code", json={"email": "kim@example.com"}).status_code == 503
