from flask_openapi3 import OpenAPI

from saltbush.places.routes import blueprint
from saltbush.places.search import load_place_index


def register_feature(app: OpenAPI) -> None:
    app.register_api(blueprint)
    # Built now, so that the first search does not wait for it.
    load_place_index()
