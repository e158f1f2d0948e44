import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, Field

from eulenpfad.enums import Grade
from eulenpfad.models.classes import INVITE_CODE_PATTERN, MAX_CLASS_NAME_LENGTH
from eulenpfad.schemas.common import ApiModel, Id, Timestamp
from eulenpfad.schemas.progress import AssignmentProgress, ClassProgress


def normalize_name(value: object) -> object:
    """Compose accents, trim the text and collapse its whitespace."""
    if isinstance(value, str):
        return " ".join(unicodedata.normalize("NFC", value).split())
    return value


ClassName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_CLASS_NAME_LENGTH, pattern=r"^[^\x00-\x1f\x7f]*$"),
    BeforeValidator(normalize_name),
]


class CreateClassRequest(ApiModel):
    name: ClassName
    grade: Grade


class UpdateClassRequest(ApiModel):
    """An omitted or null field keeps its value."""

    name: ClassName | None = Field(default_factory=lambda: None)
    grade: Grade | None = Field(default_factory=lambda: None)


class SchoolClassSchema(ApiModel):
    id: Id
    name: str
    grade: Grade
    invite_code: str = Field(pattern=INVITE_CODE_PATTERN)
    created_at: Timestamp
    member_count: int
    open_assignment_count: int


class ClassList(ApiModel):
    classes: list[SchoolClassSchema]


class ClassDetail(SchoolClassSchema):
    assignments: list[AssignmentProgress]


class ClassOverview(SchoolClassSchema, ClassProgress):
    """Everything that a teacher sees of one class."""
