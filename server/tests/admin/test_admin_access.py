from datetime import timedelta

import pytest

from tests.support.admin import ARTICLE_FIELDS, AdminBrowser, read_form, read_text

EMAIL = "editor@example.com"
COOKIE = {"key": "saltbush_admin", "path": "/admin"}
PUBLIC_ENDPOINTS = {
    "admin.auth.request_code",
    "admin.auth.verify_code",
    "admin.auth.sign_out",
    "admin.reject_unknown_path",
    "admin.static",
}


@pytest.fixture
def browser(app, inbox, run_command):
    run_command("editors", "grant", EMAIL)
    return AdminBrowser(app)


def is_signed_in(browser):
    return browser.get("/admin").request.path == "/admin/articles"


def list_protected_paths(app, method):
    values = {"kind": "articles", "item_id": "smoke"}
    return [
        app.url_map.bind("localhost").build(rule.endpoint, values, append_unknown=False)
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/admin")
        and rule.endpoint not in PUBLIC_ENDPOINTS
        and method in rule.methods
    ]


def test_editor_signs_in_with_the_emailed_code(browser, inbox):
    assert browser.sign_in(EMAIL, inbox).request.path == "/admin/articles"


def test_sign_in_accepts_a_pasted_address_and_a_spaced_code(browser, inbox):
    page = browser.request_code(" Ed <Editor@Example.com> ")
    code = inbox.get_latest_code(EMAIL)
    browser.submit(page, code=f"{code[:4]} {code[4:]}")
    assert is_signed_in(browser)


def test_invalid_email_is_kept_beside_its_error(browser):
    page = browser.request_code("editor@")
    assert read_form(page)["email"] == "editor@"
    assert "Enter an email like name@example.com." in read_text(page)


def test_wrong_code_shows_an_error(browser):
    page = browser.submit(browser.request_code(EMAIL), code="1234")
    assert "That code is wrong or has expired." in read_text(page)
    assert not is_signed_in(browser)


def test_correct_code_fails_after_five_wrong_ones(browser, inbox):
    page = browser.request_code(EMAIL)
    for _ in range(5):
        browser.submit(page, code="1234")
    browser.submit(page, code=inbox.get_latest_code(EMAIL))
    assert not is_signed_in(browser)


def test_code_page_redirects_until_a_code_is_requested(browser):
    assert browser.get("/admin/sign-in/code").request.path == "/admin/sign-in"


@pytest.mark.parametrize("smtp_reply", [None, "451 Try later", "550 No such user"])
def test_code_request_answers_alike_for_editors_and_other_addresses(browser, inbox, smtp_reply):
    emails = [EMAIL, "resident@example.com"]
    if smtp_reply:
        inbox.refusals.update(dict.fromkeys(emails, smtp_reply))
    editor_page, resident_page = map(browser.request_code, emails)
    assert editor_page.status_code == resident_page.status_code
    assert len(inbox.get_messages_to(emails[0])) == len(inbox.get_messages_to(emails[1]))


def test_correct_code_of_a_non_editor_names_the_cause_and_does_not_sign_in(browser, inbox):
    page = browser.sign_in("resident@example.com", inbox)
    assert "This address isn’t an editor’s." in read_text(page)
    assert not is_signed_in(browser)


def test_sixth_code_request_is_refused(browser):
    pages = [browser.request_code(EMAIL) for _ in range(6)]
    assert "Too many codes asked for." in read_text(pages[-1])


def test_sign_in_is_limited_by_ip_address(browser, override_settings):
    override_settings(sign_in_ip_rate_limit="1/day")
    browser.client.environ_base["REMOTE_ADDR"] = "192.0.2.63"
    browser.request_code(EMAIL)
    page = browser.request_code("other@example.com")
    assert (page.status_code, page.mimetype) == (429, "text/html")


def test_smtp_failure_is_shown_on_the_form(browser, inbox):
    inbox.refusals[EMAIL] = "451 Try later"
    assert "We couldn’t send the email." in read_text(browser.request_code(EMAIL))


def test_code_from_the_app_does_not_sign_in_to_the_admin(browser, client, inbox):
    page = browser.request_code(EMAIL)
    client.post("/auth/code", json={"email": EMAIL})
    browser.submit(page, code=inbox.get_latest_code(EMAIL))
    assert not is_signed_in(browser)


