from apiflask import APIBlueprint, EmptySchema

from eulenpfad.database import db
from eulenpfad.errors import ErrorCode
from eulenpfad.routes.documentation import declare_errors
from eulenpfad.routes.security import get_current_session, token_auth
from eulenpfad.schemas.auth import (
    AccountIdentity,
    LoginRequest,
    RegisterRequest,
    ResetCodeRequest,
    ResetPasswordRequest,
    SessionSchema,
)
from eulenpfad.services import accounts, password_resets, rate_limits, sessions
from eulenpfad.services.hashing import hash_email
from eulenpfad.tasks.mail import enqueue_reset_code

blueprint = APIBlueprint("auth", __name__)


def build_rate_limit_key(identity: AccountIdentity) -> str:
    """Return a key that holds no address and does not depend on whether the account exists."""
    return f"{identity.role}:{hash_email(identity.email)}"


@blueprint.post("/auth/register")
@blueprint.input(RegisterRequest, arg_name="body")
@blueprint.output(SessionSchema, status_code=201)
@blueprint.doc(
    operation_id="register",
    extensions=declare_errors(ErrorCode.EMAIL_TAKEN, ErrorCode.RATE_LIMITED),
)
def register_account(body: RegisterRequest) -> SessionSchema:
    """Create an account and sign in."""
    rate_limits.enforce_limit(rate_limits.REGISTRATION, build_rate_limit_key(body))
    account = accounts.register_account(body.email, body.role, body.password)
    session = accounts.start_session(account)
    db.session.commit()
    return session


@blueprint.post("/auth/login")
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionSchema)
@blueprint.doc(
    operation_id="login",
    extensions=declare_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED),
)
def create_session(body: LoginRequest) -> SessionSchema:
    """Sign in."""
    rate_limits.enforce_limit(rate_limits.LOGIN, build_rate_limit_key(body))
    account = accounts.verify_credentials(body.email, body.role, body.password)
    rate_limits.reset_limit(rate_limits.LOGIN, build_rate_limit_key(body))
    session = accounts.start_session(account)
    db.session.commit()
    return session


@blueprint.post("/auth/logout")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="logout")
def revoke_session() -> str:
    """Sign out: revoke the request's token."""
    sessions.revoke_session(get_current_session())
    db.session.commit()
    return ""


@blueprint.post("/auth/password-reset")
@blueprint.input(ResetCodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="requestResetCode", extensions=declare_errors(ErrorCode.RATE_LIMITED))
def request_reset_code(body: ResetCodeRequest) -> str:
    """Mail an 8-digit reset code. The response is the same for an address without an account."""
    rate_limits.enforce_limit(rate_limits.RESET_CODE_REQUEST, build_rate_limit_key(body))
    enqueue_reset_code(body.email, body.role, body.language)
    return ""


@blueprint.post("/auth/password-reset/confirm")
@blueprint.input(ResetPasswordRequest, arg_name="body")
@blueprint.output(SessionSchema)
@blueprint.doc(
    operation_id="resetPassword",
    extensions=declare_errors(ErrorCode.INVALID_RESET_CODE, ErrorCode.RATE_LIMITED),
)
def reset_password(body: ResetPasswordRequest) -> SessionSchema:
    """Set a new password with a reset code, revoke all tokens and sign in."""
    rate_limits.enforce_limit(rate_limits.RESET_CODE_ENTRY, build_rate_limit_key(body))
    account = password_resets.reset_password(body)
    rate_limits.reset_limit(rate_limits.LOGIN, build_rate_limit_key(body))
    session = accounts.start_session(account)
    db.session.commit()
    return session
