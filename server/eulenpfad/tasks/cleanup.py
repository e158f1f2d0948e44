from celery import shared_task

from eulenpfad.database import db
from eulenpfad.services import password_resets, publications, sessions


@shared_task
def purge_expired_records() -> None:
    sessions.delete_expired_sessions()
    password_resets.delete_expired_codes()
    expired_pack_files = publications.delete_expired_versions()
    db.session.commit()
    for path in expired_pack_files:
        path.unlink(missing_ok=True)
