import hashlib
import logging
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import build_attempt, build_set
from tests.support.users import Parent, Teacher, create_member, read_body, read_error

EMAIL = "anna.beispiel@example.org"


def test_tables_hold_no_address_password_or_unkeyed_hash(client, database):
    parent = Parent(client, EMAIL)
    parent.post_reset_request()

    stored_text = " ".join(database.dump_rows())

    assert parent.account["id"] in stored_text
    for secret in ["anna.beispiel", parent.password, hashlib.sha256(EMAIL.encode()).hexdigest()]:
        assert secret not in stored_text


def test_logs_hold_no_address_when_the_mail_server_refuses_it(client, outbox, caplog):
    caplog.set_level(logging.DEBUG)
    parent = Parent(client, EMAIL)
    parent.post_login(password="wrong")
    refusal = SMTPRecipientsRefused({EMAIL: (550, b"No such user")})

    with patch.object(outbox, "send", side_effect=refusal):
        parent.post_reset_request()

    assert "SMTPRecipientsRefused" in caplog.text
    assert "anna.beispiel" not in caplog.text


def test_unknown_fields_reach_no_table_or_log(database, parent, caplog):
    caplog.set_level(logging.DEBUG)
    child = parent.create_child(name="Mia Muster")

    parent.upload_attempts([build_attempt(child.id, answer="Mia Muster")])

    assert database.count_rows("attempts") == 1
    assert "Mia Muster" not in " ".join([*database.dump_rows(), caplog.text])


def test_deleting_a_parent_removes_every_row_it_added(client, database, school_class, assignment):
    rows_before = database.dump_rows()
    member = create_member(client, school_class)
    member.finish_assignment(assignment)
    parent = member.parent
    read_body(parent.delete(parent.create_child().path))
    read_body(parent.post_login())
    read_body(parent.post_reset_request())

    read_body(parent.delete("/account"))

    assert database.dump_rows() == rows_before


def test_deleting_a_teacher_leaves_none_of_its_ids(
    database, teacher, school_class, member, assignment
):
    member.finish_assignment(assignment)
    read_body(teacher.post_reset_request())

    read_body(teacher.delete("/account"))

    stored_text = " ".join(database.dump_rows())
    for record in [teacher.account, school_class, assignment, member.membership]:
        assert record["id"] not in stored_text


def test_deleting_a_teacher_keeps_the_childrens_attempts(teacher, member, assignment):
    member.finish_assignment(assignment)
    attempts = member.list_attempts()

    read_body(teacher.delete("/account"))

    assert member.list_attempts() == [attempt | {"assignmentId": None} for attempt in attempts]


def test_deletion_during_uploads_leaves_no_attempt(database, parent, child):
    uploads = [("POST", "/attempts/batch", {"attempts": build_set(child.id)}) for _ in range(6)]

    responses = run_concurrently(
        lambda request: parent.request(*request), [("DELETE", "/account"), *uploads]
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert database.count_rows("attempts") == 0


@pytest.mark.parametrize("user_class", [Parent, Teacher])
def test_other_device_learns_of_the_deletion(client, user_class):
    user = user_class(client)
    other_token = read_body(user.post_login())["token"]

    read_body(user.delete("/account"))

    user.token = other_token
    assert read_error(user.get("/account")) == (401, "account_deleted")


def test_old_token_does_not_open_a_new_account_with_the_same_address(client, parent):
    read_body(parent.delete("/account"))

    Parent(client, parent.email)

    assert read_error(parent.get("/family")) == (401, "account_deleted")
