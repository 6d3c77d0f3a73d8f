from datetime import datetime, timedelta

from celery import shared_task
from celery.exceptions import OperationalError as BrokerError
from flask import current_app
from sqlalchemy import delete

from awning.auth.models import SessionToken, SignInCode
from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db

CODE_MESSAGES = {
    "en": "{code} is your Awning sign-in code. It expires in 5 minutes.",
    "zh": "【Awning】验证码 {code}，5 分钟内有效。",
}
# An expired token still proves that the author of a queued sale used its register.
EXPIRED_TOKEN_RETENTION = timedelta(days=365)


class MailDeliveryError(Exception):
    pass


def deliver_code(phone: str, code: str, language: str, expires_at: datetime) -> None:
    """Queue the mail. With no reachable broker, send it now, once, and report a failure."""
    if not current_app.config["CELERY"]["task_always_eager"]:
        try:
            arguments = (phone, code, language)
            send_code_mail.apply_async(arguments, argsrepr="(redacted)", expires=expires_at)
            return
        except BrokerError as error:
            current_app.logger.warning("broker is unreachable; sending mail directly: %s", error)
    try:
        send_code_mail.run(phone, code, language)
    except MailDeliveryError as error:
        current_app.logger.error(str(error))
        raise ApiError(503, "service_unavailable", str(error)) from None


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=2, max_retries=3)
def send_code_mail(phone: str, code: str, language: str) -> None:
    recipient = f"{phone.removeprefix('+')}@{current_app.config['SMS_GATEWAY_DOMAIN']}"
    body = CODE_MESSAGES[language].format(code=code)
    try:
        current_app.extensions["mailer"].send_mail(recipient, "Awning", body)
    except OSError as error:
        # SMTP errors quote the recipient, whose local part is the phone number.
        raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None


@shared_task
def delete_expired_codes() -> None:
    cutoff = get_current_time() - timedelta(days=1)
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < cutoff))
    db.session.commit()


@shared_task
def delete_expired_tokens() -> None:
    cutoff = get_current_time() - EXPIRED_TOKEN_RETENTION
    db.session.execute(delete(SessionToken).where(SessionToken.expires_at < cutoff))
    db.session.commit()
