from concurrent.futures import ThreadPoolExecutor

import pytest

from eulenpfad.database import db
from eulenpfad.models import Account
from eulenpfad.models.base import generate_id
from eulenpfad.schemas.attempts import AttemptSchema
from eulenpfad.services.attempts import store_attempts
from eulenpfad.services.families import lock_family
from eulenpfad.services.profiles import delete_profile
from eulenpfad.services.sessions import authenticate_token
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_attempt, build_set
from tests.support.users import Parent, read_body, read_error


def test_download_returns_the_uploaded_attempts_unchanged(parent, child):
    attempts = build_set(child.id, isReview=True, helpStepsUsed=2, usedAltRoute=True)

    parent.upload_attempts(attempts)

    assert child.list_attempts() == attempts


@pytest.mark.parametrize(
    "at",
    [
        "0001-01-01T00:00:00.000Z",
        "1970-01-01T00:00:00.001Z",
        "2027-10-31T00:30:00.100Z",
        "9999-12-31T23:59:59.999Z",
    ],
)
def test_attempt_survives_any_device_clock(parent, child, at):
    attempt = build_attempt(child.id, at=at, localDate=at[:10])

    parent.upload_attempts([attempt])

    assert child.list_attempts() == [attempt]


def test_attempt_with_an_unknown_assignment_is_stored(parent, child):
    attempts = build_set(child.id, assignmentId=generate_id())

    parent.upload_attempts(attempts)

    assert child.list_attempts() == attempts


def test_attempt_of_a_deleted_class_is_stored(teacher, school_class, member, assignment):
    read_body(teacher.delete(f"/classes/{school_class['id']}"))

    member.finish_assignment(assignment)

    assert len(member.list_attempts()) == 5


def test_retry_after_a_lost_response_is_accepted_and_stored_once(parent, child):
    attempts = build_set(child.id)
    parent.upload_attempts(attempts)

    result = parent.upload_attempts(attempts)

    assert result == {"acceptedIds": [attempt["id"] for attempt in attempts], "rejected": []}
    assert child.list_attempts() == attempts


def test_repeated_id_does_not_change_the_stored_attempt(parent, child):
    attempt = build_attempt(child.id)

    parent.upload_attempts([attempt, attempt | {"correct": False}])

    assert child.list_attempts() == [attempt]


def test_concurrent_overlapping_batches_store_each_attempt_once(database, parent, child):
    attempts = [build_attempt(child.id) for _ in range(40)]

    run_concurrently(
        parent.upload_attempts, [attempts, attempts[::-1], attempts[10:], attempts[:30]]
    )

    assert database.count_rows("attempts") == 40


def test_third_device_downloads_the_attempts_of_two_others(parent, child):
    first_attempts, second_attempts = build_set(child.id), build_set(child.id)[:3]
    parent.upload_attempts(first_attempts)
    parent.token = read_body(parent.post_login())["token"]
    parent.upload_attempts(second_attempts)

    parent.token = read_body(parent.post_login())["token"]

    assert child.list_attempts() == first_attempts + second_attempts


def test_deleted_profile_does_not_block_its_batch(parent, child):
    deleted_child = parent.create_child()
    read_body(parent.delete(deleted_child.path))
    rejected, accepted = build_attempt(deleted_child.id), build_attempt(child.id)

    result = parent.upload_attempts([rejected, accepted])

    assert result == {
        "acceptedIds": [accepted["id"]],
        "rejected": [{"index": 0, "id": rejected["id"], "code": "profile_deleted", "fields": {}}],
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "too-short"),
        ("exerciseId", "Ich heiße Mia"),
        ("topicId", "chemistry-2-acids"),
        ("setIndex", 5),
        ("helpStepsUsed", -1),
        ("correct", "yes"),
        ("at", "2027-01-05T14:30:00+01:00"),
        ("at", "2027-02-30T14:30:00.000Z"),
        ("localDate", 0),
    ],
)
def test_invalid_item_is_rejected_alone_and_names_its_field(parent, child, field, value):
    valid_attempt = build_attempt(child.id)

    result = parent.upload_attempts([valid_attempt, build_attempt(child.id, **{field: value})])

    [rejection] = result["rejected"]
    assert (rejection["index"], rejection["code"]) == (1, "validation_failed")
    assert list(rejection["fields"]) == [field]
    assert child.list_attempts() == [valid_attempt]


