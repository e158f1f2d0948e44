"""A stand-in for SMTP. `GET /dev/outbox?email=...` lists an address's mail, newest first."""

import re

from flask import Blueprint, request
from flask_mail import Message

from eulenpfad.services.password_resets import CODE_LENGTH


class Outbox:
    def __init__(self) -> None:
        self.messages: list[Message] = []

    def send(self, message: Message) -> None:
        self.messages.append(message)


def extract_reset_code(body: str) -> str | None:
    match = re.search(rf"\b\d{{{CODE_LENGTH}}}\b", body)
    return match[0] if match else None


def create_outbox_blueprint(outbox: Outbox) -> Blueprint:
    blueprint = Blueprint("outbox", __name__)

    @blueprint.get("/dev/outbox")
    def list_messages() -> dict[str, object]:
        email = request.args["email"].strip().lower()
        return {
            "messages": [
                {
                    "subject": mail.subject,
                    "body": mail.body,
                    "code": extract_reset_code(mail.body or ""),
                }
                for mail in reversed(outbox.messages)
                if email in mail.recipients
            ]
        }

    return blueprint
