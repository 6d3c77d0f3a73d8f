from dataclasses import dataclass


@dataclass(frozen=True)
class Layout:
    """`columns` lists `header|cell template|width in ems|l, m or r`, separated by semicolons."""

    columns: str
    is_chinese: bool = False
    is_ruled: bool = False
    has_dark_header: bool = False
    # Where a row's cells sit beside a wrapped name: 0 is the top, 1 the bottom.
    cell_position: float = 0
    # Full-width lines above and below each row's cells.
    line_above: str = ""
    line_below: str = ""
    has_decimal_comma: bool = False


# The reader is developed against these.
TUNING_LAYOUTS = {
    "ruled": Layout(
        "No.|{index}|3|l;Description|{name}|19|l;Unit|{unit}|4|l;Qty|{qty}|4|r;"
        "Price|{cost}|6|r;Amount|{amount}|7|r",
        is_ruled=True,
    ),
    "qty-first": Layout("Qty|{qty}|3|r;Item|{name}|10|l;Each|{cost}|5|r;Total|{amount}|6|r"),
    "slip": Layout("|{qty} x {cost}|12|l;|{amount}|8|r", line_above="{name}"),
    "ordered-delivered": Layout(
        "SKU|{code}|6|l;Product|{name}|11|l;Ordered|{ordered}|6|m;Delivered|{qty}|7|m;"
        "Unit price|${cost}|7|r;Line total|${amount}|8|r",
        has_dark_header=True,
        cell_position=0.5,
    ),
    "no-amount": Layout("Item|{name}|20|l;Quantity|{qty} {unit}|7|l;Unit cost|{cost}|7|r"),
    "zh-barcode": Layout(
        "序号|{index}|3|m;条码|{barcode}|10|l;商品名称|{name}|9|l;单位|{unit}|3|m;"
        "数量|{qty}|4|m;单价|{cost}|5|r;金额|{amount}|6|r;备注||4|l",
        is_chinese=True,
        is_ruled=True,
        cell_position=0.5,
    ),
    "zh-slip": Layout(
        "品名||5|l;单价|{cost}|5|r;数量|{qty}|4|r;小计|{amount}|6|r",
        is_chinese=True,
        line_above="{index}.{name}",
    ),
    "cash-and-carry": Layout(
        "Code|{code}|6|l;Description|{name}|15|l;Pack|{pack}|4|r;Qty|{qty}|4|r;"
        "Price|{cost}|5|r;Value|{amount}|6|r;RRP|{retail}|5|r"
    ),
    "decimal-comma": Layout(
        "Pos|{index}|3|l;Article|{name}|11|l;Quantity|{qty} {unit}|7|r;"
        "Unit Price|{cost}|5|r;Total EUR|{amount}|8|r",
        has_decimal_comma=True,
        cell_position=1,
    ),
    "tax-invoice": Layout(
        "#|{index}|3|m;Particulars|{name}|12|l;Rate|{cost}|5|r;Qty|{qty}|4|m;"
        "Net|{amount}|7|r;VAT|{tax}|6|r;Gross|{gross}|7|r",
        is_ruled=True,
        has_dark_header=True,
    ),
    "name-below": Layout(
        "ITEM|{barcode}|10|l;QTY|{qty}|3|r;U/P|{cost}|5|r;AMT|{amount}|6|r", line_below="{name}"
    ),
    "at-sign": Layout("|{qty} {unit} @ ${cost}|14|l;|${amount}|8|r", line_above="{code} {name}"),
    "zh-retail-price": Layout(
        "货号|{code}|6|l;品名规格|{name}|13|l;数量|{qty}{unit}|5|r;进价|{cost}|5|r;"
        "零售价|{retail}|5|r;金额(元)|{amount}|7|r",
        is_chinese=True,
    ),
    "zh-formula": Layout(
        "|{cost}*{qty}|10|l;|￥{amount}|8|r", is_chinese=True, line_above="{name}"
    ),
}

# These only measure the reader. A layout that leads to a change in it moves to the table above.
HELD_OUT_LAYOUTS = {
    "clothing": Layout(
        "Style|{code}|6|l;Item name|{name}|12|l;Size|{pack}|3|m;Pcs|{qty}|3|m;"
        "Wholesale|${cost}|7|r;Sub-total|${amount}|7|r",
        is_ruled=True,
        cell_position=0.5,
    ),
    "produce": Layout("Wt|{qty}kg|5|l;Produce|{name}|16|l;Per kg|{cost}|5|l;To pay|{amount}|6|l"),
    "no-header": Layout(
        "|{index})|3|l;|{name}|11|l;|{qty}|3|r;|{unit}|4|l;|{cost}|5|r;|{amount}|7|r"
    ),
    "code-last": Layout(
        "Goods|{name}|13|l;UOM|{unit}|4|m;Cost price|{cost}|7|m;Supplied|{qty}|6|m;"
        "EAN|{barcode}|10|l",
        has_dark_header=True,
    ),
    "three-line-slip": Layout(
        "QTY|{qty}|4|r;PRICE|{cost}|7|r;TOTAL|{amount} A|9|r",
        line_above="{name}",
        line_below="{barcode}",
        has_decimal_comma=True,
    ),
    "zh-dispatch": Layout(
        "行|{index}|2|m;货物名称|{name}|8|l;订货数|{ordered}|4|m;实发数|{qty}|4|m;"
        "单位|{unit}|3|m;批发价|{cost}|5|r;价税合计|{amount}|6|r",
        is_chinese=True,
        is_ruled=True,
    ),
    "zh-barcode-slip": Layout(
        "商品/条码|{barcode}|9|l;数量|{qty}|3|r;售价|{cost}|4|r;金额|{amount}|6|r",
        is_chinese=True,
        line_above="{name}",
    ),
}
