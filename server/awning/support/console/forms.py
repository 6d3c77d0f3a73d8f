from flask_wtf import FlaskForm  # type: ignore[import-untyped]
from marshmallow import Schema, fields
from wtforms import (
    EmailField,
    Field,
    PasswordField,
    SelectField,
    StringField,
    TextAreaField,
    ValidationError,
)
from wtforms.validators import DataRequired, Length

from awning.limits import MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH
from awning.schemas import UNSTORABLE_CHARACTERS, TextField
from awning.support.links import GUIDE_TITLES, SCREEN_TITLES
from awning.support.models import ThreadStatus
from awning.support.schemas import SequenceField

TOO_LONG_MESSAGE = "That's too long. The limit is %(max)d characters."
NAME_LENGTH = Length(max=MAX_NAME_LENGTH, message=TOO_LONG_MESSAGE)
MESSAGE_LENGTH = Length(max=MAX_MESSAGE_LENGTH, message=TOO_LONG_MESSAGE)


def normalize_text(value: str | None) -> str:
    # Browsers submit a line break as CRLF, which would count twice against the limit.
    return UNSTORABLE_CHARACTERS.sub("", value or "").replace("\r\n", "\n").strip()


class ConsoleForm(FlaskForm):  # type: ignore[misc]
    class Meta:
        # `protect_console` checks the token of every POST, including those without a form.
        csrf = False


class SignInForm(ConsoleForm):
    email = EmailField("Email", [DataRequired("Enter your email.")], filters=[normalize_text])
    password = PasswordField("Password", [DataRequired("Enter your password.")])


class ReplyForm(ConsoleForm):
    text = TextAreaField("Message", [MESSAGE_LENGTH], filters=[normalize_text])
    guide_id = SelectField("Guide", choices={"": "Add a guide", **GUIDE_TITLES}, default="")
    screen_id = SelectField("Button", choices={"": "Add a button", **SCREEN_TITLES}, default="")

    def validate_text(self, field: Field) -> None:
        if not (field.data or self.guide_id.data or self.screen_id.data):
            raise ValidationError("Write a reply, or add a guide or a button.")


class NoteForm(ConsoleForm):
    text = TextAreaField(
        "Note", [DataRequired("Write the note first."), MESSAGE_LENGTH], filters=[normalize_text]
    )


class SavedReplyForm(ConsoleForm):
    title = StringField(
        "Title", [DataRequired("Enter a title."), NAME_LENGTH], filters=[normalize_text]
    )
    text = TextAreaField(
        "Reply", [DataRequired("Write the reply."), MESSAGE_LENGTH], filters=[normalize_text]
    )


class InboxQuerySchema(Schema):
    """The inbox filters, which every link of the console carries along."""

    status = fields.Enum(ThreadStatus, by_value=True, load_default=ThreadStatus.OPEN)
    search = TextField(load_default=None)
    mine = fields.Boolean(load_default=None)


class TimelineQuerySchema(Schema):
    before = SequenceField(minimum=2, load_default=None)
