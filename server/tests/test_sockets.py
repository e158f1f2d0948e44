from datetime import timedelta

import pytest

from eulenpfad.clock import get_now
from tests.support.factories import build_set
from tests.support.users import Teacher, read_body


@pytest.fixture
def connect_socket(app):
    return lambda user: app.extensions["socketio"].test_client(app, auth={"token": user.token})


def read_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


@pytest.mark.parametrize("auth", [None, {}, {"token": "invalid"}, {"token": 7}, ["token"]])
def test_connection_without_a_valid_token_is_refused(app, auth):
    assert not app.extensions["socketio"].test_client(app, auth=auth).is_connected()


def test_teacher_receives_a_join(connect_socket, teacher, school_class, child):
    socket = connect_socket(teacher)

    child.join_class(school_class)

    assert read_events(socket) == [("class:changed", {"classId": school_class["id"]})]


@pytest.mark.parametrize(
    "leave_class",
    [
        lambda member: member.parent.remove_membership(member.membership),
        lambda member: member.parent.delete(member.path),
        lambda member: member.parent.delete("/account"),
    ],
    ids=["unlink", "profile deletion", "account deletion"],
)
def test_teacher_receives_a_members_removal(
    connect_socket, teacher, school_class, member, leave_class
):
    socket = connect_socket(teacher)

    leave_class(member)

    assert read_events(socket) == [("class:changed", {"classId": school_class["id"]})]


def test_teacher_receives_only_the_first_result(connect_socket, teacher, member, assignment):
    socket = connect_socket(teacher)

    member.finish_assignment(assignment)
    member.finish_assignment(assignment)

    assert read_events(socket) == [("class:changed", {"classId": assignment["classId"]})]


def test_teacher_receives_nothing_for_free_practice(connect_socket, teacher, member):
    socket = connect_socket(teacher)

    member.parent.upload_attempts(build_set(member.id))

    assert read_events(socket) == []


def test_family_receives_creation_and_closing(connect_socket, teacher, school_class, member):
    socket = connect_socket(member.parent)

    teacher.close_assignment(teacher.create_assignment(school_class))

    assert read_events(socket) == [("assignments:changed", {"classId": school_class["id"]})] * 2


def test_family_receives_the_teachers_deletion(connect_socket, teacher, school_class, member):
    socket = connect_socket(member.parent)

    read_body(teacher.delete("/account"))

    assert read_events(socket) == [("assignments:changed", {"classId": school_class["id"]})]


def test_removed_family_receives_only_its_removal(connect_socket, teacher, school_class, member):
    socket = connect_socket(member.parent)

    teacher.remove_membership(member.membership)
    teacher.create_assignment(school_class)

    assert read_events(socket) == [("assignments:changed", {"classId": school_class["id"]})]


def test_unrelated_accounts_receive_nothing(client, connect_socket, teacher, school_class, parent):
    sockets = [connect_socket(parent), connect_socket(Teacher(client))]

    teacher.create_assignment(school_class)

    assert [read_events(socket) for socket in sockets] == [[], []]


def test_socket_of_a_revoked_token_receives_nothing(connect_socket, teacher, school_class, child):
    socket = connect_socket(teacher)
    read_body(teacher.post("/auth/logout"))

    child.join_class(school_class)

    assert read_events(socket) == []


def test_socket_of_an_expired_token_receives_nothing(
    database, connect_socket, teacher, school_class, child
):
    socket = connect_socket(teacher)
    database.execute(
        "UPDATE auth_sessions SET expires_at = :expires_at WHERE account_id = :account_id",
        expires_at=get_now() - timedelta(seconds=1),
        account_id=teacher.account["id"],
    )

    child.join_class(school_class)

    assert read_events(socket) == []
