from collections.abc import Callable
from http import HTTPStatus

from flask import Response, request
from pydantic import BaseModel

from saltbush.blueprints import create_public_blueprint
from saltbush.content import queries
from saltbush.content.schemas import ArticleList, ReminderList, ReminderQuery
from saltbush.responses import create_json_response

blueprint = create_public_blueprint("content", __name__)


@blueprint.get("/reminders", responses={200: ReminderList, 304: None})
def list_reminders(query: ReminderQuery) -> Response:
    """List a region's published reminders. Honours If-None-Match."""
    etag = queries.compute_reminders_etag(query.region)
    return _create_conditional_response(etag, lambda: queries.get_published_reminders(query.region))


@blueprint.get("/articles", responses={200: ArticleList, 304: None})
def list_articles() -> Response:
    """List the published articles in display order. Honours If-None-Match."""
    etag = queries.compute_articles_etag()
    return _create_conditional_response(etag, queries.get_published_articles)


def _create_conditional_response(etag: str, load_body: Callable[[], BaseModel]) -> Response:
    """`etag` is computed before the body, so a write between the two only costs a refetch."""
    # A proxy that compresses the body weakens the ETag.
    if request.if_none_match.contains_weak(etag):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = create_json_response(load_body())
    response.set_etag(etag)
    response.cache_control.no_cache = True
    return response
