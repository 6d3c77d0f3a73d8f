import os
import signal
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path

import httpx

from tests.smtp_server import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 90


def build_environment(database_url):
    return {
        "PATH": os.environ["PATH"],
        "FLASK_SKIP_DOTENV": "1",
        "DATABASE_URL": database_url,
        "SECRET_KEY": "test",
        "SMTP_URL": "smtp://smtp.invalid",
        "SMTP_SENDER": "codes@awning.test",
        "SMS_GATEWAY_DOMAIN": "sms.test",
    }


def run_flask(environment, *arguments):
    command = [sys.executable, "-m", "flask", *arguments]
    return subprocess.check_output(command, cwd=SERVER_DIRECTORY, env=environment, text=True)


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"no result within timeout={TIMEOUT_SECONDS} s"
        time.sleep(0.05)
    return value


class Process:
    """A command in its own process group, with standard error appended to `log_path`."""

    def __init__(self, command, environment, log_path):
        self.command = command
        self.environment = environment
        self.log_path = log_path

    def __enter__(self):
        self.start_group()
        return self

    def __exit__(self, *_error):
        self.kill_group()

    def start_group(self):
        with self.log_path.open("a") as log_file:
            self.leader = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=subprocess.DEVNULL,
                stderr=log_file,
                start_new_session=True,
            )

    def signal_group(self, signal_number):
        os.killpg(self.leader.pid, signal_number)

    def kill_group(self):
        self.signal_group(signal.SIGKILL)
        self.leader.wait()

    def read_log(self):
        return self.log_path.read_text()


class Gunicorn(Process):
    def __init__(self, environment, log_path, *options):
        self.address = f"127.0.0.1:{find_free_port()}"
        command = [sys.executable, "-m", "gunicorn", f"--bind={self.address}", "--workers=1"]
        super().__init__([*command, *options], environment, log_path)

    def send_request(self, method, path, token=None, headers=(), **options):
        headers = dict(headers) | ({"Authorization": f"Bearer {token}"} if token else {})
        with httpx.Client(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            return client.request(
                method, f"http://{self.address}{path}", headers=headers, **options
            )

    def is_ready(self):
        with suppress(httpx.ConnectError):
            return self.send_request("GET", "/ready").is_success
        return False
