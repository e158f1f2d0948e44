from celery import shared_task

from eulenpfad.collaborators import get_collaborators
from eulenpfad.database import DATABASE_OUTAGE_ERRORS, db
from eulenpfad.enums import Language, Role
from eulenpfad.services import accounts, password_resets


class MailDeliveryError(Exception):
    """Replaces an SMTP error in logs, because the original can quote the recipient's address."""


@shared_task(
    autoretry_for=(MailDeliveryError, *DATABASE_OUTAGE_ERRORS), max_retries=8, retry_backoff=2
)
def send_reset_code(email: str, role: str, language: str) -> None:
    """Mail a new code if the account exists. The lookup is here so that no request reveals it."""
    account = accounts.find_account(email, Role(role))
    if account is None:
        return
    code = password_resets.issue_reset_code(account)
    db.session.commit()
    message = password_resets.build_reset_mail(email, code, Language(language))
    try:
        get_collaborators().mailer.send(message)
    except OSError as error:
        raise MailDeliveryError(type(error).__name__) from None


def enqueue_reset_code(email: str, role: Role, language: Language) -> None:
    # argsrepr keeps the address out of Celery's logs and monitoring events.
    arguments = (email, role.value, language.value)
    send_reset_code.apply_async(arguments, argsrepr="(redacted)")  # type: ignore[call-arg]
