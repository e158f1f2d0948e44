from apiflask import APIBlueprint, EmptySchema

from eulenpfad.database import db
from eulenpfad.enums import MembershipState, Role
from eulenpfad.errors import ErrorCode
from eulenpfad.routes.documentation import declare_errors
from eulenpfad.routes.security import get_current_account, token_auth
from eulenpfad.schemas.memberships import (
    JoinClassRequest,
    MembershipList,
    MembershipSchema,
    RemoveMembershipRequest,
)
from eulenpfad.services import families, memberships, profiles, rate_limits

blueprint = APIBlueprint("memberships", __name__)


@blueprint.get("/memberships")
@blueprint.auth_required(token_auth, roles=[Role.PARENT])
@blueprint.output(MembershipList)
@blueprint.doc(operation_id="listMemberships")
def list_memberships() -> MembershipList:
    """List the active memberships of the family's children."""
    family = families.get_family(get_current_account())
    return MembershipList(
        memberships=memberships.list_memberships(family, [MembershipState.ACTIVE])
    )


@blueprint.post("/memberships")
@blueprint.auth_required(token_auth, roles=[Role.PARENT])
@blueprint.input(JoinClassRequest, arg_name="body")
@blueprint.output(MembershipSchema)
@blueprint.doc(
    operation_id="joinClass",
    extensions=declare_errors(
        ErrorCode.CODE_NOT_FOUND,
        ErrorCode.NOT_FOUND,
        ErrorCode.PROFILE_DELETED,
        ErrorCode.RATE_LIMITED,
    ),
)
def join_class(body: JoinClassRequest) -> MembershipSchema:
    """Link a child to the class with this invitation code. Idempotent."""
    parent = get_current_account()
    rate_limits.enforce_limit(rate_limits.INVITE_CODE_ENTRY, parent.id)
    profile = profiles.get_profile(families.lock_family(parent), body.profile_id)
    membership = memberships.join_class(profile, body.invite_code)
    db.session.commit()
    return membership


@blueprint.patch("/memberships/<id:membership_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(RemoveMembershipRequest, arg_name="_body")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="removeMembership")
def remove_membership(membership_id: str, _body: RemoveMembershipRequest) -> str:
    """Unlink a child, as its parent or as the class's teacher. Idempotent."""
    memberships.remove_membership(get_current_account(), membership_id)
    db.session.commit()
    return ""
