from collections.abc import Sequence
from uuid import UUID

from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.languages import LanguageSchema
from awning.posters import service
from awning.posters.models import Poster
from awning.posters.schemas import (
    GeneratedPosterSchema,
    HolidaySchema,
    PosterRequestSchema,
    PosterSchema,
    ScenePreviewSchema,
)
from awning.schemas import PageQuerySchema
from awning.stores.context import OWNER_ROLES, Payload

blueprint = Blueprint("posters", __name__)


@blueprint.post("/posters")
@require_role(*OWNER_ROLES)
@blueprint.arguments(PosterRequestSchema)
@blueprint.response(201, GeneratedPosterSchema)
def generate_poster(request: Payload) -> Poster:
    """Render a poster. It is temporary until it is saved."""
    return service.generate_poster(get_current_actor().store_id, request)


@blueprint.get("/posters")
@require_role(*OWNER_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PosterSchema(many=True))
def list_saved_posters(query: Payload) -> Sequence[Poster]:
    """Return a page of saved posters, newest first."""
    return service.list_saved_posters(get_current_actor().store_id, query["offset"])


@blueprint.post("/posters/<uuid:poster_id>/save")
@require_role(*OWNER_ROLES)
@blueprint.response(200, PosterSchema)
def save_poster(poster_id: UUID) -> Poster:
    """Keep the poster until it is deleted."""
    return service.save_poster(get_current_actor().store_id, poster_id)


@blueprint.delete("/posters/<uuid:poster_id>")
@require_role(*OWNER_ROLES)
@blueprint.response(204)
def delete_poster(poster_id: UUID) -> None:
    """Delete the poster and its image."""
    service.delete_poster(get_current_actor().store_id, poster_id)


@blueprint.get("/poster-scenes")
@require_role(*OWNER_ROLES)
@blueprint.arguments(LanguageSchema, location="query")
@blueprint.response(200, ScenePreviewSchema(many=True))
def list_scene_previews(query: Payload) -> list[Payload]:
    """Return each scene with a thumbnail rendered from the store's data."""
    return service.list_scene_previews(get_current_actor().store_id, query["language"])


@blueprint.get("/holidays")
@require_role(*OWNER_ROLES)
@blueprint.response(200, HolidaySchema(many=True))
def list_holidays() -> list[Payload]:
    """Return the holidays of the store's region, soonest first."""
    return service.list_holidays(get_current_actor().store_id)
