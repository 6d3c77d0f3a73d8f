"""Probes for a process manager and a load balancer."""

from functools import cache

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask_smorest import Blueprint

from awning.config import MIGRATIONS_DIRECTORY
from awning.errors import ApiError
from awning.extensions import db

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_liveness() -> None:
    """Succeed whenever the process answers."""


@blueprint.get("/ready")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_readiness() -> None:
    """Succeed if the database is reachable and migrated, which is all that a sale needs."""
    revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    # An unknown revision belongs to the next release, which migrates while this one serves.
    if revision is None or revision in list_outdated_revisions():
        message = f"database revision={revision} is outdated; run `flask db upgrade`"
        raise ApiError(503, "service_unavailable", message)


@cache
def list_outdated_revisions() -> list[str]:
    scripts = ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]
