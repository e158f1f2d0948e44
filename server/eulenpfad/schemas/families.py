from typing import Annotated

from pydantic import AfterValidator, Field, StrictBool, WithJsonSchema
from typing_extensions import TypeAliasType

from eulenpfad.enums import PSEUDONYMS, AvatarId, Difficulty, Grade, OutfitId, Tier
from eulenpfad.schemas.common import ApiModel, Id, Timestamp


def check_pseudonym(value: str) -> str:
    if value not in PSEUDONYMS:
        raise ValueError("expected a preset id of the form <adjective>-<animal>")
    return value


Pseudonym = TypeAliasType(
    "Pseudonym",
    Annotated[
        str,
        AfterValidator(check_pseudonym),
        WithJsonSchema({"type": "string", "enum": list(PSEUDONYMS)}),
    ],
)


class SaveProfileRequest(ApiModel):
    pseudonym: Pseudonym
    avatar_id: AvatarId
    grade: Grade
    default_difficulty: Difficulty
    calm_mode: StrictBool
    read_aloud: StrictBool
    outfit_id: OutfitId
    created_at: Timestamp


class ProfileSchema(SaveProfileRequest):
    id: Id
    family_id: Id


class FamilySchema(ApiModel):
    id: Id
    entitlement: Tier = Field(description="The tier in effect: free once a grant has expired.")
    entitlement_expires_at: Timestamp | None
    profiles: list[ProfileSchema]
    deleted_profile_ids: list[Id]
