"""The per-IP limit on sign-in. The per-address limits live in PostgreSQL; see auth.codes."""

from datetime import timedelta
from time import time

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from saltbush.config import Settings, get_settings
from saltbush.redis_options import REDIS_TIMEOUTS

limiter = Limiter(get_remote_address)
limit_sign_in_by_ip = limiter.shared_limit(
    lambda: get_settings().sign_in_ip_rate_limit, scope="sign-in"
)


@limiter.request_filter
def _is_exempt() -> bool:
    """Sign-in is always a POST. Resolving limits is a measurable part of a sync request."""
    return request.method != "POST"


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
        RATELIMIT_KEY_PREFIX=settings.redis_namespace,
        # While Redis is down, each process counts for itself and sign-in keeps working.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def get_time_until_reset() -> timedelta:
    """Return the wait that the limit which this request exceeded imposes."""
    reset_time = max(limit.reset_at for limit in limiter.current_limits if limit.breached)
    return timedelta(seconds=reset_time - time())
