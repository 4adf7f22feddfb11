import click
from flask.cli import AppGroup
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from saltbush.admin.models import EditorRow
from saltbush.database import db
from saltbush.schemas import normalize_email

editor_commands = AppGroup("editors", help="Manage who may use the content admin.")


@editor_commands.command("grant")
@click.argument("email", type=normalize_email)
def grant_editor(email: str) -> None:
    """Let EMAIL sign in at /admin."""
    db.session.execute(insert(EditorRow).values(email=email).on_conflict_do_nothing())
    db.session.commit()
    click.echo(f"{email} is an editor.")


@editor_commands.command("revoke")
@click.argument("email", type=normalize_email)
def revoke_editor(email: str) -> None:
    """Remove EMAIL's access and end its sessions."""
    editor = db.session.get(EditorRow, email)
    if editor is None:
        raise click.ClickException(f"{email} is not an editor. See `flask editors list`.")
    db.session.delete(editor)
    db.session.commit()
    click.echo(f"{email} is no longer an editor.")


@editor_commands.command("list")
def list_editors() -> None:
    """Print each editor's email and the date of the grant."""
    for editor in db.session.scalars(select(EditorRow).order_by(EditorRow.email)):
        click.echo(f"{editor.email}\t{editor.granted_at:%Y-%m-%d}")
