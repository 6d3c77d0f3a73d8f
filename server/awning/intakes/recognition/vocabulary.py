"""The English and Chinese wording of delivery notes, in lower case and without spaces."""

import re
from collections.abc import Iterable
from enum import Enum, auto


class ColumnRole(Enum):
    INDEX = auto()
    CODE = auto()
    NAME = auto()
    UNIT = auto()
    QTY = auto()
    # Takes the role of QTY on a note that also lists the ordered quantity.
    DELIVERED_QTY = auto()
    COST = auto()
    AMOUNT = auto()
    OTHER = auto()


HEADER_WORDS = {
    ColumnRole.INDEX: "no sn sno slno srno line ln pos 序号 行号 序",
    ColumnRole.CODE: """code itemcode productcode stockcode sku barcode ean upc gtin ref itemno
        partno artno plu style 条码 条形码 商品条码 编码 商品编码 编号 商品编号 货号 款号 代码""",
    ColumnRole.NAME: """description desc item items product products goods name particulars article
        details size colour color 商品名称 货品名称 产品名称 货物名称 品名 名称 商品 货品 产品 项目
        规格 型号 颜色 尺码 名稱""",
    ColumnRole.UNIT: "unit uom um 单位 單位",
    ColumnRole.QTY: """qty oty gty qly quantity qnty quant units pcs cases count weight totalqty
        数量 數量 件数 重量 净重""",
    ColumnRole.DELIVERED_QTY: """delivered shipped supplied received sent despatched dispatched
        qtydelivered qtyshipped qtysupplied qtyreceived qtysent deliveredqty shippedqty shipqty
        delqty quantitydelivered quantityshipped 实发 实收 实发数量 实收数量 发货数量 送货数量""",
    ColumnRole.COST: """price unitprice uprice sprice netprice priceeach priceunit priceperunit
        caseprice cost unitcost costprice casecost rate each trade wholesale
        单价 單價 进价 进货价 批发价 供货价 价格 含税单价""",
    ColumnRole.AMOUNT: """amount amt total tolal linetotal totalprice totalcost subtotal value net
        netamount netvalue nettotal totalamount ext extension extended extprice extendedprice sum
        金额 金額 小计 总价 合计""",
    ColumnRole.OTHER: """ordered qtyordered orderedqty orderqty quantityordered backorder
        backordered disc discount tax taxes taxcode taxrate taxamount vat vatrate vatamount gst rrp
        msrp retail retailprice pack packsize casesize remarks remark notes batch lot expiry hsn
        unitscase unitspercase percase
        订货数量 订购数量 折扣 税率 税额 零售价 售价 建议售价 备注 批号 生产日期 保质期 产地""",
}

UNIT_WORDS = {
    "piece": "pc pcs piece pieces ea each unit units nos 个 只 件 支 条 根 块 台 张 本",
    "bottle": "btl btls bot bottle bottles 瓶",
    "can": "can cans tin tins 罐 听",
    "pack": "pk pkt pkts pkg pack packs packet packets 包 提",
    "bag": "bag bags sack sacks 袋",
    "box": "bx box boxes 盒",
    "case": "cs case cases crate crates 箱",
    "carton": "ctn ctns carton cartons",
    "jar": "jar jars",
    "pot": "pot pots tub tubs 桶",
    "pair": "pr pair pairs 双",
    "set": "set sets 套",
    "roll": "roll rolls 卷",
    "bunch": "bunch bunches 把 捆",
    "kg": "kg kgs 公斤 千克",
    "g": "g 克",
    "lb": "lb lbs",
    "L": "l ltr litre liter 升",
    "dozen": "dz doz dozen 打",
    "tray": "tray trays",
    "斤": "斤",
}

ROLES_BY_HEADER_WORD = {word: role for role, text in HEADER_WORDS.items() for word in text.split()}
UNITS_BY_WORD = {word: unit for unit, text in UNIT_WORDS.items() for word in text.split()}


def compile_words(words: Iterable[str]) -> re.Pattern[str]:
    return re.compile("|".join(sorted(words, key=len, reverse=True)))


HEADER_PATTERN = compile_words(ROLES_BY_HEADER_WORD)
NOTE_TITLE_PATTERN = re.compile("deliver|invoice|packing|d[ei]spatch|order|[货库售]单")
TOTAL_PATTERN = re.compile("to[tl]a[li]|amountdue|balancedue|[合总小共][计計]|总金?额|应[收付]")
# The words of a row that summarises the goods instead of listing one.
SUMMARY_WORDS = """total sub grand net nett gross goods amount amt balance due payable item
    items qty quantity sales discount disc tax vat gst incl inclusive excl exclusive rounding adj
    adjustment cash change paid payment shipping freight carriage delivery charge fee carried
    brought forward page invoice order final type fuel surcharge card
    合计 合計 总计 小计 共计 总 本页 金额 数量 大写 小写 人民币 应收 应付 实收 实付 优惠 折扣
    运费 税额 找零 零 壹 贰 叁 肆 伍 陆 柒 捌 玖 拾 佰 仟 万 元 角 分 整"""
SUMMARY_PATTERN = compile_words(SUMMARY_WORDS.split())


def extract_letters(text: str) -> str:
    return "".join(filter(str.isalpha, text.lower()))


def measure_coverage(pattern: re.Pattern[str], text: str) -> float:
    """Return the fraction of the letters in `text` that are part of a match of `pattern`."""
    letters = extract_letters(text)
    return sum(map(len, pattern.findall(letters))) / max(len(letters), 1)


def find_unit(text: str) -> str | None:
    return UNITS_BY_WORD.get(text.lower().strip(".,()"))
