from collections.abc import Mapping
from pathlib import Path
from typing import Any

from sqlalchemy import URL, make_url

from awning.limits import MAX_BODY_BYTES

REQUIRED_VARIABLES = ("SECRET_KEY", "DATABASE_URL", "SMTP_URL", "SMTP_SENDER", "SMS_GATEWAY_DOMAIN")
MIGRATIONS_DIRECTORY = str(Path(__file__).parent.parent / "migrations")

DATABASE_POOL_SIZE = 8
SESSION_SETTINGS = {
    "timezone": "UTC",
    # Requests that wait for one store's lock must not occupy every thread for long.
    "lock_timeout": "10s",
    # By default, a host that vanishes keeps its store's lock for over two hours.
    "tcp_keepalives_idle": "30",
    "tcp_keepalives_interval": "10",
    "tcp_keepalives_count": "3",
}
CONNECTION_PARAMETERS = {
    "connect_timeout": "5",
    "keepalives_idle": "30",
    "keepalives_interval": "10",
    "tcp_user_timeout": "60000",
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
}
REDIS_TIMEOUTS = {"socket_timeout": 2, "socket_connect_timeout": 2}


class ConfigError(Exception):
    pass


def build_config(variables: Mapping[str, str]) -> dict[str, Any]:
    """Translate environment variables into Flask configuration."""
    redis_url = variables.get("REDIS_URL") or None
    proxy_count = variables.get("TRUSTED_PROXY_COUNT") or "0"
    if not proxy_count.isdecimal():
        raise ConfigError(f"TRUSTED_PROXY_COUNT={proxy_count!r} is not a non-negative integer")
    return {
        "SECRET_KEY": variables["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": _build_database_url(variables["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": DATABASE_POOL_SIZE,
            "max_overflow": DATABASE_POOL_SIZE,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            # Bound parameters hold phone numbers and token hashes, which logs must not contain.
            "hide_parameters": True,
        },
        "TRUSTED_PROXY_COUNT": int(proxy_count),
        "SMTP_URL": variables.get("SMTP_URL"),
        "SMTP_SENDER": variables.get("SMTP_SENDER"),
        "SMS_GATEWAY_DOMAIN": variables["SMS_GATEWAY_DOMAIN"],
        "CORS_ORIGINS": variables.get("CORS_ORIGINS", "").replace(",", " ").split(),
        "REDIS_URL": redis_url,
        "CELERY": {
            "broker_url": redis_url or "memory://",
            "task_ignore_result": True,
            # A request must learn of a broker outage at once. Workers reconnect on their own.
            "task_publish_retry": False,
            "broker_transport_options": {"max_retries": 0, **REDIS_TIMEOUTS},
            "broker_connection_max_retries": None,
            # Without a broker no worker exists, so a task runs inside its request.
            "task_always_eager": redis_url is None,
        },
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "CODE_LIMIT_PER_PHONE": "5 per 10 minutes",
        "CODE_LIMIT_PER_ADDRESS": "30 per hour",
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "API_TITLE": "Awning API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        "API_SPEC_OPTIONS": {
            "security": [{"sessionToken": []}],
            "components": {
                "securitySchemes": {"sessionToken": {"type": "http", "scheme": "bearer"}}
            },
        },
    }


def load_production_config(variables: Mapping[str, str]) -> dict[str, Any]:
    missing_names = [name for name in REQUIRED_VARIABLES if not variables.get(name)]
    if missing_names:
        raise ConfigError(f"required environment variables are unset: {', '.join(missing_names)}")
    if variables.get("PAYMENT_GATEWAY") and not variables.get("REDIS_URL"):
        raise ConfigError("PAYMENT_GATEWAY needs REDIS_URL: a worker polls and refunds charges")
    return build_config(variables)


def _build_database_url(address: str) -> URL:
    """A query parameter of `address` replaces the default of the same name."""
    url = make_url(address)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_PARAMETERS, **url.query})
