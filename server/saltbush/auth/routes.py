from flask import Response

from saltbush.accounts.schemas import User
from saltbush.accounts.service import get_or_create_user, get_user
from saltbush.auth import sessions
from saltbush.auth.authentication import get_current_session
from saltbush.auth.models import CodePurpose
from saltbush.auth.schemas import (
    RequestCodeRequest,
    SignInResponse,
    TokenResponse,
    VerifyCodeRequest,
)
from saltbush.auth.sign_in import send_sign_in_code, verify_sign_in_code
from saltbush.blueprints import create_authenticated_blueprint, create_public_blueprint
from saltbush.database import db
from saltbush.events import Event, publish_event
from saltbush.rate_limits import limit_sign_in_by_ip
from saltbush.responses import create_empty_response, create_json_response

sign_in_blueprint = create_public_blueprint("sign_in", __name__)
sign_in_blueprint.template_folder = "templates"
session_blueprint = create_authenticated_blueprint("sessions", __name__)


@sign_in_blueprint.post("/auth/code", responses={204: None})
def request_code(body: RequestCodeRequest) -> Response:
    """Email a sign-in code. The answer is the same for known and unknown addresses."""
    with limit_sign_in_by_ip:
        send_sign_in_code(body.email, CodePurpose.RESIDENT)
    return create_empty_response()


@sign_in_blueprint.post("/auth/verify", responses={200: SignInResponse})
def verify_code(body: VerifyCodeRequest) -> Response:
    """Exchange a code for a token. The first sign-in creates the user."""
    with limit_sign_in_by_ip:
        verify_sign_in_code(body.email, body.code, CodePurpose.RESIDENT)
    user = get_or_create_user(body.email, body.region)
    token = sessions.create_session(user)
    db.session.commit()
    return create_json_response(SignInResponse(token=token, user=User.model_validate(user)))


@session_blueprint.post("/auth/refresh", responses={200: TokenResponse})
def refresh_token() -> Response:
    """Issue a new token. The old one stays valid until it expires."""
    session = get_current_session()
    token = sessions.issue_token(get_user(session.user_id), sessions.lock_session(session.id))
    db.session.commit()
    return create_json_response(TokenResponse(token=token))


@session_blueprint.delete("/auth/session", responses={204: None})
def sign_out() -> Response:
    """Revoke this session and its device token."""
    sessions.revoke_session(get_current_session().id)
    db.session.commit()
    return create_empty_response()


@session_blueprint.delete("/auth/other-sessions", responses={204: None})
def sign_out_other_devices() -> Response:
    """Revoke every other session of the user."""
    session = get_current_session()
    sessions.revoke_other_sessions(session.user_id, session.id)
    db.session.commit()
    # The other devices sync at once, and learn of the sign-out from the 401.
    publish_event(Event.PLANS_CHANGED, session.user_id)
    return create_empty_response()
