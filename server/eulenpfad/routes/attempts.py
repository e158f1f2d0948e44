from apiflask import APIBlueprint

from eulenpfad.database import db
from eulenpfad.enums import Role
from eulenpfad.errors import ErrorCode
from eulenpfad.routes.documentation import declare_errors
from eulenpfad.routes.security import get_current_account, get_current_session, token_auth
from eulenpfad.schemas.attempts import (
    AttemptBatch,
    AttemptBatchResult,
    AttemptPage,
    AttemptPageQuery,
)
from eulenpfad.services import attempts, families, profiles

blueprint = APIBlueprint("attempts", __name__)


@blueprint.post("/attempts/batch")
@blueprint.auth_required(token_auth, roles=[Role.PARENT])
@blueprint.input(AttemptBatch, arg_name="body")
@blueprint.output(AttemptBatchResult)
@blueprint.doc(operation_id="uploadAttempts")
def upload_attempts(body: AttemptBatch) -> AttemptBatchResult:
    """Store attempts. Idempotent; each item is accepted or rejected on its own."""
    result = attempts.store_attempts(get_current_session(), body.attempts)
    db.session.commit()
    return result


@blueprint.get("/profiles/<id:profile_id>/attempts")
@blueprint.auth_required(token_auth, roles=[Role.PARENT])
@blueprint.input(AttemptPageQuery, location="query", arg_name="query")
@blueprint.output(AttemptPage)
@blueprint.doc(operation_id="listAttempts", extensions=declare_errors(ErrorCode.PROFILE_DELETED))
def list_attempts(profile_id: str, query: AttemptPageQuery) -> AttemptPage:
    """Download one page of a profile's attempts, in upload order."""
    profile = profiles.get_profile(families.get_family(get_current_account()), profile_id)
    return attempts.get_attempt_page(profile.id, query.cursor, query.limit)
