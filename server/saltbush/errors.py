"""The error body and the exceptions that services raise to produce it."""

from datetime import timedelta
from enum import StrEnum
from http import HTTPStatus
from math import ceil

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from saltbush.schemas import ApiModel


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    INVALID_TOKEN = "invalid_token"
    INVALID_CODE = "invalid_code"
    ACCOUNT_DELETED = "account_deleted"
    NOT_FOUND = "not_found"
    VERSION_CONFLICT = "version_conflict"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    PLAN_LIMIT_REACHED = "plan_limit_reached"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


class ErrorBody(ApiModel):
    """`fieldErrors` maps a dotted path in the request, such as `plan.name`, to a message."""

    code: ErrorCode
    message: str
    field_errors: dict[str, str] | SkipJsonSchema[None] = Field(default_factory=lambda: None)


class ApiError(Exception):
    """An expected failure. `message` may be shown to the user."""

    status = HTTPStatus.BAD_REQUEST
    code = ErrorCode.BAD_REQUEST
    message = "That request can’t be handled."

    def __init__(
        self, message: str | None = None, field_errors: dict[str, str] | None = None
    ) -> None:
        self.message = message or self.message
        self.field_errors = field_errors
        self.headers: dict[str, str] = {}
        super().__init__(self.message)

    def serialize_body(self) -> str:
        body = ErrorBody(code=self.code, message=self.message, field_errors=self.field_errors)
        return body.model_dump_json(exclude_none=True)


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND
    message = "We couldn’t find that."


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.PAYLOAD_TOO_LARGE
    message = "That’s too large to send."


class ValidationFailedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.VALIDATION_FAILED
    message = "Some details aren’t valid."


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED
    message = "Too many tries. Please wait, then try again."

    def __init__(self, retry_after: timedelta, message: str | None = None) -> None:
        super().__init__(message)
        self.headers["Retry-After"] = str(max(1, ceil(retry_after.total_seconds())))


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = ErrorCode.INTERNAL_ERROR
    message = "Something went wrong on our side. Please try again."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE
    message = "Saltbush is unavailable right now. Please try again soon."
