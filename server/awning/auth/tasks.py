from datetime import timedelta

from celery import shared_task
from flask import current_app
from sqlalchemy import delete

from awning.auth.models import SignInCode
from awning.database import get_current_time
from awning.extensions import db

CODE_MESSAGES = {
    "en": "{code} is your Awning sign-in code. It expires in 5 minutes.",
    "zh": "【Awning】验证码 {code}，5 分钟内有效。",
}


class MailDeliveryError(Exception):
    pass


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
