"""Loads and validates the starter content in server/content."""

from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Literal

import frontmatter
import yaml
from pydantic import TypeAdapter

from saltbush.content.region_time import convert_to_utc
from saltbush.content.schemas import Article, ArticleGraphic, Reminder, Topic
from saltbush.reference import CONTENT_DIRECTORY, Region
from saltbush.schemas import ApiModel

STARTER_PUSH_TIME = time(9)


class StarterArticle(Article):
    position: int
    graphic: ArticleGraphic | None = None


class Season(ApiModel):
    start: date
    end: date


class SeasonalJob(ApiModel):
    id: str
    title: str
    body: str
    anchor: Literal["start", "middle", "end"]
    offset_days: int

    def get_due_date(self, season: Season) -> date:
        middle = season.start + (season.end - season.start) / 2
        anchor_dates = {"start": season.start, "middle": middle, "end": season.end}
        return anchor_dates[self.anchor] + timedelta(days=self.offset_days)


def load_starter_articles() -> list[StarterArticle]:
    """Return the articles in display order."""
    articles = map(_load_article, sorted((CONTENT_DIRECTORY / "articles").glob("*.md")))
    return sorted(articles, key=lambda item: (list(Topic).index(item.topic), item.position))


def load_starter_reminders() -> list[Reminder]:
    """Return one yearly reminder for each job in each region."""
    seasons = TypeAdapter(dict[Region, Season]).validate_python(_load_yaml("seasons.yaml"))
    jobs = TypeAdapter(list[SeasonalJob]).validate_python(_load_yaml("jobs.yaml"))
    return [_create_reminder(job, region, seasons[region]) for region in Region for job in jobs]


def _load_article(path: Path) -> StarterArticle:
    metadata, body = frontmatter.parse(path.read_text(encoding="utf-8"))
    try:
        return StarterArticle.model_validate({**metadata, "id": path.stem, "body": body})
    except ValueError as error:
        error.add_note(f"in article file {path.name}")
        raise


def _load_yaml(file_name: str) -> object:
    return yaml.safe_load((CONTENT_DIRECTORY / "reminders" / file_name).read_bytes())


def _create_reminder(job: SeasonalJob, region: Region, season: Season) -> Reminder:
    due_date = job.get_due_date(season)
    return Reminder(
        id=f"{region.lower()}-{job.id}",
        title=job.title,
        body=job.body,
        due_date=due_date,
        region=region,
        push_at=convert_to_utc(datetime.combine(due_date, STARTER_PUSH_TIME), region),
        repeats_yearly=True,
    )
