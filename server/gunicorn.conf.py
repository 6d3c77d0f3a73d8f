"""Defaults of the API processes. `docs/deployment.md` has the socket process's options."""

import gc
import logging
from typing import Any

from gunicorn.glogging import Logger

from awning.config import DATABASE_POOL_SIZE
from awning.logs import configure_logging


class JsonLogger(Logger):
    """Sends gunicorn's own messages to the app's handler, and applies `--log-level` to both."""

    def setup(self, cfg: Any) -> None:
        super().setup(cfg)
        configure_logging()
        logging.getLogger().setLevel(self.loglevel)
        self.error_log.handlers.clear()
        self.error_log.propagate = True


def when_ready(_server: object) -> None:
    """Exclude the preloaded modules from every worker's garbage collections."""
    gc.freeze()


wsgi_app = "wsgi:app"
worker_class = "gthread"
workers = 2
threads = DATABASE_POOL_SIZE
preload_app = True
# Longer than a proxy's idle timeout, so that the proxy never reuses a connection as it closes.
keepalive = 75
logger_class = JsonLogger
# The API and the socket process would share the control socket's default path.
control_socket_disable = True
