from uuid import UUID

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from werkzeug import Response

from awning.support import saved_replies
from awning.support.console.forms import SavedReplyForm

blueprint = Blueprint("saved_replies", __name__, url_prefix="/saved-replies")


@blueprint.route("", methods=["GET", "POST"])
def edit_saved_replies() -> ResponseReturnValue:
    form = SavedReplyForm()
    if form.validate_on_submit():
        saved_replies.create_saved_reply(**form.data)
        return redirect(url_for(".edit_saved_replies"))
    page = render_template(
        "console/saved_replies.html", form=form, saved_replies=saved_replies.list_saved_replies()
    )
    return page, 422 if form.errors else 200


@blueprint.post("/<uuid:reply_id>/delete")
def delete_saved_reply(reply_id: UUID) -> Response:
    saved_replies.delete_saved_reply(reply_id)
    return redirect(url_for(".edit_saved_replies"))
