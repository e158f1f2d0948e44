"""Assignment results and class statistics, both derived from stored attempts."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import Integer, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from eulenpfad.database import db
from eulenpfad.enums import MembershipState
from eulenpfad.models import Assignment, AssignmentResult, Attempt, Membership
from eulenpfad.models.attempts import SET_SIZE
from eulenpfad.schemas.assignments import AssignmentStatistics, ExerciseStatistics
from eulenpfad.schemas.attempts import AttemptSchema
from eulenpfad.sockets import events

# Below these thresholds a figure would describe individual children.
MIN_RESULT_COUNT = 5
MIN_EXERCISE_HELP_COUNT = 2
MAX_LISTED_EXERCISES = 5

# Selects the assignments that exist, and blocks their deletion until the commit.
LOCK_ASSIGNMENTS = (
    select(Assignment.id)
    .where(Assignment.id.in_(bindparam("assignment_ids")))
    .with_for_update(read=True, key_share=True)
)
FINISHED_SETS = (
    select(
        Attempt.assignment_id,
        Attempt.profile_id,
        Attempt.set_id,
        func.max(Attempt.at).label("completed_at"),
        func.avg(Attempt.correct.cast(Integer)).label("correct_ratio"),
    )
    .join(Assignment, Assignment.id == Attempt.assignment_id)
    .join(Membership, Membership.class_id == Assignment.class_id)
    .where(
        Attempt.assignment_id.in_(bindparam("assignment_ids")),
        Attempt.profile_id.in_(bindparam("profile_ids")),
        Attempt.profile_id == Membership.profile_id,
        Attempt.topic_id == Assignment.topic_id,
    )
    .group_by(Attempt.assignment_id, Attempt.profile_id, Attempt.set_id)
    .having(func.count(Attempt.set_index.distinct()) == SET_SIZE)
    .order_by("completed_at")
)
NEW_RESULTS = (
    insert(AssignmentResult)
    .from_select(FINISHED_SETS.selected_columns.keys(), FINISHED_SETS)
    .on_conflict_do_nothing()
    .returning(AssignmentResult.assignment_id, AssignmentResult.profile_id)
    .cte()
)
# Inserts NEW_RESULTS and selects the classes in which an active member has one.
INSERT_RESULTS = (
    select(Assignment.class_id)
    .join(NEW_RESULTS, NEW_RESULTS.c.assignment_id == Assignment.id)
    .join(Membership, Membership.profile_id == NEW_RESULTS.c.profile_id)
    .where(Membership.class_id == Assignment.class_id, Membership.state == MembershipState.ACTIVE)
)


def record_results(attempts: Sequence[AttemptSchema]) -> None:
    """Record a result for each assignment set that `attempts` finish. The first result stands."""
    assignment_ids = list({attempt.assignment_id for attempt in attempts if attempt.assignment_id})
    if not assignment_ids:
        return
    existing_ids = db.session.scalars(LOCK_ASSIGNMENTS, {"assignment_ids": assignment_ids}).all()
    profile_ids = list({attempt.profile_id for attempt in attempts})
    changed_class_ids = db.session.scalars(
        INSERT_RESULTS, {"assignment_ids": existing_ids, "profile_ids": profile_ids}
    ).all()
    events.notify_teachers(changed_class_ids, cause="result")


def list_result_attempts(assignment: Assignment) -> Sequence[Attempt]:
    """Return the attempts of the sets that count as the active members' results."""
    return db.session.scalars(
        select(Attempt)
        .join(AssignmentResult, AssignmentResult.assignment_id == Attempt.assignment_id)
        .join(Membership, Membership.profile_id == Attempt.profile_id)
        .where(
            Attempt.assignment_id == assignment.id,
            Attempt.profile_id == AssignmentResult.profile_id,
            Attempt.set_id == AssignmentResult.set_id,
            Membership.class_id == assignment.class_id,
            Membership.state == MembershipState.ACTIVE,
        )
        .order_by(Attempt.exercise_id)
    ).all()


def compute_statistics(assignment: Assignment) -> AssignmentStatistics | None:
    attempts = list_result_attempts(assignment)
    result_count = len({attempt.profile_id for attempt in attempts})
    if result_count < MIN_RESULT_COUNT:
        return None

    attempt_counts = Counter(attempt.exercise_id for attempt in attempts)
    help_counts = Counter(
        attempt.exercise_id
        for attempt in attempts
        if attempt.help_steps_used > 0 or attempt.used_alt_route
    )
    return AssignmentStatistics(
        result_count=result_count,
        correct_ratio=sum(attempt.correct for attempt in attempts) / len(attempts),
        help_ratio=help_counts.total() / len(attempts),
        most_helped_exercises=[
            ExerciseStatistics(
                exercise_id=exercise_id,
                attempt_count=attempt_counts[exercise_id],
                help_count=help_count,
            )
            for exercise_id, help_count in help_counts.most_common(MAX_LISTED_EXERCISES)
            if help_count >= MIN_EXERCISE_HELP_COUNT
        ],
    )
