"""Base classes and field types of the API's Pydantic models."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from saltbush.reference import LIMITS
from saltbush.text import normalize_line

INVALID_EMAIL_MESSAGE = "Enter an email like name@example.com."


class ApiModel(BaseModel):
    """A JSON body in camelCase. Unknown keys are refused, because dropping them loses data."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        extra="forbid",
        hide_input_in_errors=True,
    )


class QueryModel(ApiModel):
    """A query string. Unknown parameters are ignored."""

    model_config = ConfigDict(extra="ignore")

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cached, because flask-openapi3 asks for the schema on every request."""
        return super().model_json_schema(*args, **kwargs)


def format_instant(instant: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the app's instants round-trip unchanged."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_email(value: str) -> str:
    """Return the lower-case address in `value`, which may be written `Name <address>`."""
    try:
        result = validate_email(
            value.strip(), allow_display_name=True, allow_smtputf8=False, check_deliverability=False
        )
    except EmailNotValidError as error:
        raise PydanticCustomError("email", INVALID_EMAIL_MESSAGE) from error
    # In a header, "=?" starts an encoded word, which would turn into another address.
    if "=?" in result.local_part:
        raise PydanticCustomError("email", INVALID_EMAIL_MESSAGE)
    return f"{result.local_part}@{result.ascii_domain}".lower()


Instant = Annotated[
    AwareDatetime,
    # The bounds keep the conversion to UTC inside datetime's range.
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
EmailAddress = Annotated[
    str,
    Field(max_length=LIMITS.length.email + LIMITS.length.short_text),
    AfterValidator(normalize_email),
]
PersonName = Annotated[
    str, Field(max_length=LIMITS.length.short_text), AfterValidator(normalize_line)
]
