"""Resolves a bearer token to its session. It runs on every request of a signed-in user."""

from typing import NamedTuple
from uuid import UUID

from flask import g, request
from sqlalchemy import text

from saltbush.auth.errors import AccountDeletedError, InvalidTokenError
from saltbush.auth.tokens import decode_token
from saltbush.database import execute_autocommit

SELECT_SESSION = text("""
    SELECT sessions.id, users.id AS user_id, users.change_sequence
    FROM users
    LEFT JOIN sessions ON sessions.user_id = users.id AND sessions.id = :session_id
    WHERE users.auth_id = :auth_id
""")


class CurrentSession(NamedTuple):
    id: UUID
    user_id: UUID
    # Read with the session, so that a pull with nothing new needs no second query.
    change_sequence: int


def authenticate_token(token: str) -> CurrentSession:
    rows = execute_autocommit(SELECT_SESSION, decode_token(token)._asdict())
    if not rows:
        raise AccountDeletedError
    session_id, user_id, change_sequence = rows[0]
    if session_id is None:
        raise InvalidTokenError
    return CurrentSession(session_id, user_id, change_sequence)


def authenticate_request() -> None:
    if request.method == "OPTIONS":
        # Browsers send no Authorization header with a CORS preflight.
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidTokenError
    g.current_session = authenticate_token(authorization.token)


def get_current_session() -> CurrentSession:
    """Return the session of a request to an authenticated blueprint."""
    session: CurrentSession = g.current_session
    return session
