import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import build_profile
from tests.support.users import Parent, create_member, read_body, read_error


def list_numbered_pseudonyms(teacher, school_class):
    members = teacher.get_progress(school_class)["members"]
    return [(member["pseudonym"], member["pseudonymNumber"]) for member in members]


def test_join_class_shows_the_class_to_the_family(parent, child, school_class):
    child.join_class(school_class)

    [membership] = parent.list_memberships()
    assert (membership["profileId"], membership["className"]) == (child.id, "2b")


@pytest.mark.parametrize("separator", ["", " ", "-", "\u2013", "\u00a0"])
def test_join_class_ignores_case_and_separators(child, school_class, separator):
    code = school_class["inviteCode"].lower()

    response = child.post_invite_code(f" {code[:3]}{separator}{code[3:]}\n")

    assert read_body(response)["classId"] == school_class["id"]


@pytest.mark.parametrize("code", ["AAAAAA", "O0I1", "---", "A\x00"])
def test_join_class_rejects_unknown_code(child, code):
    assert read_error(child.post_invite_code(code)) == (404, "code_not_found")


def test_concurrent_joins_return_one_membership(parent, child, school_class):
    memberships = run_concurrently(child.join_class, [school_class] * 6)

    assert memberships == parent.list_memberships() * 6


def test_concurrent_joins_with_one_pseudonym_get_distinct_numbers(client, school_class):
    children = [Parent(client).create_child(pseudonym="swift-fox") for _ in range(5)]

    memberships = run_concurrently(lambda child: child.join_class(school_class), children)

    assert sorted(membership["pseudonymNumber"] for membership in memberships) == [1, 2, 3, 4, 5]


def test_number_is_stable_when_an_equal_pseudonym_leaves(client, teacher, school_class, member):
    create_member(client, school_class, pseudonym="swift-fox")

    member.parent.remove_membership(member.membership)

    assert list_numbered_pseudonyms(teacher, school_class) == [("swift-fox", 2)]


def test_changed_pseudonym_gets_an_unused_number(client, teacher, school_class, member):
    create_member(client, school_class, pseudonym="calm-otter")

    read_body(member.parent.put(member.path, build_profile(pseudonym="calm-otter")))

    assert list_numbered_pseudonyms(teacher, school_class) == [("calm-otter", 1), ("calm-otter", 2)]
    assert member.parent.list_memberships()[0]["pseudonymNumber"] == 2


@pytest.mark.usefixtures("assignment")
def test_unlink_hides_the_class_and_its_assignments(member):
    member.parent.remove_membership(member.membership)

    assert member.parent.list_memberships() == []
    assert member.parent.list_assignments() == []


def test_repeated_unlink_removes_the_member(teacher, school_class, member):
    run_concurrently(member.parent.remove_membership, [member.membership] * 3)

    assert teacher.get_progress(school_class)["memberCount"] == 0


def test_teacher_can_remove_a_member(teacher, member):
    teacher.remove_membership(member.membership)

    assert member.parent.list_memberships() == []


def test_rejoining_restores_the_members_results(teacher, school_class, member, assignment):
    membership_id = member.membership["id"]
    member.finish_assignment(assignment)
    member.parent.remove_membership(member.membership)

    member.join_class(school_class)

    [progress] = teacher.get_progress(school_class)["assignments"]
    assert progress["completedMembershipIds"] == [membership_id]


@pytest.mark.usefixtures("member", "assignment", "child")
def test_lists_omit_other_families(parent):
    assert parent.list_memberships() == []
    assert parent.list_assignments() == []
