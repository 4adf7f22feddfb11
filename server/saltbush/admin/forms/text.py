"""Filters and validators for typed text."""

from collections.abc import Callable

from wtforms.validators import DataRequired, Length


def normalize_line(value: str | None) -> str:
    return " ".join(normalize_text(value).split())


def normalize_text(value: str | None) -> str:
    # PostgreSQL cannot store NUL, and browsers submit a line break as CRLF.
    return (value or "").replace("\0", "").replace("\r\n", "\n").strip()


def require_text(missing_message: str, max_length: int) -> list[Callable[..., None]]:
    return [DataRequired(missing_message), limit_length(max_length)]


def limit_length(max_length: int) -> Length:
    return Length(max=max_length, message=f"Shorten this to {max_length:,} characters or fewer.")
