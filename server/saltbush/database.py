"""The SQLAlchemy set-up. Route handlers and tasks commit; query functions do not."""

from datetime import datetime
from enum import Enum as PythonEnum
from pathlib import Path
from typing import Any, ClassVar

import click
from flask import Flask
from flask.cli import with_appcontext
from flask_migrate import Migrate, upgrade
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, MetaData, NullPool, Text, create_engine, make_url, text
from sqlalchemy.orm import DeclarativeBase

from saltbush.config import Settings

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parent.parent / "migrations"

ENGINE_OPTIONS = {
    "pool_size": 10,
    "max_overflow": 0,
    "pool_timeout": 10,
    "connect_args": {"connect_timeout": 5},
    # Parameters hold plans and addresses, which must stay out of logged exceptions.
    "hide_parameters": True,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new member needs no migration.
        PythonEnum: Enum(
            PythonEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = ENGINE_OPTIONS
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.cli.add_command(prepare_database)


def parse_database_url(database_url: str) -> URL:
    """SQLAlchemy reads a plain `postgresql://` as psycopg 3, so name the installed driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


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
