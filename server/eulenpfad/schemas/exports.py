from eulenpfad.schemas.attempts import AttemptSchema
from eulenpfad.schemas.auth import AccountSchema
from eulenpfad.schemas.classes import ClassDetail
from eulenpfad.schemas.common import ApiModel, Id, Timestamp
from eulenpfad.schemas.families import FamilySchema
from eulenpfad.schemas.memberships import MembershipSchema


class AssignmentResultSchema(ApiModel):
    assignment_id: Id
    profile_id: Id
    completed_at: Timestamp
    correct_ratio: float


class AccountExport(ApiModel):
    """The account's data. The fields of the other role are null or empty."""

    exported_at: Timestamp
    account: AccountSchema
    classes: list[ClassDetail]
    family: FamilySchema | None
    memberships: list[MembershipSchema]
    assignment_results: list[AssignmentResultSchema]
    attempts: list[AttemptSchema]