def test_residents_token_gives_no_access_even_with_an_editors_email(browser, sign_in):
    response = sign_in(EMAIL).client.get("/admin/articles")
    assert response.location == "/admin/sign-in"


def test_editor_sign_in_creates_no_resident_account(editor, execute_sql):
    assert execute_sql("SELECT * FROM users") == []


def test_every_page_redirects_to_sign_in_without_a_session(app, browser):
    paths = list_protected_paths(app, "GET")
    assert {browser.get(path).request.path for path in paths} == {"/admin/sign-in"}


def test_every_post_returns_401_without_a_session(app, browser):
    paths = list_protected_paths(app, "POST")
    assert {browser.client.post(path).status_code for path in paths} == {401}


def test_every_post_is_refused_without_a_csrf_token(app, editor, run_command, get_articles):
    run_command("content", "seed")
    articles_before = get_articles()
    data = read_form(editor.get("/admin/articles/smoke")) | {"status": "Published", "title": "X"}
    del data["csrf_token"]
    paths = [*list_protected_paths(app, "POST"), "/admin/sign-out"]
    assert {editor.client.post(path, data=data).status_code for path in paths} == {400, 422}
    assert get_articles() == articles_before


def test_code_is_not_sent_without_a_csrf_token(browser, inbox):
    browser.client.post("/admin/sign-in", data={"email": EMAIL})
    assert inbox.messages == []


def test_session_cookie_is_secure_and_limited_to_the_admin(editor):
    cookie = editor.client.get_cookie(**COOKIE)
    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_session_ends_after_its_lifetime(app, editor, monkeypatch):
    monkeypatch.setitem(app.config, "PERMANENT_SESSION_LIFETIME", timedelta(seconds=-1))
    assert not is_signed_in(editor)


def test_sign_out_invalidates_a_copy_of_the_cookie(editor, browser):
    browser.client.set_cookie(value=editor.client.get_cookie(**COOKIE).value, **COOKIE)
    assert is_signed_in(browser)
    editor.client.post("/admin/sign-out", data=read_form(editor.get("/admin/articles")))
    assert not is_signed_in(browser)


def test_revoking_ends_the_session(editor, run_command):
    run_command("editors", "revoke", "Editor@Example.com")
    assert not is_signed_in(editor)


def test_granting_again_does_not_revive_a_revoked_session(editor, run_command):
    run_command("editors", "revoke", EMAIL)
    run_command("editors", "grant", EMAIL)
    assert not is_signed_in(editor)


def test_code_sent_before_revocation_does_not_sign_in(browser, inbox, run_command):
    page = browser.request_code(EMAIL)
    run_command("editors", "revoke", EMAIL)
    browser.submit(page, code=inbox.get_latest_code(EMAIL))
    assert not is_signed_in(browser)


def test_granting_twice_lists_the_editor_once(browser, run_command):
    run_command("editors", "grant", EMAIL)
    assert run_command("editors", "list").output.count(EMAIL) == 1


def test_revoking_an_unknown_address_fails(run_command):
    result = run_command("editors", "revoke", "nobody@example.com")
    assert (result.exit_code, "is not an editor" in result.output) == (1, True)


def test_text_typed_in_an_expired_session_survives_signing_in_again(editor, inbox):
    form_page = editor.get("/admin/articles/new")
    editor.client.delete_cookie(**COOKIE)
    signed_out_page = editor.submit(form_page, status="Published", **ARTICLE_FIELDS)
    editor.sign_in(EMAIL, inbox)
    restored_page = editor.submit(signed_out_page)
    assert "This page had expired" in read_text(restored_page)
    assert read_form(restored_page).items() >= ARTICLE_FIELDS.items()


@pytest.mark.parametrize("path", ["/admin/articles/new", "/admin/sign-in"])
def test_post_over_128_kb_is_refused_without_a_session(browser, path):
    assert browser.client.post(path, data={"email": "a" * 128 * 1024}).status_code == 413


def test_signed_out_page_does_not_echo_thousands_of_fields(browser):
    response = browser.client.post("/admin/articles/new", data={"title": [""] * 5000})
    assert response.status_code == 413


@pytest.mark.parametrize("path", ["/admin/articles", "/admin/sign-in", "/admin/missing"])
def test_pages_forbid_inline_scripts_and_framing(editor, path):
    policy = editor.get(path).headers["Content-Security-Policy"]
    assert "default-src 'none'" in policy
    assert "frame-ancestors 'none'" in policy
    assert "unsafe" not in policy
