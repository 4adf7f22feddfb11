"""Two API instances on one PostgreSQL and one Redis."""

from uuid import uuid4

import pytest
from redis import Redis

from saltbush.events import Event, publish_event
from tests.support.http_client import create_plan, request_code
from tests.support.network import wait_until
from tests.support.processes import ApiProcess

TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
def instances(migrated_app, settings):
    with ApiProcess(settings) as first, ApiProcess(settings) as second:
        yield first, second


@pytest.fixture
def subscribe_to_events(instances, settings, open_socket):
    """Open a socket on the first instance, and wait until it has subscribed to Redis."""

    def subscribe_resident(resident):
        events = open_socket(instances[0], {"token": resident.token})
        with Redis.from_url(settings.redis_url) as redis:
            wait_until(lambda: redis.pubsub_channels(f"{settings.redis_namespace}:events"))
        return events

    return subscribe_resident


def test_write_on_one_instance_notifies_a_socket_on_the_other(
    instances, resident, subscribe_to_events
):
    events = subscribe_to_events(resident)
    create_plan(instances[1], resident.token)
    assert events.get(timeout=TIMEOUT_SECONDS) == "plans.changed"


def test_socket_receives_broadcasts_but_not_another_users_events(
    resident, sign_in, subscribe_to_events
):
    events = subscribe_to_events(resident)
    sign_in("neighbour@example.com").create_plan()
    publish_event(Event.CONTENT_CHANGED)
    assert events.get(timeout=TIMEOUT_SECONDS) == "content.changed"


@pytest.mark.parametrize("auth", [None, {"token": "a.b.c"}, {"token": ["\ud800"]}, ["token"]])
def test_socket_without_a_valid_token_is_refused(instances, open_socket, auth):
    with pytest.raises(ConnectionRefusedError, match="invalid_token"):
        open_socket(instances[0], auth)


def test_socket_with_a_signed_out_token_is_refused(instances, resident, open_socket):
    resident.client.delete("/auth/session")
    with pytest.raises(ConnectionRefusedError, match="invalid_token"):
        open_socket(instances[0], {"token": resident.token})


def test_socket_from_an_allowed_origin_receives_events(instances, resident, open_socket):
    events = open_socket(instances[0], {"token": resident.token}, "https://app.example.com")
    create_plan(instances[0], resident.token)
    assert events.get(timeout=TIMEOUT_SECONDS) == "plans.changed"


def test_socket_from_another_origin_is_refused(instances, resident, open_socket):
    with pytest.raises(ConnectionRefusedError):
        open_socket(instances[0], {"token": resident.token}, "https://example.org")


def test_open_sockets_hold_no_database_connection(instances, resident, open_socket):
    for _ in range(12):
        open_socket(instances[0], {"token": resident.token})
    assert create_plan(instances[0], resident.token).status_code == 200


def test_instances_share_the_ip_limit(start_api, settings):
    namespace = f"{settings.redis_namespace}-{uuid4().hex}"
    apis = [start_api(sign_in_ip_rate_limit="3/hour", redis_namespace=namespace) for _ in range(2)]
    statuses = [request_code(apis[n % 2], f"{n}@example.com").status_code for n in range(4)]
    assert statuses == [204, 204, 204, 429]
