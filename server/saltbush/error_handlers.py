"""Turns every exception into the API's error body."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from saltbush.database import DATABASE_OUTAGE_ERRORS
from saltbush.errors import (
    ApiError,
    InternalError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from saltbush.rate_limits import get_time_until_reset
from saltbush.responses import create_json_response

logger = logging.getLogger(__name__)

MAX_FIELD_ERRORS = 20
ERROR_TYPE_BY_STATUS: dict[int, type[ApiError]] = {
    error_type.status: error_type
    for error_type in (NotFoundError, PayloadTooLargeError, InternalError)
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _create_error_response)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(RateLimitExceeded, _handle_ip_limit)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_type, _handle_database_outage)


def create_validation_response(error: ValidationError) -> Response:
    field_errors = {
        ".".join(map(str, detail["loc"])) or "body": detail["msg"]
        for detail in error.errors()[:MAX_FIELD_ERRORS]
    }
    return _create_error_response(ValidationFailedError(field_errors=field_errors))


def _create_error_response(error: ApiError) -> Response:
    response = create_json_response(error.serialize_body(), error.status)
    response.headers.update(error.headers)
    return response


def _handle_http_error(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    api_error = ERROR_TYPE_BY_STATUS.get(status, ApiError)()
    return create_json_response(api_error.serialize_body(), status)


def _handle_ip_limit(_error: RateLimitExceeded) -> Response:
    return _create_error_response(RateLimitedError(get_time_until_reset()))


def _handle_database_outage(error: Exception) -> Response:
    logger.warning("PostgreSQL is unavailable: %s", error)
    return _create_error_response(ServiceUnavailableError())
