from datetime import date
from typing import Literal

from pydantic import Field, field_validator

from eulenpfad.clock import get_school_date
from eulenpfad.enums import AssignmentState, Difficulty
from eulenpfad.schemas.common import ApiModel, CalendarDate, ExerciseId, Id, Timestamp, TopicId

MAX_DAYS_UNTIL_DUE = 366


class CreateAssignmentRequest(ApiModel):
    class_id: Id
    topic_id: TopicId
    difficulty: Difficulty
    due_date: CalendarDate = Field(
        description=f"From today in Europe/Berlin to {MAX_DAYS_UNTIL_DUE} days ahead."
    )

    @field_validator("due_date")
    @classmethod
    def check_due_date(cls, value: date) -> date:
        if not 0 <= (value - get_school_date()).days <= MAX_DAYS_UNTIL_DUE:
            raise ValueError(f"expected a date from today to {MAX_DAYS_UNTIL_DUE} days ahead")
        return value


class CloseAssignmentRequest(ApiModel):
    state: Literal["closed"]


class ExerciseStatistics(ApiModel):
    exercise_id: ExerciseId
    attempt_count: int
    help_count: int


class AssignmentStatistics(ApiModel):
    result_count: int
    correct_ratio: float = Field(description="The share of correct attempts, from 0 to 1.")
    help_ratio: float = Field(description="The share of attempts with help, from 0 to 1.")
    most_helped_exercises: list[ExerciseStatistics]


class AssignmentFields(ApiModel):
    id: Id
    class_id: Id
    topic_id: TopicId
    difficulty: Difficulty
    due_date: CalendarDate
    due_at: Timestamp = Field(description="The end of dueDate in Europe/Berlin.")
    state: AssignmentState
    created_at: Timestamp


class AssignmentSchema(AssignmentFields):
    statistics: AssignmentStatistics | None = Field(
        description="Null while open, and when closed with fewer than 5 results."
    )


class FamilyAssignment(AssignmentFields):
    """An open assignment of one child. Siblings in one class get an item each."""

    profile_id: Id
    membership_id: Id
    completed_at: Timestamp | None


class FamilyAssignmentList(ApiModel):
    assignments: list[FamilyAssignment]
