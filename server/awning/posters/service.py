from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from awning.extensions import db
from awning.images.models import StoredImage
from awning.images.service import add_image
from awning.limits import PAGE_SIZE
from awning.posters.content import PosterOptions, build_content, build_copy
from awning.posters.holidays import get_next_date, list_upcoming_holidays
from awning.posters.localization import Localizer
from awning.posters.models import Poster
from awning.posters.rendering import render_poster, render_preview
from awning.posters.scenes import SCENE_FORMATS, Scene
from awning.posters.subjects import load_subject
from awning.products.models import Product
from awning.promotions.models import Promotion
from awning.records import get_record
from awning.reports.periods import get_today
from awning.stores.context import Payload
from awning.stores.service import get_store

MAX_UNSAVED_POSTERS = 30


def generate_poster(store_id: UUID, request: Payload) -> Poster:
    store = get_store(store_id)
    scene, product_id, promotion_id = (
        request["scene"],
        request["product_id"],
        request["promotion_id"],
    )
    subject = load_subject(
        store,
        scene,
        product=product_id and get_record(Product, store_id, product_id),
        promotion=promotion_id and get_record(Promotion, store_id, promotion_id),
    )
    localizer = Localizer(store, request["language"])
    options = PosterOptions(scene, request["variation"], request["holiday"], request["headline"])
    content = build_content(localizer, options, subject)
    poster = Poster(
        store_id=store_id,
        scene=scene,
        headline=content.headline,
        copy=build_copy(localizer, content, content.message),
        promo_id=subject.promotion.id if subject.promotion else None,
        has_missing_characters=bool(content.incomplete_texts),
        incomplete_texts=content.incomplete_texts,
        image=add_image(store_id, render_poster(content, SCENE_FORMATS[scene].pixel_width)),
    )
    db.session.add(poster)
    _delete_old_unsaved_posters(store_id)
    db.session.commit()
    return poster


def list_scene_previews(store_id: UUID, language: str) -> list[Payload]:
    store = get_store(store_id)
    localizer = Localizer(store, language)
    contents = [
        build_content(localizer, PosterOptions(scene), load_subject(store, scene))
        for scene in Scene
    ]
    return [{"scene": item.scene, "preview_uri": render_preview(item)} for item in contents]


def list_holidays(store_id: UUID) -> list[Payload]:
    store = get_store(store_id)
    today = get_today(store)
    holidays = list_upcoming_holidays(store.country, today)
    return [{"key": holiday, "day": get_next_date(holiday, today)} for holiday in holidays]


def list_saved_posters(store_id: UUID, offset: int) -> Sequence[Poster]:
    query = select(Poster).filter_by(store_id=store_id, is_saved=True)
    page = query.order_by(Poster.created_at.desc()).offset(offset).limit(PAGE_SIZE)
    return db.session.scalars(page).all()


def save_poster(store_id: UUID, poster_id: UUID) -> Poster:
    poster = get_record(Poster, store_id, poster_id)
    poster.is_saved = True
    db.session.commit()
    return poster


def delete_poster(store_id: UUID, poster_id: UUID) -> None:
    image_id = get_record(Poster, store_id, poster_id).image_id
    db.session.execute(delete(StoredImage).filter_by(store_id=store_id, id=image_id))
    db.session.commit()


def _delete_old_unsaved_posters(store_id: UUID) -> None:
    image_ids = (
        select(Poster.image_id)
        .filter_by(store_id=store_id, is_saved=False)
        .order_by(Poster.created_at.desc())
        .offset(MAX_UNSAVED_POSTERS)
    )
    db.session.execute(
        delete(StoredImage).where(StoredImage.store_id == store_id, StoredImage.id.in_(image_ids))
    )
