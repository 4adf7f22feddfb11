"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SigningSecret = Annotated[SecretStr, Field(min_length=32)]
BareAddress = Annotated[str, Field(pattern=r"^[^\s<>@]+@[^\s<>@]+$")]
# Flask-Limiter parses the limit on each request, and applies none if it is malformed.
RateLimit = Annotated[str, Field(pattern=r"^\d+/(second|minute|hour|day)$")]


class Settings(BaseSettings):
    """Secrets and service addresses have no default, so the server cannot start without them."""

    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    # Prefixes every key and channel, so that several deployments can share one Redis.
    redis_namespace: str = "saltbush"

    secret_key: SigningSecret
    jwt_secret: SigningSecret

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: float = 10
    mail_from: BareAddress

    allowed_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0
    sign_in_ip_rate_limit: RateLimit = "60/hour"
    secure_cookies: bool = True

    @field_validator("allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        origins = value.split(",") if isinstance(value, str) else value
        return [origin.strip().rstrip("/") for origin in origins if origin.strip()]


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
