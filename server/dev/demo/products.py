import csv
from dataclasses import dataclass
from datetime import datetime
from itertools import product as cartesian_product
from pathlib import Path

from awning.auth.service import Session
from awning.catalog.models import CatalogItem, CatalogPrice
from awning.extensions import db
from dev.accounts import run_operation
from dev.payloads import Json, build_barcode, build_product, generate_id

CATEGORY_STYLES = {
    "Drinks": ("water", "info"),
    "Coffee and tea": ("cafe", "warning"),
    "Fruit": ("nutrition", "success"),
    "Vegetables": ("leaf", "success"),
    "Bakery": ("pizza", "warning"),
    "Dairy": ("egg", "error"),
    "Pantry": ("basket", "brand"),
    "Snacks": ("ice-cream", "error"),
    "Household": ("home", "info"),
    "Clothing": ("shirt", "brand"),
}
CATALOG_BRANDS = ("Harbour", "Meadow Lane", "Northfield", "Juniper", "Old Mill")
FIRST_CATALOG_ITEM_NUMBER = 1001


@dataclass(frozen=True)
class DemoProduct:
    payload: Json
    # The relative weight with which a sale picks the product; 0 makes it slow-moving.
    popularity: int


def read_product_rows() -> list[dict[str, str]]:
    with Path(__file__).with_name("products.csv").open(encoding="utf-8") as file:
        return list(csv.DictReader(file))


def seed_catalog() -> None:
    """Add each packaged product under several brands. The last brand has no reference price."""
    rows = [row for row in read_product_rows() if row["unit"] != "kg"]
    entries = cartesian_product(rows, CATALOG_BRANDS)
    for item_number, (row, brand) in enumerate(entries, start=FIRST_CATALOG_ITEM_NUMBER):
        gtin = int(build_barcode(item_number))
        db.session.merge(
            CatalogItem(gtin=gtin, name=row["name"], brand=brand, spec="", source="demo")
        )
        if brand != CATALOG_BRANDS[-1]:
            db.session.merge(
                CatalogPrice(gtin=gtin, currency="USD", ref_price=int(row["price"]), source="demo")
            )


def seed_products(owner: Session, created_at: datetime) -> list[DemoProduct]:
    category_ids = {name: generate_id() for name in CATEGORY_STYLES}
    for name, (icon, color) in CATEGORY_STYLES.items():
        category = {"id": category_ids[name], "name": name, "icon": icon, "color": color}
        run_operation(owner, "category.save", category, created_at)
    products = []
    for item_number, row in enumerate(read_product_rows(), start=1):
        payload = _build_demo_product(item_number, row, category_ids[row["category"]])
        run_operation(owner, "product.save", payload, created_at)
        products.append(DemoProduct(payload, int(row["popularity"])))
    return products


def _build_demo_product(item_number: int, row: dict[str, str], category_id: str) -> Json:
    product = build_product(
        [build_barcode(item_number)],
        name=row["name"],
        categoryId=category_id,
        price=int(row["price"]),
        cost=int(row["cost"]),
        mainUnit=row["unit"],
        weighed=row["unit"] == "kg",
        scaleItemCode=str(item_number) if row["unit"] == "kg" else None,
        isFavorite=int(row["popularity"]) >= 8,
    )
    if row["box_factor"]:
        factor = int(row["box_factor"])
        product["unitConversions"] = [
            {
                "id": generate_id(),
                "secondaryUnit": "box",
                "factor": factor,
                "barcode": build_barcode(500 + item_number),
                "price": product["price"] * factor * 5 // 60 * 10,
            }
        ]
    if row["name"] == "Cotton T-shirt":
        combinations = cartesian_product(("S", "M", "L"), ("Navy", "White"))
        product["variants"] = [
            {
                "id": generate_id(),
                "attrs": {"size": size, "color": color},
                "barcodes": [build_barcode(900 + index)],
            }
            for index, (size, color) in enumerate(combinations)
        ]
    return product
