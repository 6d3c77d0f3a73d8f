from collections.abc import Mapping
from typing import Any

from sqlalchemy import make_url

from awning.limits import MAX_BODY_BYTES

REQUIRED_VARIABLES = ("SECRET_KEY", "DATABASE_URL", "SMTP_URL", "SMTP_SENDER", "SMS_GATEWAY_DOMAIN")


class ConfigError(Exception):
    pass


def build_config(variables: Mapping[str, str]) -> dict[str, Any]:
    """Translate environment variables into Flask configuration."""
    redis_url = variables.get("REDIS_URL") or None
    database_url = make_url(variables["DATABASE_URL"]).set(drivername="postgresql+psycopg")
    return {
        "SECRET_KEY": variables["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": database_url,
        # Bound parameters hold phone numbers and token hashes, which logs must not contain.
        "SQLALCHEMY_ENGINE_OPTIONS": {"pool_pre_ping": True, "hide_parameters": True},
        "SMTP_URL": variables.get("SMTP_URL"),
        "SMTP_SENDER": variables.get("SMTP_SENDER"),
        "SMS_GATEWAY_DOMAIN": variables["SMS_GATEWAY_DOMAIN"],
        "CORS_ORIGINS": variables.get("CORS_ORIGINS", "").replace(",", " ").split(),
        "REDIS_URL": redis_url,
        "CELERY": {
            "broker_url": redis_url or "memory://",
            "task_ignore_result": True,
            # Without a broker no worker exists, so a task runs inside its request.
            "task_always_eager": redis_url is None,
        },
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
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
