from pathlib import Path

import click
from flask.cli import AppGroup
from pydantic import BaseModel

from saltbush.content.schemas import ArticleList, ReminderList
from saltbush.content.seeding import seed_content
from saltbush.content.starter import load_starter_articles, load_starter_reminders
from saltbush.database import db
from saltbush.events import Event, publish_event

content_commands = AppGroup("content", help="Manage the starter reminders and articles.")


@content_commands.command("seed")
def seed_database() -> None:
    """Bring the starter content up to date. Editors' changes and deletions are kept."""
    changed_count = seed_content()
    db.session.commit()
    if changed_count:
        publish_event(Event.CONTENT_CHANGED)
    click.echo(f"Starter content is up to date. Rows changed: {changed_count}.")


@content_commands.command("export-snapshot")
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def export_snapshot(output_directory: Path) -> None:
    """Write the app's offline reminders.json and articles.json. Needs no database."""
    reminders = ReminderList(reminders=load_starter_reminders())
    articles = ArticleList(articles=list(load_starter_articles()))
    output_directory.mkdir(parents=True, exist_ok=True)
    _write_json(output_directory / "reminders.json", reminders)
    _write_json(output_directory / "articles.json", articles)


def _write_json(path: Path, body: BaseModel) -> None:
    path.write_text(body.model_dump_json(indent=2) + "\n", encoding="utf-8", newline="\n")
