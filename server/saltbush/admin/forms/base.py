from http import HTTPStatus
from typing import Any, Generic, Self, TypeVar

from flask_wtf import FlaskForm
from wtforms import Form, HiddenField, SelectChoice, SelectField

from saltbush.admin.formatting import format_field_value
from saltbush.content.models import ContentRow, ContentStatus

RowT = TypeVar("RowT", bound=ContentRow)

STATUS_CHOICES = [SelectChoice(ContentStatus.DRAFT), SelectChoice(ContentStatus.PUBLISHED)]
BOOKKEEPING_FIELD_NAMES = ("csrf_token", "revision", "status")


def get_form_status(form: Form) -> HTTPStatus:
    return HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK


class RevisionForm(FlaskForm):
    """Carries the revision of the item that the editor was looking at."""

    revision = HiddenField()

    def detect_conflict(self, item: ContentRow) -> bool:
        """Return whether `item` has changed since the form was rendered.

        The form then takes the current revision, so that an informed second submit succeeds.
        """
        has_conflict = self.revision.data != item.revision.hex
        self.revision.data = item.revision.hex
        return has_conflict


class ContentForm(RevisionForm, Generic[RowT]):
    # The value of the submit button that was pressed.
    status = SelectField("Status", choices=STATUS_CHOICES, coerce=ContentStatus)

    @classmethod
    def create_from_item(cls, item: RowT) -> Self:
        """Return the form filled from `item`, whatever the request holds."""
        return cls(formdata=None, revision=item.revision.hex, data=cls.read_field_values(item))

    @classmethod
    def read_field_values(cls, item: RowT) -> dict[str, Any]:
        raise NotImplementedError

    def get_rows(self) -> list[dict[str, Any]]:
        """Return the column values of each row that the validated form describes."""
        raise NotImplementedError

    def list_values_differing_from(self, other: Self) -> list[tuple[str, str]]:
        """Return the label and value of each field that has another value in `other`."""
        return [
            (str(field.label.text), format_field_value(field))
            for field in self
            if field.name not in BOOKKEEPING_FIELD_NAMES
            and format_field_value(field) != format_field_value(other[field.name])
        ]
