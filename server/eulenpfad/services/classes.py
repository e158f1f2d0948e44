import secrets

from sqlalchemy import bindparam, exists, func, select, update

from eulenpfad.database import db
from eulenpfad.enums import AssignmentState, MembershipState
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, Assignment, Attempt, Membership, SchoolClass
from eulenpfad.models.classes import INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH
from eulenpfad.schemas.classes import (
    ClassDetail,
    ClassOverview,
    SchoolClassSchema,
    UpdateClassRequest,
)
from eulenpfad.services import progress, sessions
from eulenpfad.sockets import events

MEMBER_COUNT = select(func.count()).where(
    Membership.class_id == SchoolClass.id, Membership.state == MembershipState.ACTIVE
)
OPEN_ASSIGNMENT_COUNT = select(func.count()).where(
    Assignment.class_id == SchoolClass.id, Assignment.state == AssignmentState.OPEN
)
SELECT_SUMMARIES = (
    select(
        SchoolClass.__table__,
        MEMBER_COUNT.label("member_count"),
        OPEN_ASSIGNMENT_COUNT.label("open_assignment_count"),
    )
    .where(SchoolClass.teacher_id == bindparam("teacher_id"))
    .order_by(SchoolClass.created_at, SchoolClass.id)
)
SELECT_SUMMARY = SELECT_SUMMARIES.where(SchoolClass.id == bindparam("class_id"))


def lock_class(teacher: Account, class_id: str) -> SchoolClass:
    """Load the teacher's class for a write to it or to its assignments."""
    query = select(SchoolClass).where(
        SchoolClass.id == class_id, SchoolClass.teacher_id == teacher.id
    )
    school_class = db.session.scalar(query.with_for_update())
    if school_class is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return school_class


def generate_invite_code() -> str:
    while True:
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if not db.session.scalar(select(exists().where(SchoolClass.invite_code == code))):
            return code


def create_class(teacher: Account, name: str, grade: int) -> SchoolClass:
    sessions.lock_account(teacher)
    school_class = SchoolClass(
        teacher_id=teacher.id, name=name, grade=grade, invite_code=generate_invite_code()
    )
    db.session.add(school_class)
    events.notify_teachers([school_class.id])
    return school_class


def update_class(school_class: SchoolClass, request: UpdateClassRequest) -> None:
    school_class.name = request.name or school_class.name
    school_class.grade = request.grade or school_class.grade
    events.notify_class(school_class.id)


def renew_invite_code(school_class: SchoolClass) -> None:
    school_class.invite_code = generate_invite_code()
    events.notify_teachers([school_class.id])


def delete_class(school_class: SchoolClass) -> None:
    """Delete the class. Its members' attempts stay, without their assignment ids."""
    events.notify_class(school_class.id)
    assignment_ids = select(Assignment.id).where(Assignment.class_id == school_class.id)
    db.session.execute(
        update(Attempt).where(Attempt.assignment_id.in_(assignment_ids)).values(assignment_id=None),
        execution_options={"synchronize_session": False},
    )
    db.session.delete(school_class)


def list_classes(teacher: Account) -> list[SchoolClassSchema]:
    rows = db.session.execute(SELECT_SUMMARIES, {"teacher_id": teacher.id})
    return [SchoolClassSchema.model_validate(row) for row in rows]


def get_class_overview(teacher: Account, class_id: str) -> ClassOverview:
    parameters = {"teacher_id": teacher.id, "class_id": class_id}
    summary = db.session.execute(SELECT_SUMMARY, parameters).mappings().first()
    if summary is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return ClassOverview.model_validate(dict(summary) | dict(progress.get_class_progress(class_id)))


def describe_class(teacher: Account, class_id: str) -> ClassDetail:
    return ClassDetail.model_validate(get_class_overview(teacher, class_id))
