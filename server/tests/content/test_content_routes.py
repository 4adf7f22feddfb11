import pytest

from saltbush.content import queries

PATHS = ["/articles", "/reminders?region=VIC"]


@pytest.fixture
def published_pages(editor):
    """The edit page of one published item, by the path that lists it."""
    return dict(zip(PATHS, [editor.create_article(), editor.create_reminder()], strict=True))


def get_if_none_match(client, path, etag):
    return client.get(path, headers={"If-None-Match": etag})


def test_lists_are_empty_before_seeding(get_articles, get_reminders):
    assert (get_articles(), get_reminders()) == ([], [])


def test_reminder_has_the_wire_format(editor, get_reminders):
    editor.create_reminder()
    [reminder] = get_reminders()
    assert reminder == {
        "id": reminder["id"],
        "title": "Test the pump",
        "body": "Run it for ten minutes.",
        "dueDate": "2030-10-16",
        "region": "VIC",
        "pushAt": "2030-10-15T22:00:00.000Z",
        "repeatsYearly": True,
    }


def test_article_has_the_wire_format_without_the_editors_email(editor, get_articles):
    editor.create_article(graphic="WarningLevels", icon="tool")
    [article] = get_articles()
    assert article == {
        "id": article["id"],
        "topic": "Prepare",
        "title": "Check your hoses",
        "summary": "Five minutes in spring.",
        "body": "Unroll **every** hose.",
        "icon": "tool",
        "graphic": "WarningLevels",
        "sources": [{"title": "Fire agency", "url": "https://example.com/hoses"}],
        "updatedAt": article["updatedAt"],
    }


def test_reminder_is_listed_only_in_its_region(editor, get_reminders):
    editor.create_reminder(regions=["WA-North"])
    assert (len(get_reminders("WA-North")), len(get_reminders("WA-South"))) == (1, 0)


@pytest.mark.parametrize("query", ["", "?region=", "?region=WA", "?region=%00"])
def test_list_reminders_returns_422_without_a_known_region(client, query):
    response = client.get(f"/reminders{query}")
    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["region"])


def test_articles_are_ordered_by_topic_then_position(editor, get_articles):
    editor.create_article(title="Third", topic="AfterFire", position="1")
    editor.create_article(title="Second", topic="DuringFire", position="10")
    editor.create_article(title="First", topic="DuringFire", position="9")
    assert [article["title"] for article in get_articles()] == ["First", "Second", "Third"]


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("etag_prefix", ["", "W/"])
@pytest.mark.usefixtures("published_pages")
def test_unchanged_fetch_returns_304_with_no_body(client, path, etag_prefix):
    etag = client.get(path).headers["ETag"]
    response = get_if_none_match(client, path, etag_prefix + etag)
    assert (response.status_code, response.data, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("change", [{"status": "Published", "title": "New"}, {"status": "Draft"}])
def test_editing_or_unpublishing_changes_the_etag(client, editor, published_pages, path, change):
    etag = client.get(path).headers["ETag"]
    editor.submit(published_pages[path], **change)
    assert get_if_none_match(client, path, etag).status_code == 200


@pytest.mark.parametrize("change", [{"status": "Draft"}, {"regions": ["TAS"]}])
def test_a_draft_or_another_regions_reminder_keeps_the_etag(client, editor, change):
    etag = client.get("/reminders?region=VIC").headers["ETag"]
    editor.create_reminder(**change)
    assert get_if_none_match(client, "/reminders?region=VIC", etag).status_code == 304


def test_body_matches_its_etag_when_a_write_commits_between_them(
    editor, get_articles, execute_sql, monkeypatch
):
    editor.create_article(title="Published")
    editor.create_article(title="Draft", status="Draft")
    compute_etag = queries.compute_articles_etag

    def compute_etag_then_publish():
        etag = compute_etag()
        execute_sql("UPDATE articles SET status = 'Published'")
        return etag

    monkeypatch.setattr(queries, "compute_articles_etag", compute_etag_then_publish)
    assert [article["title"] for article in get_articles()] == ["Published"]


@pytest.mark.parametrize("path", PATHS)
def test_caches_must_revalidate(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-cache"
