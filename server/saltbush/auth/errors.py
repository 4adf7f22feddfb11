from http import HTTPStatus

from saltbush.errors import ApiError, ErrorCode


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.INVALID_TOKEN
    message = "Please sign in again."


class AccountDeletedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.ACCOUNT_DELETED
    message = "This account has been deleted."


class InvalidCodeError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.INVALID_CODE
    message = "That code is wrong or has expired. Check it, or ask for a new one."
