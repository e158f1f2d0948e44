from typing import Annotated, Literal

from pydantic import Field

from eulenpfad.enums import Grade, MembershipState
from eulenpfad.schemas.common import ApiModel, EnteredCode, Id, Timestamp
from eulenpfad.schemas.families import Pseudonym

PseudonymNumber = Annotated[
    int, Field(ge=1, description="Distinguishes equal pseudonyms in a class. Displayed from 2 up.")
]


class JoinClassRequest(ApiModel):
    profile_id: Id
    invite_code: EnteredCode


class RemoveMembershipRequest(ApiModel):
    state: Literal["removed"]


class MembershipSchema(ApiModel):
    id: Id
    profile_id: Id
    class_id: Id
    class_name: str
    class_grade: Grade
    pseudonym: Pseudonym
    pseudonym_number: PseudonymNumber
    state: MembershipState
    joined_at: Timestamp


class MembershipList(ApiModel):
    memberships: list[MembershipSchema]
