import pytest
from pydantic import ValidationError

from saltbush.config import Settings
from saltbush.plans import document
from saltbush.reference import LABELS, REGIONS, STATES, AustralianState, Region
from saltbush.task_queue import get_celery

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://127.0.0.1/saltbush",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "s" * 32,
    "JWT_SECRET": "j" * 32,
    "SMTP_HOST": "127.0.0.1",
    "MAIL_FROM": "saltbush@example.com",
}


@pytest.fixture
def environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_required_setting_is_named(environment, name):
    environment.delenv(name)
    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_short_secret_is_refused_without_being_printed(environment):
    environment.setenv("JWT_SECRET", "hunter2")
    with pytest.raises(ValidationError, match="jwt_secret") as error:
        Settings()
    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("MAIL_FROM", "Saltbush <saltbush@example.com>"),
        ("MAIL_FROM", "saltbush"),
        ("SIGN_IN_IP_RATE_LIMIT", "60"),
        ("SIGN_IN_IP_RATE_LIMIT", "60/hr"),
    ],
)
def test_malformed_setting_is_named(environment, name, value):
    environment.setenv(name, value)
    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_defaults_use_tls_and_trust_no_origin_or_proxy(environment):
    settings = Settings()
    assert (settings.smtp_security, settings.secure_cookies) == ("starttls", True)
    assert (settings.allowed_origins, settings.trusted_proxy_count) == ([], 0)


def test_allowed_origins_is_a_comma_separated_list(environment):
    environment.setenv("ALLOWED_ORIGINS", "https://a.example.com/, https://b.example.com,")
    assert Settings().allowed_origins == ["https://a.example.com", "https://b.example.com"]


@pytest.mark.parametrize(
    ("enum", "reference"),
    [
        (AustralianState, STATES),
        (Region, REGIONS),
        (document.Scenario, LABELS.scenario),
        (document.PlanStatus, LABELS.status),
        (document.Decision, LABELS.decision),
        (document.PropertyType, LABELS.property_type),
        (document.BushDistance, LABELS.bush_distance),
        (document.ReviewReason, LABELS.review_reason),
    ],
)
def test_enum_matches_the_reference_data(enum, reference):
    assert set(enum) == set(reference)


def test_beat_schedules_the_purge_and_the_credential_clean_up(app):
    assert set(get_celery(app).conf.beat_schedule) >= {
        "saltbush.plans.tasks.purge_deleted_plans",
        "saltbush.auth.tasks.delete_expired_credentials",
    }
