"""Copies the starter content into the database, skipping every row that an editor saved."""

from collections.abc import Sequence
from typing import Any

from pydantic import BaseModel
from sqlalchemy import delete, or_
from sqlalchemy.dialects.postgresql import insert

from saltbush.content.models import ArticleRow, ContentRow, ContentStatus, ReminderRow
from saltbush.content.starter import load_starter_articles, load_starter_reminders
from saltbush.database import db


def seed_content() -> int:
    """Return the number of rows inserted, updated or removed."""
    reminder_count = _seed_table(ReminderRow, load_starter_reminders())
    return reminder_count + _seed_table(ArticleRow, load_starter_articles())


def _seed_table(model: type[ContentRow], items: Sequence[BaseModel]) -> int:
    rows = [item.model_dump(by_alias=False) | {"status": ContentStatus.PUBLISHED} for item in items]
    return _upsert_rows(model, rows) + _delete_retired_rows(model, [row["id"] for row in rows])


def _upsert_rows(model: type[ContentRow], rows: list[dict[str, Any]]) -> int:
    statement = insert(model).values(rows)
    new_values = {name: statement.excluded[name] for name in rows[0]}
    # An unchanged row keeps its revision, so that clients still get a 304.
    has_changed = or_(
        *(getattr(model, name).is_distinct_from(value) for name, value in new_values.items())
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[model.id],
        set_=new_values | {"revision": statement.excluded.revision},
        where=model.updated_by.is_(None) & has_changed,
    )
    return len(db.session.scalars(upsert.returning(model.id)).all())


def _delete_retired_rows(model: type[ContentRow], starter_ids: list[str]) -> int:
    statement = delete(model).where(model.updated_by.is_(None), model.id.not_in(starter_ids))
    return len(db.session.scalars(statement.returning(model.id)).all())
