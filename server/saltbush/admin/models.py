from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.database import Base


class EditorRow(Base):
    """An address that may use the admin. It is unrelated to a resident's account."""

    __tablename__ = "editors"

    email: Mapped[str] = mapped_column(primary_key=True)
    # Session cookies hold this value, so replacing it signs the editor out of every browser.
    session_key: Mapped[UUID] = mapped_column(default=uuid4, unique=True)
    granted_at: Mapped[datetime] = mapped_column(server_default=func.now())
