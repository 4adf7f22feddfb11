from celery.schedules import crontab
from flask_openapi3 import OpenAPI

from saltbush.plans.routes import blueprint
from saltbush.plans.tasks import purge_deleted_plans
from saltbush.task_queue import schedule_periodic_task


def register_feature(app: OpenAPI) -> None:
    app.register_api(blueprint)
    schedule_periodic_task(app, purge_deleted_plans, crontab(minute=20))
