"""Decides every word and picture of a poster. The designs only arrange them."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import cycle, islice

from awning.posters.fonts import has_missing_characters, remove_missing_characters
from awning.posters.holidays import get_next_date, list_upcoming_holidays
from awning.posters.line_breaking import shorten_name
from awning.posters.localization import Localizer, Offer, prevent_line_breaks
from awning.posters.palettes import PALETTES, Palette
from awning.posters.product_cards import ProductCard, build_product_card
from awning.posters.scenes import SCENE_FORMATS, Scene
from awning.posters.subjects import Subject
from awning.posters.themes import HOLIDAY_THEMES, get_niche_theme
from awning.reports.periods import get_today

MIN_PICTURE_COUNT = 3
MAX_NAMED_PRODUCTS = 3
MAX_SCOPE_LENGTH = 70
NO_OFFER = Offer("", "", "")


@dataclass(frozen=True)
class PosterOptions:
    scene: Scene
    # Counts "Try another": each value gives another design, palette and copy.
    variation: int = 0
    holiday: str | None = None
    headline: str = ""


@dataclass(frozen=True)
class PosterContent:
    scene: Scene
    design: str
    palette: Palette
    motifs: list[str]
    store_name: str
    # The short line above the headline.
    kicker: str
    headline: str
    message: str
    offer: Offer
    # The offer's condition and the products that it covers.
    terms: str
    products: list[ProductCard]
    # Today's `day`, `weekday` and `month`.
    today: dict[str, str]
    # The store's own texts that lose characters because the fonts lack them.
    incomplete_texts: tuple[str, ...]

    @property
    def pictures(self) -> list[ProductCard]:
        """The products, filled up with their own motifs, since others would suggest more goods."""
        motifs = [product.motif for product in self.products] or self.motifs
        picture_count = max(MIN_PICTURE_COUNT, SCENE_FORMATS[self.scene].max_product_count)
        fillers = islice(cycle(motifs), picture_count - len(self.products))
        return self.products + [ProductCard(motif) for motif in fillers]


def build_content(localizer: Localizer, options: PosterOptions, subject: Subject) -> PosterContent:
    store, messages, scene = localizer.store, localizer.messages, options.scene
    today = get_today(store)
    designs = SCENE_FORMATS[scene].designs
    # Advances once more after each round of designs, so that a design returns in other colours.
    style_index = options.variation + options.variation // len(designs)

    if scene == Scene.HOLIDAY:
        holiday = options.holiday or list_upcoming_holidays(store.country, today)[0]
        theme = HOLIDAY_THEMES[holiday]
        copy = messages["holidays"][holiday]
        kickers = [localizer.format_day(get_next_date(holiday, today), "long")]
    else:
        theme = get_niche_theme(store.category)
        copy = {**messages["niches"][theme.key], **messages["scenes"][scene]}
        kickers = copy.get("kickers", [localizer.format_day(today, "long")])
        style_index += list(Scene).index(scene)

    promotion = subject.promotion
    offer = localizer.describe_offer(promotion) if promotion else NO_OFFER
    subject_name = _get_subject_name(scene, subject)
    headline = remove_missing_characters(options.headline) or _prepare_name(subject_name)
    product_names = [product.name for product in subject.products]
    user_texts = [store.name, options.headline or subject_name, *product_names]
    return PosterContent(
        scene=scene,
        design=_pick_item(designs, options.variation),
        palette=PALETTES[_pick_item(theme.palettes, style_index)],
        motifs=theme.motifs,
        store_name=_prepare_name(store.name) or messages["unnamed_store"],
        kicker=_pick_item(kickers, style_index),
        headline=headline or _pick_item(copy["headlines"], style_index),
        message=_pick_item(copy["messages"], style_index),
        offer=offer,
        terms=" · ".join(filter(None, [offer.condition, _describe_scope(localizer, subject)])),
        products=[
            build_product_card(localizer, product, promotion, index)
            for index, product in enumerate(subject.products)
        ],
        today={name: localizer.format_day(today, name) for name in ("day", "weekday", "month")},
        incomplete_texts=tuple(filter(has_missing_characters, dict.fromkeys(user_texts))),
    )


def build_copy(localizer: Localizer, content: PosterContent, message: str) -> str:
    """Return the text to post with the picture."""
    offer = content.offer
    lines = [
        content.headline,
        message,
        " · ".join(filter(None, [offer.figure, content.terms, offer.dates])),
        *map(_describe_product, content.products),
        localizer.messages["sign_off"].format(store=localizer.store.name),
    ]
    return "\n".join(filter(None, lines)).replace("\N{NO-BREAK SPACE}", " ")


def _describe_product(product: ProductCard) -> str:
    note = f" ({product.regular_price})" if product.regular_price else ""
    return f"• {product.name} {product.price}{note}"


def _pick_item(items: Sequence[str], index: int) -> str:
    return items[index % len(items)]


def _prepare_name(name: str) -> str:
    return shorten_name(remove_missing_characters(name))


def _get_subject_name(scene: Scene, subject: Subject) -> str:
    if scene == Scene.PRODUCT_INTRO and subject.products:
        return subject.products[0].name
    if scene in (Scene.HOLIDAY, Scene.DAILY_CARD) or subject.promotion is None:
        return ""
    return subject.promotion.name


def _describe_scope(localizer: Localizer, subject: Subject) -> str:
    scopes: dict[str, str] = localizer.messages["scopes"]
    if subject.promotion is None:
        return ""
    product_count = len(subject.promotion.product_ids)
    if product_count == 0:
        return scopes["storewide"]
    names = [remove_missing_characters(product.name) for product in subject.products]
    name_list = scopes["separator"].join(map(prevent_line_breaks, names))
    is_complete = all(names) and len(names) == product_count <= MAX_NAMED_PRODUCTS
    return name_list if is_complete and len(name_list) <= MAX_SCOPE_LENGTH else scopes["selected"]
