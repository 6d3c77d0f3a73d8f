"""The processes of `docs/deployment.md`, on loopback ports and a Redis server of their own."""

import json
import sys
from contextlib import closing, contextmanager, suppress

import redis
import websocket

from dev.payloads import build_operation, build_sale, build_sale_line
from tests.production.processes import TIMEOUT_SECONDS, Gunicorn, Process, wait_until
from tests.smtp_server import SmtpServer, find_free_port

# Engine.IO's packet type, followed in a message by Socket.IO's.
CLOSE_PACKET = "1"
CONNECT_PACKET = "40"
CONNECT_ERROR_PACKET = "44"
PULL_HINT_PACKET = '42["records_changed"]'


class Cluster:
    def __init__(self, exit_stack, environment, directory):
        start = exit_stack.enter_context
        redis_port = str(find_free_port())
        self.redis_url = f"redis://127.0.0.1:{redis_port}/0"
        self.smtp = start(SmtpServer())
        environment = {
            **environment,
            "REDIS_URL": self.redis_url,
            "SMTP_URL": self.smtp.url,
            "TRUSTED_PROXY_COUNT": "1",
        }
        redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", redis_port]
        redis_command += ["--dir", directory, "--save", ""]
        celery = [sys.executable, "-m", "celery", "--app=wsgi.celery_app"]
        worker_command = [*celery, "worker", "--concurrency=1", "--loglevel=info"]
        beat_command = [*celery, "beat", f"--schedule={directory}/schedule", "--loglevel=info"]

        self.redis = start(Process(redis_command, environment, directory / "redis.log"))
        self.apis = [start(Gunicorn(environment, directory / f"api-{n}.log")) for n in (1, 2)]
        self.sockets = start(Gunicorn(environment, directory / "sockets.log", "--threads=500"))
        self.worker = start(Process(worker_command, environment, directory / "worker.log"))
        self.scheduler = start(Process(beat_command, environment, directory / "beat.log"))
        for server in (*self.apis, self.sockets):
            wait_until(server.is_ready)

    def read_logs(self):
        processes = (*self.apis, self.sockets, self.worker, self.scheduler)
        return "".join(process.read_log() for process in processes)

    def request_code(self, phone, api_index=0, **options):
        api = self.apis[api_index]
        return api.send_request("POST", "/auth/request-code", json={"phone": phone}, **options)

    def verify_code(self, phone):
        """Wait for the mail, and sign in through the second API process."""
        body = {"phone": phone, "code": wait_until(lambda: self.smtp.find_code(phone))}
        return self.apis[1].send_request("POST", "/auth/verify", json=body)

    def post_sale(self, token):
        custom_product = {"name": "Tea", "price": 250, "variants": [{"id": None}]}
        operation = build_operation("sale.create", build_sale([build_sale_line(custom_product)]))
        del operation["type"]
        return self.apis[0].send_request("POST", "/sales", token, json=operation)

    @contextmanager
    def open_socket(self, token):
        """Yield the connection and the server's answer to its handshake."""
        url = f"ws://{self.sockets.address}/socket.io/?EIO=4&transport=websocket"
        connection = websocket.create_connection(url, TIMEOUT_SECONDS, http_no_proxy=["127.0.0.1"])
        with closing(connection):
            connection.recv()
            connection.send(CONNECT_PACKET + json.dumps({"token": token}))
            wait_until(self.has_subscriber)
            yield connection, connection.recv()

    def has_subscriber(self):
        with suppress(redis.ConnectionError), redis.from_url(self.redis_url) as client:
            return bool(client.pubsub_channels("socketio"))
        return False
