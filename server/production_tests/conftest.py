"""Runs the processes of docs/deployment.md, with Redis and SMTP, on free loopback ports."""

import os
import secrets
import sys
from contextlib import ExitStack

import httpx
import pytest
import socketio
from aiosmtpd.controller import Controller

from production_tests.processes import (
    GUNICORN_ARGUMENTS,
    LOOPBACK,
    ServerProcess,
    find_free_port,
    run_module,
)
from production_tests.smtp import RecordingHandler
from tests.support.database import create_temporary_database


@pytest.fixture(scope="session")
def ports():
    return {name: find_free_port() for name in ["redis", "smtp", "api", "sockets"]}


@pytest.fixture(scope="session")
def smtp(ports):
    handler = RecordingHandler()
    controller = Controller(handler, hostname=LOOPBACK, port=ports["smtp"])
    controller.start()
    yield handler
    controller.stop()


@pytest.fixture(scope="session")
def environment(ports, tmp_path_factory):
    with create_temporary_database() as database_url:
        yield os.environ | {
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK}:{ports['redis']}",
            "TOKEN_KEY": secrets.token_hex(32),
            "EMAIL_HASH_KEY": secrets.token_hex(32),
            "OPERATOR_KEY": secrets.token_hex(32),
            "PACK_DIRECTORY": str(tmp_path_factory.mktemp("packs")),
            "CLIP_CACHE_DIRECTORY": str(tmp_path_factory.mktemp("clips")),
            "MAIL_SERVER": LOOPBACK,
            "MAIL_PORT": str(ports["smtp"]),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "Eulenpfad <eulenpfad@example.org>",
            "BCRYPT_ROUNDS": "8",
            "CORS_ORIGINS": "https://app.example.org",
        }


@pytest.fixture(scope="session")
def processes(environment, ports, tmp_path_factory):
    gunicorn = [sys.executable, "-m", *GUNICORN_ARGUMENTS, "--graceful-timeout=2"]
    celery = [sys.executable, "-m", "celery", "--app=eulenpfad.wsgi:celery"]
    commands_and_ready_texts = {
        "redis": (
            ["redis-server", "--bind", LOOPBACK, "--port", str(ports["redis"]), "--save", ""],
            "Ready to accept connections",
        ),
        "api": (
            [*gunicorn, f"--bind={LOOPBACK}:{ports['api']}", "--workers=2", "--threads=8"],
            "Listening at",
        ),
        "sockets": (
            [*gunicorn, f"--bind={LOOPBACK}:{ports['sockets']}", "--workers=1", "--threads=900"],
            "Listening at",
        ),
        "worker": ([*celery, "worker", "--beat", "--concurrency=2", "--loglevel=INFO"], " ready."),
    }
    log_directory = tmp_path_factory.mktemp("logs")
    migration = run_module(["flask", "--app=eulenpfad.wsgi", "db", "upgrade"], environment)
    assert migration.returncode == 0, migration.stderr
    with ExitStack() as stack:
        processes = {}
        for name, (command, ready_text) in commands_and_ready_texts.items():
            process = ServerProcess(command, environment, log_directory / f"{name}.log", ready_text)
            processes[name] = stack.enter_context(process)
            process.wait_until_ready()
        yield processes


@pytest.fixture
def client(processes, ports):
    base_url = f"http://{LOOPBACK}:{ports['api']}"
    limits = httpx.Limits(max_keepalive_connections=0)
    with httpx.Client(base_url=base_url, timeout=60, limits=limits, trust_env=False) as client:
        yield client


@pytest.fixture
def socket_url(processes, ports):
    return f"http://{LOOPBACK}:{ports['sockets']}"


@pytest.fixture
def connect_socket(socket_url):
    with ExitStack() as stack:

        def connect_user(user, origin=socket_url):
            socket = socketio.SimpleClient(
                reconnection=False, websocket_extra_options={"origin": origin}, request_timeout=60
            )
            stack.enter_context(socket)
            socket.connect(socket_url, auth={"token": user.token}, transports=["websocket"])
            return socket

        yield connect_user
