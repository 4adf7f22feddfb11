"""Clients that keep writing and pulling while services are down, and retry as the app does."""

from contextlib import suppress
from threading import Event, Thread
from uuid import uuid4

import requests

from tests.support.factories import build_plan, build_write
from tests.support.http_client import send_request
from tests.support.network import wait_until


class AccountWorkload:
    """One account, with a device that writes and a device that only follows the cursor.

    The writer never overwrites a plan's content: it creates a plan, deletes it, and moves on.
    A lost write therefore stays visible as a missing record, document or deletion.
    """

    def __init__(self, api, token):
        self._api, self._token = api, token
        self._stop = Event()
        self._cursor = 0
        self._threads = [
            Thread(target=self._repeat_until_stopped, args=[a])
            for a in (self._create_and_delete_plan, self.pull_changes)
        ]
        self._failure = None
        self.acknowledged_records = {}
        self.pulled_records = {}
        self.retry_count = 0

    def __enter__(self):
        for thread in self._threads:
            thread.start()
        return self

    def __exit__(self, *_exception):
        self._stop.set()
        for thread in self._threads:
            thread.join()
        if self._failure:
            raise self._failure

    def send_with_retries(self, method, path, **options):
        """Retry after a network error or a 503. Any other server error is a failure."""

        def attempt_request():
            with suppress(requests.RequestException):
                response = send_request(self._api, method, path, self._token, **options)
                if response.status_code != 503:
                    assert response.status_code in {200, 202, 409}, response.text
                    return response.json()
            self.retry_count += 1
            return None

        return wait_until(attempt_request)

    def pull_changes(self):
        page = self.send_with_retries("GET", "/plans", params={"since": self._cursor})
        self.pulled_records.update({record["id"]: record for record in page["records"]})
        self._cursor = page["cursor"]
        if page["hasMore"]:
            self.pull_changes()

    def create_plan(self):
        plan_id = str(uuid4())
        write = build_write(plan=build_plan(name=plan_id))
        self._record_acknowledgement(
            write, self.send_with_retries("PUT", f"/plans/{plan_id}", json=write)
        )
        assert self.acknowledged_records[plan_id]["plan"] == write["plan"]
        return plan_id

    def _create_and_delete_plan(self):
        plan_id = self.create_plan()
        write = build_write(base_version=1)
        self._record_acknowledgement(
            write, self.send_with_retries("DELETE", f"/plans/{plan_id}", params=write)
        )
        assert self.acknowledged_records[plan_id]["plan"] == build_plan(name=plan_id)

    def _record_acknowledgement(self, write, body):
        # A 409 is acceptable only for our own write, whose first response was lost.
        record = body.get("currentRecord", body)
        assert record["mutationId"] == write["mutationId"]
        self.acknowledged_records[record["id"]] = record

    def _repeat_until_stopped(self, action):
        try:
            while not self._stop.is_set():
                action()
        except Exception as error:
            self._failure = error
