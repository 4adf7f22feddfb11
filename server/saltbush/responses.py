from http import HTTPStatus

from flask import Response
from pydantic import BaseModel


def create_json_response(body: BaseModel | str, status: int = HTTPStatus.OK) -> Response:
    """Respond with a model, or with text that is already JSON."""
    text = body if isinstance(body, str) else body.model_dump_json()
    return Response(text, status, content_type="application/json")


def create_empty_response() -> Response:
    return Response(status=HTTPStatus.NO_CONTENT)
