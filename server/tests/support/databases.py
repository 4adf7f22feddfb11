"""Temporary databases on the PostgreSQL server that TEST_DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, text

from saltbush.database import parse_database_url
from saltbush.database_commands import create_database_if_missing

SERVER_URL = parse_database_url(
    os.environ.get("TEST_DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")
)


@contextmanager
def create_temporary_database():
    url = SERVER_URL.set(database=f"saltbush_test_{uuid4().hex[:12]}")
    create_database_if_missing(url)
    try:
        yield url.render_as_string(hide_password=False)
    finally:
        engine = create_engine(SERVER_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {url.database} WITH (FORCE)"))
