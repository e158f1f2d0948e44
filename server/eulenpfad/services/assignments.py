from sqlalchemy import bindparam, func, select

from eulenpfad.database import db
from eulenpfad.enums import AssignmentState, MembershipState
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, Assignment, AssignmentResult, Family, Membership, Profile
from eulenpfad.schemas.assignments import (
    AssignmentFields,
    CreateAssignmentRequest,
    FamilyAssignment,
)
from eulenpfad.services import classes, results
from eulenpfad.sockets import events

MAX_OPEN_ASSIGNMENTS = 10

SELECT_FAMILY_ASSIGNMENTS = (
    select(Assignment, Membership, AssignmentResult.completed_at)
    .select_from(Assignment)
    .join(Membership, Membership.class_id == Assignment.class_id)
    .join(Profile, Profile.id == Membership.profile_id)
    .outerjoin(
        AssignmentResult,
        (AssignmentResult.assignment_id == Assignment.id)
        & (AssignmentResult.profile_id == Profile.id),
    )
    .where(
        Profile.family_id == bindparam("family_id"),
        Membership.state == MembershipState.ACTIVE,
        Assignment.state == AssignmentState.OPEN,
    )
    .order_by(Assignment.due_date, Assignment.created_at, Profile.slot)
)


def create_assignment(teacher: Account, request: CreateAssignmentRequest) -> Assignment:
    school_class = classes.lock_class(teacher, request.class_id)
    open_count = db.session.scalars(
        select(func.count()).where(
            Assignment.class_id == school_class.id, Assignment.state == AssignmentState.OPEN
        )
    ).one()
    if open_count >= MAX_OPEN_ASSIGNMENTS:
        raise ApiError(ErrorCode.ASSIGNMENT_LIMIT_REACHED)
    assignment = Assignment(**dict(request))
    db.session.add(assignment)
    events.notify_class(school_class.id)
    return assignment


def close_assignment(teacher: Account, assignment_id: str) -> Assignment:
    """Close the assignment and compute its statistics. A repeated call changes nothing."""
    class_id = db.session.scalar(select(Assignment.class_id).where(Assignment.id == assignment_id))
    if class_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    classes.lock_class(teacher, class_id)

    assignment = db.session.get_one(Assignment, assignment_id)
    if assignment.state is AssignmentState.OPEN:
        statistics = results.compute_statistics(assignment)
        assignment.state = AssignmentState.CLOSED
        assignment.statistics = statistics.model_dump() if statistics else None
        events.notify_class(class_id)
    return assignment


def list_family_assignments(family: Family) -> list[FamilyAssignment]:
    """Return the open assignments of the family's active memberships, earliest due date first."""
    rows = db.session.execute(SELECT_FAMILY_ASSIGNMENTS, {"family_id": family.id})
    return [
        FamilyAssignment(
            **dict(AssignmentFields.model_validate(assignment)),
            profile_id=membership.profile_id,
            membership_id=membership.id,
            completed_at=completed_at,
        )
        for assignment, membership, completed_at in rows
    ]
