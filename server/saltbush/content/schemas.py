"""The wire format of reminders and articles, and the limits of their fields."""

from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from saltbush.reference import Region
from saltbush.schemas import ApiModel, Instant, QueryModel

# A notification shows about this much before it is truncated.
MAX_REMINDER_TITLE_LENGTH = 60
MAX_REMINDER_BODY_LENGTH = 240

MAX_ARTICLE_TITLE_LENGTH = 80
MAX_ARTICLE_SUMMARY_LENGTH = 160
MAX_ARTICLE_BODY_LENGTH = 20_000
MAX_SOURCE_COUNT = 20
MAX_SOURCE_TITLE_LENGTH = 120
MAX_SOURCE_URL_LENGTH = 500


class Topic(StrEnum):
    """Declared in display order."""

    PREPARE = "Prepare"
    DURING_FIRE = "DuringFire"
    AFTER_FIRE = "AfterFire"
    UNDERSTANDING_WARNINGS = "UnderstandingWarnings"


class ArticleIcon(StrEnum):
    """A Feather icon name."""

    BOOK_OPEN = "book-open"
    HOME = "home"
    BRIEFCASE = "briefcase"
    HEART = "heart"
    USERS = "users"
    MAP = "map"
    MAP_PIN = "map-pin"
    CLOCK = "clock"
    SHIELD = "shield"
    TRUCK = "truck"
    WIND = "wind"
    BAR_CHART = "bar-chart-2"
    RADIO = "radio"
    PHONE = "phone"
    LIFE_BUOY = "life-buoy"
    DROPLET = "droplet"
    SUN = "sun"
    TOOL = "tool"


class ArticleGraphic(StrEnum):
    """An explanatory graphic that the app draws above the body."""

    FIRE_DANGER_RATINGS = "FireDangerRatings"
    WARNING_LEVELS = "WarningLevels"


class Reminder(ApiModel):
    """A yearly reminder repeats `pushAt` at the same wall-clock time in its region's zone."""

    id: str
    title: Annotated[str, Field(min_length=1, max_length=MAX_REMINDER_TITLE_LENGTH)]
    body: Annotated[str, Field(min_length=1, max_length=MAX_REMINDER_BODY_LENGTH)]
    due_date: date
    region: Region
    push_at: Instant | None
    repeats_yearly: bool


class ArticleSource(ApiModel):
    title: Annotated[str, Field(min_length=1, max_length=MAX_SOURCE_TITLE_LENGTH)]
    url: Annotated[str, Field(pattern=r"^https?://", max_length=MAX_SOURCE_URL_LENGTH)]


class Article(ApiModel):
    """`body` is Markdown."""

    id: str
    topic: Topic
    title: Annotated[str, Field(min_length=1, max_length=MAX_ARTICLE_TITLE_LENGTH)]
    summary: Annotated[str, Field(min_length=1, max_length=MAX_ARTICLE_SUMMARY_LENGTH)]
    body: Annotated[str, Field(min_length=1, max_length=MAX_ARTICLE_BODY_LENGTH)]
    icon: ArticleIcon
    graphic: ArticleGraphic | None
    sources: Annotated[list[ArticleSource], Field(min_length=1, max_length=MAX_SOURCE_COUNT)]
    updated_at: Instant


class ReminderQuery(QueryModel):
    region: Region


class ReminderList(ApiModel):
    reminders: list[Reminder]


class ArticleList(ApiModel):
    """In display order."""

    articles: list[Article]
