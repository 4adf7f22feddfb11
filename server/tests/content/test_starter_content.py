import json
import re
from collections import Counter
from datetime import time

import pytest

from saltbush.admin.markdown import render_markdown
from saltbush.content.region_time import convert_to_region_time
from saltbush.content.schemas import Topic
from saltbush.content.starter import load_starter_articles, load_starter_reminders
from saltbush.reference import CONTENT_DIRECTORY, LABELS, Region

ARTICLES = load_starter_articles()
REMINDERS = load_starter_reminders()
REGION_REFERENCE = json.loads((CONTENT_DIRECTORY / "reference" / "regions.json").read_text())
ALL_TEXT = "\n".join(
    [f"{item.title}\n{item.body}" for item in [*ARTICLES, *REMINDERS]]
    + [article.summary for article in ARTICLES]
)


def test_topics_match_the_shared_labels_in_order():
    assert list(Topic) == list(LABELS.topic)


def test_there_are_at_least_16_articles():
    assert len(ARTICLES) >= 16


def test_every_topic_has_at_least_three_articles():
    counts = Counter(article.topic for article in ARTICLES)
    assert min(counts[topic] for topic in Topic) >= 3


def test_article_positions_are_unique_within_a_topic():
    assert len({(article.topic, article.position) for article in ARTICLES}) == len(ARTICLES)


@pytest.mark.parametrize("article", ARTICLES, ids=lambda article: article.id)
def test_article_leaves_no_markdown_syntax_unrendered(article):
    assert not re.search(r"\*\*|\]\(|^#|`|\|", render_markdown(article.body), re.MULTILINE)


def test_phone_links_dial_the_number_that_they_show():
    links = re.findall(r"\[([^\]]+)\]\(tel:(\d+)\)", ALL_TEXT)
    assert links
    assert [label.replace(" ", "") for label, _ in links] == [digits for _, digits in links]


def test_text_uses_no_rating_name_from_before_2022():
    assert not re.search(r"Severe|Very High|Low-Moderate|Code Red", ALL_TEXT)


def test_text_uses_curly_apostrophes():
    assert "'" not in ALL_TEXT


@pytest.mark.parametrize("region", Region)
def test_region_has_at_least_12_reminders_on_different_days(region):
    days = [f"{item.due_date:%m-%d}" for item in REMINDERS if item.region == region]
    assert len(set(days)) == len(days) >= 12


@pytest.mark.parametrize("region", Region)
def test_season_start_reminder_falls_in_the_first_month_of_the_regions_season(region):
    [reminder] = [item for item in REMINDERS if item.id == f"{region.lower()}-find-rating"]
    assert REGION_REFERENCE[region]["season"].startswith(f"{reminder.due_date:%B}")


def test_reminders_repeat_yearly_and_notify_at_nine_on_their_due_date():
    for reminder in REMINDERS:
        local_time = convert_to_region_time(reminder.push_at, reminder.region)
        assert reminder.repeats_yearly
        assert (local_time.date(), local_time.time()) == (reminder.due_date, time(9))


def test_reminder_ids_are_unique():
    assert len({reminder.id for reminder in REMINDERS}) == len(REMINDERS)


def test_every_job_names_an_existing_article_as_its_source():
    jobs = (CONTENT_DIRECTORY / "reminders" / "jobs.yaml").read_text()
    article_ids = re.findall(r"# articles/(.+)\.md\n- id:", jobs)
    assert len(article_ids) == jobs.count("- id:")
    assert set(article_ids) <= {article.id for article in ARTICLES}
