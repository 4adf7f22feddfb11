"""One signed-in device."""

from uuid import uuid4

from tests.support.factories import build_plan, build_write


class Resident:
    """`client` is a Flask test client that sends the device's token."""

    def __init__(self, app, sign_in_body):
        self.token = sign_in_body["token"]
        self.user = sign_in_body["user"]
        self.client = app.test_client()
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"

    def put_plan(self, plan_id, base_version=0, plan=None, **write_overrides):
        body = build_write(base_version, plan=plan or build_plan(), **write_overrides)
        return self.client.put(f"/plans/{plan_id}", json=body)

    def delete_plan(self, plan_id, base_version):
        return self.client.delete(f"/plans/{plan_id}", query_string=build_write(base_version))

    def create_plan(self, **plan_overrides):
        """Store a new plan at version 1 and return its id."""
        response = self.put_plan(uuid4(), plan=build_plan(**plan_overrides))
        assert response.status_code == 200, response.json
        return response.json["id"]

    def pull(self, since=0):
        return self.client.get("/plans", query_string={"since": since}).json
