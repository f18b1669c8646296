import os
from pathlib import Path
from unittest.mock import patch

import pytest
from typer.testing import CliRunner

from shirube.cli import cli
from shirube.settings import ConfigurationError, Settings, get_variable_name
from tests.support.environment import build_environment

ENVIRONMENT = build_environment("postgresql://localhost/shirube_missing")
CONFIGURATION_PAGE = Path(__file__).parents[3] / "docs" / "configuration.md"


def load_settings(**overrides):
    with patch.dict(os.environ, ENVIRONMENT | overrides, clear=True):
        return Settings()


@pytest.mark.parametrize("variable", ENVIRONMENT)
def test_missing_variable_is_named(variable):
    with pytest.raises(ConfigurationError, match=f"^{variable}: variable is not set$"):
        load_settings(**{variable: ""})


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/shirube"),
        ("SHIRUBE_SECRET_KEY", "0123456789abcdef"),
        ("SHIRUBE_SECRET_KEY", "x" * 64),
        ("SHIRUBE_SECRET_KEY", "CHANGE_ME_to_a_long_random_value_0123"),
        ("SHIRUBE_SMTP_URL", "smtps://shirube:changeme@mail.example.ac.jp"),
        ("SHIRUBE_UNIVERSITY_DOMAINS", "@example.ac.jp"),
        ("SHIRUBE_UNIVERSITY_DOMAINS", ","),
        ("SHIRUBE_MAIL_FROM", "Shirube"),
        ("SHIRUBE_TIME_ZONE", "Tokyo"),
        ("SHIRUBE_APNS_KEY_FILE", "missing.p8"),
        ("SHIRUBE_ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"),
    ],
)
def test_invalid_variable_is_named(variable, value):
    with pytest.raises(ConfigurationError, match=f"^{variable}: "):
        load_settings(**{variable: value})


def test_error_omits_the_value():
    with pytest.raises(ConfigurationError) as raised:
        load_settings(SHIRUBE_SMTP_URL="imap://shirube:s3cret@mail.example.ac.jp")

    assert "s3cret" not in str(raised.value)


def test_incomplete_group_names_the_missing_variable():
    with pytest.raises(ConfigurationError, match=r"^SHIRUBE_IOS_BUNDLE_ID: required when"):
        load_settings(SHIRUBE_APPLE_TEAM_ID="TEAM123456")


def test_domains_are_split_and_lowercased():
    settings = load_settings(SHIRUBE_UNIVERSITY_DOMAINS="Example.ac.jp, exchange-media.ac.jp")

    assert settings.university_domains == ["example.ac.jp", "exchange-media.ac.jp"]


@pytest.mark.parametrize(
    ("arguments", "variable"),
    [
        (["migrate"], "DATABASE_URL"),
        (["grant-role", "clerk@example.ac.jp", "staff"], "SHIRUBE_UNIVERSITY_DOMAINS"),
    ],
)
def test_command_names_the_missing_variable(arguments, variable):
    result = CliRunner(env=ENVIRONMENT | {variable: None}).invoke(cli, arguments)

    assert (result.exit_code, result.output) == (1, f"{variable}: variable is not set\n")


def test_every_variable_is_documented():
    page = CONFIGURATION_PAGE.read_text()

    variables = [get_variable_name(field_name) for field_name in Settings.model_fields]
    assert [variable for variable in variables if f"| `{variable}` |" not in page] == []
