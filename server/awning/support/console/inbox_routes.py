from typing import Any

from flask import Blueprint, render_template
from flask_login import current_user  # type: ignore[import-untyped]
from webargs.flaskparser import parser

from awning.support import inbox
from awning.support.console.forms import InboxQuerySchema

blueprint = Blueprint("inbox", __name__)


def parse_filters() -> dict[str, Any]:
    filters: dict[str, Any] = parser.parse(InboxQuerySchema(), location="query")
    return filters


def render_with_inbox(template_name: str, **context: Any) -> str:
    filters = parse_filters()
    assignee_id = current_user.id if filters["mine"] else None
    search = (filters["search"] or "").strip()
    return render_template(
        template_name,
        filters=filters,
        threads=inbox.list_threads(filters["status"], search, assignee_id),
        counts=inbox.count_threads(assignee_id),
        **context,
    )


@blueprint.get("/")
def show_inbox() -> str:
    return render_with_inbox("console/inbox.html", statistics=inbox.calculate_statistics())


@blueprint.get("/thread-list")
@blueprint.get("/thread-list/<uuid:selected_id>")
def show_thread_list(**context: Any) -> str:
    return render_with_inbox("console/_thread_list.html", **context)
