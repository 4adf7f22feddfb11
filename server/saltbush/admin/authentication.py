"""Editors' sessions: a signed cookie that is checked against the editors table on each request."""

from datetime import timedelta
from http import HTTPStatus
from uuid import uuid4

from flask import abort, g, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from saltbush.admin.models import EditorRow
from saltbush.auth.models import CodePurpose
from saltbush.auth.sign_in import verify_sign_in_code
from saltbush.database import db
from saltbush.errors import ApiError

SESSION_LIFETIME = timedelta(hours=12)
# The signed-out page echoes each submitted field. The largest form has about 50.
MAX_ECHOED_FIELD_COUNT = 200


def start_session(email: str, code: str) -> None:
    """`code` is verified first, so only the mailbox's owner learns whether `email` is an editor."""
    verify_sign_in_code(email, code, CodePurpose.EDITOR)
    editor = db.session.get(EditorRow, email)
    if editor is None:
        raise ApiError(
            "This address isn’t an editor’s. Ask the person who runs Saltbush for access."
        )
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
    if request.method != "POST":
        return redirect(url_for("admin.auth.request_code"))
    # A redirect would discard the submitted text, so the page holds it in hidden fields.
    fields = list(request.form.items(multi=True))
    if len(fields) > MAX_ECHOED_FIELD_COUNT:
        abort(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
    return render_template("admin/signed_out.html", fields=fields), HTTPStatus.UNAUTHORIZED
