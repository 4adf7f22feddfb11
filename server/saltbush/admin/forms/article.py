from typing import Any

from pydantic import HttpUrl
from wtforms import (
    FieldList,
    Form,
    FormField,
    IntegerField,
    RadioField,
    SelectField,
    StringField,
    TextAreaField,
    URLField,
    ValidationError,
)
from wtforms.validators import InputRequired, NumberRange

from saltbush.admin.forms.base import ContentForm
from saltbush.admin.forms.choices import GRAPHIC_CHOICES, ICON_CHOICES, TOPIC_CHOICES
from saltbush.admin.forms.validators import limit_length, require_text
from saltbush.content import schemas
from saltbush.content.models import ArticleRow
from saltbush.text import normalize_line, normalize_text

DEFAULT_POSITION = 500
MAX_POSITION = 9999
POSITION_MESSAGE = f"Enter a whole number from 0 to {MAX_POSITION}."


class SourceForm(Form):
    """One row of the sources list. A row that is left blank is ignored."""

    title = StringField(
        "Source name", [limit_length(schemas.MAX_SOURCE_TITLE_LENGTH)], filters=[normalize_line]
    )
    url = URLField("Web address", filters=[normalize_line])

    def validate_title(self, field: StringField) -> None:
        if self.url.data and not field.data:
            raise ValidationError("Say who published it.")

    def validate_url(self, field: URLField) -> None:
        if not (field.data or self.title.data):
            return
        try:
            field.data = str(HttpUrl(field.data or ""))
        except ValueError as error:
            raise ValidationError("Enter a full address, starting with https://") from error
        # Checked after normalisation, because percent-encoding lengthens the address.
        limit_length(schemas.MAX_SOURCE_URL_LENGTH)(self, field)


class ArticleForm(ContentForm[ArticleRow]):
    title = StringField(
        "Title",
        require_text("Give the article a title.", schemas.MAX_ARTICLE_TITLE_LENGTH),
        filters=[normalize_line],
    )
    summary = StringField(
        "Summary",
        require_text("Sum it up in one sentence.", schemas.MAX_ARTICLE_SUMMARY_LENGTH),
        filters=[normalize_line],
        description="One sentence, shown under the title.",
    )
    body = TextAreaField(
        "Body",
        require_text("Write the article.", schemas.MAX_ARTICLE_BODY_LENGTH),
        filters=[normalize_text],
        description=(
            "Start a line with ## for a heading, - or 1. for a list, or > for the key message. "
            "Use **bold**, [a link](https://…) and [13 11 14](tel:131114)."
        ),
    )
    sources = FieldList(
        FormField(SourceForm),
        "Sources",
        min_entries=1,
        description="Every safety claim needs one. Prefer a fire agency’s own page.",
    )
    topic = SelectField("Topic", choices=TOPIC_CHOICES, default=schemas.Topic.PREPARE)
    position = IntegerField(
        "Order in topic",
        [InputRequired(POSITION_MESSAGE), NumberRange(0, MAX_POSITION, POSITION_MESSAGE)],
        default=DEFAULT_POSITION,
        description="Lower numbers come first.",
    )
    graphic = SelectField(
        "Graphic", choices=GRAPHIC_CHOICES, default="", description="Drawn above the body."
    )
    icon = RadioField("Icon", choices=ICON_CHOICES, default=schemas.ArticleIcon.BOOK_OPEN)

    @classmethod
    def read_field_values(cls, item: ArticleRow) -> dict[str, Any]:
        names = ("title", "summary", "body", "sources", "topic", "position", "icon")
        return {name: getattr(item, name) for name in names} | {"graphic": item.graphic or ""}

    def validate_sources(self, _field: object) -> None:
        source_count = len(self.get_sources())
        if source_count == 0:
            raise ValidationError("Add at least one source.")
        if source_count > schemas.MAX_SOURCE_COUNT:
            raise ValidationError(f"Keep to {schemas.MAX_SOURCE_COUNT} sources or fewer.")

    def get_sources(self) -> list[dict[str, str]]:
        return [source for source in self.sources.data if any(source.values())]

    def get_rows(self) -> list[dict[str, Any]]:
        names = ("status", "title", "summary", "body", "topic", "position", "icon")
        values = {name: self[name].data for name in names}
        return [values | {"graphic": self.graphic.data or None, "sources": self.get_sources()}]

    def create_source_template(self) -> SourceForm:
        """Return a blank row, whose `__index__` editor.js replaces when it adds one."""
        return SourceForm(prefix="sources-__index__-")
