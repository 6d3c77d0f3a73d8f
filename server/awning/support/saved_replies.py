from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from awning.extensions import db
from awning.support.models import SavedReply


def list_saved_replies() -> Sequence[SavedReply]:
    return db.session.scalars(select(SavedReply).order_by(SavedReply.title)).all()


def create_saved_reply(title: str, text: str) -> None:
    db.session.add(SavedReply(title=title, text=text))
    db.session.commit()


def delete_saved_reply(reply_id: UUID) -> None:
    db.session.execute(delete(SavedReply).filter_by(id=reply_id))
    db.session.commit()
