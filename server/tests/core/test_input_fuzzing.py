"""No input gives a 500. The test application re-raises unhandled exceptions."""

import json
from copy import deepcopy
from urllib.parse import quote
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.factories import build_plan, build_write

PLAN_ID = "7a0c2f5e-1b7d-4c39-9f0e-5d6a8b3c4e21"
VALID_BODIES = {
    "POST /auth/code": {"email": "kim@example.com"},
    "POST /auth/verify": {"email": "resident@example.com", "code": "12345678", "region": "VIC"},
    "PATCH /account": {"displayName": "Kim", "region": "VIC", "pushEnabled": True},
    "PUT /devices": {"token": "installation", "platform": "ios"},
    f"PUT /plans/{PLAN_ID}": build_write(2**53 - 2, plan=build_plan()),
    f"POST /plans/{PLAN_ID}/send": {
        "requestId": str(uuid4()),
        "recipients": [{"name": "Nan", "email": "nan@example.com"}],
    },
}
QUERY_PREFIXES = [
    "GET /places?q=",
    "GET /plans?since=",
    "GET /reminders?region=",
    "DELETE /devices/x",
    f"DELETE /plans/{PLAN_ID}?mutationId={PLAN_ID}&localEditCount=1&baseVersion=",
]
EDGE_VALUES = [
    *["\0", "a\0@example.com", "\ud800", "=?utf-8?q?=0A?=@example.com", "²", "9" * 5000],
    *["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
    *[-1, 2**31, 2**63, 10**400, 1e308, float("inf"), float("nan"), None, [], {}],
]
RAW_BODIES = {
    "empty": b"",
    "not UTF-8": b"\xff\xfe{",
    "truncated": b'{"email": ',
    "deep arrays": b"[" * 50_000 + b"]" * 50_000,
    "deep objects": b'{"a":' * 20_000 + b"1" + b"}" * 20_000,
    "deep nesting in a string": b'"' + b"[" * 50_000 + b'"',
    "long integer": b'{"baseVersion": ' + b"9" * 50_000 + b"}",
    "huge exponent": b'{"baseVersion": 1e999999}',
    "surrogate key": b'{"\\udc00": 1}',
}

texts = st.text(st.characters(exclude_categories=())) | st.emails()
json_values = st.recursive(
    st.sampled_from(EDGE_VALUES) | texts | st.integers() | st.floats() | st.booleans(),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=5,
)


def list_paths(value):
    """Return the key path of `value` itself and of its fields. One item stands for a list."""
    if not isinstance(value, dict | list):
        return [()]
    keys = value if isinstance(value, dict) else range(len(value))[:1]
    return [(), *((key, *path) for key in keys for path in list_paths(value[key]))]


def replace_at_path(value, path, replacement):
    if not path:
        return replacement
    result = deepcopy(value)
    result[path[0]] = replace_at_path(value[path[0]], path[1:], replacement)
    return result


@pytest.fixture
def send_body(resident, execute_sql):
    resident.put_plan(PLAN_ID)

    def send_request(route, data=None):
        # Without this, later examples would stop at a 409 or 429 and never reach storage.
        execute_sql("UPDATE plans SET version = 1; UPDATE sign_in_codes SET failure_times = '{}'")
        method, path = route.split(" ", 1)
        return resident.client.open(path, method=method, data=data, content_type="application/json")

    return send_request


def test_every_route_with_a_body_is_fuzzed(app):
    routes = {
        f"{method.upper()} {path.format(id=PLAN_ID)}"
        for path, operations in app.api_doc["paths"].items()
        for method, operation in operations.items()
        if "requestBody" in operation
    }
    assert routes == set(VALID_BODIES)


@pytest.mark.parametrize("route", VALID_BODIES)
@settings(max_examples=100)
@given(data=st.data())
def test_body_with_any_value_in_any_field_gives_no_500(send_body, route, data):
    body = VALID_BODIES[route]
    path = data.draw(st.sampled_from(list_paths(body)))
    assert (
        send_body(
            route, json.dumps(replace_at_path(body, path, data.draw(json_values)))
        ).status_code
        < 500
    )


@pytest.mark.parametrize("route", VALID_BODIES)
def test_body_with_each_edge_value_in_each_field_gives_no_500(send_body, route):
    body = VALID_BODIES[route]
    statuses = {
        send_body(route, json.dumps(replace_at_path(body, path, value))).status_code
        for path in list_paths(body)
        for value in EDGE_VALUES
    }
    assert max(statuses) < 500


@pytest.mark.parametrize("name", RAW_BODIES)
def test_malformed_json_gives_422(send_body, name):
    assert {send_body(route, RAW_BODIES[name]).status_code for route in VALID_BODIES} == {422}


@pytest.mark.parametrize("prefix", QUERY_PREFIXES)
@settings(max_examples=60)
@given(value=st.sampled_from(EDGE_VALUES) | texts | st.integers())
def test_any_url_parameter_gives_no_500(send_body, prefix, value):
    assert send_body(prefix + quote(str(value), errors="surrogatepass")).status_code < 500
