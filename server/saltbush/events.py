"""Socket.IO events. They carry no data and only prompt a fetch, so losing one is harmless."""

from enum import StrEnum
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from saltbush.auth.authentication import authenticate_token
from saltbush.config import Settings
from saltbush.database import DATABASE_OUTAGE_ERRORS
from saltbush.errors import ApiError, ErrorCode
from saltbush.redis_options import REDIS_TIMEOUTS

socketio = SocketIO()


class Event(StrEnum):
    PLANS_CHANGED = "plans.changed"
    SENDS_CHANGED = "sends.changed"
    CONTENT_CHANGED = "content.changed"


def init_events(app: Flask, settings: Settings) -> None:
    def is_allowed_origin(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native's WebSocket sends the API's own address as its Origin.
        is_same_host = urlsplit(origin or "").netloc == environ.get("HTTP_HOST")
        return is_same_host or origin in settings.allowed_origins

    # The type stubs lack `transports` and the callable form of `cors_allowed_origins`.
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        # Long polling would need sticky sessions across workers.
        transports=["websocket"],
        cors_allowed_origins=is_allowed_origin,  # type: ignore[arg-type]
        max_http_buffer_size=4096,
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_namespace}:events",
            redis_options=REDIS_TIMEOUTS,
        ),
    )


def publish_event(event: Event, user_id: UUID | None = None) -> None:
    """Notify the sockets of `user_id`, or of everyone. Call it after the commit.

    While Redis is down, only the sockets of this process are notified.
    """
    socketio.emit(event.value, to=None if user_id is None else str(user_id))


@socketio.on("connect")
def join_user_room(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(str(token))
    except ApiError as error:
        raise SocketRefusedError(error.code.value) from error
    except DATABASE_OUTAGE_ERRORS as error:
        # An unhandled exception sends no reply, and the client retries only after a refusal.
        raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from error
    join_room(str(session.user_id))
