"""Normalises typed text before it is validated and stored."""


def normalize_text(value: str | None) -> str:
    # PostgreSQL cannot store NUL, and browsers submit a line break as CRLF.
    return (value or "").replace("\0", "").replace("\r\n", "\n").strip()


def normalize_line(value: str | None) -> str:
    return " ".join(normalize_text(value).split())
