"""These tests talk to real gunicorn processes that share the test database."""

from contextlib import ExitStack
from queue import Queue

import pytest
import socketio

from tests.support.processes import ApiProcess


@pytest.fixture
def start_api(app, settings):
    with ExitStack() as stack:
        yield lambda **changes: stack.enter_context(ApiProcess(settings.model_copy(update=changes)))


@pytest.fixture
def open_socket():
    """Connect, and return the queue of received event names. Raises if the server refuses."""
    clients = []

    def connect_socket(api, auth, origin=None):
        events, refusals = Queue(), []
        client = socketio.Client(
            reconnection=False, request_timeout=30, websocket_extra_options={"origin": origin}
        )
        clients.append(client)
        client.on("*", events.put)
        client.on("connect_error", refusals.append)
        try:
            client.connect(api.url, auth=auth, transports=["websocket"], wait_timeout=30)
        except socketio.exceptions.ConnectionError as error:
            raise ConnectionRefusedError(refusals) from error
        return events

    yield connect_socket
    for client in clients:
        client.disconnect()
