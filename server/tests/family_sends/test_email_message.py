import json
import re
from html import unescape
from uuid import uuid4

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from saltbush.family_sends.phone_links import build_phone_url
from saltbush.reference import NOTICES
from tests.support.factories import build_empty_draft, build_plan
from tests.support.family_sends import NAN, PlanSender

MARKUP = "<script>{{ 7*7 }}\"'&🏡家\r\nBcc: x"
EXPECTED_HEADERS = [
    "From",
    "To",
    "Subject",
    "Date",
    "Message-ID",
    "Auto-Submitted",
    "MIME-Version",
    "Content-Type",
    "Reply-To",
]


def get_part(message, subtype):
    return message.get_body((subtype,)).get_content()


def get_readable_parts(message):
    return [get_part(message, "plain"), unescape(get_part(message, "html"))]


@pytest.fixture
def receive_email(resident, task_queue, inbox):
    def send_and_receive(recipient=NAN, **plan_overrides):
        PlanSender(resident, **plan_overrides).send(recipient)
        task_queue.run_all()
        return inbox.messages.pop()

    return send_and_receive


def test_both_parts_hold_the_whole_plan(receive_email):
    plan = build_plan()
    expected_texts = [
        plan["name"],
        "Ready",
        "Leave early",
        NOTICES.not_a_warning,
        *(plan["trigger"][key] for key in ("leaveWhen", "transportPlan", "backupShelter")),
        *(item["label"] for item in plan["trigger"]["kitItems"]),
        *(plan["destinations"][0][key] for key in ("name", "route")),
        *(plan["contacts"][0][key] for key in ("name", "phone", "role")),
        *(plan["household"][key] for key in ("notes", "animalPlan")),
        *(plan["property"][key] for key in ("label", "address", "locality")),
        "4 people · 1 needs extra help · 2 pets",
        "Roof and gutters clear",
        "https://emergency.vic.gov.au/",
    ]

    for part in get_readable_parts(receive_email()):
        assert [text for text in expected_texts if text not in part] == []


def test_only_links_are_phone_numbers_and_the_official_site(receive_email):
    html = get_part(receive_email(), "html")

    assert re.findall(r'(?:href|src)="([^"]*)"', html) == [
        "tel:000",
        "tel:0491570156",
        "https://emergency.vic.gov.au/",
        "tel:1800226226",
    ]


def test_reply_goes_to_the_sender(resident, receive_email):
    resident.client.patch("/account", json={"displayName": "Alex"})

    message = receive_email()

    assert message["Reply-To"] == "Alex <resident@example.com>"


def test_subject_names_the_sender_and_the_plan(resident, receive_email):
    resident.client.patch("/account", json={"displayName": "Alex"})

    message = receive_email()

    assert message["Subject"] == "Alex shared a bushfire plan: Home on a workday"


@pytest.mark.parametrize(
    ("state", "expected_date"), [("VIC", "Sun 10 Jan 2027"), ("WA", "Sat 9 Jan 2027")]
)
def test_date_is_local_to_the_plans_state(receive_email, state, expected_date):
    message = receive_email(updatedAt="2027-01-09T14:00:00.000Z", property={"state": state})

    assert f"Updated {expected_date}" in get_part(message, "plain")


def test_plan_with_no_state_links_to_the_senders_region(resident, receive_email):
    resident.client.patch("/account", json={"region": "WA-South"})

    message = receive_email(property={"state": None})

    assert "https://www.emergency.wa.gov.au/" in get_part(message, "plain")


def test_defend_plan_carries_both_cautions(receive_email):
    message = receive_email(
        decision="StayAndDefend",
        household={"specialNeeds": 0},
        assessment={"trainedDefender": True, "prepItems": [True] * 8},
    )

    for part in get_readable_parts(message):
        assert all(caution in part for caution in NOTICES.defend_cautions)


