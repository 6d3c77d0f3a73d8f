"""Every route: who may call it, a valid request, and the answer to another store."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO

from dev.payloads import build_operation, generate_id
from tests.access.operation_table import ALL_STAFF, OPERATION_CASES, OWNER, SELLERS, STOCK_STAFF
from tests.conftest import generate_phone
from tests.sample_store import build_image_upload

THREAD_PATH = "/console/threads/{store_id}/{thread_id}"

# Path parameter -> its value in a `SampleStore`.
PATH_VALUES = {
    "barcode": lambda _store: "725272730706",
    "charge_id": lambda store: store.charge["id"],
    "expense_id": lambda store: store.expense["id"],
    "filename": lambda _store: "base.css",
    "image_id": lambda store: store.image["id"],
    "intake_id": lambda store: store.failed_intake["id"],
    "invitation_id": lambda store: store.invitation["id"],
    "member_id": lambda store: store.member["id"],
    "message_id": lambda store: store.support_page["messages"][0]["id"],
    "poster_id": lambda store: store.poster["id"],
    "refund_id": lambda store: store.refund["id"],
    "register_id": lambda store: store.cashier.session.register_id,
    "reply_id": lambda _store: generate_id(),
    "sale_id": lambda store: store.sale["id"],
    "selected_id": lambda store: store.support_page["thread"]["id"],
    "staff_id": lambda store: store.cashier.session.staff_id,
    "store_id": lambda store: store.owner.store_id,
    "thread_id": lambda store: store.support_page["thread"]["id"],
}


@dataclass(frozen=True)
class RouteCase:
    roles: tuple[str, ...] = ()
    # Takes a `SampleStore` and returns options of the test client.
    build_options: Callable = lambda _store: {}
    # 200 if the request is also valid in the sender's own store.
    other_store_status: int = 200
    # The status for every caller, on a route that ignores bearer tokens.
    fixed_status: int | None = None


def build_path(template, store):
    return re.sub(r"\{(\w+)\}", lambda match: str(PATH_VALUES[match[1]](store)), template)


def use_json(**body):
    return lambda _store: {"json": body}


def use_query(**query):
    return lambda _store: {"query_string": query}


def use_period(**query):
    return lambda store: {"query_string": {**store.period, **query}}


def use_operation(type_name):
    def build_options(store):
        operation = build_operation(type_name, OPERATION_CASES[type_name].build_payload(store))
        del operation["type"]
        return {"json": operation}

    return build_options


def use_product_file(_store):
    file = (BytesIO(b"Name,Price\nTea,2.50"), "list.csv")
    return {"query_string": {"kind": "products"}, "data": {"file": file}}


def use_code(store):
    return {"json": {"code": store.issue_credentials()["code"]}}


PUBLIC = RouteCase(fixed_status=200)
AGENTS_ONLY = RouteCase(fixed_status=302)

ROUTE_CASES = {
    "GET /health": PUBLIC,
    "GET /ready": PUBLIC,
    "POST /auth/request-code": RouteCase(
        build_options=use_json(phone="+12025550105"), fixed_status=200
    ),
    "POST /auth/verify": RouteCase(
        build_options=lambda store: {"json": store.issue_credentials(generate_phone())},
        fixed_status=200,
    ),
    "POST /auth/choose-store": RouteCase(
        ALL_STAFF,
        lambda store: {"json": {"storeId": str(store.owner.store_id)}},
        other_store_status=403,
    ),
    "POST /auth/sign-out": RouteCase(ALL_STAFF),
    "GET /sync": RouteCase(ALL_STAFF),
    "POST /sync": RouteCase(ALL_STAFF, use_json(operations=[])),
    "GET /catalog/{barcode}": RouteCase(ALL_STAFF),
    "POST /images": RouteCase(ALL_STAFF, lambda _: {"data": {"file": build_image_upload()}}),
    "GET /images/{image_id}": RouteCase(ALL_STAFF, other_store_status=404),
    "GET /support/messages": RouteCase(ALL_STAFF),
    "POST /support/messages": RouteCase(
        ALL_STAFF, lambda _: {"json": {"id": generate_id(), "text": "Help"}}
    ),
    "POST /support/activity": RouteCase(ALL_STAFF, use_json(readSequence=1)),
    "GET /sales": RouteCase(SELLERS),
    "POST /sales": RouteCase(SELLERS, use_operation("sale.create")),
    "GET /sales/{sale_id}": RouteCase(SELLERS, other_store_status=404),
    "GET /refunds": RouteCase(
        SELLERS, lambda store: {"query_string": {"saleId": store.sale["id"]}}
    ),
    "POST /refunds": RouteCase(SELLERS, use_operation("refund.create"), other_store_status=404),
    "POST /refunds/{refund_id}/void": RouteCase(OWNER, use_json(), other_store_status=404),
    "POST /payments/charges": RouteCase(
        SELLERS, lambda store: {"json": {"id": store.charge["id"], "amount": 1, "code": "1300"}}
    ),
    "GET /payments/charges/{charge_id}": RouteCase(SELLERS, other_store_status=404),
    "POST /payments/charges/{charge_id}/cancel": RouteCase(SELLERS),
    "GET /members/{member_id}/balance-txns": RouteCase(SELLERS, other_store_status=404),
    "GET /members/{member_id}/points-txns": RouteCase(SELLERS, other_store_status=404),
    "GET /shifts": RouteCase(SELLERS),
    "POST /products/costs": RouteCase(
        STOCK_STAFF, lambda store: {"json": {"productIds": [store.product["id"]]}}
    ),
    "POST /imports": RouteCase(STOCK_STAFF, use_product_file),
    "POST /imports/preview": RouteCase(STOCK_STAFF, use_product_file),
    "GET /stock-alerts": RouteCase(STOCK_STAFF),
    "GET /stock-moves": RouteCase(STOCK_STAFF),
    "GET /intakes": RouteCase(STOCK_STAFF),
    "POST /intakes": RouteCase(
        STOCK_STAFF, use_operation("intake.confirm"), other_store_status=404
    ),
    "POST /intakes/recognise": RouteCase(
        STOCK_STAFF, lambda _: {"data": {"files": build_image_upload()}}
    ),
    "GET /intakes/{intake_id}": RouteCase(STOCK_STAFF, other_store_status=404),
    "DELETE /intakes/{intake_id}": RouteCase(STOCK_STAFF, other_store_status=404),
    "POST /intakes/{intake_id}/retry": RouteCase(STOCK_STAFF, other_store_status=404),
    "GET /purchase-items": RouteCase(STOCK_STAFF),
    "PATCH /purchase-items": RouteCase(
        STOCK_STAFF,
        lambda store: {"json": {"items": [store.purchase_item]}},
        other_store_status=404,
    ),
    "GET /exports": RouteCase(OWNER, use_query(kind="products", fileFormat="csv")),
    "GET /store/finances": RouteCase(OWNER),
    "POST /store/export": RouteCase(OWNER, use_code, other_store_status=401),
    "POST /store/delete": RouteCase(OWNER, use_code, other_store_status=401),
    "GET /staff": RouteCase(OWNER),
    "PATCH /staff/{staff_id}": RouteCase(OWNER, use_json(role="owner"), other_store_status=404),
    "POST /invitations": RouteCase(OWNER, use_json(name="Al", phone="+12025550106", role="clerk")),
    "DELETE /invitations/{invitation_id}": RouteCase(OWNER, other_store_status=404),
    "POST /registers/{register_id}/sign-out": RouteCase(OWNER, other_store_status=404),
    "GET /reports/breakdown": RouteCase(OWNER, use_period(groupBy="product")),
    "GET /reports/profit": RouteCase(OWNER, use_period()),
    "GET /reports/membership": RouteCase(OWNER, use_period()),
    "GET /reports/export": RouteCase(OWNER, use_period(report="product")),
    "GET /reports/break-even": RouteCase(OWNER),
    "GET /reports/payback": RouteCase(OWNER),
    "POST /reports/feasibility": RouteCase(
        OWNER, use_json(cost=60, price=100, monthlyQty=30, orderQty=12)
    ),
    "GET /expenses": RouteCase(OWNER, use_period()),
    "PUT /expenses/{expense_id}": RouteCase(
        OWNER, use_json(spentOn="2027-01-01", category="rent", amount=1)
    ),
    "DELETE /expenses/{expense_id}": RouteCase(OWNER, other_store_status=404),
    "GET /promotion-plans": RouteCase(OWNER),
    "GET /holidays": RouteCase(OWNER),
    "GET /poster-scenes": RouteCase(OWNER),
    "GET /posters": RouteCase(OWNER),
    "POST /posters": RouteCase(
        OWNER,
        lambda store: {"json": {"scene": "product_intro", "productId": store.product["id"]}},
        other_store_status=404,
    ),
    "POST /posters/{poster_id}/save": RouteCase(OWNER, other_store_status=404),
    "DELETE /posters/{poster_id}": RouteCase(OWNER, other_store_status=404),
    "GET /console/sign-in": PUBLIC,
    "GET /console/inter.ttf": PUBLIC,
    "GET /console/static/{filename}": PUBLIC,
    # Refused for its missing CSRF token.
    "POST /console/sign-in": RouteCase(fixed_status=400),
    "POST /console/sign-out": AGENTS_ONLY,
    "GET /console/": AGENTS_ONLY,
    "GET /console/thread-list": AGENTS_ONLY,
    "GET /console/thread-list/{selected_id}": AGENTS_ONLY,
    "GET /console/saved-replies": AGENTS_ONLY,
    "POST /console/saved-replies": AGENTS_ONLY,
    "POST /console/saved-replies/{reply_id}/delete": AGENTS_ONLY,
    f"GET {THREAD_PATH}": AGENTS_ONLY,
    f"GET {THREAD_PATH}/updates": AGENTS_ONLY,
    f"GET {THREAD_PATH}/messages/{{message_id}}/photo": AGENTS_ONLY,
    f"POST {THREAD_PATH}/assign": AGENTS_ONLY,
    f"POST {THREAD_PATH}/notes": AGENTS_ONLY,
    f"POST {THREAD_PATH}/read": AGENTS_ONLY,
    f"POST {THREAD_PATH}/reopen": AGENTS_ONLY,
    f"POST {THREAD_PATH}/replies": AGENTS_ONLY,
    f"POST {THREAD_PATH}/resolve": AGENTS_ONLY,
    f"POST {THREAD_PATH}/typing": AGENTS_ONLY,
}
