"""Fixtures of the content and admin tests."""

import pytest

from tests.support.admin import AdminBrowser


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)


@pytest.fixture
def sign_in_editor(app, inbox, run_command):
    def sign_in(email):
        run_command("editors", "grant", email)
        browser = AdminBrowser(app)
        browser.sign_in(email, inbox)
        return browser

    return sign_in


@pytest.fixture
def editor(sign_in_editor):
    return sign_in_editor("editor@example.com")


@pytest.fixture
def get_articles(client):
    return lambda: client.get("/articles").json["articles"]


@pytest.fixture
def get_reminders(client):
    return lambda region="VIC": client.get(f"/reminders?region={region}").json["reminders"]
