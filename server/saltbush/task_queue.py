"""The Celery set-up. Tasks are declared with `celery.shared_task` and take only ids."""

import logging
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from kombu.exceptions import OperationalError

from saltbush.config import Settings
from saltbush.redis_options import REDIS_TIMEOUTS

logger = logging.getLogger(__name__)


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "max_retries": 0,
            **REDIS_TIMEOUTS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def get_celery(app: Flask) -> Celery:
    celery: Celery = app.extensions["celery"]
    return celery


def schedule_periodic_task(
    app: Flask, task: "Task[Any, Any]", schedule: timedelta | crontab
) -> None:
    get_celery(app).conf.beat_schedule[task.name] = {"task": task.name, "schedule": schedule}


def enqueue_task(task: "Task[Any, Any]", *args: str, delay_seconds: int = 0) -> bool:
    """Queue `task` after a commit. Returns False when Redis is unreachable."""
    try:
        task.apply_async(args, countdown=delay_seconds)
    except OperationalError as error:
        logger.warning("Could not enqueue %s: %s", task.name, error)
        return False
    return True
