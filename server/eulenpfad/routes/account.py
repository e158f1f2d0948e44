from apiflask import APIBlueprint, EmptySchema
from flask import Response, stream_with_context

from eulenpfad.database import db
from eulenpfad.errors import ErrorCode
from eulenpfad.routes.documentation import declare_errors
from eulenpfad.routes.security import get_current_account, token_auth
from eulenpfad.schemas.auth import AccountSchema, ChangePasswordRequest, SessionSchema
from eulenpfad.schemas.exports import AccountExport
from eulenpfad.services import accounts, exports, rate_limits

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountSchema)
@blueprint.doc(operation_id="getAccount")
def get_account() -> AccountSchema:
    """Get the signed-in account."""
    return accounts.describe_account(get_current_account())


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteAccount")
def delete_account() -> str:
    """Delete the account and all its data."""
    accounts.delete_account(get_current_account())
    db.session.commit()
    return ""


@blueprint.put("/account/password")
@blueprint.auth_required(token_auth)
@blueprint.input(ChangePasswordRequest, arg_name="body")
@blueprint.output(SessionSchema)
@blueprint.doc(
    operation_id="changePassword",
    extensions=declare_errors(ErrorCode.WRONG_PASSWORD, ErrorCode.RATE_LIMITED),
)
def change_password(body: ChangePasswordRequest) -> SessionSchema:
    """Change the password, revoke all tokens including the request's, and return a new one."""
    account = get_current_account()
    rate_limits.enforce_limit(rate_limits.PASSWORD_CHANGE, account.id)
    accounts.change_password(account, body.current_password, body.new_password)
    session = accounts.start_session(account)
    db.session.commit()
    return session


@blueprint.get("/account/export")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountExport)
@blueprint.doc(operation_id="exportAccount")
def export_account() -> Response:
    """Export the account's data."""
    chunks = exports.stream_export(exports.build_export(get_current_account()))
    return Response(stream_with_context(chunks), mimetype="application/json")
