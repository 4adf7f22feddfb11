"""Entry point of the Celery worker and beat: `celery --app worker worker`."""

from saltbush.app import create_app
from saltbush.task_queue import get_celery

celery = get_celery(create_app())
