from flask_openapi3 import OpenAPI


def register_feature(app: OpenAPI) -> None:
    """Register the package's routes, commands and periodic tasks."""
