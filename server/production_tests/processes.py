import socket
import subprocess
import sys

from tests.support.concurrency import wait_until

LOOPBACK = "127.0.0.1"
GUNICORN_ARGUMENTS = ["gunicorn", "eulenpfad.wsgi:app", "--no-control-socket"]


def find_free_port():
    with socket.socket() as probe:
        probe.bind((LOOPBACK, 0))
        return probe.getsockname()[1]


def run_module(arguments, environment):
    command = [sys.executable, "-m", *arguments]
    return subprocess.run(command, env=environment, capture_output=True, text=True, timeout=60)


class ServerProcess:
    """A child process that writes to `log_path` and is ready once it has logged `ready_text`."""

    def __init__(self, command, environment, log_path, ready_text):
        self.command = command
        self.environment = environment
        self.log_path = log_path
        self.ready_text = ready_text

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()

    def start(self):
        with self.log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                self.command,
                env=self.environment,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def stop(self):
        self.process.terminate()
        self.process.wait(timeout=60)

    def read_log(self):
        return self.log_path.read_text()

    def wait_until_ready(self):
        wait_until(lambda: self.ready_text in self.read_log() or self.process.poll() is not None)
        assert self.process.poll() is None, self.read_log()
