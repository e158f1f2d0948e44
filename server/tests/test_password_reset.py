from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest

from eulenpfad.clock import get_now
from outbox import extract_reset_code
from tests.support.concurrency import run_concurrently
from tests.support.users import Parent, Teacher, read_body, read_error


@pytest.fixture
def code(parent, outbox):
    read_body(parent.post_reset_request())
    return extract_reset_code(outbox.messages[-1].body)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("de", "Ihr Code für ein neues Eulenpfad-Passwort"),
        ("en", "Your code for a new Eulenpfad password"),
    ],
)
def test_request_mails_the_address_in_its_language(parent, outbox, language, expected_subject):
    parent.post_reset_request(language=language)

    [message] = outbox.messages
    assert (message.recipients, message.subject) == ([parent.email], expected_subject)


def test_request_answers_alike_for_an_unknown_address(parent):
    known = parent.post_reset_request()
    unknown = parent.post_reset_request(email="nobody@example.org")

    assert (known.status_code, unknown.status_code) == (204, 204)
    assert unknown.headers == known.headers


def test_request_mails_nothing_to_an_unknown_address(parent, outbox):
    parent.post_reset_request(email="nobody@example.org")

    assert outbox.messages == []


def test_failed_mail_is_retried_with_a_valid_code(parent, outbox):
    with patch.object(outbox, "send", side_effect=[SMTPServerDisconnected(), None]) as send:
        parent.post_reset_request()

    retried_message = send.call_args_list[1].args[0]
    assert parent.post_reset_code(extract_reset_code(retried_message.body)).status_code == 200


def test_reset_replaces_the_password(parent, code):
    read_body(parent.post_reset_code(code, newPassword="a new password"))

    assert parent.post_login().status_code == 401
    assert parent.post_login(password="a new password").status_code == 200


def test_reset_revokes_existing_tokens(parent, code):
    read_body(parent.post_reset_code(code))

    assert read_error(parent.get("/account")) == (401, "unauthorized")


def test_reset_ignores_separators_in_the_code(parent, code):
    assert parent.post_reset_code(f" {code[:4]} - {code[4:]}\n").status_code == 200


def test_code_works_once_under_concurrent_use(parent, code):
    responses = run_concurrently(parent.post_reset_code, [code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_expires_after_15_minutes(parent, code, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=15, seconds=1))

    assert read_error(parent.post_reset_code(code)) == (400, "invalid_reset_code")


def test_new_request_invalidates_the_previous_code(parent, code):
    parent.post_reset_request()

    assert read_error(parent.post_reset_code(code)) == (400, "invalid_reset_code")


def test_code_does_not_reset_another_account(client, code):
    assert read_error(Parent(client).post_reset_code(code)) == (400, "invalid_reset_code")


def test_code_does_not_reset_the_other_role(client, parent, code):
    teacher = Teacher(client, parent.email)

    assert read_error(teacher.post_reset_code(code)) == (400, "invalid_reset_code")


def test_reset_answers_alike_for_a_wrong_code_and_an_unknown_address(parent, code):
    wrong_code = parent.post_reset_code("0")
    unknown_address = parent.post_reset_code(code, email="nobody@example.org")

    assert read_error(wrong_code) == (400, "invalid_reset_code")
    assert unknown_address.content == wrong_code.content
