import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class SmtpServer:
    """A real SMTP server on a loopback port. With `is_failing`, it refuses every recipient."""

    def __init__(self):
        self.envelopes = []
        self.is_failing = False
        self.controller = Controller(self, hostname="127.0.0.1", port=find_free_port())
        self.url = f"smtp://127.0.0.1:{self.controller.port}"

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *_error):
        self.controller.stop()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.is_failing:
            return f"451 {address} is unavailable"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    def find_code(self, phone):
        for envelope in reversed(self.envelopes):
            if envelope.rcpt_tos[0].startswith(f"{phone[1:]}@"):
                message = message_from_bytes(envelope.content, policy=policy.default)
                return re.search(r"\d{6}", message.get_content())[0]
        return None
