from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.database import Base


class SendResult(StrEnum):
    QUEUED = "Queued"
    SENT = "Sent"
    FAILED = "Failed"


class FailureReason(StrEnum):
    """`Refused` is a permanent SMTP refusal. `Unavailable` means that every attempt failed."""

    REFUSED = "Refused"
    UNAVAILABLE = "Unavailable"


class FamilySendRow(Base):
    """One email to one recipient. This row, not the Redis message, is the record of the job."""

    __tablename__ = "family_sends"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "plan_id"], ["plans.owner_id", "plans.id"], ondelete="CASCADE"
        ),
        UniqueConstraint("owner_id", "plan_id", "request_id", "recipient_index"),
        Index("ix_family_sends_queued", "enqueued_at", postgresql_where=text("result = 'Queued'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID]
    plan_id: Mapped[UUID]
    request_id: Mapped[UUID]
    recipient_index: Mapped[int]
    recipient_name: Mapped[str]
    recipient_email: Mapped[str]
    # The Plan as JSON text. Only the worker reads it, so lists do not load it.
    plan_snapshot: Mapped[str] = mapped_column(deferred=True)
    plan_content_hash: Mapped[str]
    result: Mapped[SendResult]
    failure_reason: Mapped[FailureReason | None]
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    # When the user asked for this email: the request, then each retry. The daily limit counts them.
    request_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    # When a delivery task was last queued.
    enqueued_at: Mapped[datetime]
    # Delivery attempts since the last of `request_times`.
    attempt_count: Mapped[int]
    # Set while a worker holds the row.
    claim_expires_at: Mapped[datetime | None]
