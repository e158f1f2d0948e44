from datetime import UTC, datetime

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import TOPIC_ID, build_assignment, build_set
from tests.support.users import Teacher, create_member, read_error


def get_completed_at(child):
    [assignment] = child.parent.list_assignments()
    return assignment["completedAt"]


@pytest.fixture
def five_members(client, school_class):
    return [create_member(client, school_class) for _ in range(5)]


@pytest.mark.parametrize(
    ("due_date", "expected_due_at"),
    [
        ("2027-03-27", "2027-03-27T22:59:59.999Z"),
        ("2027-03-28", "2027-03-28T21:59:59.999Z"),
        ("2027-10-31", "2027-10-31T22:59:59.999Z"),
    ],
)
def test_assignment_is_due_at_the_end_of_its_day_in_berlin(
    client, time_machine, due_date, expected_due_at
):
    time_machine.move_to(datetime(2027, 3, 27, 22, 30, tzinfo=UTC))
    teacher = Teacher(client)

    assignment = teacher.create_assignment(teacher.create_class(), dueDate=due_date)

    assert assignment["dueAt"] == expected_due_at


@pytest.mark.usefixtures("assignment")
def test_overdue_assignment_stays_listed(database, member):
    database.execute("UPDATE assignments SET due_date = '2020-01-01'")

    assert [item["dueDate"] for item in member.parent.list_assignments()] == ["2020-01-01"]


def test_concurrent_requests_respect_the_open_assignment_limit(teacher, school_class):
    bodies = [build_assignment(school_class["id"])] * 12

    responses = run_concurrently(lambda body: teacher.post("/assignments", body), bodies)

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "assignment_limit_reached")] * 2


def test_closed_assignment_does_not_count_against_the_limit(teacher, school_class):
    assignments = [teacher.create_assignment(school_class) for _ in range(10)]
    teacher.close_assignment(assignments[0])

    assert teacher.post("/assignments", build_assignment(school_class["id"])).status_code == 201


def test_closed_assignment_disappears_for_families(teacher, member, assignment):
    teacher.close_assignment(assignment)

    assert member.parent.list_assignments() == []


def test_finished_set_completes_the_assignment_whatever_the_score(member, assignment):
    member.finish_assignment(assignment, correct=False, at="2027-01-05T15:00:00.000Z")

    assert get_completed_at(member) == "2027-01-05T15:00:00.000Z"


def test_set_split_over_batches_completes_the_assignment(member, assignment):
    attempts = build_set(member.id, assignmentId=assignment["id"], at="2027-01-05T15:00:00.000Z")

    run_concurrently(member.parent.upload_attempts, [attempts[:2], attempts[2:]])

    assert get_completed_at(member) == "2027-01-05T15:00:00.000Z"


def test_two_unfinished_sets_do_not_complete_the_assignment(member, assignment):
    first_set = build_set(member.id, assignmentId=assignment["id"])
    second_set = build_set(member.id, assignmentId=assignment["id"])

    member.parent.upload_attempts(first_set[:4] + second_set[1:])

    assert get_completed_at(member) is None


@pytest.mark.usefixtures("assignment")
def test_free_practice_does_not_complete_the_assignment(member):
    member.parent.upload_attempts(build_set(member.id))

    assert get_completed_at(member) is None


def test_set_of_another_topic_does_not_complete_the_assignment(member, assignment):
    member.finish_assignment(assignment, topicId="german-2-verben")

    assert get_completed_at(member) is None


def test_set_of_a_non_member_records_no_result(database, child, assignment):
    child.finish_assignment(assignment)

    assert database.count_rows("assignment_results") == 0


def test_first_result_stands(database, member, assignment):
    member.finish_assignment(assignment, correct=False)

    member.finish_assignment(assignment, correct=True)

    assert database.execute("SELECT correct_ratio FROM assignment_results") == [(0,)]


def test_earliest_set_of_a_batch_is_the_result(member, assignment):
    later_set = build_set(member.id, assignmentId=assignment["id"], at="2027-01-06T10:00:00.000Z")
    earlier_set = build_set(member.id, assignmentId=assignment["id"], at="2027-01-05T10:00:00.000Z")

    member.parent.upload_attempts(later_set + earlier_set)

    assert get_completed_at(member) == "2027-01-05T10:00:00.000Z"


def test_siblings_complete_an_assignment_separately(school_class, member, assignment):
    sibling = member.parent.create_child()
    sibling.join_class(school_class)

    sibling.finish_assignment(assignment, at="2027-01-05T15:00:00.000Z")

    items = member.parent.list_assignments()
    assert {item["profileId"]: item["completedAt"] for item in items} == {
        member.id: None,
        sibling.id: "2027-01-05T15:00:00.000Z",
    }


def test_set_uploaded_after_closing_counts_as_completion(teacher, school_class, member, assignment):
    teacher.close_assignment(assignment)

    member.finish_assignment(assignment)

    assert teacher.get_progress(school_class)["assignments"][0]["completedCount"] == 1


def test_closing_computes_class_statistics(teacher, assignment, five_members):
    sets = [build_set(member.id, assignmentId=assignment["id"]) for member in five_members]
    for attempts in sets[:3]:
        attempts[4] |= {"helpStepsUsed": 1}
    for attempts in sets[:2]:
        attempts[1] |= {"usedAltRoute": True, "correct": False}
    sets[4][0] |= {"helpStepsUsed": 2}
    for member, attempts in zip(five_members, sets, strict=True):
        member.parent.upload_attempts(attempts)

    assert teacher.close_assignment(assignment)["statistics"] == {
        "resultCount": 5,
        "correctRatio": 0.92,
        "helpRatio": 0.24,
        "mostHelpedExercises": [
            {"exerciseId": f"{TOPIC_ID}.task-4", "attemptCount": 5, "helpCount": 3},
            {"exerciseId": f"{TOPIC_ID}.task-1", "attemptCount": 5, "helpCount": 2},
        ],
    }


def test_statistics_ignore_a_members_second_set(teacher, assignment, five_members):
    for member in five_members:
        member.finish_assignment(assignment)
    five_members[0].finish_assignment(assignment, correct=False)

    assert teacher.close_assignment(assignment)["statistics"]["correctRatio"] == 1


def test_open_assignment_has_no_statistics(teacher, school_class, assignment, five_members):
    for member in five_members:
        member.finish_assignment(assignment)

    assert teacher.get_progress(school_class)["assignments"][0]["statistics"] is None


def test_statistics_need_5_results_of_active_members(teacher, assignment, five_members):
    for member in five_members:
        member.finish_assignment(assignment)
    teacher.remove_membership(five_members[0].membership)

    assert teacher.close_assignment(assignment)["statistics"] is None


def test_statistics_are_computed_once(teacher, assignment, member, five_members):
    for classmate in five_members:
        classmate.finish_assignment(assignment)
    closed_assignment = teacher.close_assignment(assignment)

    member.finish_assignment(assignment, correct=False)

    assert teacher.close_assignment(assignment) == closed_assignment
