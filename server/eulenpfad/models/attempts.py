from datetime import date, datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    SmallInteger,
    String,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from eulenpfad.models.base import ID_TYPE, TOPIC_ID_TYPE, Base
from eulenpfad.models.families import Profile

SET_SIZE = 5


class Attempt(Base, kw_only=True):
    __tablename__ = "attempts"
    __table_args__ = (
        Index(None, "profile_id", "sequence_number"),
        Index(
            None, "assignment_id", "profile_id", postgresql_where=text("assignment_id IS NOT NULL")
        ),
        CheckConstraint(f"set_index >= 0 AND set_index < {SET_SIZE}", name="set_index_range"),
        CheckConstraint("help_steps_used >= 0", name="help_steps_used_range"),
    )

    profile_id: Mapped[str] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    # The download cursor. Uploads hold the profile's row lock, so within a profile these
    # numbers become visible in ascending order.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(always=True), init=False)
    exercise_id: Mapped[str] = mapped_column(String(181))
    topic_id: Mapped[str] = mapped_column(TOPIC_ID_TYPE)
    set_id: Mapped[str] = mapped_column(ID_TYPE)
    set_index: Mapped[int] = mapped_column(SmallInteger)
    # No foreign key: an attempt made offline can arrive after its assignment was deleted.
    assignment_id: Mapped[str | None] = mapped_column(ID_TYPE)
    is_review: Mapped[bool]
    correct: Mapped[bool]
    help_steps_used: Mapped[int] = mapped_column(SmallInteger)
    used_alt_route: Mapped[bool]
    at: Mapped[datetime]
    local_date: Mapped[date]
