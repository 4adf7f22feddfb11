"""Creates, extends and revokes sessions."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete

from saltbush.accounts.models import UserRow
from saltbush.auth.errors import InvalidTokenError
from saltbush.auth.models import SessionRow
from saltbush.auth.tokens import TokenClaims, encode_token
from saltbush.database import db

TOKEN_LIFETIME = timedelta(days=90)


def create_session(user: UserRow) -> str:
    """Start a session and return its first token."""
    session = SessionRow(id=uuid4(), user_id=user.id)
    db.session.add(session)
    return issue_token(user, session)


def issue_token(user: UserRow, session: SessionRow) -> str:
    """Return a new token, and extend `session` to last as long as it."""
    now = datetime.now(UTC)
    session.expires_at = now + TOKEN_LIFETIME
    return encode_token(TokenClaims(str(user.auth_id), str(session.id)), now, session.expires_at)


def lock_session(session_id: UUID) -> SessionRow:
    """Keep the session from being revoked until the transaction ends."""
    session = db.session.get(SessionRow, session_id, with_for_update=True)
    if session is None:
        raise InvalidTokenError
    return session


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(SessionRow).where(SessionRow.id == session_id))


def revoke_other_sessions(user_id: UUID, kept_session_id: UUID) -> None:
    db.session.execute(
        delete(SessionRow).where(SessionRow.user_id == user_id, SessionRow.id != kept_session_id)
    )


def delete_expired_sessions() -> None:
    db.session.execute(delete(SessionRow).where(SessionRow.expires_at < datetime.now(UTC)))
