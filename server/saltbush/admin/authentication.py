"""Editors' sessions: a signed cookie that is checked against the editors table on each request."""

from datetime import timedelta
from http import HTTPStatus
from uuid import uuid4

from flask import g, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from saltbush.admin.models import EditorRow
from saltbush.auth.codes import issue_code
from saltbush.auth.errors import InvalidCodeError
from saltbush.auth.models import CodePurpose
from saltbush.auth.sign_in import send_sign_in_code, verify_sign_in_code
from saltbush.database import db

SESSION_LIFETIME = timedelta(hours=12)


def send_editor_code(email: str) -> None:
    """Email a code to an editor. Other addresses get no email, but the same rate limits."""
    if db.session.get(EditorRow, email):
        send_sign_in_code(email, CodePurpose.EDITOR)
    else:
        issue_code(email, CodePurpose.EDITOR)


def start_session(email: str, code: str) -> None:
    verify_sign_in_code(email, code, CodePurpose.EDITOR)
    editor = db.session.get(EditorRow, email)
    if editor is None:
        raise InvalidCodeError
    session.clear()
    session.permanent = True
    session["editor_session_key"] = editor.session_key.hex


def end_session() -> None:
    """Also invalidates the editor's cookies in other browsers, and any copy of this one."""
    if editor := find_session_editor():
        editor.session_key = uuid4()
    session.clear()


def find_session_editor() -> EditorRow | None:
    session_key = session.get("editor_session_key")
    if session_key is None:
        return None
    return db.session.scalar(select(EditorRow).filter_by(session_key=session_key))


def require_editor() -> ResponseReturnValue | None:
    """Set `g.editor`, or answer the request in place of its view."""
    g.editor = find_session_editor()
    if g.editor:
        return None
    if request.method == "POST":
        # A redirect would discard the submitted text.
        return render_template("admin/signed_out.html"), HTTPStatus.UNAUTHORIZED
    return redirect(url_for("admin.auth.request_code"))
