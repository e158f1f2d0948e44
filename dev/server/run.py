"""The development server: creates, migrates and seeds its database, and needs no Redis.

Environment: DATABASE_URL, HOST, PORT and CORS_ORIGINS, all optional.
"""

import flask_migrate
from apiflask import APIFlask
from limits.storage import MemoryStorage
from sqlalchemy.exc import DBAPIError

from database_setup import create_database, describe_database_error
from demo_data import PARENT_EMAIL, PASSWORD, TEACHER_EMAIL, seed_demo_data
from dev_settings import DevSettings
from eulenpfad.collaborators import Collaborators
from eulenpfad.factory import create_app
from outbox import Outbox, create_outbox_blueprint
from receipts import FakeReceiptVerifier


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
    print(f"Demo logins: {TEACHER_EMAIL} and {PARENT_EMAIL}, password {PASSWORD}", flush=True)
    app.extensions["socketio"].run(app, settings.host, settings.port, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    main()
