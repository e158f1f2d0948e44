import pytest

from eulenpfad.enums import PSEUDONYMS
from tests.support.factories import TOPIC_ID, build_set
from tests.support.users import create_member


def get_completion(teacher, school_class):
    progress = teacher.get_progress(school_class)
    [assignment] = progress["assignments"]
    return assignment["completedCount"], progress["memberCount"], assignment["completionPercent"]


def test_percentage_counts_active_members(client, teacher, school_class, assignment):
    pseudonyms = [PSEUDONYMS[0], *PSEUDONYMS[:25]]
    members = [create_member(client, school_class, pseudonym=name) for name in pseudonyms]
    for member in members[:13]:
        member.finish_assignment(assignment)
    assert get_completion(teacher, school_class) == (13, 26, 50)

    members[0].parent.remove_membership(members[0].membership)

    assert get_completion(teacher, school_class) == (12, 25, 48)


@pytest.mark.usefixtures("assignment")
def test_empty_class_has_no_percentage(teacher, school_class):
    assert get_completion(teacher, school_class) == (0, 0, None)


def test_topic_progress_combines_the_topics_assignments(teacher, school_class, member, assignment):
    teacher.create_assignment(school_class, difficulty=2)
    teacher.create_assignment(school_class, topicId="german-2-verben")
    member.finish_assignment(assignment)

    topics = teacher.get_progress(school_class)["topics"]

    assert {topic["topicId"]: topic["completionPercent"] for topic in topics} == {
        TOPIC_ID: 50,
        "german-2-verben": 0,
    }


def test_members_and_completions_are_in_alphabetical_order(
    client, teacher, school_class, assignment
):
    for pseudonym in ["swift-fox", "alert-cat", "merry-bear"]:
        create_member(client, school_class, pseudonym=pseudonym).finish_assignment(assignment)

    progress = teacher.get_progress(school_class)

    pseudonyms = {member["membershipId"]: member["pseudonym"] for member in progress["members"]}
    assert list(pseudonyms.values()) == ["alert-cat", "merry-bear", "swift-fox"]
    assert progress["assignments"][0]["completedMembershipIds"] == list(pseudonyms)


def test_progress_holds_only_the_class_pseudonyms_and_completion(
    teacher, school_class, member, assignment
):
    member.finish_assignment(assignment)
    membership_id = member.membership["id"]
    completion = {"completedCount": 1, "completionPercent": 100}

    assert teacher.get_progress(school_class) == school_class | {
        "classId": school_class["id"],
        "memberCount": 1,
        "openAssignmentCount": 1,
        "members": [
            {"membershipId": membership_id, "pseudonym": "swift-fox", "pseudonymNumber": 1}
        ],
        "assignments": [assignment | completion | {"completedMembershipIds": [membership_id]}],
        "topics": [{"topicId": TOPIC_ID, "assignmentCount": 1} | completion],
    }


@pytest.mark.usefixtures("assignment")
def test_free_practice_does_not_change_progress(teacher, school_class, member):
    progress_before = teacher.get_progress(school_class)

    member.parent.upload_attempts(build_set(member.id))

    assert teacher.get_progress(school_class) == progress_before


@pytest.mark.parametrize("size", [1, 6])
def test_progress_uses_4_statements_at_any_size(client, database, teacher, school_class, size):
    members = [create_member(client, school_class) for _ in range(size)]
    for _ in range(size):
        assignment = teacher.create_assignment(school_class)
        for member in members:
            member.finish_assignment(assignment)

    with database.record_statements() as statements:
        teacher.get_progress(school_class)

    assert len(statements) == 4
