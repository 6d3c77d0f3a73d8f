import pytest

from awning.catalog.models import CatalogItem, CatalogPrice
from awning.extensions import db


@pytest.fixture(autouse=True)
def add_catalog_item(app):
    with app.app_context():
        gtin = 42100005264
        db.session.merge(CatalogItem(gtin=gtin, name="Tea", brand="", spec="", source="test"))
        db.session.merge(CatalogPrice(gtin=gtin, currency="USD", ref_price=350, source="test"))
        db.session.commit()


@pytest.mark.parametrize("barcode", ["04252614", "042100005264", "0042100005264"])
def test_every_gtin_form_finds_the_reference_price(owner, barcode):
    assert owner.get(f"/catalog/{barcode}").json["item"]["refPrice"] == 350


def test_price_in_another_currency_is_omitted(create_store):
    owner = create_store(currency="EUR")

    assert owner.get("/catalog/04252614").json["item"]["refPrice"] is None


@pytest.mark.parametrize("barcode", ["9529999999993", "SKU-1"])
def test_unknown_barcode_has_no_item(owner, barcode):
    assert owner.get(f"/catalog/{barcode}").json == {"item": None}
