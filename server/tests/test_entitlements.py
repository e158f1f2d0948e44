from datetime import timedelta

import pytest

from eulenpfad.clock import get_now, get_school_date


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["entitlement", *arguments])


def get_entitlement(parent):
    family = parent.get_family()
    return family["entitlement"], family["entitlementExpiresAt"]


def test_new_family_has_the_free_tier(parent):
    assert get_entitlement(parent) == ("free", None)


def test_grant_gives_the_full_tier(run_command, parent):
    run_command("grant", "--email", f" {parent.email.upper()} ")

    assert get_entitlement(parent) == ("full", None)


@pytest.mark.parametrize("until", ["2099-01-31", "31.01.2099"])
def test_grant_lasts_until_the_end_of_its_day_in_berlin(run_command, parent, until):
    run_command("grant", "--email", parent.email, "--until", until)

    assert get_entitlement(parent) == ("full", "2099-01-31T22:59:59.999Z")


def test_expired_grant_reads_as_free(run_command, parent, time_machine):
    run_command("grant", "--email", parent.email, "--until", get_school_date().isoformat())
    assert parent.get_family()["entitlement"] == "full"

    time_machine.move_to(get_now() + timedelta(days=2))

    assert get_entitlement(parent) == ("free", None)


def test_end_returns_the_family_to_the_free_tier(run_command, parent):
    run_command("grant", "--email", parent.email, "--until", "2099-01-31")

    run_command("end", "--email", parent.email)

    assert get_entitlement(parent) == ("free", None)


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["--email", "nobody@example.org"], "No parent account has this email address."),
        (["--email", "nobody"], "Invalid value for '--email'"),
        (["--email", "nobody@example.org", "--until", "2020-01-01"], "2020-01-01 is in the past."),
    ],
)
def test_grant_names_the_cause_of_a_failure(run_command, arguments, expected_message):
    result = run_command("grant", *arguments)

    assert result.exit_code != 0
    assert expected_message in result.output
