from uuid import UUID

from sqlalchemy import func, select

from awning.errors import ApiError
from awning.extensions import db
from awning.products.models import Product
from awning.promotions.models import Promotion
from awning.promotions.schemas import PROMOTIONS, PromotionParamsSchema
from awning.stores.context import OperationContext, Payload
from awning.stores.editable import RecordEditor

promotion_editor = RecordEditor(
    Promotion, PROMOTIONS, required_fields=("type", "params", "starts_at", "ends_at")
)


def save_promotion(context: OperationContext, payload: Payload) -> None:
    if "params" in payload:
        payload["params"] = PromotionParamsSchema().dump(payload["params"])
    if "product_ids" in payload:
        payload["product_ids"] = _resolve_product_ids(context.store_id, payload["product_ids"])
    promotion_editor.save_record(context, payload)


def _resolve_product_ids(store_id: UUID, product_ids: list[UUID]) -> list[UUID]:
    """Replace each merged product by its survivor, keeping the order."""
    query = select(Product.id, func.coalesce(Product.merged_into_id, Product.id)).where(
        Product.store_id == store_id, Product.id.in_(product_ids)
    )
    resolved_ids: dict[UUID, UUID] = dict(db.session.execute(query).all())
    for product_id in set(product_ids) - resolved_ids.keys():
        raise ApiError(404, "not_found", f"Product id={product_id} does not exist")
    return list(dict.fromkeys(resolved_ids[product_id] for product_id in product_ids))
