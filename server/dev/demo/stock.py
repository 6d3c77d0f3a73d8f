from datetime import datetime, timedelta

from awning.auth.service import Session
from dev.accounts import run_operation
from dev.demo.products import DemoProduct
from dev.intake_payloads import build_intake, build_intake_line
from dev.payloads import generate_id

# Name, phone, note and the products delivered.
SUPPLIERS = (
    (
        "Northside Wholesale",
        "(202) 555-0141",
        "Orders by noon on Monday",
        ("Sparkling water", "Cola 330 ml", "Ground coffee", "Sea salt crisps", "Spaghetti 500 g"),
    ),
    (
        "Meadow Lane Dairy",
        "(202) 555-0152",
        "Delivers Tuesday and Friday",
        ("Greek yogurt", "Whole milk 1 L", "Free-range eggs", "Salted butter"),
    ),
    ("Hill Farm Produce", "(202) 555-0163", "", ("Cherries", "Bananas", "Vine tomatoes")),
)
WASTE = (
    ("Greek yogurt", -3, "expired"),
    ("Free-range eggs", -1, "damaged"),
    ("Bananas", -1.4, "expired"),
)
DELIVERED_QTY = 6


def seed_stock_history(owner: Session, products: list[DemoProduct], today: datetime) -> None:
    payloads = {product.payload["name"]: product.payload for product in products}
    for index, (name, phone, note, product_names) in enumerate(SUPPLIERS):
        time = today - timedelta(days=2 + 3 * index, hours=-9)
        supplier = {"id": generate_id(), "name": name, "phone": phone, "note": note}
        run_operation(owner, "supplier.save", supplier, time)
        delivered_products = (payloads[product_name] for product_name in product_names)
        lines = [
            build_intake_line(item, DELIVERED_QTY, item["cost"]) for item in delivered_products
        ]
        run_operation(owner, "intake.confirm", build_intake(lines, supplierId=supplier["id"]), time)
    for index, (name, qty, reason) in enumerate(WASTE):
        waste = {"variantId": payloads[name]["variants"][0]["id"], "qty": qty, "reason": reason}
        run_operation(owner, "stock.adjust", waste, today - timedelta(days=index, hours=4))
