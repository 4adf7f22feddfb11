from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.database import Base


class CodePurpose(StrEnum):
    """A code signs in only to what it was issued for."""

    RESIDENT = "resident"
    EDITOR = "editor"


class SignInCodeRow(Base):
    """An address's latest code, and the recent history that its rate limits need."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    # Null once the code has been used.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    request_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )
    failure_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )


class SessionRow(Base):
    """One signed-in device. Deleting the row revokes every token that names it."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]
