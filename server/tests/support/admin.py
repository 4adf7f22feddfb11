"""Drives the admin's HTML forms as a browser does."""

from html import unescape
from html.parser import HTMLParser

ARTICLE_FIELDS = {
    "title": "Check your hoses",
    "summary": "Five minutes in spring.",
    "body": "Unroll **every** hose.",
    "sources-0-title": "Fire agency",
    "sources-0-url": "https://example.com/hoses",
}
REMINDER_FIELDS = {
    "title": "Test the pump",
    "body": "Run it for ten minutes.",
    "regions": ["VIC"],
    "due_date": "2030-10-16",
    "push_time": "09:00",
}


class FormParser(HTMLParser):
    """Collects the values that a page's forms would submit."""

    def __init__(self):
        super().__init__()
        self.values = {}
        self._open_field = (None, None)

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        name, value = attributes.get("name"), attributes.get("value") or ""
        if tag in ("select", "textarea"):
            self._open_field = (tag, name)
        elif tag == "option" and "selected" in attributes:
            self.values[self._open_field[1]] = value
        elif tag == "input" and "__index__" not in name:
            is_choice = attributes.get("type") in ("checkbox", "radio")
            if not is_choice or "checked" in attributes:
                self.values[name] = value

    def handle_data(self, data):
        if self._open_field[0] == "textarea":
            self.values[self._open_field[1]] = data.removeprefix("\r\n")

    def handle_endtag(self, tag):
        if tag == self._open_field[0]:
            self._open_field = (None, None)


def read_form(response):
    parser = FormParser()
    parser.feed(response.text)
    return parser.values


def read_text(response):
    return " ".join(unescape(response.text).split())


class AdminBrowser:
    def __init__(self, app):
        self.client = app.test_client()

    def get(self, path, **options):
        return self.client.get(path, follow_redirects=True, **options)

    def submit(self, page, **changes):
        """Submit the form on `page` with `changes`. A value of None leaves the field out."""
        values = {k: v for k, v in (read_form(page) | changes).items() if v is not None}
        return self.client.post(page.request.path, data=values, follow_redirects=True)

    def request_code(self, email):
        return self.submit(self.get("/admin/sign-in"), email=email)

    def sign_in(self, email, inbox):
        return self.submit(self.request_code(email), code=inbox.get_latest_code(email))

    def create_article(self, status="Published", **changes):
        return self.submit(
            self.get("/admin/articles/new"), status=status, **ARTICLE_FIELDS | changes
        )

    def create_reminder(self, status="Published", **changes):
        page = self.get("/admin/reminders/new")
        return self.submit(page, status=status, **REMINDER_FIELDS | changes)

    def delete(self, item_path):
        return self.submit(self.get(f"{item_path}/delete"))
