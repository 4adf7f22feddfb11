from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from saltbush.accounts.models import DeviceTokenRow, UserRow
from saltbush.accounts.schemas import RegisterDeviceRequest, UpdateAccountRequest
from saltbush.auth.authentication import CurrentSession
from saltbush.auth.codes import delete_codes
from saltbush.auth.errors import AccountDeletedError
from saltbush.auth.models import CodePurpose
from saltbush.auth.sessions import lock_session
from saltbush.database import db
from saltbush.reference import Region


def get_or_create_user(email: str, region: Region | None) -> UserRow:
    """Return the user with `email`. `region` applies only if the account has none."""
    statement = (
        insert(UserRow)
        .values(email=email, region=region)
        .on_conflict_do_update(
            index_elements=[UserRow.email], set_={"region": func.coalesce(UserRow.region, region)}
        )
        .returning(UserRow)
    )
    return db.session.scalars(statement).one()


def get_user(user_id: UUID, *, for_update: bool = False) -> UserRow:
    user = db.session.get(UserRow, user_id, with_for_update=for_update)
    if user is None:
        raise AccountDeletedError
    return user


def update_user(user_id: UUID, changes: UpdateAccountRequest) -> UserRow:
    user = get_user(user_id, for_update=True)
    if "display_name" in changes.model_fields_set:
        user.display_name = changes.display_name or None
    if "region" in changes.model_fields_set:
        user.region = changes.region
    if "push_enabled" in changes.model_fields_set:
        user.push_enabled = changes.push_enabled
    return user


def delete_user(user_id: UUID) -> None:
    """Delete the user, their sign-in code and, by cascade, all their other rows."""
    # Sign-in locks the code's row and then the user's. The opposite order would deadlock with it.
    delete_codes(get_user(user_id).email, CodePurpose.RESIDENT)
    db.session.execute(delete(UserRow).where(UserRow.id == user_id))


def save_device_token(session: CurrentSession, device: RegisterDeviceRequest) -> None:
    """A session has one device token, and a token follows the session that last sent it."""
    get_user(session.user_id, for_update=True)
    lock_session(session.id)
    db.session.execute(delete(DeviceTokenRow).where(DeviceTokenRow.session_id == session.id))
    values = {
        "user_id": session.user_id,
        "session_id": session.id,
        "platform": device.platform,
        "updated_at": datetime.now(UTC),
    }
    db.session.execute(
        insert(DeviceTokenRow)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=[DeviceTokenRow.token], set_=values)
    )


def delete_device_token(user_id: UUID, token: str) -> None:
    db.session.execute(
        delete(DeviceTokenRow).where(
            DeviceTokenRow.user_id == user_id, DeviceTokenRow.token == token
        )
    )
