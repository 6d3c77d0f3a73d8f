from dataclasses import dataclass
from decimal import Decimal

from awning.images.models import StoredImage
from awning.money import prorate_amount
from awning.posters.line_breaking import shorten_name
from awning.posters.localization import Localizer
from awning.posters.themes import NEUTRAL_MOTIFS, find_motif
from awning.products.models import Category, Product
from awning.promotions.models import Promotion, PromotionType
from awning.records import find_record


@dataclass(frozen=True)
class ProductCard:
    """A product as a design shows it. `motif` is drawn when there is no `photo`."""

    motif: str
    name: str = ""
    price: str = ""
    # Empty unless the promotion lowers the unit price.
    regular_price: str = ""
    photo: bytes | None = None


def build_product_card(
    localizer: Localizer, product: Product, promotion: Promotion | None, index: int
) -> ProductCard:
    prices = {
        product.price if variant.price is None else variant.price
        for variant in product.active_variants
    }
    regular_price = min(prices, default=product.price)
    price = _calculate_unit_price(regular_price, promotion)

    templates = localizer.messages["prices"]
    price_text = localizer.format_money(price)
    if product.weighed:
        unit = localizer.messages["units"].get(product.main_unit, product.main_unit)
        price_text = f"{price_text}/{unit}"
    if len(prices) > 1:
        price_text = templates["lowest"].format(price=price_text)
    regular_text = templates["regular"].format(price=localizer.format_money(regular_price))

    image = product.image_id and find_record(StoredImage, product.store_id, product.image_id)
    return ProductCard(
        motif=_find_product_motif(product) or NEUTRAL_MOTIFS[index % len(NEUTRAL_MOTIFS)],
        name=shorten_name(product.name),
        price=price_text,
        regular_price=regular_text if price < regular_price else "",
        photo=image.content if image else None,
    )


def _calculate_unit_price(regular_price: int, promotion: Promotion | None) -> int:
    """Return the price of a single unit, which only a timed discount lowers."""
    if promotion is None or promotion.type != PromotionType.TIMED_DISCOUNT:
        return regular_price
    if "specialPrice" in promotion.params:
        return min(regular_price, int(promotion.params["specialPrice"]))
    discount_pct = Decimal(str(promotion.params["discountPct"]))
    return regular_price - prorate_amount(regular_price, discount_pct, 100)


def _find_product_motif(product: Product) -> str | None:
    category = product.category_id and find_record(Category, product.store_id, product.category_id)
    return find_motif(product.name) or find_motif(category.name if category else "")
