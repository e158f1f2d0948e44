from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, String, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from eulenpfad.clock import get_end_of_day, get_now
from eulenpfad.enums import AssignmentState, MembershipState
from eulenpfad.models.accounts import Account
from eulenpfad.models.base import (
    ID_TYPE,
    PSEUDONYM_TYPE,
    TOPIC_ID_TYPE,
    Base,
    build_enum_type,
    generate_id,
)
from eulenpfad.models.families import Profile

MAX_CLASS_NAME_LENGTH = 40
INVITE_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
INVITE_CODE_LENGTH = 6
INVITE_CODE_PATTERN = f"^[{INVITE_CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}$"


class SchoolClass(Base, kw_only=True):
    __tablename__ = "classes"
    __table_args__ = (
        CheckConstraint("name <> ''", name="name_not_empty"),
        CheckConstraint("grade BETWEEN 1 AND 4", name="grade_range"),
        CheckConstraint(f"invite_code ~ '{INVITE_CODE_PATTERN}'", name="invite_code_format"),
    )

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, default_factory=generate_id)
    teacher_id: Mapped[str] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_CLASS_NAME_LENGTH))
    grade: Mapped[int] = mapped_column(SmallInteger)
    invite_code: Mapped[str] = mapped_column(String(INVITE_CODE_LENGTH), unique=True)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_now)


class Membership(Base, kw_only=True):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("profile_id", "class_id"),
        UniqueConstraint("class_id", "pseudonym", "pseudonym_number"),
        CheckConstraint("pseudonym_number >= 1", name="pseudonym_number_range"),
    )

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, default_factory=generate_id)
    class_id: Mapped[str] = mapped_column(ForeignKey(SchoolClass.id, ondelete="CASCADE"))
    profile_id: Mapped[str] = mapped_column(ForeignKey(Profile.id, ondelete="CASCADE"))
    # A copy of the profile's pseudonym, so that a constraint keeps numbered pseudonyms unique.
    pseudonym: Mapped[str] = mapped_column(PSEUDONYM_TYPE)
    pseudonym_number: Mapped[int]
    state: Mapped[MembershipState] = mapped_column(
        build_enum_type(MembershipState, "membership_state"), default=MembershipState.ACTIVE
    )
    joined_at: Mapped[datetime] = mapped_column(default_factory=get_now)


class Assignment(Base, kw_only=True):
    __tablename__ = "assignments"
    __table_args__ = (
        CheckConstraint("difficulty BETWEEN 1 AND 3", name="difficulty_range"),
        CheckConstraint("state = 'closed' OR statistics IS NULL", name="statistics_when_closed"),
    )

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, default_factory=generate_id)
    class_id: Mapped[str] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), index=True
    )
    topic_id: Mapped[str] = mapped_column(TOPIC_ID_TYPE)
    difficulty: Mapped[int] = mapped_column(SmallInteger)
    due_date: Mapped[date]
    state: Mapped[AssignmentState] = mapped_column(
        build_enum_type(AssignmentState, "assignment_state"), default=AssignmentState.OPEN
    )
    # A serialised AssignmentStatistics, written once on closing.
    statistics: Mapped[dict[str, object] | None] = mapped_column(
        JSONB(none_as_null=True), default=None
    )
    created_at: Mapped[datetime] = mapped_column(default_factory=get_now)

    @property
    def due_at(self) -> datetime:
        return get_end_of_day(self.due_date)


class AssignmentResult(Base, kw_only=True):
    """The first set that a member finished for an assignment."""

    __tablename__ = "assignment_results"
    __table_args__ = (CheckConstraint("correct_ratio BETWEEN 0 AND 1", name="correct_ratio_range"),)

    assignment_id: Mapped[str] = mapped_column(
        ForeignKey(Assignment.id, ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[str] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    set_id: Mapped[str] = mapped_column(ID_TYPE)
    completed_at: Mapped[datetime]
    correct_ratio: Mapped[float]
