"""The behaviour that articles and reminders share."""

from functools import partial

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from saltbush.content import editing
from saltbush.events import socketio
from tests.support.admin import read_form, read_text
from tests.support.concurrency import run_concurrently

CONTENT_CHANGED = ("content.changed", None)


@pytest.fixture(params=["articles", "reminders"])
def kind(request):
    return request.param


@pytest.fixture
def create_item(editor, kind):
    return editor.create_article if kind == "articles" else editor.create_reminder


@pytest.fixture
def get_titles(kind, get_articles, get_reminders):
    get_items = get_articles if kind == "articles" else get_reminders
    return lambda: [item["title"] for item in get_items()]


@pytest.fixture
def other_editor(sign_in_editor):
    return sign_in_editor("other@example.com")


def test_draft_is_not_served(create_item, get_titles):
    create_item(status="Draft")
    assert get_titles() == []


def test_publishing_a_draft_serves_it(editor, create_item, get_titles):
    editor.submit(create_item(status="Draft", title="Ready"), status="Published")
    assert get_titles() == ["Ready"]


def test_unpublishing_removes_it(editor, create_item, get_titles):
    editor.submit(create_item(), status="Draft")
    assert get_titles() == []


def test_deleting_removes_it(editor, create_item, get_titles):
    editor.delete(create_item().request.path)
    assert get_titles() == []


def test_deleted_item_can_be_restored(editor, create_item, get_titles):
    path = create_item(title="Back").request.path
    editor.delete(path)
    editor.submit(editor.get(path), status="Published")
    assert get_titles() == ["Back"]


def test_publish_unpublish_and_delete_each_notify_apps(editor, create_item, published_events):
    draft_page = editor.submit(create_item(), status="Draft")
    editor.delete(editor.submit(draft_page, status="Published").request.path)
    assert published_events == [CONTENT_CHANGED] * 4


def test_saving_a_draft_notifies_no_app(editor, create_item, published_events):
    editor.submit(create_item(status="Draft"), status="Draft", title="Still a draft")
    assert published_events == []


def test_content_changed_is_published_after_the_commit(create_item, kind, execute_sql, monkeypatch):
    committed_rows = []

    def read_committed_rows(event, to):
        committed_rows.extend(execute_sql(f"SELECT title FROM {kind}"))

    monkeypatch.setattr(socketio, "emit", read_committed_rows)
    create_item(title="Committed")
    assert committed_rows == [("Committed",)]


def test_form_says_never_to_publish_warnings(editor, kind):
    assert "Never publish warnings." in read_text(editor.get(f"/admin/{kind}/new"))


def test_field_error_keeps_the_other_typed_text(create_item):
    page = create_item(title="  ", body="Typed <with> care")
    assert (page.status_code, read_form(page)["body"]) == (422, "Typed <with> care")


def test_overlong_body_is_kept_beside_its_error(create_item):
    page = create_item(body="🌿" * 50_000)
    assert read_form(page)["body"] == "🌿" * 50_000
    assert "Shorten this to" in read_text(page)


def test_title_is_trimmed_and_keeps_emoji(create_item, get_titles):
    create_item(title="  준비\t🌿\0 ")
    assert get_titles() == ["준비 🌿"]


def test_markup_in_a_title_stays_text_on_every_page(editor, create_item, kind):
    page = create_item(title='"><img src=x>{{ 7*7 }}')
    pages = [page, editor.get(f"/admin/{kind}"), editor.get(f"{page.request.path}/delete")]
    assert all("&lt;img src=x&gt;{{ 7*7 }}" in page.text for page in pages)
    assert not any("<img src=x" in page.text for page in pages)


def test_preview_renders_an_unsaved_form_and_stores_nothing(editor, kind, execute_sql):
    data = read_form(editor.get(f"/admin/{kind}/new")) | {"title": "Unsaved title"}
    assert "Unsaved title" in editor.client.post(f"/admin/{kind}/preview", data=data).text
    assert execute_sql(f"SELECT id FROM {kind}") == []


def test_stale_save_does_not_overwrite_another_editor(
    editor, other_editor, create_item, get_titles
):
    page = create_item()
    other_editor.submit(other_editor.get(page.request.path), status="Published", title="Theirs")
    response = editor.submit(page, status="Published", title="Mine")
    assert (response.status_code, get_titles()) == (409, ["Theirs"])


def test_conflict_page_shows_both_versions(editor, other_editor, create_item):
    page = create_item()
    other_editor.submit(other_editor.get(page.request.path), status="Published", title="Theirs")
    conflict_page = editor.submit(page, status="Published", title="Mine")
    assert read_form(conflict_page)["title"] == "Mine"
    assert "other@example.com changed this" in read_text(conflict_page)
    assert "<dd>Published</dd> <dt>Their title</dt> <dd>Theirs</dd> </dl>" in read_text(
        conflict_page
    )


def test_saving_again_after_a_conflict_succeeds(editor, other_editor, create_item, get_titles):
    page = create_item()
    other_editor.delete(page.request.path)
    editor.submit(editor.submit(page, status="Published", title="Mine"), status="Published")
    assert get_titles() == ["Mine"]


def test_field_error_does_not_hide_a_conflict(editor, other_editor, create_item):
    page = create_item()
    other_editor.delete(page.request.path)
    invalid_page = editor.submit(page, status="Published", title="")
    assert editor.submit(invalid_page, status="Published", title="Mine").status_code == 409


def test_stale_delete_keeps_another_editors_change(editor, other_editor, create_item, get_titles):
    path = create_item().request.path
    delete_page = editor.get(f"{path}/delete")
    other_editor.submit(other_editor.get(path), status="Published", title="Theirs")
    assert (editor.submit(delete_page).status_code, get_titles()) == (409, ["Theirs"])


def test_simultaneous_saves_give_exactly_one_conflict(editor, other_editor, create_item):
    path = create_item().request.path
    browsers = [editor, other_editor]
    responses = run_concurrently(
        [partial(browser.submit, browser.get(path), status="Draft") for browser in browsers]
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("path", ["missing", "%00", "missing/delete", "a/b/c"])
def test_unknown_item_gets_an_html_404(editor, kind, path):
    response = editor.get(f"/admin/{kind}/{path}")
    assert (response.status_code, response.mimetype) == (404, "text/html")


@pytest.mark.parametrize(
    "error",
    [OperationalError("SELECT", None, OSError("connection refused")), PoolTimeoutError()],
    ids=["refused connection", "exhausted pool"],
)
def test_database_outage_gets_an_html_503(editor, monkeypatch, error):
    def raise_outage(*args, **kwargs):
        raise error

    monkeypatch.setattr(editing, "find_item", raise_outage)
    response = editor.get("/admin/articles/smoke")
    assert (response.status_code, response.mimetype) == (503, "text/html")


@settings(max_examples=40)
@given(data=st.data())
def test_no_field_value_causes_a_server_error(editor, create_item, get_titles, kind, data):
    page = create_item()
    extreme_values = st.sampled_from(["0001-01-01", "9999-12-31", "9" * 5000, "-1", "24:00", "\0"])
    names = st.sampled_from([*read_form(page), "status", "sources-x-url", "sources-99999-title"])
    changes = data.draw(st.dictionaries(names, st.none() | st.text() | extreme_values, max_size=2))
    values = {"status": "Published"} | changes
    preview_data = {k: v for k, v in (read_form(page) | values).items() if v is not None}
    assert editor.client.post(f"/admin/{kind}/preview", data=preview_data).status_code < 500
    assert editor.submit(page, **values).status_code < 500
    assert isinstance(get_titles(), list)
