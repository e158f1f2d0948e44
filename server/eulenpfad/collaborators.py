"""The external systems that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Message
from limits.storage import Storage


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> bool:
        """Return whether `receipt` proves a current subscription to the full tier."""


@dataclass(frozen=True, kw_only=True)
class Collaborators:
    mailer: Mailer
    receipt_verifier: ReceiptVerifier
    celery_config: Mapping[str, object]
    rate_limit_storage: Storage
    # None delivers events only to the sockets of the emitting process.
    socket_queue_url: str | None


def get_collaborators() -> Collaborators:
    collaborators: Collaborators = current_app.extensions["collaborators"]
    return collaborators
