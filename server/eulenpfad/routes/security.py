from typing import cast

from apiflask import HTTPTokenAuth

from eulenpfad.database import db
from eulenpfad.enums import Role
from eulenpfad.models import Account, AuthSession
from eulenpfad.services import sessions


def verify_token(token: str | None) -> AuthSession | None:
    if not token:
        return None
    auth_session = sessions.authenticate_token(token)
    if sessions.is_renewal_due(auth_session):
        sessions.renew_session(auth_session)
        db.session.commit()
    return auth_session


def get_role(auth_session: AuthSession) -> Role:
    return auth_session.account.role


token_auth = HTTPTokenAuth()
token_auth.verify_token(verify_token)
token_auth.get_user_roles(get_role)


def get_current_session() -> AuthSession:
    return cast(AuthSession, token_auth.current_user)


def get_current_account() -> Account:
    return get_current_session().account
