"""A demo teacher, a demo parent and a class of 24 with results, created through the services."""

import random
from datetime import timedelta
from pathlib import Path

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import exists, select

from eulenpfad.clock import SCHOOL_TIME_ZONE, get_now, get_school_date
from eulenpfad.database import db
from eulenpfad.enums import PSEUDONYMS, AvatarId, Difficulty, Grade, OutfitId, Role
from eulenpfad.models import Account, Assignment, Family, Profile, SchoolClass
from eulenpfad.models.attempts import SET_SIZE
from eulenpfad.models.base import generate_id
from eulenpfad.schemas.attempts import AttemptSchema
from eulenpfad.schemas.families import SaveProfileRequest
from eulenpfad.services import (
    accounts,
    assignments,
    attempts,
    classes,
    families,
    memberships,
    profiles,
    sessions,
)

TEACHER_EMAIL = "teacher@example.org"
PARENT_EMAIL = "parent@example.org"
PASSWORD = "eulenpfad-demo"
INVITE_CODE = "EULE24"
CLASS_SIZE = 24
ASSIGNMENTS_PATH = Path(__file__).with_name("demo_assignments.json")


class DemoAssignment(BaseModel):
    """Names a bundled topic and some of its exercises. An overdue assignment is seeded closed."""

    topic_id: str
    days_until_due: int
    result_count: int
    exercise_slugs: list[str]


DEMO_ASSIGNMENTS = TypeAdapter(list[DemoAssignment]).validate_json(ASSIGNMENTS_PATH.read_bytes())


def create_child(parent_email: str, pseudonym: str) -> Profile:
    parent = accounts.register_account(parent_email, Role.PARENT, PASSWORD)
    request = SaveProfileRequest(
        pseudonym=pseudonym,
        avatar_id=AvatarId(pseudonym.partition("-")[2]),
        grade=Grade.SECOND,
        default_difficulty=Difficulty.EASY,
        calm_mode=False,
        read_aloud=False,
        outfit_id=OutfitId.SCARF,
        created_at=get_now() - timedelta(days=30),
    )
    profile = profiles.save_profile(families.lock_family(parent), generate_id(), request)
    memberships.join_class(profile, INVITE_CODE)
    return profile


def create_assignment(school_class: SchoolClass, topic_id: str, days_until_due: int) -> Assignment:
    assignment = Assignment(
        class_id=school_class.id,
        topic_id=topic_id,
        difficulty=Difficulty.EASY,
        due_date=get_school_date() + timedelta(days=days_until_due),
        created_at=get_now() + timedelta(days=days_until_due - 7),
    )
    db.session.add(assignment)
    return assignment


def finish_set(
    profile: Profile, assignment: Assignment, exercise_ids: list[str], generator: random.Random
) -> None:
    set_id = generate_id()
    started_at = assignment.created_at + timedelta(days=1)
    help_step_counts = generator.choices([0, 1, 2, 3], weights=[14, 4, 1, 1], k=SET_SIZE)
    batch = [
        AttemptSchema(
            id=generate_id(),
            profile_id=profile.id,
            exercise_id=exercise_id,
            topic_id=assignment.topic_id,
            set_id=set_id,
            set_index=index,
            assignment_id=assignment.id,
            is_review=False,
            correct=help_step_counts[index] < 3,
            help_steps_used=help_step_counts[index],
            used_alt_route=help_step_counts[index] >= 2,
            at=started_at + timedelta(minutes=index),
            local_date=started_at.astimezone(SCHOOL_TIME_ZONE).date(),
        )
        for index, exercise_id in enumerate(generator.sample(exercise_ids, SET_SIZE))
    ]
    parent = db.session.get_one(Account, db.session.get_one(Family, profile.family_id).account_id)
    attempts.store_attempts(sessions.authenticate_token(sessions.issue_token(parent)), batch)


def seed_demo_data() -> None:
    """Fill a database that has no accounts, and leave any other unchanged."""
    if db.session.scalar(select(exists(Account.id))):
        return
    generator = random.Random(0)
    teacher = accounts.register_account(TEACHER_EMAIL, Role.TEACHER, PASSWORD)
    school_class = classes.create_class(teacher, "Eulenklasse 2b", Grade.SECOND)
    school_class.invite_code = INVITE_CODE

    # The demo parent's child has no results, and one classmate has the same pseudonym.
    demo_child = create_child(PARENT_EMAIL, "swift-fox")
    pseudonyms = [demo_child.pseudonym, *generator.sample(PSEUDONYMS, CLASS_SIZE - 2)]
    classmates = [
        create_child(f"classmate-{index}@example.org", pseudonym)
        for index, pseudonym in enumerate(pseudonyms)
    ]

    for demo in DEMO_ASSIGNMENTS:
        assignment = create_assignment(school_class, demo.topic_id, demo.days_until_due)
        exercise_ids = [f"{demo.topic_id}.{slug}" for slug in demo.exercise_slugs]
        for profile in generator.sample(classmates, demo.result_count):
            finish_set(profile, assignment, exercise_ids, generator)
        if demo.days_until_due < 0:
            assignments.close_assignment(teacher, assignment.id)
    db.session.commit()
