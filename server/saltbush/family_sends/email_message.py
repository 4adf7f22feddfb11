"""Builds the email that carries a plan to one recipient."""

import re
from datetime import datetime
from email.headerregistry import Address
from email.message import EmailMessage
from zoneinfo import ZoneInfo

from flask import render_template

from saltbush.accounts.models import UserRow
from saltbush.family_sends.email_sections import build_sections
from saltbush.family_sends.models import FamilySendRow
from saltbush.mail import build_email
from saltbush.plans.document import Plan
from saltbush.reference import LABELS, NOTICES, REGIONS, Region, RegionDetails
from saltbush.text import normalize_line

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]")
WORD_JOINER = "\u2060"


def build_plan_email(send: FamilySendRow, sender: UserRow) -> EmailMessage:
    plan = Plan.model_validate_json(send.plan_snapshot)
    region = _find_region(plan, sender)
    plan_name = plan.name.strip() or LABELS.untitled_plan
    sender_name = sender.display_name or sender.email
    subject = _to_header_text(f"{sender_name} shared a bushfire plan: {plan_name}")
    context = {
        "subject": subject,
        "plan_name": plan_name,
        "status": LABELS.status[plan.status],
        "updated_date": _format_date(plan.updated_at, region or REGIONS[Region.ACT]),
        "recipient_name": send.recipient_name,
        "sender_name": sender_name,
        "sender_email": sender.email,
        "sections": build_sections(plan, region.state if region else None),
        "notices": NOTICES,
    }
    message = build_email(
        to=_build_address(send.recipient_name, send.recipient_email),
        subject=subject,
        text=render_template("family_sends/plan_email.txt", **context),
        html=render_template("family_sends/plan_email.html", **context),
        message_id=send.id,
    )
    message["Reply-To"] = _build_address(sender.display_name or "", sender.email)
    return message


def _find_region(plan: Plan, sender: UserRow) -> RegionDetails | None:
    """A region of the plan's state, or the sender's region for a plan with no state yet."""
    for region in REGIONS.values():
        if region.state is plan.property.state:
            return region
    return REGIONS[sender.region] if sender.region else None


def _format_date(instant: datetime, region: RegionDetails) -> str:
    local_time = instant.astimezone(ZoneInfo(region.time_zone))
    return f"{local_time:%a} {local_time.day} {local_time:%b %Y}"


def _build_address(name: str, email: str) -> Address:
    return Address(_to_header_text(name), addr_spec=email)


def _to_header_text(text: str) -> str:
    """Make `text` one line, and keep the email package from decoding `=?…?=` as RFC 2047."""
    line = normalize_line(CONTROL_CHARACTER_PATTERN.sub(" ", text))
    return line.replace("=?", f"={WORD_JOINER}?")
