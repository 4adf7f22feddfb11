from flask_openapi3 import OpenAPI

from saltbush.content.commands import content_commands
from saltbush.content.routes import blueprint


def register_feature(app: OpenAPI) -> None:
    app.register_api(blueprint)
    app.cli.add_command(content_commands)
