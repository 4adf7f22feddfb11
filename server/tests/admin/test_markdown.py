import pytest

from saltbush.admin.markdown import render_markdown


def test_headings_lists_quotes_and_bold_are_rendered():
    html = render_markdown("## Go\n\n> Now\n\n- **One**\n\n1. Two")
    assert all(tag in html for tag in ["<h2>", "<blockquote>", "<ul>", "<ol>", "<strong>"])


@pytest.mark.parametrize("url", ["https://example.com/", "HTTP://example.com/", "tel:131114"])
def test_web_and_phone_links_are_rendered(url):
    assert render_markdown(f"[Go]({url})") == f'<p><a href="{url}">Go</a></p>\n'


@pytest.mark.parametrize(
    "source",
    [
        "[Go](javascript:alert(1))",
        "[Go](JaVaScRiPt:alert(1))",
        "[Go](&#106;avascript:alert(1))",
        "[Go][ref]\n\n[ref]: javascript:alert(1)",
        "<javascript:alert(1)>",
        "[Go](data:text/html,x)",
        "[Go](tel:*21*000#)",
        "[Go](//example.com)",
        "[Go](/admin/sign-out)",
        "https://example.com",
    ],
)
def test_other_links_stay_text(source):
    assert "href" not in render_markdown(source)


@pytest.mark.parametrize("source", ["<script>alert(1)</script>", "a <img src=x onerror=alert(1)>"])
def test_raw_html_stays_text(source):
    escaped = source.replace("<", "&lt;").replace(">", "&gt;")
    assert render_markdown(source) == f"<p>{escaped}</p>\n"


@pytest.mark.parametrize(
    ("source", "tag"),
    [
        ("![Photo](https://example.com/a.png)", "<img"),
        ("| a |\n|---|\n| b |", "<table"),
        ("`a`\n\n    b\n\n```\nc\n```", "<code"),
        ("~~a~~", "<s>"),
    ],
)
def test_syntax_that_the_app_lacks_is_not_rendered(source, tag):
    assert tag not in render_markdown(source)
