"""Migrates the dump of a released database and uses it through the API."""

from datetime import UTC, datetime
from pathlib import Path

import flask_migrate
import pytest

from tests.support.factories import PASSWORD, TOPIC_ID, build_attempt
from tests.support.packs import list_packs
from tests.support.users import read_body

DUMP_PATH = Path(__file__).parent / "fixtures" / "database_0002.sql"
DUMP_TIME = datetime(2027, 1, 5, 15, 1, tzinfo=UTC)

# What the family's device and the teacher's device held at DUMP_TIME.
PARENT_TOKEN = (
    "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9"
    ".eyJzdWIiOiI3Sm94MGV0TXlQVjdXUzhfelVFLUciLCJzaWQiOiJIWnc2ZmlLRDFnUGtFcDFyNlZLNmgifQ"
    ".-qdJtBXJYHSv_qWUQOH5RFK5oKmXi_VrwnT1JiPblFw"
)
PROFILE_ID = "YXWfYhORpjZx7EsK7y6q6"
DOWNLOAD_CURSOR = 5
CLASS_ID = "U12NqjnsSdcUYE9HBuvzm"


@pytest.fixture(autouse=True)
def migrate_dump(app, client, database, reset_state, time_machine):
    time_machine.move_to(DUMP_TIME)
    client.headers["Authorization"] = f"Bearer {PARENT_TOKEN}"
    with database.engine.begin() as connection:
        connection.exec_driver_sql("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        connection.exec_driver_sql(DUMP_PATH.read_text(encoding="utf-8"))
    with app.app_context():
        flask_migrate.upgrade()


def sign_in_teacher(client):
    body = {"email": "teacher@example.org", "role": "teacher", "password": PASSWORD}
    token = read_body(client.post("/auth/login", json=body))["token"]
    client.headers["Authorization"] = f"Bearer {token}"


def test_stored_token_opens_the_family(client):
    family = read_body(client.get("/family"))

    assert family["entitlementExpiresAt"] == "2027-07-31T21:59:59.999Z"
    assert [profile["pseudonym"] for profile in family["profiles"]] == ["swift-fox"]
    assert family["deletedProfileIds"] == ["7rlf8LjWvl8cg3MmJGdJw"]


def test_stored_attempt_is_unchanged(client):
    page = read_body(client.get(f"/profiles/{PROFILE_ID}/attempts"))

    assert page["attempts"][0] == {
        "id": "JhWZcPuz5RmiwO9qK34YC",
        "profileId": PROFILE_ID,
        "exerciseId": f"{TOPIC_ID}.task-0",
        "topicId": TOPIC_ID,
        "setId": "DxRmMsFUFfXM39lW4nFML",
        "setIndex": 0,
        "assignmentId": "LW5kADXwaiyG5-7FYFAFY",
        "isReview": False,
        "correct": True,
        "helpStepsUsed": 1,
        "usedAltRoute": False,
        "at": "2027-01-05T14:30:00.120Z",
        "localDate": "2027-01-05",
    }


def test_stored_cursor_leads_to_a_new_attempt(client):
    attempt = build_attempt(PROFILE_ID)
    read_body(client.post("/attempts/batch", json={"attempts": [attempt]}))

    page = read_body(client.get(f"/profiles/{PROFILE_ID}/attempts?cursor={DOWNLOAD_CURSOR}"))

    assert page["attempts"] == [attempt]


def test_family_keeps_its_open_assignment(client):
    [assignment] = read_body(client.get("/assignments"))["assignments"]

    assert (assignment["difficulty"], assignment["dueDate"]) == (2, "2027-01-08")


def test_class_keeps_its_members_and_results(client):
    sign_in_teacher(client)

    school_class = read_body(client.get(f"/classes/{CLASS_ID}"))

    assert (school_class["name"], school_class["memberCount"]) == ("Füchse 2b", 4)
    assert [assignment["completedCount"] for assignment in school_class["assignments"]] == [0, 4]
    assert school_class["assignments"][1]["statistics"]["correctRatio"] == 0.8


def test_mailed_reset_code_still_works(client):
    identity = {"email": "parent@example.org", "role": "parent"}
    body = identity | {"code": "01049068", "newPassword": "a new password"}

    assert client.post("/auth/password-reset/confirm", json=body).status_code == 200


def test_published_pack_keeps_its_version(client):
    [pack] = list_packs(client)

    assert (pack["id"], pack["version"], pack["sizeBytes"]) == ("mathematics-2-free", 1, 427)
