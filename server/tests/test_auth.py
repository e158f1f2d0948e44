from datetime import timedelta
from unittest.mock import patch

import bcrypt
import jwt
import pytest

from eulenpfad.clock import get_now
from eulenpfad.tasks.cleanup import purge_expired_records
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD
from tests.support.users import Parent, Teacher, read_body, read_error


def test_register_gives_a_parent_a_family(parent):
    assert parent.get_family()["id"] == parent.account["familyId"]


def test_register_gives_a_teacher_no_family(teacher):
    assert teacher.account["familyId"] is None


def test_register_rejects_a_taken_address(client, parent):
    body = {"email": parent.email.upper(), "role": "parent", "password": PASSWORD}

    assert read_error(client.post("/auth/register", json=body)) == (409, "email_taken")


def test_concurrent_registrations_create_one_account(client):
    body = {"email": "anna@example.org", "role": "parent", "password": PASSWORD}

    responses = run_concurrently(lambda _: client.post("/auth/register", json=body), range(4))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_one_address_has_a_separate_account_per_role(client, parent):
    teacher = Teacher(client, parent.email)

    assert read_body(teacher.post_login())["account"] == teacher.account
    assert read_body(parent.post_login())["account"] == parent.account


@pytest.mark.parametrize(
    ("registered", "typed"),
    [
        ("anna@example.org", "  Anna@Example.ORG\n"),
        ("anna@müller.example.org", "anna@xn--mller-kva.example.org"),
    ],
)
def test_login_normalises_the_address(client, registered, typed):
    parent = Parent(client, registered)

    assert read_body(parent.post_login(email=typed))["account"] == parent.account


def test_login_accepts_a_password_in_another_unicode_composition(client):
    parent = Parent(client, password="gr\u00fcne Wiese")

    assert parent.post_login(password="gru\u0308ne Wiese").status_code == 200


def test_login_checks_a_password_beyond_72_bytes(client):
    parent = Parent(client, password="ü" * 40 + "a")

    assert parent.post_login().status_code == 200
    assert parent.post_login(password="ü" * 40 + "b").status_code == 401


def test_login_answers_alike_for_a_wrong_password_and_an_unknown_address(parent):
    wrong_password = parent.post_login(password="not the password")
    unknown_address = parent.post_login(email="nobody@example.org")

    assert read_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_address.content == wrong_password.content
    assert unknown_address.headers == wrong_password.headers


def test_login_runs_bcrypt_for_an_unknown_address(parent):
    with patch("bcrypt.hashpw", wraps=bcrypt.hashpw) as hashpw:
        parent.post_login(email="nobody@example.org")

    assert hashpw.call_count == 1


def test_logout_revokes_the_token(parent):
    read_body(parent.post("/auth/logout"))

    assert read_error(parent.get("/account")) == (401, "unauthorized")


def test_logout_keeps_other_devices_signed_in(parent):
    other_token = read_body(parent.post_login())["token"]

    read_body(parent.post("/auth/logout"))

    parent.token = other_token
    assert parent.get("/account").status_code == 200


def test_unused_token_expires_after_90_days(parent, time_machine):
    time_machine.move_to(get_now() + timedelta(days=90, seconds=1))

    assert read_error(parent.get("/account")) == (401, "unauthorized")


def test_using_a_token_renews_it(parent, time_machine):
    time_machine.move_to(get_now() + timedelta(days=89))
    read_body(parent.get("/account"))

    time_machine.shift(timedelta(days=89))

    assert parent.get("/account").status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another-key-" * 4, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_rejected(parent, key, algorithm):
    claims = jwt.decode(parent.token, options={"verify_signature": False})
    parent.token = jwt.encode(claims, key, algorithm)

    assert read_error(parent.get("/account")) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer a=b", "Basic YTpi"])
def test_malformed_authorization_header_is_rejected(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert read_error(response) == (401, "unauthorized")


def test_change_password_replaces_the_password(parent):
    read_body(parent.put_password(newPassword="a new password"))

    assert parent.post_login().status_code == 401
    assert parent.post_login(password="a new password").status_code == 200


def test_change_password_revokes_the_tokens_of_other_devices(parent):
    other_token = read_body(parent.post_login())["token"]

    read_body(parent.put_password())

    parent.token = other_token
    assert read_error(parent.get("/account")) == (401, "unauthorized")


def test_change_password_returns_a_valid_token(parent):
    parent.token = read_body(parent.put_password())["token"]

    assert read_body(parent.get("/account")) == parent.account


def test_change_password_requires_the_current_password(parent):
    assert read_error(parent.put_password(currentPassword="wrong")) == (403, "wrong_password")


def test_purge_deletes_only_expired_sessions_and_codes(client, database, parent, time_machine):
    parent.post_reset_request()
    time_machine.move_to(get_now() + timedelta(days=91))
    recent_parent = Parent(client)
    recent_parent.post_reset_request()

    purge_expired_records.delay()

    expected_rows = [(recent_parent.account["id"],)]
    assert database.execute("SELECT account_id FROM auth_sessions") == expected_rows
    assert database.execute("SELECT account_id FROM reset_codes") == expected_rows


def test_purge_is_scheduled_hourly(app):
    assert app.extensions["celery"].conf.beat_schedule["purge"] == {
        "task": "eulenpfad.tasks.cleanup.purge_expired_records",
        "schedule": timedelta(hours=1),
    }
