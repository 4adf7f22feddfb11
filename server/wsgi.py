"""Entry point of gunicorn and of the `flask` command."""

from saltbush.app import create_app

app = create_app()
