"""Validators for typed text."""

from collections.abc import Callable

from wtforms.validators import DataRequired, Length


def require_text(missing_message: str, max_length: int) -> list[Callable[..., None]]:
    return [DataRequired(missing_message), limit_length(max_length)]


def limit_length(max_length: int) -> Length:
    return Length(max=max_length, message=f"Shorten this to {max_length:,} characters or fewer.")
