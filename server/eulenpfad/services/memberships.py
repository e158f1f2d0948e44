from collections.abc import Sequence

from sqlalchemy import bindparam, func, or_, select

from eulenpfad.clock import get_now
from eulenpfad.database import db
from eulenpfad.enums import MembershipState
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, Family, Membership, Profile, SchoolClass
from eulenpfad.schemas.memberships import MembershipSchema
from eulenpfad.sockets import events

SELECT_MEMBERSHIPS = (
    select(Membership, SchoolClass)
    .join_from(Membership, SchoolClass)
    .join_from(Membership, Profile)
    .where(Profile.family_id == bindparam("family_id"), Membership.state.in_(bindparam("states")))
    .order_by(Membership.joined_at, Membership.id)
)


def describe_membership(membership: Membership, school_class: SchoolClass) -> MembershipSchema:
    return MembershipSchema(
        id=membership.id,
        profile_id=membership.profile_id,
        class_id=school_class.id,
        class_name=school_class.name,
        class_grade=school_class.grade,
        pseudonym=membership.pseudonym,
        pseudonym_number=membership.pseudonym_number,
        state=membership.state,
        joined_at=membership.joined_at,
    )


def list_memberships(family: Family, states: Sequence[MembershipState]) -> list[MembershipSchema]:
    rows = db.session.execute(SELECT_MEMBERSHIPS, {"family_id": family.id, "states": states})
    return [describe_membership(membership, school_class) for membership, school_class in rows]


def list_active_class_ids(profile: Profile) -> Sequence[str]:
    return db.session.scalars(
        select(Membership.class_id).where(
            Membership.profile_id == profile.id, Membership.state == MembershipState.ACTIVE
        )
    ).all()


def get_next_pseudonym_number(class_id: str, pseudonym: str) -> int:
    """The caller holds the class's row lock. Removed members keep their numbers."""
    highest_number = db.session.scalar(
        select(func.max(Membership.pseudonym_number)).where(
            Membership.class_id == class_id, Membership.pseudonym == pseudonym
        )
    )
    return (highest_number or 0) + 1


def join_class(profile: Profile, invite_code: str) -> MembershipSchema:
    """Create or reactivate the profile's membership. A repeated call changes nothing."""
    school_class = db.session.scalar(
        select(SchoolClass).where(SchoolClass.invite_code == invite_code).with_for_update()
    )
    if school_class is None:
        raise ApiError(ErrorCode.CODE_NOT_FOUND)

    membership = db.session.scalar(
        select(Membership).where(
            Membership.class_id == school_class.id, Membership.profile_id == profile.id
        )
    )
    if membership is None:
        membership = Membership(
            class_id=school_class.id,
            profile_id=profile.id,
            pseudonym=profile.pseudonym,
            pseudonym_number=get_next_pseudonym_number(school_class.id, profile.pseudonym),
        )
        db.session.add(membership)
        events.notify_membership(membership)
    elif membership.state is MembershipState.REMOVED:
        membership.state = MembershipState.ACTIVE
        membership.joined_at = get_now()
        events.notify_membership(membership)
    return describe_membership(membership, school_class)


def remove_membership(account: Account, membership_id: str) -> None:
    """Unlink a child. `account` is the child's parent or the class's teacher."""
    membership = db.session.scalar(
        select(Membership)
        .join_from(Membership, SchoolClass)
        .join_from(Membership, Profile)
        .join_from(Profile, Family)
        .where(
            Membership.id == membership_id,
            or_(Family.account_id == account.id, SchoolClass.teacher_id == account.id),
        )
        .with_for_update(of=Membership)
    )
    if membership is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if membership.state is MembershipState.ACTIVE:
        membership.state = MembershipState.REMOVED
        events.notify_membership(membership)


def change_pseudonym(profile: Profile, pseudonym: str) -> None:
    """Give each of the profile's memberships `pseudonym` with an unused number."""
    is_own_membership = Membership.profile_id == profile.id
    class_ids = select(SchoolClass.id).join(Membership).where(is_own_membership)
    db.session.execute(class_ids.order_by(SchoolClass.id).with_for_update(of=SchoolClass))
    for membership in db.session.scalars(select(Membership).where(is_own_membership)).all():
        membership.pseudonym_number = get_next_pseudonym_number(membership.class_id, pseudonym)
        membership.pseudonym = pseudonym
    events.notify_teachers(list_active_class_ids(profile))
