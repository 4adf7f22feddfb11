from flask import Response

from saltbush.accounts import service
from saltbush.accounts.schemas import DevicePath, RegisterDeviceRequest, UpdateAccountRequest, User
from saltbush.auth.authentication import get_current_session
from saltbush.blueprints import create_authenticated_blueprint
from saltbush.database import db
from saltbush.events import Event, publish_event
from saltbush.responses import create_empty_response, create_json_response

blueprint = create_authenticated_blueprint("accounts", __name__)


@blueprint.get("/account", responses={200: User})
def get_account() -> Response:
    """Read the signed-in user."""
    user = service.get_user(get_current_session().user_id)
    return create_json_response(User.model_validate(user))


@blueprint.patch("/account", responses={200: User})
def update_account(body: UpdateAccountRequest) -> Response:
    """Change the user's name, region or notification setting."""
    user = service.update_user(get_current_session().user_id, body)
    db.session.commit()
    return create_json_response(User.model_validate(user))


@blueprint.delete("/account", responses={204: None})
def delete_account() -> Response:
    """Delete the account and everything stored for it."""
    user_id = get_current_session().user_id
    service.delete_user(user_id)
    db.session.commit()
    # The user's other devices sync at once, and learn of the deletion from the 401.
    publish_event(Event.PLANS_CHANGED, user_id)
    return create_empty_response()


@blueprint.put("/devices", responses={204: None})
def register_device(body: RegisterDeviceRequest) -> Response:
    """Record the device token of this session."""
    service.save_device_token(get_current_session(), body)
    db.session.commit()
    return create_empty_response()


@blueprint.delete("/devices/<token>", responses={204: None})
def unregister_device(path: DevicePath) -> Response:
    """Remove one of the user's device tokens, if it exists."""
    service.delete_device_token(get_current_session().user_id, path.token)
    db.session.commit()
    return create_empty_response()
