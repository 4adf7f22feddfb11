"""The `flask prepare-database` command."""

import click
from flask.cli import with_appcontext
from flask_migrate import upgrade
from sqlalchemy import URL, NullPool, create_engine, text

from saltbush.database import db


def create_database_if_missing(url: URL) -> None:
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(lookup, {"name": url.database}) is None:
            name = engine.dialect.identifier_preparer.quote(str(url.database))
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


@click.command("prepare-database")
@with_appcontext
def prepare_database() -> None:
    """Create the database if it is missing, and apply all migrations."""
    create_database_if_missing(db.engine.url)
    upgrade()
