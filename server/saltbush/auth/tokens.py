"""Signs and verifies the JWTs."""

from datetime import datetime
from functools import cache, lru_cache
from time import time
from typing import NamedTuple

import jwt
from pydantic import SecretStr

from saltbush.auth.errors import InvalidTokenError
from saltbush.config import get_settings

ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096


class TokenClaims(NamedTuple):
    auth_id: str
    session_id: str


def encode_token(claims: TokenClaims, issued_at: datetime, expires_at: datetime) -> str:
    payload = {"sub": claims.auth_id, "sid": claims.session_id, "iat": issued_at, "exp": expires_at}
    return jwt.encode(payload, _load_key(get_settings().jwt_secret))


def decode_token(token: str) -> TokenClaims:
    claims, expiry_timestamp = _verify_token(token, _load_key(get_settings().jwt_secret))
    # The cached result may have expired since it was verified.
    if expiry_timestamp <= time():
        raise InvalidTokenError
    return claims


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str, key: jwt.Key) -> tuple[TokenClaims, int]:
    """Cached, because a device syncs in bursts and PyJWT would be a quarter of an empty pull."""
    try:
        # An instance whose clock is a little behind must accept another's new token.
        payload = jwt.decode(
            token, key, options={"require": ["sub", "sid", "exp"], "verify_iat": False}
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise InvalidTokenError from error
    return TokenClaims(auth_id=payload["sub"], session_id=payload["sid"]), payload["exp"]


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