def test_another_familys_profile_is_rejected_like_an_unknown_one(client, database, child):
    result = Parent(client).upload_attempts([build_attempt(child.id), build_attempt(generate_id())])

    assert [item["code"] for item in result["rejected"]] == ["profile_not_found"] * 2
    assert database.count_rows("attempts") == 0


def test_largest_valid_batch_fits_the_body_limit(parent, child):
    topic_id = f"physicalEducation-4-{'a' * 60}"
    fields = {"topicId": topic_id, "exerciseId": f"{topic_id}.{'b' * 100}"}
    attempts = [build_attempt(child.id, assignmentId=generate_id(), **fields) for _ in range(500)]

    assert len(parent.upload_attempts(attempts)["acceptedIds"]) == 500


def test_batch_above_500_items_is_refused(parent, child):
    response = parent.post("/attempts/batch", {"attempts": [build_attempt(child.id)] * 501})

    assert read_error(response) == (422, "validation_failed")
    assert "at most 500" in response.json()["fields"]["attempts"][0]


def test_download_pages_by_cursor(parent, child):
    attempts = build_set(child.id)
    parent.upload_attempts(attempts)

    first_page = child.get_attempt_page(limit=3)
    last_page = child.get_attempt_page(first_page["nextCursor"], limit=3)

    assert (first_page["attempts"], first_page["hasMore"]) == (attempts[:3], True)
    assert (last_page["attempts"], last_page["hasMore"]) == (attempts[3:], False)


def test_empty_page_keeps_the_cursor(child):
    assert child.get_attempt_page(7) == {"attempts": [], "nextCursor": 7, "hasMore": False}


def test_cursor_does_not_skip_an_attempt_that_commits_late(app, database, parent, child):
    slow_attempt, fast_attempt = build_attempt(child.id), build_attempt(child.id)

    with ThreadPoolExecutor() as executor, app.app_context():
        sender = authenticate_token(parent.token)
        store_attempts(sender, [AttemptSchema.model_validate(slow_attempt)])
        upload = executor.submit(parent.upload_attempts, [fast_attempt])
        database.wait_until_done_or_blocked(upload)
        page_before_commit = executor.submit(child.get_attempt_page).result()
        db.session.commit()
    page_after_commit = child.get_attempt_page(page_before_commit["nextCursor"])

    downloaded = page_before_commit["attempts"] + page_after_commit["attempts"]
    assert downloaded == [slow_attempt, fast_attempt]


def test_upload_is_rejected_after_a_concurrent_profile_deletion(app, database, parent, child):
    with ThreadPoolExecutor() as executor, app.app_context():
        delete_profile(lock_family(db.session.get(Account, parent.account["id"])), child.id)
        db.session.flush()
        upload = executor.submit(parent.upload_attempts, [build_attempt(child.id)])
        database.wait_until_done_or_blocked(upload)
        db.session.commit()

    assert [item["code"] for item in upload.result()["rejected"]] == ["profile_deleted"]


def test_download_reports_a_deleted_profile(parent, child):
    read_body(parent.delete(child.path))

    assert read_error(parent.get(f"{child.path}/attempts")) == (410, "profile_deleted")


@pytest.mark.parametrize(("child_count", "assignments_per_child"), [(1, 1), (4, 10)])
def test_upload_uses_7_statements_at_any_size(
    database, teacher, parent, child_count, assignments_per_child
):
    attempts = []
    for _ in range(child_count):
        child, school_class = parent.create_child(), teacher.create_class()
        child.join_class(school_class)
        for _ in range(assignments_per_child):
            assignment = teacher.create_assignment(school_class)
            attempts += build_set(child.id, assignmentId=assignment["id"])

    with database.record_statements() as statements:
        parent.upload_attempts(attempts)

    assert len(statements) == 7
