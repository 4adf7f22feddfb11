import re
from html import unescape

import pytest

from saltbush.content.starter import load_starter_reminders
from tests.support.admin import read_text


@pytest.fixture
def list_ids(editor, run_command):
    run_command("content", "seed")
    return lambda path: read_ids(editor.get(path))


def read_ids(page):
    return re.findall(r'class="item-row" href="/admin/\w+/([^"]+)"', page.text)


def test_empty_list_says_how_to_start(editor):
    assert "No articles yet" in read_text(editor.get("/admin/articles"))


def test_list_without_matches_offers_to_show_all(editor):
    assert "Show all reminders" in read_text(editor.get("/admin/reminders?search=zzz"))


def test_articles_are_filtered_by_topic_in_display_order(list_ids):
    expected = ["returning-home", "cleaning-up", "support-after-a-fire"]
    assert list_ids("/admin/articles?topic=AfterFire") == expected


def test_search_needs_every_word_and_ignores_case(list_ids):
    assert list_ids("/admin/reminders?region=TAS&search=EMBERS+gutters") == ["tas-clear-gutters"]


def test_search_matches_a_straight_apostrophe_to_a_curly_one(list_ids):
    assert list_ids("/admin/reminders?region=TAS&search=you'd") == ["tas-update-plan"]


@pytest.mark.parametrize("search", ["%25", "_", "%5C", "zzz%00"])
def test_search_treats_wildcards_as_text(list_ids, search):
    assert list_ids(f"/admin/reminders?search={search}") == []


def test_deleted_items_are_listed_only_by_their_own_filter(editor, list_ids):
    editor.delete("/admin/articles/smoke")
    assert "smoke" not in list_ids("/admin/articles")
    assert list_ids("/admin/articles?status=Deleted") == ["smoke"]


def test_next_links_keep_the_filter_and_reach_every_item_once(editor, list_ids):
    ids = []
    path = "/admin/reminders?search=check"
    while path:
        page = editor.get(path)
        ids += read_ids(page)
        next_link = re.search(r'rel="next"\s+href="([^"]+)"', page.text)
        path = next_link and unescape(next_link[1])
    reminders = load_starter_reminders()
    expected = [item.id for item in reminders if "check" in f"{item.title} {item.body}".lower()]
    assert len(expected) > 25
    assert sorted(ids) == sorted(expected)


@pytest.mark.parametrize("query", ["page=0", "page=99", "page=x", f"page={10**30}", "status=Other"])
def test_invalid_query_returns_404(editor, query):
    assert editor.get(f"/admin/articles?{query}").status_code == 404
