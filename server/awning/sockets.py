"""The Socket.IO server, and its fan-out between processes through Redis."""

import logging
from concurrent.futures import ThreadPoolExecutor
from time import monotonic
from typing import Any

from flask import Flask, request
from socketio import RedisManager  # type: ignore[import-untyped]

from awning.extensions import socketio

EVENT_LIFETIME_SECONDS = 5
# A register sends only its token.
MAX_CLIENT_MESSAGE_BYTES = 4096

logger = logging.getLogger(__name__)
# At lower levels the libraries log each packet, and the handshake packet holds a token.
logger.setLevel(logging.ERROR)


class BackgroundRedisManager(RedisManager):  # type: ignore[misc]
    """Publishes from its own thread, so that an unresponsive Redis delays no response."""

    def __init__(self, url: str) -> None:
        super().__init__(url)
        self.executor = ThreadPoolExecutor(max_workers=1)

    def emit(self, *args: Any, **kwargs: Any) -> None:
        deadline = monotonic() + EVENT_LIFETIME_SECONDS
        self.executor.submit(self.emit_before_deadline, deadline, *args, **kwargs)

    def emit_before_deadline(self, deadline: float, *args: Any, **kwargs: Any) -> None:
        """Dropping late events bounds the queue during an outage. Registers also poll."""
        if monotonic() < deadline:
            super().emit(*args, **kwargs)


def register_socket_server(app: Flask) -> None:
    redis_url = app.config["REDIS_URL"]
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="threading",
        transports=["websocket"],
        # Sockets authenticate with a token in the handshake and never with a cookie, so an origin
        # check would add no protection; React Native also sends an Origin header of its own.
        cors_allowed_origins="*",
        client_manager=BackgroundRedisManager(redis_url) if redis_url else None,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        logger=logger,
        engineio_logger=logger,
    )


@socketio.on_error_default
def close_transport(error: BaseException) -> bool:
    """A client reconnects after a closed transport, but not after an unanswered handshake."""
    logger.error("socket handshake failed", exc_info=error)
    server: Any = socketio.server  # type: ignore[attr-defined]
    server.eio.disconnect(server.manager.eio_sid_from_sid(request.sid, "/"))  # type: ignore[attr-defined]
    return False
