from flask import Response
from flask_openapi3.types import ResponseDict

from saltbush.auth.authentication import get_current_session
from saltbush.blueprints import create_authenticated_blueprint
from saltbush.events import Event, publish_event
from saltbush.plans import service
from saltbush.plans.records import serialize_changes, serialize_record
from saltbush.plans.schemas import (
    DeletePlanQuery,
    PlanChanges,
    PlanPath,
    PlanRecord,
    PullQuery,
    PutPlanRequest,
    VersionConflictBody,
)
from saltbush.responses import create_json_response

blueprint = create_authenticated_blueprint("plans", __name__)

WRITE_RESPONSES: ResponseDict = {200: PlanRecord, 409: VersionConflictBody}


@blueprint.get("/plans", responses={200: PlanChanges})
def pull_plans(query: PullQuery) -> Response:
    """List the records written after the cursor `since`, oldest first."""
    page = service.get_changes(get_current_session(), query.since)
    return create_json_response(serialize_changes(page.plans, page.cursor, page.has_more))


@blueprint.put("/plans/<uuid:id>", responses=WRITE_RESPONSES)
def put_plan(path: PlanPath, body: PutPlanRequest) -> Response:
    """Create, replace or restore a plan, unless its version is higher than `baseVersion`."""
    session = get_current_session()
    plan = service.put_plan(session, path.id, body)
    publish_event(Event.PLANS_CHANGED, session.user_id)
    return create_json_response(serialize_record(plan))


@blueprint.delete("/plans/<uuid:id>", responses=WRITE_RESPONSES)
def delete_plan(path: PlanPath, query: DeletePlanQuery) -> Response:
    """Mark a plan deleted, unless its version is higher than `baseVersion`."""
    session = get_current_session()
    plan = service.delete_plan(session, path.id, query)
    publish_event(Event.PLANS_CHANGED, session.user_id)
    return create_json_response(serialize_record(plan))
