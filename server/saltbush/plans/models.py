from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.database import Base


class SessionWrite(TypedDict):
    session_id: str
    mutation_id: str
    local_edit_count: int


class PlanRow(Base):
    __tablename__ = "plans"
    __table_args__ = (
        Index(
            "ix_plans_awaiting_purge",
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL AND document IS NOT NULL"),
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    # The owner's change_sequence at the last write.
    change_sequence: Mapped[int] = mapped_column(BigInteger)
    mutation_id: Mapped[UUID]
    accepted_writes: Mapped[list[SessionWrite]] = mapped_column(JSONB)
    deleted_at: Mapped[datetime | None]
    # The validated Plan as JSON text, which responses embed without parsing it.
    # Null in a purged or empty tombstone.
    document: Mapped[str | None]
