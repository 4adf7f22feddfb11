"""Editors' reads and writes, which include drafts and deleted items."""

from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from sqlalchemy import Select, Text, func, select

from saltbush.content.models import ContentRow, ContentStatus
from saltbush.database import db


def select_items(
    model: type[ContentRow], search: str = "", **column_values: str
) -> Select[ContentRow]:
    """Select the items that contain every word of `search` and equal `column_values`.

    Deleted items are left out unless `column_values` names a status.
    """
    statement = select(model).filter_by(**column_values)
    if "status" not in column_values:
        statement = statement.where(model.status != ContentStatus.DELETED)
    # Content is set with curly apostrophes, while keyboards type straight ones.
    searchable_text = func.replace(model.title + " " + model.body, "’", "'", type_=Text)
    for word in search.replace("’", "'").split():
        statement = statement.where(searchable_text.icontains(word, autoescape=True))
    return statement


def find_item(model: type[ContentRow], item_id: str, *, lock: bool) -> ContentRow | None:
    # psycopg2 raises on a NUL in a parameter.
    return None if "\0" in item_id else db.session.get(model, item_id, with_for_update=lock)


def create_item(model: type[ContentRow], values: dict[str, Any], editor_email: str) -> ContentRow:
    item = model()
    update_item(item, values, editor_email)
    db.session.add(item)
    return item


def update_item(item: ContentRow, values: dict[str, Any], editor_email: str) -> None:
    for column_name, value in values.items():
        setattr(item, column_name, value)
    item.revision = uuid4()
    item.updated_at = datetime.now(UTC)
    item.updated_by = editor_email
