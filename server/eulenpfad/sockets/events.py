"""Queues events during a transaction and emits them after its commit.

Recipients are the sessions that are valid at that moment, so a socket whose token was revoked
or has expired receives nothing, in whichever process it is connected.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import current_app
from sqlalchemy import ColumnElement, bindparam, event, func, select
from sqlalchemy.orm import Session

from eulenpfad.clock import get_now
from eulenpfad.database import db
from eulenpfad.enums import MembershipState
from eulenpfad.models import AuthSession, Family, Membership, Profile, SchoolClass

CLASS_CHANGED = "class:changed"
ASSIGNMENTS_CHANGED = "assignments:changed"
PENDING_EVENTS_KEY = "pending_events"

SELECT_TEACHER_SESSIONS = (
    select(SchoolClass.id, func.array_agg(AuthSession.id))
    .join(AuthSession, AuthSession.account_id == SchoolClass.teacher_id)
    .where(SchoolClass.id.in_(bindparam("class_ids")), AuthSession.expires_at > bindparam("now"))
    .group_by(SchoolClass.id)
)


@dataclass(frozen=True)
class PendingEvent:
    name: str
    class_id: str
    session_ids: list[str]


def queue_event(name: str, class_id: str, session_ids: Sequence[str]) -> None:
    # Socket.IO treats an empty recipient list as a broadcast.
    if session_ids:
        pending_events = db.session.info.setdefault(PENDING_EVENTS_KEY, [])
        pending_events.append(PendingEvent(name, class_id, list(session_ids)))


@event.listens_for(db.session, "after_commit")
def emit_pending_events(session: Session) -> None:
    for pending in session.info.pop(PENDING_EVENTS_KEY, []):
        current_app.extensions["socketio"].emit(
            pending.name, {"classId": pending.class_id}, to=pending.session_ids
        )


def notify_teachers(class_ids: Sequence[str]) -> None:
    rows = db.session.execute(SELECT_TEACHER_SESSIONS, {"class_ids": class_ids, "now": get_now()})
    for class_id, session_ids in rows:
        queue_event(CLASS_CHANGED, class_id, session_ids)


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
    queue_event(ASSIGNMENTS_CHANGED, class_id, session_ids)


def notify_class(class_id: str) -> None:
    """Notify the teacher and the families of all active members."""
    notify_teachers([class_id])
    notify_families(class_id, Membership.state == MembershipState.ACTIVE)


def notify_membership(membership: Membership) -> None:
    """Notify the teacher and the family of one member."""
    notify_teachers([membership.class_id])
    notify_families(membership.class_id, Membership.id == membership.id)
