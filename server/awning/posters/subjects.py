"""Loads the promotion and the products that a poster shows."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select

from awning.database import get_current_time
from awning.extensions import db
from awning.inventory.models import StockLevel
from awning.posters.fonts import remove_missing_characters
from awning.posters.scenes import SCENE_FORMATS, Scene
from awning.products.models import Product, Variant
from awning.promotions.models import COUNT_PROMOTION_TYPES, Promotion, PromotionStatus
from awning.stores.models import Store

# The number of top-ranked products that are searched for names that the fonts can draw.
MAX_CANDIDATE_PRODUCTS = 30


@dataclass(frozen=True)
class Subject:
    promotion: Promotion | None
    products: list[Product]


def select_unexpired_promotions(store_id: UUID) -> Select[Promotion]:
    return select(Promotion).where(
        Promotion.store_id == store_id,
        ~Promotion.is_deleted,
        Promotion.ends_at > get_current_time(),
    )


def load_subject(
    store: Store, scene: Scene, product: Product | None = None, promotion: Promotion | None = None
) -> Subject:
    """Fill in what the owner did not choose, and drop an offer that Checkout would not give."""
    if promotion is None and scene == Scene.CAMPAIGN:
        query = (
            select_unexpired_promotions(store.id)
            .where(Promotion.status == PromotionStatus.ACTIVE)
            .order_by(Promotion.starts_at, Promotion.ends_at, Promotion.id)
        )
        candidates = list(db.session.scalars(query))
    else:
        candidates = [promotion] if promotion else []
    promotion = next((item for item in candidates if _is_applicable(item, product)), None)
    if product:
        return Subject(promotion, [product])
    product_count = SCENE_FORMATS[scene].max_product_count
    return Subject(promotion, _list_featured_products(store.id, promotion, product_count))


def _is_applicable(promotion: Promotion, product: Product | None) -> bool:
    if promotion.is_deleted or promotion.ends_at <= get_current_time():
        return False
    if product is None:
        return True
    if product.weighed and promotion.type in COUNT_PROMOTION_TYPES:
        return False
    return not promotion.product_ids or product.id in promotion.product_ids


def _list_featured_products(
    store_id: UUID, promotion: Promotion | None, product_count: int
) -> list[Product]:
    """Prefer a drawable name, then stock, a photo, favourites and recent sellers."""
    is_available = StockLevel.first_stocked_at.is_(None) | (StockLevel.qty > 0)
    query = (
        select(Product)
        .join(Product.variants)
        .outerjoin(StockLevel, (StockLevel.store_id == store_id) & (StockLevel.id == Variant.id))
        .where(Product.store_id == store_id, ~Product.is_archived, ~Variant.is_archived)
        .group_by(Product.store_id, Product.id)
        .order_by(
            func.bool_or(is_available).desc(),
            Product.image_id.is_(None),
            Product.is_favorite.desc(),
            func.max(StockLevel.last_sold_at).desc().nulls_last(),
            Product.name,
        )
        .limit(MAX_CANDIDATE_PRODUCTS)
    )
    if promotion and promotion.product_ids:
        query = query.where(Product.id.in_(promotion.product_ids))
    if promotion and promotion.type in COUNT_PROMOTION_TYPES:
        query = query.where(~Product.weighed)

    products = list(db.session.scalars(query))
    products.sort(key=lambda product: not remove_missing_characters(product.name))
    return products[:product_count]
