"""The external systems that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Message
from limits.storage import Storage


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


@dataclass(frozen=True, kw_only=True)
class Collaborators:
    mailer: Mailer
    celery_config: Mapping[str, object]
    rate_limit_storage: Storage
    # None delivers events only to the sockets of the emitting process.
    socket_queue_url: str | None


def get_collaborators() -> Collaborators:
    collaborators: Collaborators = current_app.extensions["collaborators"]
    return collaborators
