import os
import signal
import socket
import subprocess
from pathlib import Path

import psutil

from tests.support.concurrency import wait_until

LOOPBACK = "127.0.0.1"
START_TIMEOUT_SECONDS = 240
# PostgreSQL refuses to run as root.
POSTGRESQL_USER = "nobody" if os.geteuid() == 0 else None


def find_free_port():
    with socket.socket() as probe:
        probe.bind((LOOPBACK, 0))
        return probe.getsockname()[1]


def find_postgresql_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class ServerProcess:
    """A child process that writes to `log_path` and is ready once it has logged `ready_text`."""

    def __init__(self, command, log_path, ready_text, stop_signal=signal.SIGTERM, **popen_options):
        self.command = command
        self.log_path = log_path
        self.ready_text = ready_text
        self.stop_signal = stop_signal
        self.popen_options = popen_options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()

    def start(self):
        with self.log_path.open("w") as log_file:
            self.process = psutil.Popen(
                self.command,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                **self.popen_options,
            )

    def stop(self):
        if self.process.poll() is None:
            self.process.send_signal(self.stop_signal)
            self.process.wait(timeout=60)

    def list_children(self):
        return self.process.children()

    def read_log(self):
        return self.log_path.read_text()

    def wait_until_ready(self):
        wait_until(
            lambda: self.ready_text in self.read_log() or self.process.poll() is not None,
            START_TIMEOUT_SECONDS,
        )
        assert self.process.poll() is None, self.read_log()
