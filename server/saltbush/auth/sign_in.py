"""The two steps of signing in by email, for residents and for editors."""

import logging
from datetime import timedelta
from email.headerregistry import Address
from email.message import EmailMessage

from flask import render_template

from saltbush.auth.codes import CODE_LIFETIME, consume_code, issue_code, refund_code_request
from saltbush.auth.errors import InvalidCodeError
from saltbush.auth.models import CodePurpose
from saltbush.database import db
from saltbush.errors import ServiceUnavailableError, ValidationFailedError
from saltbush.mail import PermanentMailError, TransientMailError, build_email, send_email

logger = logging.getLogger(__name__)

PRODUCT_NAMES = {CodePurpose.RESIDENT: "Saltbush", CodePurpose.EDITOR: "Saltbush admin"}


def send_sign_in_code(email: str, purpose: CodePurpose) -> None:
    """Email a new code. Commits first, so that no lock is held while SMTP is slow."""
    code = issue_code(email, purpose)
    db.session.commit()
    try:
        send_email(_build_code_email(email, code, purpose))
    except PermanentMailError as error:
        # A misconfigured relay refuses every address in the same way as an unknown mailbox.
        logger.warning("Could not send a sign-in code: %s", error)
        message = "We can’t send email to that address. Check the spelling."
        raise ValidationFailedError(message, {"email": message}) from error
    except TransientMailError as error:
        logger.warning("Could not send a sign-in code: %s", error)
        refund_code_request(email, purpose)
        db.session.commit()
        raise ServiceUnavailableError("We couldn’t send the email. Please try again.") from error


def verify_sign_in_code(email: str, code: str, purpose: CodePurpose) -> None:
    """Consume `code` in the caller's transaction, or commit the failure and raise."""
    if not consume_code(email, code, purpose):
        db.session.commit()
        raise InvalidCodeError


def _build_code_email(email: str, code: str, purpose: CodePurpose) -> EmailMessage:
    context = {
        "code": code,
        "product_name": PRODUCT_NAMES[purpose],
        "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1),
    }
    return build_email(
        to=Address(addr_spec=email),
        subject=f"{code} is your {PRODUCT_NAMES[purpose]} sign-in code",
        text=render_template("auth/code_email.txt", **context),
        html=render_template("auth/code_email.html", **context),
    )
