import pytest

from saltbush.family_sends.tasks import deliver_send
from tests.support.family_sends import PlanSender, TaskQueue


@pytest.fixture(autouse=True)
def task_queue(app, execute_sql, monkeypatch):
    queue = TaskQueue(app, execute_sql)
    monkeypatch.setattr(deliver_send, "apply_async", queue.apply_async)
    return queue


@pytest.fixture
def sender(resident):
    return PlanSender(resident)
