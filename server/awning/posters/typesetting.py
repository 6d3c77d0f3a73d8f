"""The text functions of the design templates. Lengths are in view box units."""

from dataclasses import dataclass

from markupsafe import Markup

from awning.posters.fonts import build_glyph_path, load_typefaces
from awning.posters.line_breaking import TextBlock, fit_text

ALIGNMENT_FACTORS = {"start": 0, "center": 0.5, "end": 1}

# x, y, width, height.
Box = tuple[float, float, float, float]


@dataclass(frozen=True)
class Paragraph:
    text: str
    typeface_name: str
    max_font_size: float
    color: str
    max_height: float

    def fit_block(self, width: float, height: float) -> TextBlock:
        typeface = load_typefaces()[self.typeface_name]
        return fit_text(self.text, typeface, self.max_font_size, width, height)


def draw_column(
    box: Box,
    paragraphs: list[Paragraph],
    gap: float = 24,
    align: str = "center",
    justify: str = "center",
) -> Markup:
    """Stack the non-empty `paragraphs` in `box`, shrinking them together if they overflow it."""
    x, y, width, height = box
    paragraphs = [paragraph for paragraph in paragraphs if paragraph.text]
    blocks = [paragraph.fit_block(width, paragraph.max_height) for paragraph in paragraphs]
    text_height = height - gap * (len(blocks) - 1)
    overflow_ratio = sum(block.height for block in blocks) / text_height
    if overflow_ratio > 1:
        blocks = [
            paragraph.fit_block(width, block.height / overflow_ratio)
            for paragraph, block in zip(paragraphs, blocks, strict=True)
        ]
    y += (text_height - sum(block.height for block in blocks)) * ALIGNMENT_FACTORS[justify]
    elements = []
    for paragraph, block in zip(paragraphs, blocks, strict=True):
        lines = _draw_lines(block, x, y, width, align)
        elements.append(f'<g fill="{paragraph.color}">{lines}</g>')
        y += block.height + gap
    return Markup("".join(elements))


def draw_text(
    box: Box, text: str, typeface_name: str, max_font_size: float, color: str, align: str = "center"
) -> Markup:
    paragraph = Paragraph(text, typeface_name, max_font_size, color, max_height=box[3])
    return draw_column(box, [paragraph], align=align)


def _draw_lines(block: TextBlock, x: float, y: float, width: float, align: str) -> str:
    elements = []
    for line, baseline in zip(block.lines, block.baselines, strict=True):
        left = x + (width - line.width * block.scale) * ALIGNMENT_FACTORS[align]
        transform = f"translate({left:.1f} {y + baseline:.1f}) scale({block.scale} {-block.scale})"
        paths = "".join(
            f'<path transform="translate({glyph.x} {glyph.y})" d="{path}"/>'
            for glyph in line.glyphs
            if (path := build_glyph_path(glyph.font, glyph.id))
        )
        elements.append(f'<g transform="{transform}">{paths}</g>')
    return "".join(elements)
