"""The two kinds of API blueprint. A route's blueprint decides whether it needs a token."""

from flask import Response
from flask_openapi3 import APIBlueprint
from flask_openapi3.types import ResponseDict, SecuritySchemesDict

from saltbush.auth.authentication import authenticate_request
from saltbush.errors import ErrorBody

SECURITY_SCHEMES: SecuritySchemesDict = {
    "jwt": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
}
ERROR_RESPONSES: ResponseDict = {422: ErrorBody, "default": ErrorBody}


def create_public_blueprint(name: str, import_name: str) -> APIBlueprint:
    return APIBlueprint(
        name, import_name, abp_responses=ERROR_RESPONSES, operation_id_callback=_get_operation_id
    )


def create_authenticated_blueprint(name: str, import_name: str) -> APIBlueprint:
    """Its routes check the token before they validate input; see `get_current_session`."""
    blueprint = create_public_blueprint(name, import_name)
    blueprint.abp_security = [{"jwt": []}]
    blueprint.before_request(authenticate_request)
    blueprint.after_request(_forbid_caching)
    return blueprint


def _get_operation_id(*, name: str, path: str, method: str) -> str:
    return name


def _forbid_caching(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    return response
