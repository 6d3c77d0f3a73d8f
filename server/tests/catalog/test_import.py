import gzip
import json
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest
from sqlalchemy import delete

from awning.catalog.loading import parse_public_gtin
from awning.catalog.models import CatalogItem, CatalogPrice
from awning.catalog.service import warn_if_catalog_is_empty
from awning.extensions import db

BARCODE = "6901234567892"
PLAIN_CSV = f"gtin14,name,brand,size,currency,price\n0{BARCODE},Green tea,Hill,500 ml,USD,1.25\n"


@pytest.fixture(autouse=True)
def empty_catalog(app):
    with app.app_context():
        db.session.execute(delete(CatalogItem))
        db.session.execute(delete(CatalogPrice))
        db.session.commit()


@pytest.fixture
def import_location(app):
    return lambda location: app.test_cli_runner().invoke(args=["catalog", "import", str(location)])


@pytest.fixture
def import_text(import_location, tmp_path):
    def run_import(text, name="catalog.csv", encoding="utf-8"):
        (tmp_path / name).write_text(text, encoding)
        return import_location(tmp_path / name)

    return run_import


def look_up_fields(client, *names):
    item = client.get(f"/catalog/{BARCODE}").json["item"]
    return item and tuple(item[name] for name in names)


def build_price_lines(*items):
    defaults = {"product_code": BARCODE, "product_name": "GRN TEA", "currency": "USD"}
    return "\n".join(json.dumps(defaults | item) for item in items)


def test_plain_csv_gives_name_and_price(owner, import_text):
    import_text(PLAIN_CSV)

    assert look_up_fields(owner, "name", "spec", "refPrice") == ("Green tea", "500 ml", 125)


def test_repeated_import_changes_nothing(import_text):
    import_text(PLAIN_CSV)

    assert "changed_item_count=0 changed_price_count=0" in import_text(PLAIN_CSV).output


def test_open_food_facts_quote_is_an_ordinary_character(owner, import_text):
    import_text(f'code\turl\tproduct_name\tquantity\tbrands\n{BARCODE}\t\t"Big tea\t1 l\tHill\n')

    assert look_up_fields(owner, "name", "source") == ('"Big tea', "open_food_facts")


def test_usda_name_comes_from_the_food_file(owner, import_text, tmp_path):
    (tmp_path / "food.csv").write_text("fdc_id,description\n6,Other\n7,Green tea\n")

    import_text(f"fdc_id,brand_owner,brand_name,gtin_upc\n7,Hill,,{BARCODE}\n", "branded_food.csv")

    assert look_up_fields(owner, "name", "brand", "source") == ("Green tea", "Hill", "usda")


def test_open_prices_give_the_median_undiscounted_price(owner, import_text):
    discounted = {"price": 0.5, "price_is_discounted": True, "price_without_discount": 2.1}

    import_text(build_price_lines({"price": 1.9}, discounted, {"price": 30}))

    assert look_up_fields(owner, "refPrice") == (210,)


def test_open_prices_name_does_not_replace_another(owner, import_text):
    import_text(PLAIN_CSV)

    import_text(build_price_lines({"price": 2}))

    assert look_up_fields(owner, "name") == ("Green tea",)


def test_price_follows_the_decimals_of_the_store(create_store, import_text):
    import_text(f"barcode,name,currency,price\n{BARCODE},Tea,SEK,25\n")

    assert look_up_fields(create_store(currency="SEK", currencyDecimals=0), "refPrice") == (25,)


def test_gzip_file_streams_from_a_url(owner, import_location, tmp_path):
    (tmp_path / "catalog.csv.gz").write_bytes(gzip.compress(PLAIN_CSV.encode()))
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)

    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.handle_request, daemon=True).start()
        import_location(f"http://127.0.0.1:{server.server_port}/catalog.csv.gz")

    assert look_up_fields(owner, "name") == ("Green tea",)


def test_damaged_file_loads_no_row(owner, import_text):
    import_text(PLAIN_CSV + "\n" * 100 + '96385074,"Unclosed')

    assert look_up_fields(owner, "name") is None


def test_other_encoding_is_named(import_text):
    assert "is not UTF-8" in import_text(PLAIN_CSV, encoding="utf-16").output


@pytest.mark.parametrize(
    "code", ["2100123007509", "0212345002650", "0400010000017", "20012342", "6901234567890", "tea"]
)
def test_in_store_or_invalid_code_is_not_public(code):
    assert parse_public_gtin(code) is None


def test_empty_catalog_logs_a_warning(app, caplog):
    with app.app_context():
        warn_if_catalog_is_empty()

    assert "flask catalog import" in caplog.text
