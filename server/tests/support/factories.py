"""Request bodies with valid defaults."""

import secrets
from datetime import timedelta

from eulenpfad.clock import get_school_date
from eulenpfad.models.base import generate_id

PASSWORD = "correct horse battery"
TOPIC_ID = "mathematics-2-plus-bis-100"


def generate_email():
    return f"user-{secrets.token_hex(6)}@example.org"


def build_profile(**overrides):
    return {
        "pseudonym": "swift-fox",
        "avatarId": "fox",
        "grade": 2,
        "defaultDifficulty": 1,
        "calmMode": False,
        "readAloud": True,
        "outfitId": "scarf",
        "createdAt": "2027-01-04T08:00:00.000Z",
    } | overrides


def build_attempt(profile_id, **overrides):
    return {
        "id": generate_id(),
        "profileId": profile_id,
        "exerciseId": f"{TOPIC_ID}.task-0",
        "topicId": TOPIC_ID,
        "setId": generate_id(),
        "setIndex": 0,
        "assignmentId": None,
        "isReview": False,
        "correct": True,
        "helpStepsUsed": 0,
        "usedAltRoute": False,
        "at": "2027-01-05T14:30:00.120Z",
        "localDate": "2027-01-05",
    } | overrides


def build_set(profile_id, **overrides):
    fields = {"setId": generate_id()} | overrides
    return [
        build_attempt(profile_id, setIndex=index, exerciseId=f"{TOPIC_ID}.task-{index}", **fields)
        for index in range(5)
    ]


def build_assignment(class_id, **overrides):
    return {
        "classId": class_id,
        "topicId": TOPIC_ID,
        "difficulty": 1,
        "dueDate": (get_school_date() + timedelta(days=3)).isoformat(),
    } | overrides
