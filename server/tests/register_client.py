from sqlalchemy import select

from awning.extensions import db
from dev.payloads import build_operation, build_product, build_sale, build_sale_line, generate_id


class RegisterClient:
    """A signed-in register that talks to the app over HTTP."""

    def __init__(self, app, session):
        self.app = app
        self.session = session
        self.store_id = session.store_id

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.session.token}"}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def get(self, path, **query):
        return self.request("GET", path, query_string=query)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json=json, **options)

    def push_operations(self, *operations):
        return self.post("/sync", {"operations": operations}).json["results"]

    def push(self, type_name, payload, occurred_at=None):
        """Push one operation and return its result."""
        return self.push_operations(build_operation(type_name, payload, occurred_at))[0]

    def apply(self, type_name, payload, occurred_at=None):
        """Push one operation that must succeed and return its payload."""
        result = self.push(type_name, payload, occurred_at)
        assert result["outcome"] == "applied", result
        return payload

    def post_operation(self, path, payload):
        operation = build_operation("", payload)
        del operation["type"]
        return self.post(path, operation)

    def pull(self, collection):
        return self.get("/sync").json["records"].get(collection, [])

    def pull_record(self, collection, record_id):
        return next(record for record in self.pull(collection) if record["id"] == record_id)

    def list_rows(self, model):
        with self.app.app_context():
            return db.session.scalars(select(model).filter_by(store_id=self.store_id)).all()

    def list_flag_codes(self):
        return [flag["code"] for flag in self.pull("flags")]

    def create_product(self, stock=None, **fields):
        product = self.apply("product.save", build_product(**fields))
        if stock is not None:
            self.count_stock(product, stock)
        return product

    def count_stock(self, product, qty, occurred_at=None):
        line = {"variantId": product["variants"][0]["id"], "qty": qty}
        self.apply("stock.count", {"lines": [line]}, occurred_at)

    def get_stock(self, product):
        return self.pull_record("stockLevels", product["variants"][0]["id"])["qty"]

    def sell_product(self, product, qty=1, occurred_at=None, **fields):
        sale = build_sale([build_sale_line(product, qty)], **fields)
        return self.apply("sale.create", sale, occurred_at)

    def create_member(self, **fields):
        member = {"id": generate_id(), "name": "Mei Lin", "phone": "+14155550110", **fields}
        return self.apply("member.save", member)

    def get_member(self, member):
        return self.pull_record("members", member["id"])

    def top_up_member(self, member, amount, bonus=0, method="cash"):
        top_up = {"memberId": member["id"], "amount": amount, "bonus": bonus, "method": method}
        return self.apply("topUp.create", {"id": generate_id(), **top_up})

    def get_cash_totals(self):
        register_id = str(self.session.register_id)
        shifts = [shift for shift in self.pull("shifts") if shift["registerId"] == register_id]
        return shifts[-1]["cashTotals"]
