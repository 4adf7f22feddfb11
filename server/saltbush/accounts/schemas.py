from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from saltbush.accounts.models import DevicePlatform
from saltbush.reference import Region
from saltbush.schemas import ApiModel, Instant, PersonName

DeviceToken = Annotated[str, Field(max_length=255, pattern=r"^[A-Za-z0-9_:.-]+$")]


class User(ApiModel):
    id: UUID
    auth_id: UUID
    email: str
    display_name: str | None
    region: Region | None
    push_enabled: bool
    created_at: Instant


class UpdateAccountRequest(ApiModel):
    """An omitted key keeps its value. A null or blank `displayName` clears the name."""

    # A default factory keeps the default out of the schema, so generated types mark it optional.
    display_name: PersonName | None = Field(default_factory=lambda: None)
    region: Region | None = Field(default_factory=lambda: None)
    push_enabled: StrictBool = Field(default_factory=bool)


class RegisterDeviceRequest(ApiModel):
    token: DeviceToken
    platform: DevicePlatform


class DevicePath(ApiModel):
    token: DeviceToken
