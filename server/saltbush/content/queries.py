"""Reads of the published content."""

from sqlalchemy import ColumnElement, Text, case, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from saltbush.content.models import ArticleRow, ContentRow, ContentStatus, ReminderRow
from saltbush.content.schemas import ArticleList, ReminderList, Topic
from saltbush.database import db
from saltbush.reference import Region

ARTICLE_ORDER = (
    case({topic: index for index, topic in enumerate(Topic)}, value=ArticleRow.topic),
    ArticleRow.position,
    ArticleRow.id,
)
# By month and day, because the year of a yearly reminder is only that of its first occurrence.
REMINDER_ORDER = (func.to_char(ReminderRow.due_date, "MM-DD"), ReminderRow.region, ReminderRow.id)


def get_published_articles() -> ArticleList:
    statement = select(ArticleRow).where(_is_published(ArticleRow)).order_by(*ARTICLE_ORDER)
    return ArticleList.model_validate({"articles": db.session.scalars(statement).all()})


def get_published_reminders(region: Region) -> ReminderList:
    statement = (
        select(ReminderRow)
        .where(_is_published(ReminderRow), ReminderRow.region == region)
        .order_by(*REMINDER_ORDER)
    )
    return ReminderList.model_validate({"reminders": db.session.scalars(statement).all()})


def compute_articles_etag() -> str:
    return _hash_published_revisions(ArticleRow)


def compute_reminders_etag(region: Region) -> str:
    return _hash_published_revisions(ReminderRow, ReminderRow.region == region)


def _is_published(model: type[ContentRow]) -> ColumnElement[bool]:
    return model.status == ContentStatus.PUBLISHED


def _hash_published_revisions(model: type[ContentRow], *conditions: ColumnElement[bool]) -> str:
    revisions = func.array_agg(aggregate_order_by(model.revision, model.revision))
    digest = func.md5(func.coalesce(cast(revisions, Text), ""), type_=Text)
    return db.session.scalars(select(digest).where(_is_published(model), *conditions)).one()
