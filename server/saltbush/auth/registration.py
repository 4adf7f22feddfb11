from celery.schedules import crontab
from flask_openapi3 import OpenAPI

from saltbush.auth.routes import session_blueprint, sign_in_blueprint
from saltbush.auth.tasks import delete_expired_credentials
from saltbush.task_queue import schedule_periodic_task


def register_feature(app: OpenAPI) -> None:
    app.register_api(sign_in_blueprint)
    app.register_api(session_blueprint)
    schedule_periodic_task(app, delete_expired_credentials, crontab(minute=10))
