import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from eulenpfad.enums import Subject
from eulenpfad.errors import ErrorCode
from eulenpfad.models.base import ID_LENGTH

ID_PATTERN = f"[A-Za-z0-9_-]{{{ID_LENGTH}}}"
TOPIC_ID_PATTERN = f"(?:{'|'.join(Subject)})-[1-4]-[a-z0-9-]{{1,60}}"
DATE_REGEX = re.compile("[0-9]{4}-[0-9]{2}-[0-9]{2}")
TIMESTAMP_REGEX = re.compile(DATE_REGEX.pattern + r"T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z")


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def check_timestamp_format(value: object) -> object:
    if isinstance(value, datetime) or (isinstance(value, str) and TIMESTAMP_REGEX.fullmatch(value)):
        return value
    raise ValueError("expected the format YYYY-MM-DDTHH:mm:ss.sssZ")


def check_date_format(value: object) -> object:
    if isinstance(value, date) or (isinstance(value, str) and DATE_REGEX.fullmatch(value)):
        return value
    raise ValueError("expected the format YYYY-MM-DD")


def format_timestamp(value: datetime) -> str:
    """Format `value` as JavaScript's `Date.toISOString` does."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_code(value: str) -> str:
    """Upper-case `value` and drop separators such as spaces, hyphens and dashes."""
    return "".join(filter(str.isalnum, value)).upper()


Id = Annotated[str, StringConstraints(pattern=f"^{ID_PATTERN}$")]
TopicId = Annotated[str, StringConstraints(pattern=f"^{TOPIC_ID_PATTERN}$")]
ExerciseId = Annotated[str, StringConstraints(pattern=rf"^{TOPIC_ID_PATTERN}\.[a-z0-9-]{{1,100}}$")]
CalendarDate = Annotated[date, BeforeValidator(check_date_format)]
Timestamp = Annotated[
    datetime,
    BeforeValidator(check_timestamp_format),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema(
        {"type": "string", "format": "date-time", "pattern": f"^{TIMESTAMP_REGEX.pattern}$"}
    ),
]
EnteredCode = Annotated[
    str,
    Field(min_length=1, max_length=40, description="Case, spaces and hyphens are ignored."),
    AfterValidator(normalize_code),
]
FieldErrors = Annotated[
    dict[str, list[str]],
    Field(description="Messages by field name. Empty unless code is validation_failed."),
]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="Technical English for developers, not for display.")
    fields: FieldErrors
