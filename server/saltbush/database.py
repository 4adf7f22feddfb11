"""The SQLAlchemy set-up. Route handlers and tasks commit `db.session`; query functions do not."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from enum import Enum as PythonEnum
from pathlib import Path
from typing import Any, ClassVar

import psycopg2
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from pydantic_core import from_json
from sqlalchemy import (
    URL,
    DateTime,
    Engine,
    Enum,
    ExceptionContext,
    Executable,
    MetaData,
    Row,
    Text,
    event,
    exc,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase

from saltbush.config import Settings

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parent.parent / "migrations"

ENGINE_OPTIONS = {
    "pool_size": 8,
    "max_overflow": 0,
    "pool_timeout": 10,
    "pool_recycle": 600,
    # libpq ignores connect_timeout under gevent; tcp_user_timeout (ms) bounds a dead host there.
    "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 10_000},
    # Parameters hold plans and addresses, which must stay out of logged exceptions.
    "hide_parameters": True,
    "json_deserializer": from_json,
}
AUTOCOMMIT_BIND = "autocommit"
# A refused or dropped connection, or no free connection within `pool_timeout`.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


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
    options = {**ENGINE_OPTIONS, "url": parse_database_url(settings.database_url)}
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = options
    app.config["SQLALCHEMY_BINDS"] = {
        AUTOCOMMIT_BIND: {**options, "isolation_level": "AUTOCOMMIT", "pool_reset_on_return": None}
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


@event.listens_for(Engine, "handle_error")
def _hide_failing_row(context: ExceptionContext) -> None:
    """A constraint violation's DETAIL line quotes the row, which `hide_parameters` leaves in."""
    error = context.original_exception
    if isinstance(error, psycopg2.IntegrityError):
        error.args = (error.diag.message_primary,)
        raise exc.IntegrityError(context.statement, None, error)


def execute_autocommit(
    statement: Executable, parameters: Mapping[str, object]
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Run `statement` outside `db.session`, as its own transaction and in one round trip."""
    with db.engines[AUTOCOMMIT_BIND].connect() as connection:
        return connection.execute(statement, parameters).all()


def parse_database_url(database_url: str) -> URL:
    """SQLAlchemy reads a plain `postgresql://` as psycopg 3, so name the installed driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")
