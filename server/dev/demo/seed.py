"""The demo stores. `dev/demoAccounts.js` lists the same phones for the app's device panel."""

from datetime import datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

import click
from sqlalchemy import select

from awning.auth.models import User
from awning.extensions import db
from awning.revisions import write_transaction
from awning.stores.models import Role
from dev.accounts import create_owner, create_staff_member, run_operation
from dev.demo.expenses import seed_expenses
from dev.demo.members import seed_members
from dev.demo.products import seed_catalog, seed_products
from dev.demo.promotions import seed_promotions
from dev.demo.sales import SaleGenerator, build_opening_count
from dev.demo.shifts import ShiftRecorder
from dev.demo.stock import seed_stock_history

OWNER_PHONE = "+12025550101"
CASHIER_PHONE = "+12025550102"
CLERK_PHONE = "+12025550103"
EMPTY_STORE_PHONE = "+12025550104"
TIME_ZONE = ZoneInfo("America/New_York")
HISTORY_DAYS = 90


def seed_demo_data() -> None:
    if db.session.scalar(select(User).filter_by(phone=OWNER_PHONE)):
        return
    click.echo("Seeding the demo stores...")
    today = datetime.combine(datetime.now(TIME_ZONE), time.min, TIME_ZONE)
    first_day = today - timedelta(days=HISTORY_DAYS)
    seed_catalog()
    create_owner(EMPTY_STORE_PHONE, "Robin Shaw", name="Corner Shop", category="convenience")
    owner = create_owner(
        OWNER_PHONE,
        "Alex Morgan",
        name="Maple Street Market",
        category="supermarket",
        openedOn=first_day.date().isoformat(),
        timeZone=TIME_ZONE.key,
        monthlyFixedCost=320_000,
        initialInvestment=2_400_000,
        receiptHeader="48 Maple Street",
        receiptFooter="Thank you for shopping local!",
        topUpRules=[{"amount": 10_000, "bonus": 500}, {"amount": 50_000, "bonus": 5_000}],
    )
    cashier = create_staff_member(owner.store_id, CASHIER_PHONE, "Sam Patel", Role.CASHIER)
    create_staff_member(owner.store_id, CLERK_PHONE, "Jo Alvarez", Role.CLERK)

    with write_transaction(owner.store_id):
        random = Random(1)
        products = seed_products(owner, first_day)
        member_ids = seed_members(owner, first_day)
        spend_off, *_ = seed_promotions(owner, products, today)
        generator = SaleGenerator(products, member_ids, spend_off, random)
        sales = generator.generate_sales(first_day, HISTORY_DAYS + 1)
        opening_count = build_opening_count(products, [sale for _, sale in sales], random)
        run_operation(owner, "stock.count", opening_count, first_day)
        ShiftRecorder(owner, random).record_sales(sales[::2])
        ShiftRecorder(cashier, random).record_sales(sales[1::2])
        seed_expenses(owner.store_id, first_day.date(), HISTORY_DAYS + 1)
        seed_stock_history(owner, products, today)
