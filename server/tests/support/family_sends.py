"""Helpers for the tests of family email."""

from uuid import uuid4

from saltbush.family_sends.tasks import deliver_send, requeue_stale_sends

NAN = {"name": "Nan", "email": "nan@example.com"}
SAM = {"name": "Sam", "email": "sam@example.com"}


def build_recipients(count):
    return [{"name": "", "email": f"relative{index}@example.com"} for index in range(count)]


class PlanSender:
    """A resident with one stored plan."""

    def __init__(self, resident, **plan_overrides):
        self.client = resident.client
        self.plan_id = resident.create_plan(**plan_overrides)

    def send(self, *recipients, request_id=None):
        body = {"requestId": str(request_id or uuid4()), "recipients": recipients}
        return self.client.post(f"/plans/{self.plan_id}/send", json=body)

    def retry(self, send):
        return self.client.post(f"/sends/{send['id']}/retry")

    def list_sends(self):
        return self.client.get(f"/plans/{self.plan_id}/sends").json["sends"]

    def get_results(self):
        return [send["result"] for send in self.list_sends()]


class TaskQueue:
    """Stands in for Redis and the worker, so that a test decides when each task runs."""

    def __init__(self, app, execute_sql):
        self.app = app
        self.execute_sql = execute_sql
        self.send_ids = []
        self.countdowns = []

    def apply_async(self, args, countdown):
        self.send_ids.append(args[0])
        if countdown:
            self.countdowns.append(countdown)

    def run_task(self, send_id):
        with self.app.app_context():
            deliver_send.run(send_id)

    def run_next(self):
        self.run_task(self.send_ids.pop(0))

    def run_all(self):
        while self.send_ids:
            self.run_next()

    def run_periodic_task(self):
        with self.app.app_context():
            requeue_stale_sends.run()

    def advance_time(self, interval):
        """Move the stored times back by a PostgreSQL `interval`."""
        self.execute_sql(
            """
            UPDATE family_sends SET
                enqueued_at = enqueued_at - CAST(:interval AS interval),
                claim_expires_at = claim_expires_at - CAST(:interval AS interval),
                request_times = ARRAY(
                    SELECT time - CAST(:interval AS interval) FROM unnest(request_times) AS time
                )
            """,
            interval=interval,
        )
