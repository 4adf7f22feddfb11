from datetime import timedelta

from flask_openapi3 import OpenAPI

from saltbush.family_sends.routes import blueprint
from saltbush.family_sends.service import delete_sends_of_purged_plans
from saltbush.family_sends.tasks import requeue_stale_sends
from saltbush.plans.signals import plans_purged
from saltbush.task_queue import schedule_periodic_task


def register_feature(app: OpenAPI) -> None:
    app.register_api(blueprint)
    schedule_periodic_task(app, requeue_stale_sends, timedelta(seconds=30))
    plans_purged.connect(delete_sends_of_purged_plans)
