"""What all admin pages share: security headers, error pages and template helpers."""

from http import HTTPStatus
from typing import Any, NoReturn

from flask import Blueprint, Response, abort, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import generate_csrf
from werkzeug.exceptions import HTTPException

from saltbush.admin import auth_routes, formatting, item_routes
from saltbush.admin.content_kinds import CONTENT_KINDS
from saltbush.admin.markdown import render_markdown
from saltbush.content.region_time import convert_to_region_time
from saltbush.database import DATABASE_OUTAGE_ERRORS
from saltbush.reference import LABELS, NOTICES, REGIONS

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

# Each is a heading and a line of advice.
ERROR_TEXTS: dict[int, tuple[str, str]] = {
    HTTPStatus.BAD_REQUEST: ("That page had expired", "Go back, reload it and try again."),
    HTTPStatus.NOT_FOUND: ("There’s nothing here", "Check the address, or start from the list."),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ("That’s too long", "Go back and shorten the text."),
    HTTPStatus.TOO_MANY_REQUESTS: ("Too many tries", "Wait a while, then sign in again."),
}
DEFAULT_ERROR_TEXT = (
    "Something went wrong",
    "Wait a moment, then reload this page. If you were saving, reloading sends your text again.",
)

blueprint = Blueprint(
    "admin", __name__, url_prefix="/admin", template_folder="templates", static_folder="static"
)
blueprint.register_blueprint(auth_routes.blueprint)
blueprint.register_blueprint(item_routes.blueprint)

for template_filter in (
    convert_to_region_time,
    formatting.format_field_value,
    formatting.format_schedule,
    formatting.format_time,
    formatting.format_utc_instant,
    render_markdown,
):
    blueprint.add_app_template_filter(template_filter)


@blueprint.get("/", strict_slashes=False)
def show_home() -> ResponseReturnValue:
    return redirect(url_for(".items.list_items", kind="articles"))


@blueprint.get("/<path:_unknown_path>")
def reject_unknown_path(_unknown_path: str) -> NoReturn:
    """Without a matching route, the API's JSON 404 would answer."""
    abort(HTTPStatus.NOT_FOUND)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    response.headers.setdefault("Cache-Control", "private, no-cache")
    return response


@blueprint.context_processor
def get_template_globals() -> dict[str, Any]:
    return {
        "content_kinds": CONTENT_KINDS.values(),
        "disclaimer": NOTICES.disclaimer,
        "generate_csrf": generate_csrf,
        "regions": REGIONS,
        "topic_labels": LABELS.topic,
    }


# The status is named because Flask prefers the API's handler for it to a generic one here.
@blueprint.errorhandler(HTTPStatus.TOO_MANY_REQUESTS)
@blueprint.errorhandler(HTTPException)
def handle_http_error(error: HTTPException) -> ResponseReturnValue:
    return _render_error_page(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)


def handle_database_outage(_error: Exception) -> ResponseReturnValue:
    return _render_error_page(HTTPStatus.SERVICE_UNAVAILABLE)


for error_type in DATABASE_OUTAGE_ERRORS:
    blueprint.register_error_handler(error_type, handle_database_outage)


def _render_error_page(status: int) -> ResponseReturnValue:
    heading, advice = ERROR_TEXTS.get(status, DEFAULT_ERROR_TEXT)
    return render_template("admin/error.html", heading=heading, advice=advice), status
