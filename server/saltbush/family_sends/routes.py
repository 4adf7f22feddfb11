from http import HTTPStatus
from uuid import UUID

from flask import Response

from saltbush.auth.authentication import get_current_session
from saltbush.blueprints import create_authenticated_blueprint
from saltbush.database import db
from saltbush.events import Event, publish_event
from saltbush.family_sends import service
from saltbush.family_sends.models import SendResult
from saltbush.family_sends.schemas import (
    FamilySend,
    FamilySendList,
    RecipientList,
    SendPath,
    SendPlanRequest,
)
from saltbush.family_sends.tasks import enqueue_deliveries
from saltbush.plans.schemas import PlanPath
from saltbush.responses import create_json_response

blueprint = create_authenticated_blueprint("family_sends", __name__)
blueprint.template_folder = "templates"


@blueprint.post("/plans/<uuid:id>/send", responses={202: FamilySendList})
def send_plan(path: PlanPath, body: SendPlanRequest) -> Response:
    """Queue one email for each distinct address. A repeated `requestId` sends nothing new."""
    user_id = get_current_session().user_id
    sends = service.create_sends(user_id, path.id, body)
    _commit_and_enqueue(user_id, sends)
    return create_json_response(FamilySendList(sends=sends), HTTPStatus.ACCEPTED)


@blueprint.get("/plans/<uuid:id>/sends", responses={200: FamilySendList})
def list_sends(path: PlanPath) -> Response:
    """List a plan's sends, newest first."""
    sends = service.list_sends(get_current_session().user_id, path.id)
    return create_json_response(FamilySendList(sends=sends))


@blueprint.post("/sends/<uuid:id>/retry", responses={202: FamilySend})
def retry_send(path: SendPath) -> Response:
    """Queue a Failed send again, with the plan as it is now."""
    user_id = get_current_session().user_id
    send = service.retry_send(user_id, path.id)
    _commit_and_enqueue(user_id, [send])
    return create_json_response(send, HTTPStatus.ACCEPTED)


@blueprint.get("/recipients", responses={200: RecipientList})
def list_recipients() -> Response:
    """List the people who have received any of the user's plans, most recent first."""
    recipients = service.list_recipients(get_current_session().user_id)
    return create_json_response(RecipientList(recipients=recipients))


def _commit_and_enqueue(user_id: UUID, sends: list[FamilySend]) -> None:
    db.session.commit()
    enqueue_deliveries(send.id for send in sends if send.result is SendResult.QUEUED)
    publish_event(Event.SENDS_CHANGED, user_id)
