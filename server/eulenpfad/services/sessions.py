"""Bearer tokens. A token is a signed reference to a session row, which holds its expiry."""

from datetime import timedelta

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from eulenpfad.clock import get_now
from eulenpfad.config import get_settings
from eulenpfad.database import db
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, AuthSession

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION = (
    select(AuthSession)
    .where(AuthSession.id == bindparam("session_id"))
    .options(joinedload(AuthSession.account).joinedload(Account.family))
)


def load_token_key() -> jwt.Key:
    return jwt.Key.load(get_settings().token_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(account: Account) -> str:
    auth_session = AuthSession(account_id=account.id, expires_at=get_now() + SESSION_LIFETIME)
    db.session.add(auth_session)
    claims = {"sub": account.id, "sid": auth_session.id}
    return jwt.encode(claims, load_token_key(), TOKEN_ALGORITHM)


def decode_token(token: str) -> dict[str, str]:
    """Return the claims of a token with a valid signature, without checking its session."""
    key = load_token_key()
    try:
        return jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHORIZED) from None


def authenticate_token(token: str) -> AuthSession:
    claims = decode_token(token)
    auth_session = db.session.scalar(SELECT_SESSION, {"session_id": claims["sid"]})
    if auth_session is not None and auth_session.expires_at > get_now():
        return auth_session
    # The signature proves that the account existed, so its deletion needs no tombstone.
    if db.session.get(Account, claims["sub"]) is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    raise ApiError(ErrorCode.UNAUTHORIZED)


def lock_account(account: Account) -> None:
    """Lock and reload an account, or raise if it was deleted since the authentication."""
    if db.session.get(Account, account.id, with_for_update=True, populate_existing=True) is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)


def is_renewal_due(auth_session: AuthSession) -> bool:
    return auth_session.expires_at - get_now() < SESSION_LIFETIME - RENEWAL_INTERVAL


def renew_session(auth_session: AuthSession) -> None:
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session.id)
        .values(expires_at=get_now() + SESSION_LIFETIME)
    )


def revoke_session(auth_session: AuthSession) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))


def revoke_all_sessions(account: Account) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.account_id == account.id))


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_now()))
