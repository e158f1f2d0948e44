from celery import shared_task

from eulenpfad.database import db
from eulenpfad.services import password_resets, sessions


@shared_task
def purge_expired_records() -> None:
    sessions.delete_expired_sessions()
    password_resets.delete_expired_codes()
    db.session.commit()
