"""Flask-Mail with certificate verification and a timeout, neither of which it offers itself."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail

SMTP_TIMEOUT_SECONDS = 20


class VerifyingConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = (config["MAIL_SERVER"], config["MAIL_PORT"])
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if config["MAIL_USE_SSL"]:
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if config["MAIL_USE_TLS"]:
            host.starttls(context=context)
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


class VerifyingMail(Mail):
    def connect(self) -> Connection:
        return VerifyingConnection(current_app.extensions["mail"])
