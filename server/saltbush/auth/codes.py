"""One-time sign-in codes and their per-address limits."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from saltbush.auth.models import CodePurpose, SignInCodeRow
from saltbush.config import get_settings
from saltbush.database import db
from saltbush.errors import RateLimitedError
from saltbush.reference import LIMITS


class RollingLimit(NamedTuple):
    max_count: int
    window: timedelta
    message: str

    def check_recent_times(self, times: list[datetime], now: datetime) -> list[datetime]:
        """Return the `times` inside the window, or raise if they have reached `max_count`."""
        recent_times = [time for time in times if time > now - self.window]
        if len(recent_times) >= self.max_count:
            raise RateLimitedError(min(recent_times) + self.window - now, self.message)
        return recent_times


CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
REQUEST_LIMIT = RollingLimit(5, timedelta(hours=1), "Too many codes asked for. Try again later.")
FAILURE_LIMIT = RollingLimit(20, timedelta(days=1), "Too many wrong codes. Try again later.")


def issue_code(email: str, purpose: CodePurpose) -> str:
    """Return a new code that replaces the address's last one."""
    now = datetime.now(UTC)
    # The upsert locks the row, which serialises concurrent requests for one address.
    row = db.session.scalars(
        insert(SignInCodeRow)
        .values(email=email, purpose=purpose, expires_at=now)
        .on_conflict_do_update(constraint="pk_sign_in_codes", set_={"email": email})
        .returning(SignInCodeRow)
    ).one()
    FAILURE_LIMIT.check_recent_times(row.failure_times, now)
    row.request_times = [*REQUEST_LIMIT.check_recent_times(row.request_times, now), now]
    code = "".join(secrets.choice("0123456789") for _ in range(LIMITS.length.sign_in_code))
    row.code_hash = _hash_code(email, code)
    row.expires_at = now + CODE_LIFETIME
    row.attempt_count = 0
    return code


def refund_code_request(email: str, purpose: CodePurpose) -> None:
    """Stop counting the latest request, whose code could not be delivered."""
    row = db.session.get(SignInCodeRow, (email, purpose), with_for_update=True)
    if row is not None:
        row.request_times = row.request_times[:-1]


def consume_code(email: str, code: str, purpose: CodePurpose) -> bool:
    """Consume `code` and return True, or count a failure and return False."""
    now = datetime.now(UTC)
    row = db.session.get(SignInCodeRow, (email, purpose), with_for_update=True)
    if row is None:
        return False
    recent_failure_times = FAILURE_LIMIT.check_recent_times(row.failure_times, now)
    consumed_email = db.session.scalar(
        update(SignInCodeRow)
        .filter_by(email=email, purpose=purpose, code_hash=_hash_code(email, code))
        .where(SignInCodeRow.expires_at > now, SignInCodeRow.attempt_count < MAX_ATTEMPTS_PER_CODE)
        .values(code_hash=None)
        .returning(SignInCodeRow.email)
    )
    if consumed_email is None:
        row.attempt_count += 1
        row.failure_times = [*recent_failure_times, now]
    return consumed_email is not None


def delete_codes(email: str, purpose: CodePurpose) -> None:
    db.session.execute(delete(SignInCodeRow).filter_by(email=email, purpose=purpose))


def delete_expired_codes() -> None:
    """Delete a row only after its history has left the longest rate-limit window."""
    cutoff = datetime.now(UTC) - FAILURE_LIMIT.window
    db.session.execute(delete(SignInCodeRow).where(SignInCodeRow.expires_at < cutoff))


def _hash_code(email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of eight digits is reversed in seconds.
    key = get_settings().secret_key.get_secret_value().encode()
    digits = "".join(code.split())
    return hmac.new(key, f"sign-in-code:{email}:{digits}".encode(), "sha256").hexdigest()
