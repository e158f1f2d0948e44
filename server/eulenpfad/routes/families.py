from apiflask import APIBlueprint, EmptySchema

from eulenpfad.database import db
from eulenpfad.enums import Role
from eulenpfad.errors import ErrorCode
from eulenpfad.routes.documentation import declare_errors
from eulenpfad.routes.security import get_current_account, get_current_session, token_auth
from eulenpfad.schemas.families import FamilySchema, ProfileSchema, SaveProfileRequest
from eulenpfad.services import families, profiles
from eulenpfad.sockets import events

blueprint = APIBlueprint("family", __name__)


@blueprint.get("/family")
@blueprint.auth_required(token_auth, roles=[Role.PARENT])
@blueprint.output(FamilySchema)
@blueprint.doc(operation_id="getFamily")
def get_family() -> FamilySchema:
    """Get the family with its entitlement, its profiles and the ids of deleted profiles."""
    return families.describe_family(families.get_family(get_current_account()))


@blueprint.put("/profiles/<id:profile_id>")
@blueprint.auth_required(token_auth, roles=[Role.PARENT])
@blueprint.input(SaveProfileRequest, arg_name="body")
@blueprint.output(ProfileSchema)
@blueprint.doc(
    operation_id="saveProfile",
    extensions=declare_errors(ErrorCode.PROFILE_LIMIT_REACHED, ErrorCode.PROFILE_DELETED),
)
def save_profile(profile_id: str, body: SaveProfileRequest) -> ProfileSchema:
    """Create or replace a profile. The last write wins."""
    profile = profiles.save_profile(families.lock_family(get_current_account()), profile_id, body)
    events.notify_profile_change(get_current_session())
    db.session.commit()
    return ProfileSchema.model_validate(profile)


@blueprint.delete("/profiles/<id:profile_id>")
@blueprint.auth_required(token_auth, roles=[Role.PARENT])
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteProfile")
def delete_profile(profile_id: str) -> str:
    """Delete a profile with its attempts, memberships and results. Idempotent."""
    profiles.delete_profile(families.lock_family(get_current_account()), profile_id)
    events.notify_profile_change(get_current_session())
    db.session.commit()
    return ""
