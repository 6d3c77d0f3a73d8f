from dataclasses import dataclass
from enum import StrEnum, auto


class Scene(StrEnum):
    CAMPAIGN = auto()
    HOLIDAY = auto()
    PRODUCT_INTRO = auto()
    DAILY_CARD = auto()
    SALE_SHOWCASE = auto()
    SOCIAL_PAGE = auto()
    SOCIAL_COVER = auto()


@dataclass(frozen=True)
class SceneFormat:
    pixel_width: int
    # The width and height of the templates' coordinate system.
    view_box: tuple[int, int]
    # Templates in `templates/<scene>/`.
    designs: tuple[str, ...]
    max_product_count: int


# 1654 x 2339 pixels is A4 at 200 dpi.
A4_WIDTH = 1654
A4_VIEW_BOX = (1000, 1414)

SCENE_FORMATS = {
    Scene.CAMPAIGN: SceneFormat(A4_WIDTH, A4_VIEW_BOX, ("sunburst", "storefront", "swing_tag"), 3),
    Scene.HOLIDAY: SceneFormat(A4_WIDTH, A4_VIEW_BOX, ("ornaments", "wreath", "arch"), 0),
    Scene.PRODUCT_INTRO: SceneFormat(1080, (1000, 1250), ("pedestal", "split", "snapshot"), 1),
    Scene.DAILY_CARD: SceneFormat(1080, (1000, 1000), ("sunrise", "calendar", "tiles"), 1),
    Scene.SALE_SHOWCASE: SceneFormat(A4_WIDTH, A4_VIEW_BOX, ("grid", "price_list", "shelves"), 6),
    Scene.SOCIAL_PAGE: SceneFormat(1080, (900, 1600), ("bag", "ticker", "receipt"), 3),
    Scene.SOCIAL_COVER: SceneFormat(1640, (1640, 624), ("street", "label", "mosaic"), 0),
}
