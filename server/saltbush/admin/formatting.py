"""Dates, times and field values as editors read them."""

from datetime import UTC, date, datetime, time

from wtforms import BooleanField, Field, FieldList, SelectField


def format_time(value: time | datetime) -> str:
    return f"{value:%I:%M}\N{NO-BREAK SPACE}{value:%p}".lstrip("0").lower()


def format_schedule(day: date, repeats_yearly: bool) -> str:
    return f"Every {day.day} {day:%b}" if repeats_yearly else _format_day(day)


def format_utc_instant(instant: datetime) -> str:
    """Editors work in several time zones, so the time of an edit is given in UTC."""
    utc_instant = instant.astimezone(UTC)
    return f"{_format_day(utc_instant)} at {format_time(utc_instant)} UTC"


def format_field_value(field: Field) -> str:
    if isinstance(field, FieldList):
        return "\n".join(" ".join(row.values()) for row in field.data if any(row.values()))
    if isinstance(field, SelectField):
        return "".join(str(option.label.text) for option in field if option.checked)
    if isinstance(field, BooleanField):
        return "Yes" if field.data else "No"
    if isinstance(field.data, date):
        return _format_day(field.data)
    if isinstance(field.data, time):
        return format_time(field.data)
    return "" if field.data is None else str(field.data)


def _format_day(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b %Y}"
