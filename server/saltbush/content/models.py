from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.content.schemas import ArticleGraphic, ArticleIcon, Topic
from saltbush.database import Base
from saltbush.reference import Region


class ContentStatus(StrEnum):
    DRAFT = "Draft"
    PUBLISHED = "Published"
    # The row stays, so that an editor can restore it and seeding does not insert it again.
    DELETED = "Deleted"


class ContentRow(Base):
    """The columns that reminders and articles share."""

    __abstract__ = True

    # A slug for starter content, and a UUID for an editor's.
    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    title: Mapped[str]
    body: Mapped[str]
    status: Mapped[ContentStatus]
    # Replaced on every write. It detects concurrent edits, and the ETag is derived from it.
    revision: Mapped[UUID] = mapped_column(default=uuid4)
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The last editor's email. Null marks starter content that seeding may still replace.
    updated_by: Mapped[str | None]


class ReminderRow(ContentRow):
    __tablename__ = "reminders"

    region: Mapped[Region] = mapped_column(index=True)
    due_date: Mapped[date]
    push_at: Mapped[datetime | None]
    repeats_yearly: Mapped[bool]


class ArticleRow(ContentRow):
    __tablename__ = "articles"

    topic: Mapped[Topic]
    # The sort key within the topic.
    position: Mapped[int]
    summary: Mapped[str]
    icon: Mapped[ArticleIcon]
    graphic: Mapped[ArticleGraphic | None]
    sources: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
