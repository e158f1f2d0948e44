import secrets
import string
from datetime import timedelta

from flask_mail import Message
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from eulenpfad.clock import get_now
from eulenpfad.config import get_settings
from eulenpfad.database import db
from eulenpfad.enums import Language
from eulenpfad.errors import ApiError, ErrorCode
from eulenpfad.models import Account, ResetCode
from eulenpfad.schemas.auth import ResetPasswordRequest
from eulenpfad.services import accounts
from eulenpfad.services.hashing import compute_keyed_hash, hash_email

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15

MAIL_SUBJECTS = {
    Language.DE: "Ihr Code für ein neues Eulenpfad-Passwort",
    Language.EN: "Your code for a new Eulenpfad password",
}
MAIL_BODIES = {
    Language.DE: (
        "Guten Tag,\n\n"
        "mit diesem Code legen Sie in der Eulenpfad-App ein neues Passwort fest:\n\n"
        "{code}\n\n"
        "Der Code gilt {minutes} Minuten. Wenn Sie ihn nicht angefordert haben, "
        "müssen Sie nichts tun: Ihr Passwort bleibt unverändert.\n\n"
        "Ihr Eulenpfad-Team\n"
    ),
    Language.EN: (
        "Hello,\n\n"
        "Enter this code in the Eulenpfad app to choose a new password:\n\n"
        "{code}\n\n"
        "The code is valid for {minutes} minutes. If you did not ask for it, "
        "there is nothing to do: your password stays the same.\n\n"
        "The Eulenpfad team\n"
    ),
}


def hash_reset_code(code: str) -> str:
    return compute_keyed_hash(get_settings().token_key, f"reset-code:{code}")


def issue_reset_code(account: Account) -> str:
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
    values = {
        "code_hash": hash_reset_code(code),
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(ResetCode)
        .values(account_id=account.id, **values)
        .on_conflict_do_update(index_elements=[ResetCode.account_id], set_=values)
    )
    return code


def build_reset_mail(email: str, code: str, language: Language) -> Message:
    return Message(
        subject=MAIL_SUBJECTS[language],
        sender=get_settings().mail_sender,
        recipients=[email],
        body=MAIL_BODIES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES),
    )


def reset_password(request: ResetPasswordRequest) -> Account:
    """Redeem a reset code. One query rejects an unknown address and a wrong code alike."""
    account = db.session.scalar(
        select(Account)
        .join(ResetCode)
        .where(
            Account.provider_subject == hash_email(request.email),
            Account.role == request.role,
            ResetCode.code_hash == hash_reset_code(request.code),
            ResetCode.expires_at > get_now(),
        )
        .with_for_update()
    )
    if account is None:
        raise ApiError(ErrorCode.INVALID_RESET_CODE)
    accounts.set_password(account, request.new_password)
    return account


def delete_expired_codes() -> None:
    db.session.execute(delete(ResetCode).where(ResetCode.expires_at <= get_now()))
