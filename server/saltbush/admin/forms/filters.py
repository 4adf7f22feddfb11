"""The query strings of the list pages."""

from wtforms import Form, IntegerField, SearchField, SelectChoice, SelectField
from wtforms.validators import NumberRange

from saltbush.admin.forms.choices import REGION_CHOICES, TOPIC_CHOICES
from saltbush.content.models import ContentStatus
from saltbush.text import normalize_line

# Keeps the query's OFFSET inside PostgreSQL's integer range.
MAX_PAGE_NUMBER = 1_000_000

STATUS_CHOICES = [SelectChoice(status) for status in ContentStatus]


class FilterForm(Form):
    search = SearchField("Search", filters=[normalize_line])
    status = SelectField(
        "Status", choices=[SelectChoice("", "All but deleted"), *STATUS_CHOICES], default=""
    )
    page = IntegerField(validators=[NumberRange(1, MAX_PAGE_NUMBER)], default=1)

    def get_active_values(self) -> dict[str, str]:
        return {name: value for name, value in self.data.items() if value and name != "page"}


class ArticleFilterForm(FilterForm):
    topic = SelectField(
        "Topic", choices=[SelectChoice("", "All topics"), *TOPIC_CHOICES], default=""
    )


class ReminderFilterForm(FilterForm):
    region = SelectField(
        "Region", choices=[SelectChoice("", "All regions"), *REGION_CHOICES], default=""
    )
