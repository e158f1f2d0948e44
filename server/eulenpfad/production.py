"""The production arrangement: Redis and SMTP, configured by the environment."""

from typing import Literal

from apiflask import APIFlask
from limits.storage import RedisStorage
from pydantic import RedisDsn, SecretStr, ValidationError

from eulenpfad.collaborators import Collaborators
from eulenpfad.config import Settings
from eulenpfad.factory import create_app
from eulenpfad.mail import VerifyingMail

REDIS_TIMEOUT_SECONDS = 3


class InvalidEnvironmentError(Exception):
    """Not a SystemExit, because gunicorn restarts a worker that exits while loading."""


class NoVendorReceiptVerifier:
    """Accepts no receipt, because no billing vendor issues any."""

    def verify_receipt(self, receipt: str) -> bool:
        return False


class ProductionSettings(Settings):
    redis_url: RedisDsn
    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")


def load_settings() -> ProductionSettings:
    """Read the environment, or raise an error that names every invalid variable."""
    try:
        settings = ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise InvalidEnvironmentError("; ".join(problems)) from None
    if settings.token_key == settings.email_hash_key:
        raise InvalidEnvironmentError("TOKEN_KEY and EMAIL_HASH_KEY must differ")
    return settings


def create_production_app() -> APIFlask:
    settings = load_settings()
    redis_url = str(settings.redis_url)
    mail = VerifyingMail()
    collaborators = Collaborators(
        mailer=mail,
        receipt_verifier=NoVendorReceiptVerifier(),
        celery_config={"broker_url": redis_url, "broker_connection_max_retries": None},
        rate_limit_storage=RedisStorage(
            redis_url, wrap_exceptions=True, socket_timeout=REDIS_TIMEOUT_SECONDS
        ),
        socket_queue_url=redis_url,
    )
    app = create_app(settings, collaborators)
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_security == "starttls",
        MAIL_USE_SSL=settings.mail_security == "tls",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
    )
    mail.init_app(app)
    return app
