from typing import Literal

from flask import Response
from sqlalchemy import select

from saltbush.blueprints import create_public_blueprint
from saltbush.database import db
from saltbush.responses import create_json_response
from saltbush.schemas import ApiModel

blueprint = create_public_blueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: Health})
def get_health() -> Response:
    """Answer 200, or 503 when PostgreSQL is unreachable."""
    db.session.execute(select(1))
    return create_json_response(Health(status="ok"))
