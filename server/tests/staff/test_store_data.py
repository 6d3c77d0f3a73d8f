import json
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from awning.extensions import db
from dev.payloads import build_refund


@pytest.fixture
def confirmation(app, client, owner):
    phone = owner.get("/staff").json["staffMembers"][0]["phone"]
    client.post("/auth/request-code", json={"phone": phone})
    return {"code": app.extensions["mailer"].pop_code(phone)}


def export_store(owner, confirmation):
    with owner.post("/store/export", confirmation) as response:
        return ZipFile(BytesIO(response.data))


def test_export_holds_only_the_rows_of_its_store(owner, other_owner, confirmation):
    owner.create_product(name="绿茶")
    other_owner.create_product(name="Foreign")

    lines = export_store(owner, confirmation).read("products.jsonl").splitlines()

    assert [json.loads(line)["name"] for line in lines] == ["绿茶"]


def test_export_holds_no_credentials_or_support_notes(owner, confirmation):
    names = export_store(owner, confirmation).namelist()

    assert [name for name in names if "token" in name or "message" in name] == []


@pytest.mark.parametrize("path", ["/store/export", "/store/delete"])
def test_used_code_is_refused(owner, confirmation, path):
    export_store(owner, confirmation)

    assert owner.post(path, confirmation).json["code"] == "invalid_code"


def test_deletion_leaves_no_row_of_the_store(app, owner, confirmation):
    sale = owner.sell_product(owner.create_product(stock=1), memberId=owner.create_member()["id"])
    owner.apply("refund.create", build_refund(sale, 1, 1000))

    owner.post("/store/delete", confirmation)

    with app.app_context():
        tables = [table for table in db.metadata.sorted_tables if "store_id" in table.c]
        queries = [select(table).where(table.c.store_id == owner.store_id) for table in tables]
        assert [row for query in queries for row in db.session.execute(query)] == []


def test_deletion_keeps_other_stores(owner, other_owner, confirmation):
    owner.post("/store/delete", confirmation)

    assert other_owner.get("/sync").status_code == 200
