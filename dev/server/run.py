"""The development server: creates, migrates and seeds its database, and needs no Redis.

Environment: DATABASE_URL, HOST, PORT, CORS_ORIGINS and those in docs/packs.md, all optional.
"""

import logging
import multiprocessing
import os
import sys
from contextlib import suppress

import flask_migrate
from apiflask import APIFlask
from limits.storage import MemoryStorage
from sqlalchemy.exc import DBAPIError

from database_setup import create_database, describe_database_error
from demo_data import PARENT_EMAIL, PASSWORD, TEACHER_EMAIL, seed_demo_data
from dev_packs import publish_all_speech, publish_built_packs
from dev_settings import DevSettings
from eulenpfad.collaborators import Collaborators
from eulenpfad.factory import create_app
from eulenpfad.tasks.cleanup import purge_expired_records
from outbox import Outbox, create_outbox_blueprint
from receipts import FakeReceiptVerifier

LOWEST_PRIORITY_NICENESS = 19


def create_dev_app(settings: DevSettings, outbox: Outbox) -> APIFlask:
    collaborators = Collaborators(
        mailer=outbox,
        receipt_verifier=FakeReceiptVerifier(),
        celery_config={"task_always_eager": True, "broker_url": "memory://"},
        rate_limit_storage=MemoryStorage(),
        socket_queue_url=None,
    )
    app = create_app(settings, collaborators)
    app.register_blueprint(create_outbox_blueprint(outbox))
    return app


def run_speech_process(settings: DevSettings) -> None:
    os.nice(LOWEST_PRIORITY_NICENESS)
    with suppress(KeyboardInterrupt), create_dev_app(settings, Outbox()).app_context():
        publish_all_speech(settings.content_directory)


def main() -> None:
    settings = DevSettings()
    try:
        create_database(str(settings.database_url))
    except DBAPIError as error:
        raise SystemExit(describe_database_error(error)) from None

    app = create_dev_app(settings, Outbox())
    with app.app_context():
        flask_migrate.upgrade()
        seed_demo_data()
        purge_expired_records()
        publish_built_packs(settings.content_directory, settings.speech_packs or [])
    if settings.speech_packs is None:
        # A forked process would share this one's database connections.
        context = multiprocessing.get_context("spawn")
        context.Process(target=run_speech_process, args=[settings], daemon=True).start()
    print(f"Demo logins: {TEACHER_EMAIL} and {PARENT_EMAIL}, password {PASSWORD}", flush=True)
    # The request log goes to stdout, so that stderr shows failures only.
    logging.getLogger("werkzeug").addHandler(logging.StreamHandler(sys.stdout))
    app.extensions["socketio"].run(app, settings.host, settings.port, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    main()
