import re

import pytest

from tests.support.users import Teacher, read_body, read_error


def test_new_class_has_an_unambiguous_six_character_code(school_class):
    assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", school_class["inviteCode"])


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("  Klasse \u00a0 2b\n", "Klasse 2b"),
        ("Fu\u0308chse", "Füchse"),
        ("<b>2b</b> '; -- 🦉", "<b>2b</b> '; -- 🦉"),
    ],
)
def test_class_name_is_normalised_and_stays_text(teacher, typed, expected):
    assert teacher.create_class(typed)["name"] == expected


@pytest.mark.usefixtures("member", "assignment")
def test_class_list_counts_members_and_open_assignments(teacher, school_class):
    teacher.close_assignment(teacher.create_assignment(school_class))
    teacher.create_class("Empty")

    classes = read_body(teacher.get("/classes"))["classes"]

    assert [(item["memberCount"], item["openAssignmentCount"]) for item in classes] == [
        (1, 1),
        (0, 0),
    ]


@pytest.mark.usefixtures("school_class")
def test_class_list_omits_other_teachers_classes(client):
    assert read_body(Teacher(client).get("/classes")) == {"classes": []}


def test_class_detail_lists_assignments_newest_first(teacher, school_class, assignment):
    newer_assignment = teacher.create_assignment(school_class)

    detail = read_body(teacher.get(f"/classes/{school_class['id']}"))

    assert [item["id"] for item in detail["assignments"]] == [
        newer_assignment["id"],
        assignment["id"],
    ]


@pytest.mark.parametrize("change", [{"name": "3b"}, {"grade": 3}])
def test_update_class_changes_only_the_given_field(teacher, school_class, change):
    assert (
        read_body(teacher.patch(f"/classes/{school_class['id']}", change)) == school_class | change
    )


def test_renewed_code_replaces_the_old_one(teacher, school_class, child):
    renewed = read_body(teacher.post(f"/classes/{school_class['id']}/invite-code"))

    assert read_error(child.post_invite_code(school_class["inviteCode"])) == (404, "code_not_found")
    assert child.post_invite_code(renewed["inviteCode"]).status_code == 200


def test_renewing_the_code_keeps_members(teacher, school_class, member):
    read_body(teacher.post(f"/classes/{school_class['id']}/invite-code"))

    assert member.parent.list_memberships() == [member.membership]


@pytest.mark.usefixtures("assignment")
def test_deleted_class_disappears_for_its_families(teacher, school_class, member):
    read_body(teacher.delete(f"/classes/{school_class['id']}"))

    assert member.parent.list_memberships() == []
    assert member.parent.list_assignments() == []
