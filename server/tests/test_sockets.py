from datetime import timedelta

import pytest

from eulenpfad.clock import get_now
from tests.support.factories import build_profile, build_set
from tests.support.users import Parent, Teacher, read_body


@pytest.fixture
def connect_socket(app):
    return lambda user: app.extensions["socketio"].test_client(app, auth={"token": user.token})


@pytest.fixture
def second_device_socket(app, parent, child):
    token = read_body(parent.post_login())["token"]
    return app.extensions["socketio"].test_client(app, auth={"token": token})


def read_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


@pytest.mark.parametrize("auth", [None, {}, {"token": "invalid"}, {"token": 7}, ["token"]])
def test_connection_without_a_valid_token_is_refused(app, auth):
    assert not app.extensions["socketio"].test_client(app, auth=auth).is_connected()


def test_teacher_receives_a_join(connect_socket, teacher, school_class, child):
    socket = connect_socket(teacher)

    child.join_class(school_class)

    assert read_events(socket) == [
        ("class:changed", {"classId": school_class["id"], "cause": "edit"})
    ]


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

    assert read_events(socket) == [
        ("class:changed", {"classId": school_class["id"], "cause": "edit"})
    ]


def test_teacher_receives_only_the_first_result(connect_socket, teacher, member, assignment):
    socket = connect_socket(teacher)

    member.finish_assignment(assignment)
    member.finish_assignment(assignment)

    assert read_events(socket) == [
        ("class:changed", {"classId": assignment["classId"], "cause": "result"})
    ]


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


def test_second_device_receives_an_upload(second_device_socket, parent, child):
    parent.upload_attempts(build_set(child.id))

    assert read_events(second_device_socket) == [("attempts:changed", {"profileId": child.id})]


@pytest.mark.parametrize(
    "change_profiles",
    [
        lambda child: child.parent.create_child(),
        lambda child: child.parent.put(child.path, build_profile(grade=3)),
        lambda child: child.parent.delete(child.path),
    ],
    ids=["creation", "edit", "deletion"],
)
def test_second_device_receives_a_profile_change(second_device_socket, child, change_profiles):
    change_profiles(child)

    assert read_events(second_device_socket) == [("family:changed", {})]


def test_device_does_not_receive_its_own_changes(connect_socket, parent):
    socket = connect_socket(parent)

    parent.upload_attempts(build_set(parent.create_child().id))

    assert read_events(socket) == []


def test_family_does_not_receive_another_familys_changes(client, connect_socket, parent):
    socket = connect_socket(Parent(client))

    parent.upload_attempts(build_set(parent.create_child().id))

    assert read_events(socket) == []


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
