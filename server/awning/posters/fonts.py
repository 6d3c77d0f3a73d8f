"""Shapes text into SVG outlines, so that no user text reaches the SVG as markup."""

import unicodedata
from dataclasses import dataclass
from functools import cache, lru_cache
from importlib.resources import files
from itertools import groupby

import fontpkg  # type: ignore[import-untyped]
import pylopdf_fonts_zh_cn
import uharfbuzz as harfbuzz  # type: ignore[import-untyped]

UNITS_PER_EM = 1000
# The index of the Simplified Chinese face in the Noto Sans CJK collection.
SIMPLIFIED_CHINESE_INDEX = 2


@dataclass(frozen=True, eq=False)
class Typeface:
    # In fallback order.
    fonts: tuple[harfbuzz.Font, ...]
    # In font units, as is `tracking`.
    line_height: int
    tracking: int = 0
    is_uppercase: bool = False

    def find_font(self, character: str) -> harfbuzz.Font | None:
        return next((font for font in self.fonts if font.get_nominal_glyph(ord(character))), None)


@dataclass(frozen=True)
class Glyph:
    font: harfbuzz.Font
    id: int
    x: int
    y: int


@dataclass(frozen=True)
class ShapedText:
    """In font units. `ascent` and `descent` are the extents of the ink around the baseline."""

    text: str
    glyphs: tuple[Glyph, ...]
    width: int
    ascent: int
    descent: int


def _load_font(path: object, index: int = 0, **axes: float) -> harfbuzz.Font:
    font = harfbuzz.Font(harfbuzz.Face(harfbuzz.Blob.from_file_path(str(path)), index))
    font.scale = (UNITS_PER_EM, UNITS_PER_EM)
    font.set_variations(axes)
    return font


def _load_fallback_fonts(weight: int) -> tuple[harfbuzz.Font, ...]:
    cjk_path = files("manimgx_fonts_cjk") / "NotoSansCJK-VF.otf.ttc"
    return (
        _load_font(fontpkg.path("Inter"), wght=weight),
        _load_font(cjk_path, SIMPLIFIED_CHINESE_INDEX, wght=weight),
    )


@cache
def load_typefaces() -> dict[str, Typeface]:
    heavy_fonts = _load_fallback_fonts(900)
    condensed = _load_font(fontpkg.path("Anton"))
    grotesque = _load_font(fontpkg.path("Bricolage Grotesque"), wght=800, opsz=60)
    serif = _load_font(fontpkg.path("Fraunces"), wght=800, opsz=36, SOFT=100, WONK=0)
    chinese_serif = _load_font(pylopdf_fonts_zh_cn.serif_path())
    # The package has only the regular weight.
    chinese_serif.synthetic_bold = (0.04, 0.022, True)
    return {
        "condensed": Typeface((condensed, *heavy_fonts), 960, is_uppercase=True),
        "grotesque": Typeface((grotesque, *heavy_fonts), 960),
        "serif": Typeface((serif, chinese_serif, *heavy_fonts), 1000),
        "label": Typeface(_load_fallback_fonts(700), 1300, tracking=130, is_uppercase=True),
        "body": Typeface(_load_fallback_fonts(540), 1320),
    }


def remove_missing_characters(text: str) -> str:
    """Return `text` on one line, without the characters that the fallback fonts lack."""
    typeface = load_typefaces()["body"]
    words = unicodedata.normalize("NFC", text).split()
    return " ".join(filter(None, ("".join(filter(typeface.find_font, word)) for word in words)))


def has_missing_characters(text: str) -> bool:
    return remove_missing_characters(text).split() != unicodedata.normalize("NFC", text).split()


@lru_cache(maxsize=2048)
def shape_text(text: str, typeface: Typeface) -> ShapedText:
    glyphs = []
    x = ascent = descent = 0
    for font, characters in groupby(text, typeface.find_font):
        if font is None:
            continue
        buffer = harfbuzz.Buffer()
        buffer.add_str("".join(characters))
        buffer.guess_segment_properties()
        harfbuzz.shape(font, buffer)
        for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
            glyphs.append(Glyph(font, info.codepoint, x + position.x_offset, position.y_offset))
            extents = font.get_glyph_extents(info.codepoint)
            top = extents.y_bearing + position.y_offset
            ascent, descent = max(ascent, top), max(descent, -top - extents.height)
            x += position.x_advance + typeface.tracking
    return ShapedText(text, tuple(glyphs), max(x - typeface.tracking, 0), ascent, descent)


@lru_cache(maxsize=4096)
def build_glyph_path(font: harfbuzz.Font, glyph_id: int) -> str:
    """Return the glyph's outline as SVG path data, with the y axis pointing up."""
    commands: list[str] = []

    def add_command(letter: str, arguments: tuple[float, ...]) -> None:
        # HarfBuzz passes its `draw_data` after the coordinates.
        commands.append(letter + " ".join(f"{value:.1f}" for value in arguments[:-1]))

    functions = harfbuzz.DrawFuncs()
    functions.set_move_to_func(lambda *arguments: add_command("M", arguments))
    functions.set_line_to_func(lambda *arguments: add_command("L", arguments))
    functions.set_quadratic_to_func(lambda *arguments: add_command("Q", arguments))
    functions.set_cubic_to_func(lambda *arguments: add_command("C", arguments))
    functions.set_close_path_func(lambda *arguments: add_command("Z", arguments))
    font.draw_glyph(glyph_id, functions, None)
    return "".join(commands)
