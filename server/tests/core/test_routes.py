import json
import re
from pathlib import Path
from uuid import uuid4

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
PUBLIC_ROUTES = {
    "GET /articles",
    "GET /health",
    "GET /places",
    "GET /reminders",
    "POST /auth/code",
    "POST /auth/verify",
}


def test_every_api_route_needs_a_token_or_is_listed_as_public(app, client):
    open_routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        # The admin uses editor cookies, and has its own access tests.
        if not rule.rule.startswith("/admin")
        and client.open(re.sub("<.+?>", str(uuid4()), rule.rule), method=method).status_code != 401
    }
    assert open_routes == PUBLIC_ROUTES


def test_openapi_file_is_current(app):
    assert json.loads(OPENAPI_PATH.read_bytes()) == app.api_doc, "Run `npm run generate`."


def test_health_answers_200(client):
    assert client.get("/health").json == {"status": "ok"}


def test_unknown_path_gets_the_error_body(client):
    assert client.get("/unknown").json == {"code": "not_found", "message": "We couldn’t find that."}


def test_wrong_method_gets_the_error_body(client):
    response = client.delete("/health")
    assert (response.status_code, response.json["code"]) == (405, "bad_request")


def test_unexpected_exception_gets_the_error_body_without_details(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setitem(app.view_functions, "health.get_health", lambda: {}["secret"])
    response = client.get("/health")
    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "secret" not in response.text


def send_preflight(client, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
    }
    return client.options(f"/plans/{uuid4()}", headers=headers)


def test_preflight_from_an_allowed_origin_needs_no_token(client):
    response = send_preflight(client, "https://app.example.com")
    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == "https://app.example.com"


def test_preflight_from_another_origin_is_not_allowed(client):
    response = send_preflight(client, "https://app.example.com.example.org")
    assert "Access-Control-Allow-Origin" not in response.headers


def test_authenticated_responses_are_not_cached(resident):
    assert resident.client.get("/plans").headers["Cache-Control"] == "no-store"
