from datetime import date, datetime, timedelta
from typing import Any

from wtforms import (
    BooleanField,
    DateField,
    SelectField,
    SelectMultipleField,
    StringField,
    TextAreaField,
    TimeField,
    ValidationError,
)
from wtforms.validators import DataRequired, Optional
from wtforms.widgets import CheckboxInput

from saltbush.admin.formatting import format_time
from saltbush.admin.forms.base import ContentForm
from saltbush.admin.forms.choices import REGION_CHOICES
from saltbush.admin.forms.validators import require_text
from saltbush.content import schemas
from saltbush.content.models import ReminderRow
from saltbush.content.region_time import (
    NonexistentTimeError,
    convert_to_region_time,
    convert_to_utc,
)
from saltbush.reference import REGIONS, Region
from saltbush.text import normalize_line

# A date input turns a two-digit year such as 27 into 0027.
VALID_YEARS = range(2020, 2100)
MAX_PUSH_LEAD_TIME = timedelta(days=30)


def check_year(_form: object, field: DateField) -> None:
    if field.data and field.data.year not in VALID_YEARS:
        raise ValidationError(f"Enter a year from {VALID_YEARS[0]} to {VALID_YEARS[-1]}.")


class ReminderForm(ContentForm[ReminderRow]):
    title = StringField(
        "Title",
        require_text("Give the reminder a title.", schemas.MAX_REMINDER_TITLE_LENGTH),
        filters=[normalize_line],
        description="One job, such as “Clear the gutters”.",
    )
    body = TextAreaField(
        "Body",
        require_text("Say how or why, in a sentence.", schemas.MAX_REMINDER_BODY_LENGTH),
        filters=[normalize_line],
        description="A sentence or two of plain text.",
    )
    due_date = DateField("Due date", [DataRequired("Choose a due date."), check_year])
    repeats_yearly = BooleanField("Repeat every year", default=True)
    push_time = TimeField(
        "Notification time",
        [Optional()],
        description="In the region’s own time zone. Leave it empty for no notification.",
    )
    push_date = DateField(
        "Notification date",
        [Optional(), check_year],
        description="Leave it empty to notify on the due date.",
    )

    def get_regions(self) -> list[Region]:
        raise NotImplementedError

    def get_local_push_time(self) -> datetime | None:
        """Return the naive wall-clock time of the notification, if there is one."""
        push_date: date | None = self.push_date.data or self.due_date.data
        if push_date is None or self.push_time.data is None:
            return None
        return datetime.combine(push_date, self.push_time.data)

    def validate_push_date(self, field: DateField) -> None:
        if field.data is None or self.due_date.data is None:
            return
        if self.push_time.data is None:
            raise ValidationError("Add a notification time, or clear this date.")
        if not timedelta(0) <= self.due_date.data - field.data <= MAX_PUSH_LEAD_TIME:
            raise ValidationError(
                f"Choose the due date, or up to {MAX_PUSH_LEAD_TIME.days} days before it."
            )

    def validate_push_time(self, _field: TimeField) -> None:
        local_time = self.get_local_push_time()
        if local_time is None or local_time.year not in VALID_YEARS:
            return
        for region in self.get_regions():
            try:
                convert_to_utc(local_time, region)
            except NonexistentTimeError as error:
                raise ValidationError(
                    f"There’s no {format_time(local_time)} in {REGIONS[region].name} that day, "
                    "because daylight saving starts. Choose 3:00 am or later."
                ) from error

    def get_rows(self) -> list[dict[str, Any]]:
        names = ("status", "title", "body", "due_date", "repeats_yearly")
        values = {name: self[name].data for name in names}
        local_time = self.get_local_push_time()
        return [
            values
            | {"region": region, "push_at": local_time and convert_to_utc(local_time, region)}
            for region in self.get_regions()
        ]


class NewReminderForm(ReminderForm):
    regions = SelectMultipleField(
        "Regions",
        [DataRequired("Choose at least one region.")],
        choices=REGION_CHOICES,
        option_widget=CheckboxInput(),
        description="Each region gets its own copy, which you can change later.",
    )

    def get_regions(self) -> list[Region]:
        return [region for region in Region if region in (self.regions.data or [])]


class EditReminderForm(ReminderForm):
    region = SelectField("Region", choices=REGION_CHOICES)

    @classmethod
    def read_field_values(cls, item: ReminderRow) -> dict[str, Any]:
        names = ("title", "body", "region", "due_date", "repeats_yearly")
        values = {name: getattr(item, name) for name in names}
        if item.push_at:
            local_time = convert_to_region_time(item.push_at, item.region)
            values["push_time"] = local_time.time()
            # Left empty when it is the due date, so that the notification follows a moved date.
            values["push_date"] = None if local_time.date() == item.due_date else local_time.date()
        return values

    def get_regions(self) -> list[Region]:
        return [region for region in Region if region == self.region.data]
