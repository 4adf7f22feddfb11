from http import HTTPStatus

from saltbush.errors import ApiError, ErrorCode
from saltbush.plans.schemas import PlanRecord, VersionConflictBody
from saltbush.reference import LIMITS


class PlanLimitReachedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.PLAN_LIMIT_REACHED
    message = f"An account can hold {LIMITS.count.plans} plans. Delete one to make room."


class VersionConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.VERSION_CONFLICT
    message = "This plan has changed on another device."

    def __init__(self, current_record_json: str) -> None:
        super().__init__()
        self.current_record = PlanRecord.model_validate_json(current_record_json)

    def serialize_body(self) -> str:
        body = VersionConflictBody(
            code=self.code, message=self.message, current_record=self.current_record
        )
        return body.model_dump_json(exclude={"field_errors"})
