"""Queues events during a transaction and emits them after its commit.

Recipients are the sessions that are valid at that moment, so a socket whose token was revoked
or has expired receives nothing, in whichever process it is connected.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Literal

from flask import current_app
from sqlalchemy import ColumnElement, bindparam, event, func, select
from sqlalchemy.orm import Session

from eulenpfad.clock import get_now
from eulenpfad.database import db
from eulenpfad.enums import MembershipState
from eulenpfad.models import AuthSession, Family, Membership, Profile, SchoolClass

CLASS_CHANGED = "class:changed"
ASSIGNMENTS_CHANGED = "assignments:changed"
FAMILY_CHANGED = "family:changed"
ATTEMPTS_CHANGED = "attempts:changed"
PENDING_EVENTS_KEY = "pending_events"

SELECT_TEACHER_SESSIONS = (
    select(SchoolClass.id, func.array_agg(AuthSession.id))
    .join(AuthSession, AuthSession.account_id == SchoolClass.teacher_id)
    .where(SchoolClass.id.in_(bindparam("class_ids")), AuthSession.expires_at > bindparam("now"))
    .group_by(SchoolClass.id)
)
SELECT_OTHER_SESSION_IDS = select(AuthSession.id).where(
    AuthSession.account_id == bindparam("account_id"),
    AuthSession.id != bindparam("session_id"),
    AuthSession.expires_at > bindparam("now"),
)


@dataclass(frozen=True)
class PendingEvent:
    name: str
    payload: dict[str, str]
    session_ids: list[str]


def queue_event(name: str, payload: dict[str, str], session_ids: Sequence[str]) -> None:
    # Socket.IO treats an empty recipient list as a broadcast.
    if session_ids:
        pending_events = db.session.info.setdefault(PENDING_EVENTS_KEY, [])
        pending_events.append(PendingEvent(name, payload, list(session_ids)))


@event.listens_for(db.session, "after_commit")
def emit_pending_events(session: Session) -> None:
    for pending in session.info.pop(PENDING_EVENTS_KEY, []):
        current_app.extensions["socketio"].emit(
            pending.name, pending.payload, to=pending.session_ids
        )


def notify_teachers(class_ids: Sequence[str], cause: Literal["result", "edit"] = "edit") -> None:
    rows = db.session.execute(SELECT_TEACHER_SESSIONS, {"class_ids": class_ids, "now": get_now()})
    for class_id, session_ids in rows:
        queue_event(CLASS_CHANGED, {"classId": class_id, "cause": cause}, session_ids)


def notify_families(class_id: str, membership_condition: ColumnElement[bool]) -> None:
    session_ids = db.session.scalars(
        select(AuthSession.id)
        .distinct()
        .join(Family, Family.account_id == AuthSession.account_id)
        .join_from(Family, Profile)
        .join_from(Profile, Membership)
        .where(Membership.class_id == class_id, membership_condition)
        .where(AuthSession.expires_at > get_now())
    ).all()
    queue_event(ASSIGNMENTS_CHANGED, {"classId": class_id}, session_ids)


def notify_class(class_id: str) -> None:
    """Notify the teacher and the families of all active members."""
    notify_teachers([class_id])
    notify_families(class_id, Membership.state == MembershipState.ACTIVE)


def notify_membership(membership: Membership) -> None:
    """Notify the teacher and the family of one member."""
    notify_teachers([membership.class_id])
    notify_families(membership.class_id, Membership.id == membership.id)


def list_other_session_ids(sender: AuthSession) -> Sequence[str]:
    parameters = {"account_id": sender.account_id, "session_id": sender.id, "now": get_now()}
    return db.session.scalars(SELECT_OTHER_SESSION_IDS, parameters).all()


def notify_profile_change(sender: AuthSession) -> None:
    """Notify the family's devices other than `sender`."""
    queue_event(FAMILY_CHANGED, {}, list_other_session_ids(sender))


def notify_upload(sender: AuthSession, profile_ids: Iterable[str]) -> None:
    """Notify the family's devices other than `sender`."""
    session_ids = list_other_session_ids(sender)
    for profile_id in profile_ids:
        queue_event(ATTEMPTS_CHANGED, {"profileId": profile_id}, session_ids)
