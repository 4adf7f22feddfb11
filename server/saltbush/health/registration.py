from flask_openapi3 import OpenAPI

from saltbush.health.routes import blueprint


def register_feature(app: OpenAPI) -> None:
    app.register_api(blueprint)
