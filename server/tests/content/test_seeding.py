import json
from operator import itemgetter

import pytest

from saltbush.content import seeding
from saltbush.content.starter import load_starter_articles
from saltbush.reference import Region

SMOKE_PATH = "/admin/articles/smoke"


@pytest.fixture(autouse=True)
def seed_content(run_command):
    run_command("content", "seed")
    return lambda: run_command("content", "seed")


@pytest.fixture
def seed_changed_articles(monkeypatch, seed_content):
    """Seed as a later release would, with the smoke article changed or (for None) retired."""

    def seed_with_changes(changes):
        articles = [
            article.model_copy(update=changes) if article.id == "smoke" else article
            for article in load_starter_articles()
            if changes is not None or article.id != "smoke"
        ]
        monkeypatch.setattr(seeding, "load_starter_articles", lambda: articles)
        seed_content()

    return seed_with_changes


@pytest.fixture
def get_smoke_title(get_articles):
    return lambda: {article["id"]: article["title"] for article in get_articles()}.get("smoke")


def test_seeded_articles_equal_the_snapshot(run_command, get_articles, tmp_path):
    run_command("content", "export-snapshot", str(tmp_path))
    assert get_articles() == json.loads((tmp_path / "articles.json").read_bytes())["articles"]


def test_seeded_reminders_equal_the_snapshot(run_command, get_reminders, tmp_path):
    run_command("content", "export-snapshot", str(tmp_path))
    snapshot = json.loads((tmp_path / "reminders.json").read_bytes())["reminders"]
    served = [reminder for region in Region for reminder in get_reminders(region)]
    assert sorted(served, key=itemgetter("id")) == sorted(snapshot, key=itemgetter("id"))


def test_seeding_again_changes_no_row_and_publishes_no_event(seed_content, published_events):
    assert "Rows changed: 0." in seed_content().output
    assert published_events == []


def test_seeding_updates_an_unedited_article(seed_changed_articles, get_smoke_title):
    seed_changed_articles({"title": "Corrected"})
    assert get_smoke_title() == "Corrected"


def test_seeding_a_change_replaces_the_etag(client, seed_changed_articles):
    etag = client.get("/articles").headers["ETag"]
    seed_changed_articles({"title": "Corrected"})
    assert client.get("/articles").headers["ETag"] != etag


def test_seeding_a_change_publishes_content_changed(seed_changed_articles, published_events):
    seed_changed_articles({"title": "Corrected"})
    assert published_events == [("content.changed", None)]


def test_seeding_removes_an_unedited_article_that_was_retired(
    seed_changed_articles, get_smoke_title
):
    seed_changed_articles(None)
    assert get_smoke_title() is None


@pytest.mark.parametrize("changes", [{"title": "Corrected"}, None])
def test_seeding_keeps_an_editors_change(editor, seed_changed_articles, get_smoke_title, changes):
    editor.submit(editor.get(SMOKE_PATH), title="Edited", status="Published")
    seed_changed_articles(changes)
    assert get_smoke_title() == "Edited"


def test_seeding_keeps_an_unpublished_article_unpublished(editor, seed_content, get_smoke_title):
    editor.submit(editor.get(SMOKE_PATH), status="Draft")
    seed_content()
    assert get_smoke_title() is None


def test_seeding_does_not_restore_a_deleted_reminder(editor, seed_content, get_reminders):
    editor.delete("/admin/reminders/vic-clear-gutters")
    seed_content()
    assert "vic-clear-gutters" not in [reminder["id"] for reminder in get_reminders()]


def test_seeding_keeps_an_article_that_an_editor_created(editor, seed_content, get_articles):
    editor.create_article(title="Ours")
    seed_content()
    assert "Ours" in [article["title"] for article in get_articles()]
