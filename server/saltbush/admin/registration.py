from flask_openapi3 import OpenAPI

from saltbush.admin.authentication import SESSION_LIFETIME
from saltbush.admin.blueprint import blueprint
from saltbush.admin.commands import editor_commands


def register_feature(app: OpenAPI) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="saltbush_admin",
        SESSION_COOKIE_PATH=blueprint.url_prefix,
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        # Otherwise a slow preview response could overwrite a newer cookie with its own.
        SESSION_REFRESH_EACH_REQUEST=False,
        # A CSRF token lasts as long as its session, so a long edit can still be saved.
        WTF_CSRF_TIME_LIMIT=None,
    )
    app.register_blueprint(blueprint)
    app.cli.add_command(editor_commands)
