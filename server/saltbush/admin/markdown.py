"""Renders an article's body with the same Markdown rules as the app."""

import re

from markdown_it import MarkdownIt
from markupsafe import Markup

DISABLED_RULES = ["image", "table", "code", "fence", "backticks", "strikethrough"]
ALLOWED_LINK_PATTERN = re.compile(r"https?://.*|tel:\+?[\d().-]+", re.IGNORECASE)


class ArticleMarkdown(MarkdownIt):
    def validateLink(self, url: str) -> bool:  # noqa: N802
        return ALLOWED_LINK_PATTERN.fullmatch(url) is not None


# The js-default preset is markdown-it's default, which escapes raw HTML.
_parser = ArticleMarkdown("js-default").disable(DISABLED_RULES)


def render_markdown(source: str) -> Markup:
    return Markup(_parser.render(source))
