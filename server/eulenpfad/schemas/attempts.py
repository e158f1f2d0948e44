from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, PlainValidator, StrictBool, StrictInt, ValidationError

from eulenpfad.models.attempts import SET_SIZE
from eulenpfad.schemas.common import (
    ApiModel,
    CalendarDate,
    ExerciseId,
    FieldErrors,
    Id,
    Timestamp,
    TopicId,
)

MAX_BATCH_SIZE = 500
MAX_PAGE_SIZE = 1000
MAX_SAFE_INTEGER = 2**53 - 1


class AttemptSchema(ApiModel):
    id: Id
    profile_id: Id
    exercise_id: ExerciseId
    topic_id: TopicId
    set_id: Id
    set_index: StrictInt = Field(ge=0, le=SET_SIZE - 1)
    assignment_id: Id | None
    is_review: StrictBool
    correct: StrictBool
    help_steps_used: StrictInt = Field(ge=0, le=100)
    used_alt_route: StrictBool
    at: Timestamp
    local_date: CalendarDate


@dataclass(frozen=True)
class InvalidAttempt:
    id: str | None
    fields: FieldErrors


def parse_batch_item(item: object) -> AttemptSchema | InvalidAttempt:
    """Validate one item without raising, so that an invalid item does not fail its batch."""
    try:
        return AttemptSchema.model_validate(item)
    except ValidationError as error:
        item_id = item.get("id") if isinstance(item, dict) else None
        return InvalidAttempt(
            id=item_id if isinstance(item_id, str) else None,
            fields={
                ".".join(map(str, detail["loc"])): [detail["msg"]] for detail in error.errors()
            },
        )


BatchItem = Annotated[
    AttemptSchema | InvalidAttempt,
    PlainValidator(parse_batch_item, json_schema_input_type=AttemptSchema),
]


class AttemptBatch(ApiModel):
    attempts: list[BatchItem] = Field(max_length=MAX_BATCH_SIZE)


class RejectionCode(StrEnum):
    PROFILE_DELETED = auto()
    PROFILE_NOT_FOUND = auto()
    VALIDATION_FAILED = auto()


class RejectedAttempt(ApiModel):
    index: int = Field(description="The item's index in the request.")
    id: str | None
    code: RejectionCode
    fields: FieldErrors


class AttemptBatchResult(ApiModel):
    accepted_ids: list[Id] = Field(description="Stored by this request or an earlier one.")
    rejected: list[RejectedAttempt]


class AttemptPageQuery(ApiModel):
    cursor: int = Field(default=0, ge=0, le=MAX_SAFE_INTEGER)
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class AttemptPage(ApiModel):
    attempts: list[AttemptSchema]
    next_cursor: int = Field(description="The cursor for the next page or the next sync.")
    has_more: bool
