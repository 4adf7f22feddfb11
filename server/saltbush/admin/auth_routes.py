# Flask-WTF has no type annotations.
# mypy: allow-untyped-calls

from http import HTTPStatus

from flask import Blueprint, abort, flash, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm

from saltbush.admin import authentication
from saltbush.admin.forms.base import get_form_status
from saltbush.admin.forms.sign_in import CodeForm, EmailForm
from saltbush.auth.models import CodePurpose
from saltbush.auth.sign_in import send_sign_in_code
from saltbush.database import db
from saltbush.errors import ApiError
from saltbush.rate_limits import limit_sign_in_by_ip

blueprint = Blueprint("auth", __name__)


@blueprint.route("/sign-in", methods=["GET", "POST"])
def request_code() -> ResponseReturnValue:
    """Email any address, so that neither the response nor its timing identifies an editor."""
    form = EmailForm(email=session.get("pending_email"))
    if form.validate_on_submit():
        try:
            with limit_sign_in_by_ip:
                send_sign_in_code(form.email.data or "", CodePurpose.EDITOR)
        except ApiError as error:
            form.email.errors = [error.message]
        else:
            session["pending_email"] = form.email.data
            return redirect(url_for(".verify_code"))
    return render_template("admin/sign_in.html", form=form), get_form_status(form)


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
def verify_code() -> ResponseReturnValue:
    email = session.get("pending_email")
    if email is None:
        return redirect(url_for(".request_code"))
    form = CodeForm()
    if form.validate_on_submit():
        try:
            with limit_sign_in_by_ip:
                authentication.start_session(email, form.code.data or "")
        except ApiError as error:
            form.code.errors = [error.message]
        else:
            db.session.commit()
            return redirect(url_for("admin.show_home"))
    return render_template("admin/sign_in_code.html", form=form, email=email), get_form_status(form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    if not FlaskForm().validate():
        abort(HTTPStatus.BAD_REQUEST)
    authentication.end_session()
    db.session.commit()
    flash("You’re signed out.", "accent")
    return redirect(url_for(".request_code"))
