from typing import Annotated

from pydantic import Field

from saltbush.accounts.schemas import User
from saltbush.reference import LIMITS, Region
from saltbush.schemas import ApiModel, EmailAddress


class RequestCodeRequest(ApiModel):
    email: EmailAddress


class VerifyCodeRequest(ApiModel):
    """`code` may contain spaces. `region` applies only if the account has none."""

    email: EmailAddress
    code: Annotated[str, Field(max_length=LIMITS.length.short_text)]
    region: Region | None = Field(default_factory=lambda: None)


class TokenResponse(ApiModel):
    token: str


class SignInResponse(TokenResponse):
    user: User
