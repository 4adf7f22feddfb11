"""Requests to a running API process."""

from uuid import uuid4

import requests

from tests.support.factories import build_plan, build_write

TIMEOUT_SECONDS = 15


def send_request(api, method, path, token=None, **options):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return requests.request(
        method, api.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
    )


def request_code(api, email):
    return send_request(api, "POST", "/auth/code", json={"email": email})


def fetch_token(api, inbox, email):
    request_code(api, email).raise_for_status()
    body = {"email": email, "code": inbox.get_latest_code(email)}
    return send_request(api, "POST", "/auth/verify", json=body).json()["token"]


def create_plan(api, token):
    body = build_write(plan=build_plan())
    return send_request(api, "PUT", f"/plans/{uuid4()}", token, json=body)
