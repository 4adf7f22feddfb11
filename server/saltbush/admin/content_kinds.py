"""What differs between articles and reminders, which share one set of routes."""

from dataclasses import dataclass
from typing import Any

from saltbush.admin.forms.article import ArticleForm
from saltbush.admin.forms.base import ContentForm
from saltbush.admin.forms.filters import ArticleFilterForm, FilterForm, ReminderFilterForm
from saltbush.admin.forms.reminder import EditReminderForm, NewReminderForm
from saltbush.content.models import ArticleRow, ContentRow, ReminderRow
from saltbush.content.queries import ARTICLE_ORDER, REMINDER_ORDER


@dataclass(frozen=True)
class ContentKind:
    # The URL segment and the template directory.
    name: str
    noun: str
    icon: str
    model: type[ContentRow]
    order: tuple[Any, ...]
    filter_form: type[FilterForm]
    create_form: type[ContentForm[Any]]
    edit_form: type[ContentForm[Any]]


ARTICLES = ContentKind(
    name="articles",
    noun="article",
    icon="book-open",
    model=ArticleRow,
    order=ARTICLE_ORDER,
    filter_form=ArticleFilterForm,
    create_form=ArticleForm,
    edit_form=ArticleForm,
)
REMINDERS = ContentKind(
    name="reminders",
    noun="reminder",
    icon="bell",
    model=ReminderRow,
    order=REMINDER_ORDER,
    filter_form=ReminderFilterForm,
    create_form=NewReminderForm,
    edit_form=EditReminderForm,
)
CONTENT_KINDS = {kind.name: kind for kind in (ARTICLES, REMINDERS)}
