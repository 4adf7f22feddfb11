from collections.abc import Callable
from functools import lru_cache
from http import HTTPStatus

from flask import Response, request

from saltbush.blueprints import create_public_blueprint
from saltbush.content import queries
from saltbush.content.schemas import ArticleList, ReminderList, ReminderQuery
from saltbush.database import db
from saltbush.reference import Region
from saltbush.responses import create_json_response

blueprint = create_public_blueprint("content", __name__)


@blueprint.before_request
def begin_snapshot_transaction() -> None:
    """Keep a concurrent write from pairing an ETag with the body of another revision."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


@blueprint.get("/reminders", responses={200: ReminderList, 304: None})
def list_reminders(query: ReminderQuery) -> Response:
    """List a region's published reminders. Honours If-None-Match."""
    etag = queries.compute_reminders_etag(query.region)
    return _create_conditional_response(etag, lambda: _serialize_reminders(query.region, etag))


@blueprint.get("/articles", responses={200: ArticleList, 304: None})
def list_articles() -> Response:
    """List the published articles in display order. Honours If-None-Match."""
    etag = queries.compute_articles_etag()
    return _create_conditional_response(etag, lambda: _serialize_articles(etag))


# Bodies are cached by ETag, because `content.changed` makes every open app fetch at once.
@lru_cache(maxsize=len(Region))
def _serialize_reminders(region: Region, _etag: str) -> str:
    return queries.get_published_reminders(region).model_dump_json()


@lru_cache(maxsize=1)
def _serialize_articles(_etag: str) -> str:
    return queries.get_published_articles().model_dump_json()


def _create_conditional_response(etag: str, serialize_body: Callable[[], str]) -> Response:
    # A proxy that compresses the body weakens the ETag.
    if request.if_none_match.contains_weak(etag):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = create_json_response(serialize_body())
    response.set_etag(etag)
    response.cache_control.no_cache = True
    return response