def test_ineligible_household_is_never_told_to_stay(sender, task_queue, inbox, execute_sql):
    sender.send(NAN)
    # The API refuses this plan, but a stored one may predate a stricter eligibility rule.
    snapshot = json.dumps(build_plan(decision="StayAndDefend", eligibleToDefend=True))
    execute_sql("UPDATE family_sends SET plan_snapshot = :snapshot", snapshot=snapshot)
    task_queue.run_all()

    for part in get_readable_parts(inbox.messages[0]):
        assert "Not decided" in part
        assert "stay" not in part.lower()


def test_empty_draft_says_what_is_unanswered(receive_email):
    message = receive_email(**build_empty_draft())

    for part in get_readable_parts(message):
        assert NOTICES.unconfirmed_plan["Draft"] in part
        assert part.count("Not answered yet") == 8
        assert "None" not in part


def test_markup_in_every_field_stays_text(resident, receive_email):
    resident.client.patch("/account", json={"displayName": MARKUP})
    message = receive_email(
        {**NAN, "name": MARKUP},
        name=MARKUP,
        property=dict.fromkeys(["label", "address", "locality"], MARKUP),
        household=dict.fromkeys(["notes", "animalPlan"], MARKUP),
        trigger={
            **dict.fromkeys(["leaveWhen", "transportPlan", "backupShelter"], MARKUP),
            "kitItems": [{"label": MARKUP, "packed": False}],
        },
        destinations=[{"id": str(uuid4()), "name": MARKUP, "route": MARKUP, "order": 1}],
        contacts=[{"id": str(uuid4()), "name": MARKUP, "phone": '"><script>', "role": MARKUP}],
    )

    one_line_markup = " ".join(MARKUP.split())
    assert "<script" not in get_part(message, "html")
    assert get_part(message, "plain").count(MARKUP.splitlines()[0]) == 16
    assert sorted(message.keys()) == sorted(EXPECTED_HEADERS)
    assert message["Subject"] == f"{one_line_markup} shared a bushfire plan: {one_line_markup}"


HEADER_FRAGMENTS = ["=?utf-8?q?", "=0D=0A", "?=", "\r\n", "\0", "\x85", "\u2028", "<x@example.com>"]
HEADER_CHARACTERS = [*'"\\,;:()@. ', "Zoë", "李小龙", "👩‍👧", "Featherstonehaugh"]
NAMES = st.lists(st.sampled_from(HEADER_FRAGMENTS + HEADER_CHARACTERS), max_size=25).map("".join)


@settings(max_examples=100)
@given(name=NAMES.map(lambda name: name[:80]))
@example(name="=?utf-8?q?Nan=0D=0ABcc:_other@example.com?=")
@example(name="Zoë Featherstonehaugh-Montgomery, other@example.com, " + "李" * 27)
def test_no_name_adds_a_header_or_an_address(sender, task_queue, inbox, name):
    task_queue.advance_time("24 hours")
    sender.client.patch("/account", json={"displayName": name})
    sender.send({**NAN, "name": name})
    task_queue.run_all()

    message = inbox.messages.pop()
    assert sorted(message.keys()) == sorted(EXPECTED_HEADERS)
    assert [address.addr_spec for address in message["To"].addresses] == [NAN["email"]]
    assert [a.addr_spec for a in message["Reply-To"].addresses] == ["resident@example.com"]


@pytest.mark.parametrize("name", ["Zoë O’Brien", "李小龙", "Νίκος 👩‍👧", "نور", 'Walker, "Nan"'])
def test_names_in_any_script_survive(receive_email, name):
    message = receive_email({**NAN, "name": name}, name=name)

    assert message["To"].addresses[0].display_name == name
    assert message["Subject"].endswith(name)
    assert all(f"Hi {name}," in part for part in get_readable_parts(message))


@pytest.mark.parametrize(
    ("phone", "expected_url"),
    [
        ("0491 570 156", "tel:0491570156"),
        ("+61 (0)491 570 156", "tel:+61491570156"),
        ("(03) 5550 1234", "tel:0355501234"),
        ("13 11 14", "tel:131114"),
        ("\u202a+44 20 7946\u20110000\u202c", "tel:+442079460000"),
        ("ask Sam", None),
        ("", None),
    ],
)
def test_phone_url_holds_the_dialled_digits(phone, expected_url):
    assert build_phone_url(phone) == expected_url
