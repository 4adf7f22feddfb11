"""The application factory."""

from flask_cors import CORS
from flask_openapi3 import Info, OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from saltbush.accounts import registration as accounts
from saltbush.admin import registration as admin
from saltbush.auth import registration as auth
from saltbush.blueprints import SECURITY_SCHEMES
from saltbush.config import Settings
from saltbush.content import registration as content
from saltbush.database import init_database
from saltbush.database_commands import prepare_database
from saltbush.error_handlers import create_validation_response, register_error_handlers
from saltbush.errors import ErrorBody
from saltbush.events import init_events
from saltbush.family_sends import registration as family_sends
from saltbush.health import registration as health
from saltbush.json_provider import PydanticJsonProvider
from saltbush.places import registration as places
from saltbush.plans import registration as plans
from saltbush.rate_limits import init_rate_limits
from saltbush.task_queue import init_task_queue

FEATURES = (health, places, auth, accounts, plans, family_sends, content, admin)
MAX_REQUEST_BYTES = 128 * 1024
CORS_PREFLIGHT_MAX_AGE_SECONDS = 7200


def create_app(settings: Settings | None = None) -> OpenAPI:
    """Build the application from `settings`, which default to the environment's."""
    settings = settings or Settings()
    app = OpenAPI(
        "saltbush",
        info=Info(title="Saltbush API", version="1.0.0"),
        security_schemes=SECURITY_SCHEMES,
        validation_error_model=ErrorBody,
        validation_error_callback=create_validation_response,
        doc_ui=False,
        static_folder=None,
    )
    _configure_http(app, settings)
    init_database(app, settings)
    app.cli.add_command(prepare_database)
    init_rate_limits(app, settings)
    init_task_queue(app, settings)
    register_error_handlers(app)
    for feature in FEATURES:
        feature.register_feature(app)
    init_events(app, settings)
    _trust_proxies(app, settings.trusted_proxy_count)
    return app


def _configure_http(app: OpenAPI, settings: Settings) -> None:
    app.extensions["settings"] = settings
    app.json = PydanticJsonProvider(app)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        SESSION_COOKIE_SECURE=settings.secure_cookies,
        SESSION_COOKIE_SAMESITE="Lax",
    )
    CORS(
        app,
        origins=settings.allowed_origins,
        expose_headers=["ETag", "Retry-After"],
        max_age=CORS_PREFLIGHT_MAX_AGE_SECONDS,
        always_send=False,
    )


def _trust_proxies(app: OpenAPI, proxy_count: int) -> None:
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
    )
