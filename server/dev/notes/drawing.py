import textwrap
from dataclasses import dataclass
from decimal import Decimal
from itertools import accumulate
from random import Random

from PIL import Image, ImageDraw, ImageFont

from awning.money import round_amount
from dev.notes.layouts import Layout
from dev.payloads import build_barcode

FONT_SIZE = 30
LINE_HEIGHT = 40
MARGIN = 70
ENGLISH_NAMES = """Sparkling Water 500ml;Ground Coffee 250g;Colgate Total 100ml;7 Up Lemon 330ml;
Extra Virgin Olive Oil 750ml;Free Range Eggs 12;Basmati Rice 5kg;Gala Apples;Kitchen Roll 2 Ply;
Dark Chocolate 70%;Wool Socks Navy M;Salted Butter;AA Batteries 4pk;Strawberry Jam 340g;
Unsweetened Oat Drink 1L;Laundry Powder Lavender;Chopped Tomatoes;Mature Cheddar 200g"""
CHINESE_NAMES = """怡宝纯净水555ml;统一老坛酸菜牛肉面;蒙牛特仑苏纯牛奶250ml;恰恰原味瓜子;
李锦记蒸鱼豉油410ml;五常大米5kg;维达抽纸3层;云南白药牙膏120g;赣南脐橙;女士羊毛袜;雪花啤酒500ml;
鲁花压榨一级花生油5L;旺旺雪饼;白猫洗洁精;南孚5号电池;徐福记沙琪玛"""


@dataclass(frozen=True)
class ExpectedLine:
    name: str
    qty: Decimal
    # In minor units, as is `amount`.
    cost: int

    @property
    def amount(self) -> int:
        return round_amount(self.qty * self.cost)


def generate_lines(layout: Layout, random: Random) -> list[ExpectedLine]:
    names = (CHINESE_NAMES if layout.is_chinese else ENGLISH_NAMES).split(";")
    quantities = (1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 18, 24, 36, 60, 2.5)
    return [
        ExpectedLine(name.strip(), Decimal(random.choice(quantities)), random.randint(40, 9000))
        for name in random.sample(names, random.randint(5, 14))
    ]


def draw_note(layout: Layout, lines: list[ExpectedLine], font_path: str = "") -> Image.Image:
    """Return a flat page. Pillow's own font, the default, has no Chinese characters."""
    page = _Page(layout, font_path)
    page.draw_line("华联商贸销售单" if layout.is_chinese else "Northside Wholesale")
    page.draw_line("单号：XS20931 2027-01-06" if layout.is_chinese else "No. 20931  06/01/2027")
    page.top += LINE_HEIGHT
    page.draw_cells([column[0] for column in page.columns], is_dark=layout.has_dark_header)
    for index, line in enumerate(lines, start=1):
        values = _build_cell_values(layout, index, line)
        page.draw_line(layout.line_above.format(**values))
        page.draw_cells([column[1].format(**values) for column in page.columns])
        page.draw_line(layout.line_below.format(**values))
    total = _format_amount(layout, sum(line.amount for line in lines))
    page.top += LINE_HEIGHT // 2
    page.draw_line(f"合计：{total}" if layout.is_chinese else f"Total: {total}")
    return page.image.crop((0, 0, page.image.width, page.top + MARGIN))


def _format_amount(layout: Layout, amount: int) -> str:
    text = f"{Decimal(amount).scaleb(-2):,}"
    return text.translate(str.maketrans(",.", ".,")) if layout.has_decimal_comma else text


def _build_cell_values(layout: Layout, index: int, line: ExpectedLine) -> dict[str, object]:
    units = "箱袋瓶件" if layout.is_chinese else ("box", "pcs", "case", "bag")
    return {
        "index": index,
        "name": line.name,
        "code": f"NW-{line.cost * 7 % 9000 + 1000}",
        "barcode": build_barcode(line.cost),
        "unit": units[line.cost % len(units)],
        "qty": str(line.qty).replace(".", "," if layout.has_decimal_comma else "."),
        "ordered": int(line.qty) + line.cost % 3,
        "pack": 6 * (1 + line.cost % 4),
        "cost": _format_amount(layout, line.cost),
        "retail": _format_amount(layout, line.cost * 3 // 2),
        "tax": _format_amount(layout, line.amount // 5),
        "gross": _format_amount(layout, line.amount + line.amount // 5),
        "amount": _format_amount(layout, line.amount),
    }


class _Page:
    def __init__(self, layout: Layout, font_path: str) -> None:
        self.layout = layout
        self.columns = [column.split("|") for column in layout.columns.split(";")]
        widths = (int(column[2]) * FONT_SIZE for column in self.columns)
        self.edges = list(accumulate(widths, initial=MARGIN))
        self.font = ImageFont.load_default(FONT_SIZE)
        if font_path:
            self.font = ImageFont.truetype(font_path, FONT_SIZE)
        self.image = Image.new("RGB", (self.edges[-1] + MARGIN, 4000), "white")
        self.canvas = ImageDraw.Draw(self.image)
        self.top = MARGIN

    def draw_line(self, text: str) -> None:
        if text:
            self.canvas.text((MARGIN, self.top), text, "black", self.font)
            self.top += LINE_HEIGHT

    def draw_cells(self, texts: list[str], is_dark: bool = False) -> None:
        padding = FONT_SIZE // 3
        cells = [self._wrap_text(text, index) for index, text in enumerate(texts)]
        line_count = max(map(len, cells))
        bottom = self.top + line_count * LINE_HEIGHT + padding
        for index, cell in enumerate(cells):
            left, right = self.edges[index : index + 2]
            if is_dark or self.layout.is_ruled:
                fill = "navy" if is_dark else None
                self.canvas.rectangle((left, self.top, right, bottom), fill, "black")
            alignment = self.columns[index][3]
            x = {"l": left + padding, "m": (left + right) / 2, "r": right - padding}[alignment]
            offset = (line_count - len(cell)) * self.layout.cell_position + 0.6
            for line_index, text in enumerate(cell):
                position = (x, self.top + (offset + line_index) * LINE_HEIGHT)
                color = "white" if is_dark else "black"
                self.canvas.text(position, text, color, self.font, f"{alignment}m")
        self.top = bottom

    def _wrap_text(self, text: str, column_index: int) -> list[str]:
        width = self.edges[column_index + 1] - self.edges[column_index] - FONT_SIZE // 2
        fitting_length = len(text) * width / max(self.font.getlength(text), 1)
        return textwrap.wrap(text, max(int(fitting_length), 1))
