from typing import Annotated
from uuid import UUID

from pydantic import Field

from saltbush.family_sends.models import FailureReason, SendResult
from saltbush.reference import LIMITS
from saltbush.schemas import ApiModel, EmailAddress, Instant, PersonName


class Recipient(ApiModel):
    """`name` may be empty."""

    name: PersonName
    email: EmailAddress


class SendPlanRequest(ApiModel):
    request_id: UUID
    recipients: Annotated[list[Recipient], Field(min_length=1, max_length=LIMITS.count.recipients)]


class SendPath(ApiModel):
    id: UUID


class FamilySend(ApiModel):
    """`isOutdated` is true when the plan's content differs from what this email carries."""

    id: UUID
    plan_id: UUID
    recipient_name: str
    recipient_email: str
    result: SendResult
    failure_reason: FailureReason | None
    created_at: Instant
    sent_at: Instant | None
    is_outdated: bool


class FamilySendList(ApiModel):
    sends: list[FamilySend]


class RecipientList(ApiModel):
    recipients: list[Recipient]
