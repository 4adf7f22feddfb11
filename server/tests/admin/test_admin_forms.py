"""The rules that are particular to the article form or the reminder form."""

import pytest

from tests.support.admin import read_form, read_text


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"sources-0-title": "", "sources-0-url": ""}, "Add at least one source."),
        ({"sources-0-title": None, "sources-0-url": None}, "Add at least one source."),
        ({"sources-0-title": ""}, "Say who published it."),
        ({"sources-0-url": ""}, "Enter a full address"),
        ({"sources-0-url": "cfa.vic.gov.au"}, "Enter a full address"),
        ({"sources-0-url": "javascript:alert(1)"}, "Enter a full address"),
        ({"sources-0-url": "https://example.com/" + "é" * 100}, "Shorten this to 500"),
        ({f"sources-{index}-title": "More" for index in range(21)}, "Keep to 20 sources"),
        ({"summary": ""}, "Sum it up in one sentence."),
        ({"position": "10000"}, "Enter a whole number from 0 to 9999."),
    ],
)
def test_invalid_article_is_refused_with_its_cause(editor, get_articles, changes, message):
    assert message in read_text(editor.create_article(**changes))
    assert get_articles() == []


def test_blank_source_rows_are_ignored(editor, get_articles):
    extra_rows = {"sources-1-title": " ", "sources-4-title": "B", "sources-4-url": " HTTPS://B.org"}
    editor.create_article(**extra_rows)
    assert get_articles()[0]["sources"][1:] == [{"title": "B", "url": "https://b.org/"}]


def test_body_line_breaks_are_stored_as_line_feeds(editor, get_articles):
    editor.create_article(body="One\r\n\r\nTwo\r\n")
    assert get_articles()[0]["body"] == "One\n\nTwo"


def test_saving_a_starter_article_unchanged_keeps_its_content(editor, run_command, get_articles):
    run_command("content", "seed")
    articles_before = [article | {"updatedAt": None} for article in get_articles()]
    page = editor.submit(editor.get("/admin/articles/fire-danger-ratings"), status="Published")
    assert "Last changed by editor@example.com" in read_text(page)
    assert [article | {"updatedAt": None} for article in get_articles()] == articles_before


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"regions": []}, "Choose at least one region."),
        ({"due_date": ""}, "Choose a due date."),
        ({"due_date": "2027-02-29"}, "Choose a due date."),
        ({"due_date": "0027-10-16"}, "Enter a year from 2020 to 2099."),
        ({"push_date": "2030-10-17"}, "Choose the due date, or up to 30 days before it."),
        ({"push_date": "2030-09-15"}, "Choose the due date, or up to 30 days before it."),
        ({"push_date": "2030-10-15", "push_time": ""}, "Add a notification time"),
        (
            {"regions": ["QLD", "VIC"], "due_date": "2027-10-03", "push_time": "02:30"},
            "There’s no 2:30 am in Victoria that day, because daylight saving starts.",
        ),
    ],
)
def test_invalid_reminder_is_refused_with_its_cause(editor, execute_sql, changes, message):
    assert message in read_text(editor.create_reminder(**changes))
    assert execute_sql("SELECT id FROM reminders") == []


def test_each_region_gets_a_reminder_at_its_own_local_time(editor, get_reminders):
    expected = {
        "NSW": "2030-10-15T22:00:00.000Z",
        "SA": "2030-10-15T22:30:00.000Z",
        "WA-South": "2030-10-16T01:00:00.000Z",
    }
    editor.create_reminder(regions=list(expected))
    assert {region: get_reminders(region)[0]["pushAt"] for region in expected} == expected


def test_edit_form_shows_the_time_in_the_regions_zone(editor):
    values = read_form(editor.create_reminder(regions=["SA"], push_date="2030-10-01"))
    assert (values["push_date"], values["push_time"]) == ("2030-10-01", "09:00")


def test_notification_follows_a_moved_due_date(editor, get_reminders):
    editor.submit(editor.create_reminder(), status="Published", due_date="2032-02-29")
    assert get_reminders()[0]["pushAt"] == "2032-02-28T22:00:00.000Z"


def test_changing_the_region_keeps_the_wall_clock_time(editor, get_reminders):
    editor.submit(editor.create_reminder(), status="Published", region="WA-North")
    assert get_reminders("WA-North")[0]["pushAt"] == "2030-10-16T01:00:00.000Z"


def test_clearing_the_time_removes_the_notification(editor, get_reminders):
    editor.submit(editor.create_reminder(), status="Published", push_time="")
    assert get_reminders()[0]["pushAt"] is None


def test_one_off_reminder_stays_one_off_when_saved_again(editor, get_reminders):
    editor.submit(editor.create_reminder(repeats_yearly=None), status="Published")
    assert get_reminders()[0]["repeatsYearly"] is False
