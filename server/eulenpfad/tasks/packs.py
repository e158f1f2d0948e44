from pathlib import Path

from celery import shared_task
from werkzeug.datastructures import FileStorage

from eulenpfad.config import get_settings
from eulenpfad.database import db
from eulenpfad.models.base import generate_id
from eulenpfad.publishing.archives import read_uploaded_archive
from eulenpfad.services import publications


def get_upload_path(upload_id: str) -> Path:
    return get_settings().pack_directory / "uploads" / f"{upload_id}.zip"


@shared_task
def publish_upload(upload_id: str) -> None:
    path = get_upload_path(upload_id)
    try:
        with path.open("rb") as file:
            publications.publish_pack(read_uploaded_archive(file))
        db.session.commit()
    finally:
        path.unlink(missing_ok=True)


def enqueue_upload(upload: FileStorage) -> None:
    """Save `upload` under a generated name where a worker can read it, and queue its task."""
    upload_id = generate_id()
    path = get_upload_path(upload_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    upload.stream.seek(0)
    try:
        upload.save(path)
        publish_upload.delay(upload_id)
    except Exception:
        path.unlink(missing_ok=True)
        raise
