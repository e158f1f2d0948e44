from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from eulenpfad.database import db
from eulenpfad.enums import Role
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, Family, ResetCode, SchoolClass
from eulenpfad.schemas.auth import AccountSchema, SessionSchema
from eulenpfad.services import classes, families, profiles, sessions
from eulenpfad.services.hashing import hash_email, hash_password, verify_password


def find_account(email: str, role: Role) -> Account | None:
    """Load and lock the account, so that its password cannot change before the commit.

    The lock is shared, because sign-ins that wait for each other would reveal the account.
    """
    return db.session.scalar(
        select(Account)
        .where(Account.provider_subject == hash_email(email), Account.role == role)
        .with_for_update(read=True)
    )


def register_account(email: str, role: Role, password: str) -> Account:
    account = Account(
        role=role, provider_subject=hash_email(email), password_hash=hash_password(password)
    )
    account.family = Family(account_id=account.id) if role is Role.PARENT else None
    db.session.add(account)
    try:
        db.session.flush()
    except IntegrityError:
        raise ApiError(ErrorCode.EMAIL_TAKEN) from None
    return account


def verify_credentials(email: str, role: Role, password: str) -> Account:
    account = find_account(email, role)
    if account is None:
        # Costs as much as a verification, so the response time does not reveal the account.
        hash_password(password)
    if account is None or not verify_password(password, account.password_hash):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    return account


def describe_account(account: Account) -> AccountSchema:
    family_id = account.family.id if account.family else None
    return AccountSchema(
        id=account.id, role=account.role, family_id=family_id, created_at=account.created_at
    )


def start_session(account: Account) -> SessionSchema:
    return SessionSchema(token=sessions.issue_token(account), account=describe_account(account))


def set_password(account: Account, password: str) -> None:
    """Replace the password and invalidate the account's tokens and reset code."""
    account.password_hash = hash_password(password)
    db.session.flush()
    sessions.revoke_all_sessions(account)
    db.session.execute(delete(ResetCode).where(ResetCode.account_id == account.id))


def change_password(account: Account, current_password: str, new_password: str) -> None:
    sessions.lock_account(account)
    if not verify_password(current_password, account.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD)
    set_password(account, new_password)


def delete_account(account: Account) -> None:
    """Delete profiles or classes through their services, which notify the other role."""
    sessions.lock_account(account)
    if account.role is Role.PARENT:
        family = families.lock_family(account)
        for profile in families.list_profiles(family):
            profiles.delete_profile(family, profile.id)
    else:
        class_ids = select(SchoolClass.id).where(SchoolClass.teacher_id == account.id)
        for class_id in db.session.scalars(class_ids.order_by(SchoolClass.id)).all():
            classes.delete_class(classes.lock_class(account, class_id))
    db.session.execute(delete(Account).where(Account.id == account.id))
