"""Background jobs."""

from collections.abc import Mapping
from datetime import timedelta

from celery import Celery, Task
from flask import Flask

from eulenpfad.tasks.cleanup import purge_expired_records
from eulenpfad.tasks.packs import publish_upload

PURGE_INTERVAL = timedelta(hours=1)


def init_celery(app: Flask, config: Mapping[str, object]) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        # Rendering takes minutes. In its own queue it cannot delay a reset mail.
        task_routes={publish_upload.name: {"queue": "packs"}},
        beat_schedule={"purge": {"task": purge_expired_records.name, "schedule": PURGE_INTERVAL}},
        **config,
    )
    celery.set_default()
    app.extensions["celery"] = celery
