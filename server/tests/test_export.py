from tests.support.factories import build_attempt, build_set
from tests.support.users import read_body


def test_parent_export_holds_the_familys_data(member, assignment):
    parent = member.parent
    member.finish_assignment(assignment, at="2027-01-05T15:00:00.000Z")
    parent.remove_membership(member.membership)

    export = read_body(parent.get("/account/export"))

    assert export == {
        "exportedAt": export["exportedAt"],
        "account": parent.account,
        "classes": [],
        "family": parent.get_family(),
        "memberships": [member.membership | {"state": "removed"}],
        "assignmentResults": [
            {
                "assignmentId": assignment["id"],
                "profileId": member.id,
                "completedAt": "2027-01-05T15:00:00.000Z",
                "correctRatio": 1,
            }
        ],
        "attempts": member.list_attempts(),
    }


def test_export_joins_the_attempts_of_all_pages_and_profiles(parent, child):
    sibling = parent.create_child(createdAt="2027-02-01T08:00:00.000Z")
    attempts = [build_attempt(child.id) for _ in range(1001)] + build_set(sibling.id)
    for start in range(0, len(attempts), 500):
        parent.upload_attempts(attempts[start : start + 500])

    assert read_body(parent.get("/account/export"))["attempts"] == attempts


def test_teacher_export_holds_classes_and_no_family_data(teacher, school_class, member, assignment):
    member.finish_assignment(assignment)

    export = read_body(teacher.get("/account/export"))

    assert export == {
        "exportedAt": export["exportedAt"],
        "account": teacher.account,
        "classes": [read_body(teacher.get(f"/classes/{school_class['id']}"))],
        "family": None,
        "memberships": [],
        "assignmentResults": [],
        "attempts": [],
    }
