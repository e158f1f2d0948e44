"""What a teacher sees of a class: completion per pseudonym, never scores or times."""

from collections import defaultdict

from sqlalchemy import bindparam, func, select

from eulenpfad.database import db
from eulenpfad.enums import MembershipState
from eulenpfad.models import Assignment, AssignmentResult, Membership
from eulenpfad.schemas.assignments import AssignmentSchema
from eulenpfad.schemas.progress import (
    AssignmentProgress,
    ClassMember,
    ClassProgress,
    ClassTopicProgress,
)

SELECT_ACTIVE_MEMBERS = select(
    Membership.profile_id,
    Membership.id.label("membership_id"),
    Membership.pseudonym,
    Membership.pseudonym_number,
).where(Membership.class_id == bindparam("class_id"), Membership.state == MembershipState.ACTIVE)
COMPLETED_PROFILE_IDS = select(func.array_agg(AssignmentResult.profile_id)).where(
    AssignmentResult.assignment_id == Assignment.id
)
SELECT_ASSIGNMENTS = (
    select(Assignment, COMPLETED_PROFILE_IDS.scalar_subquery())
    .where(Assignment.class_id == bindparam("class_id"))
    .order_by(Assignment.created_at.desc(), Assignment.id)
)


def compute_percent(count: int, total: int) -> int | None:
    """Return `count` of `total` in whole percent, rounded half up, or None when `total` is 0."""
    return int(100 * count / total + 0.5) if total else None


def get_active_members(class_id: str) -> dict[str, ClassMember]:
    """Return the members by profile id, in display order."""
    rows = db.session.execute(SELECT_ACTIVE_MEMBERS, {"class_id": class_id})
    return {
        row.profile_id: ClassMember.model_validate(row, by_alias=False, by_name=True)
        for row in sorted(rows, key=lambda row: (row.pseudonym, row.pseudonym_number))
    }


def summarize_assignment(
    assignment: Assignment, completed_profile_ids: set[str], membership_ids: dict[str, str]
) -> AssignmentProgress:
    """`membership_ids` is keyed by profile id and holds the active members in display order."""
    completed_ids = [
        membership_id
        for profile_id, membership_id in membership_ids.items()
        if profile_id in completed_profile_ids
    ]
    return AssignmentProgress(
        **dict(AssignmentSchema.model_validate(assignment)),
        completed_count=len(completed_ids),
        completion_percent=compute_percent(len(completed_ids), len(membership_ids)),
        completed_membership_ids=completed_ids,
    )


def summarize_topics(
    assignments: list[AssignmentProgress], member_count: int
) -> list[ClassTopicProgress]:
    completed_counts: dict[str, list[int]] = defaultdict(list)
    for assignment in assignments:
        completed_counts[assignment.topic_id].append(assignment.completed_count)
    return [
        ClassTopicProgress(
            topic_id=topic_id,
            assignment_count=len(counts),
            completed_count=sum(counts),
            completion_percent=compute_percent(sum(counts), len(counts) * member_count),
        )
        for topic_id, counts in completed_counts.items()
    ]


def get_class_progress(class_id: str) -> ClassProgress:
    members = get_active_members(class_id)
    membership_ids = {profile_id: member.membership_id for profile_id, member in members.items()}
    rows = db.session.execute(SELECT_ASSIGNMENTS, {"class_id": class_id})
    assignments = [
        summarize_assignment(assignment, set(profile_ids or []), membership_ids)
        for assignment, profile_ids in rows
    ]
    return ClassProgress(
        class_id=class_id,
        member_count=len(members),
        members=list(members.values()),
        assignments=assignments,
        topics=summarize_topics(assignments, len(members)),
    )
