"""Logs hold no plan content, code, token or query string."""

import logging
from uuid import uuid4

import pytest

from tests.support.factories import build_plan


@pytest.fixture(autouse=True)
def log_unhandled_errors(app, caplog, monkeypatch):
    caplog.set_level(logging.INFO, logger="saltbush")
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)


@pytest.fixture
def reject_plan_rows(execute_sql):
    execute_sql("ALTER TABLE plans ADD CONSTRAINT always_false CHECK (false)")
    yield
    execute_sql("ALTER TABLE plans DROP CONSTRAINT always_false")


@pytest.mark.usefixtures("reject_plan_rows")
def test_failed_statement_logs_its_cause_but_no_plan_content(resident, caplog):
    plan = build_plan(name="12 Private Road")
    assert resident.put_plan(uuid4(), plan=plan).status_code == 500
    assert "always_false" in caplog.text
    assert plan["name"] not in caplog.text


def test_unhandled_error_logs_no_token_or_query_string(app, resident, caplog, monkeypatch):
    monkeypatch.setitem(app.view_functions, "plans.pull_plans", lambda: 1 / 0)
    query = {"q": "Kinglake"}
    resident.client.get("/plans", query_string=query)
    assert "ZeroDivisionError" in caplog.text
    assert [text for text in (resident.token, query["q"]) if text in caplog.text] == []
