"""Fixtures on real PostgreSQL, Redis and SMTP. Each run has its own database and Redis prefix."""

import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from flask_migrate import upgrade
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from redis import Redis

from saltbush.app import create_app
from saltbush.config import Settings
from saltbush.database import db
from saltbush.events import socketio
from tests.support.databases import create_temporary_database
from tests.support.network import find_free_port, wait_until
from tests.support.resident import Resident
from tests.support.smtp import Inbox

pytest_plugins = ["tests.support.content_fixtures"]

COUNT_BLOCKED_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=60)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def inbox(smtp_server):
    smtp_server.handler.clear()
    return smtp_server.handler


@pytest.fixture(scope="session")
def settings(smtp_server):
    redis_url = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/0")
    namespace = f"saltbush-test-{uuid4().hex[:12]}"
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=redis_url,
            redis_namespace=namespace,
            secret_key="test-secret-key-of-thirty-two-chars",
            jwt_secret="test-jwt-secret-of-thirty-two-chars",
            smtp_host=smtp_server.hostname,
            smtp_port=smtp_server.port,
            smtp_security="none",
            mail_from="saltbush@example.com",
            allowed_origins=["https://app.example.com"],
            sign_in_ip_rate_limit="100000/minute",
            secure_cookies=True,
        )
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"*{namespace}*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings)
    app.testing = True
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """The application, with every table empty."""
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    return migrated_app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def execute_sql(app):
    """Run and commit a statement outside any request. Returns its rows, if it has any."""

    def execute_statement(statement, **parameters):
        with app.app_context(), db.engine.begin() as connection:
            result = connection.execute(db.text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def block_requests(app, execute_sql):
    """Hold the locks of `statement` until the block ends, with `requests` waiting in order.

    Yields a list, which holds their responses after the block.
    """

    @contextmanager
    def hold_locks(statement, *requests):
        futures, responses = [], []
        with ThreadPoolExecutor(len(requests)) as executor:
            with app.app_context():
                engine = db.engine
            with engine.begin() as connection:
                connection.execute(db.text(statement))
                for request in requests:
                    futures.append(executor.submit(request))
                    wait_until(lambda: execute_sql(COUNT_BLOCKED_CONNECTIONS) == [(len(futures),)])
                yield responses
        responses.extend(future.result() for future in futures)

    return hold_locks


@pytest.fixture
def sign_in(app, client, inbox):
    """Sign in a new device through the API, and leave the inbox as it was."""

    def sign_in_device(email="resident@example.com"):
        client.post("/auth/code", json={"email": email})
        code = inbox.get_latest_code(email)
        inbox.messages.pop()
        return Resident(app, client.post("/auth/verify", json={"email": email, "code": code}).json)

    return sign_in_device


@pytest.fixture
def resident(sign_in):
    return sign_in()


@pytest.fixture
def published_events(monkeypatch):
    """The (event name, user id or None) of each Socket.IO event."""
    events = []
    monkeypatch.setattr(socketio, "emit", lambda event, to: events.append((event, to)))
    return events


@pytest.fixture
def override_settings(app, monkeypatch):
    """Change settings that are read during a request, for one test."""

    def apply_changes(**changes):
        changed = app.extensions["settings"].model_copy(update=changes)
        monkeypatch.setitem(app.extensions, "settings", changed)

    return apply_changes
