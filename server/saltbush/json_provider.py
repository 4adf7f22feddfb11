from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Parses requests with Pydantic's JSON parser.

    It raises ValueError for deep nesting, lone surrogates and NaN, where the standard library
    overflows the stack or returns values that PostgreSQL cannot store.
    """

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)
