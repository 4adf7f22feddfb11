"""releases/ holds a dump of each release's database, and the responses that it must still give."""

import json
import sys
from datetime import UTC, datetime
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import NullPool, create_engine, text

from saltbush.auth.sessions import TOKEN_LIFETIME
from saltbush.auth.tokens import TokenClaims, encode_token
from saltbush.database import db
from tests.support.databases import create_temporary_database
from tests.support.http_client import send_request
from tests.support.processes import ApiProcess, run_server_command

RELEASE_DUMPS = sorted((Path(__file__).parent / "releases").glob("*.sql"))


@pytest.fixture(scope="module", params=RELEASE_DUMPS, ids=lambda path: path.stem)
def release(request, settings):
    """A release's dump, loaded and migrated: (settings, engine, expected responses)."""
    with create_temporary_database() as database_url:
        engine = create_engine(database_url, poolclass=NullPool)
        with engine.execution_options(no_parameters=True).begin() as connection:
            connection.exec_driver_sql(request.param.read_text(encoding="utf-8"))
        release_settings = settings.model_copy(update={"database_url": database_url})
        run_server_command(release_settings, sys.executable, "-m", "flask", "prepare-database")
        yield release_settings, engine, json.loads(request.param.with_suffix(".json").read_bytes())


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_migrations_can_be_reverted_and_applied_again(app, execute_sql):
    with app.app_context():
        downgrade(revision="base")
        tables = execute_sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        upgrade()
    assert tables == [("alembic_version",)]


def test_released_database_keeps_every_row(release):
    _, engine, expected = release
    with engine.connect() as connection:
        row_counts = {
            table: connection.scalar(text(f"SELECT count(*) FROM {table}"))
            for table in expected["rowCounts"]
        }
    assert row_counts == expected["rowCounts"]


def test_released_database_gives_the_same_responses(app, release):
    settings, _, expected = release
    now = datetime.now(UTC)
    with app.app_context():
        token = encode_token(TokenClaims(*expected["tokenClaims"]), now, now + TOKEN_LIFETIME)
    with ApiProcess(settings) as api:
        responses = {p: send_request(api, "GET", p, token).json() for p in expected["responses"]}
    assert responses == expected["responses"]
