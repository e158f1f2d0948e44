import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask import Flask
from flask_mail import Message

from eulenpfad.mail import VerifyingMail
from production_tests.processes import LOOPBACK, find_free_port
from production_tests.smtp import RecordingHandler


def authenticate_sender(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"sender", b"secret"), handled=False)


def build_message():
    return Message("Code", ["anna@example.org"], "12345678", sender="eulenpfad@example.org")


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def smtp():
    return RecordingHandler()


@pytest.fixture(params=["starttls", "tls"])
def mail(request, certificate_authority, smtp):
    uses_starttls = request.param == "starttls"
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert(LOOPBACK).configure_cert(context)
    controller = Controller(
        smtp,
        hostname=LOOPBACK,
        port=find_free_port(),
        tls_context=context if uses_starttls else None,
        ssl_context=None if uses_starttls else context,
        authenticator=authenticate_sender,
        auth_require_tls=uses_starttls,
    )
    app = Flask(__name__)
    app.config.update(
        MAIL_SERVER=LOOPBACK,
        MAIL_PORT=controller.port,
        MAIL_USE_TLS=uses_starttls,
        MAIL_USE_SSL=not uses_starttls,
        MAIL_USERNAME="sender",
        MAIL_PASSWORD="secret",
    )
    controller.start()
    with app.app_context():
        yield VerifyingMail(app)
    controller.stop()


def test_mail_reaches_a_server_with_a_trusted_certificate(
    mail, smtp, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        mail.send(build_message())

    assert list(smtp.messages) == ["anna@example.org"]


def test_mail_refuses_a_server_with_an_untrusted_certificate(mail):
    with pytest.raises(ssl.SSLCertVerificationError):
        mail.send(build_message())
