from flask_wtf import FlaskForm
from wtforms import EmailField, StringField, ValidationError

from saltbush.admin.forms.validators import require_text
from saltbush.reference import LIMITS
from saltbush.schemas import normalize_email
from saltbush.text import normalize_line


class EmailForm(FlaskForm):
    email = EmailField(
        "Email", require_text("Enter your email.", LIMITS.length.email), filters=[normalize_line]
    )

    def validate_email(self, field: EmailField) -> None:
        if field.errors:
            return
        try:
            field.data = normalize_email(field.data or "")
        except ValueError as error:
            raise ValidationError(str(error)) from error


class CodeForm(FlaskForm):
    code = StringField(
        f"{LIMITS.length.sign_in_code}-digit code",
        require_text("Enter the code from the email.", LIMITS.length.short_text),
        filters=[normalize_line],
    )
