from datetime import UTC, datetime
from io import BytesIO

import pytest
from PIL import Image

from awning.images.models import StoredImage
from awning.posters import service
from awning.posters.scenes import Scene
from dev.payloads import generate_id

MAGENTA = (255, 0, 255)
WEIGHED_FIELDS = {"name": "Apples", "weighed": True, "mainUnit": "kg"}
BUY_TWO_GET_ONE = {"type": "buy_x_get_y", "params": {"buyQty": 2, "freeQty": 1}}


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 12, tzinfo=UTC))


def generate_poster(owner, scene="product_intro", **fields):
    response = owner.post("/posters", {"scene": scene, **fields})
    assert response.status_code == 201, response.json
    return response.json


def download_image(owner, poster):
    return Image.open(BytesIO(owner.get(poster["imageUrl"]).data))


def create_promotion(owner, **fields):
    promotion = {
        "id": generate_id(),
        "type": "timed_discount",
        "params": {"discountPct": 25},
        "productIds": [owner.create_product(name="Tea")["id"]],
        "startsAt": "2027-01-01T00:00:00Z",
        "endsAt": "2027-01-16T00:00:00Z",
        "status": "active",
    }
    return owner.apply("promotion.save", {**promotion, **fields})


@pytest.mark.parametrize(
    ("scene", "expected"),
    [
        ("campaign", (1654, 2339)),
        ("holiday", (1654, 2339)),
        ("sale_showcase", (1654, 2339)),
        ("product_intro", (1080, 1350)),
        ("daily_card", (1080, 1080)),
        ("social_page", (1080, 1920)),
        ("social_cover", (1640, 624)),
    ],
)
def test_empty_store_gets_each_scene_at_its_size(owner, scene, expected):
    assert download_image(owner, generate_poster(owner, scene)).size == expected


@pytest.mark.parametrize("scene", list(Scene))
def test_each_design_renders_long_names_with_markup(create_store, scene):
    name = ('</svg><a href="x">&{{ 1 }} 很长的名字 🎉 ' * 6)[:200]
    owner = create_store(name=name)
    product_ids = [owner.create_product(name=name)["id"] for _ in range(2)]
    promotion = create_promotion(owner, name=name, productIds=product_ids)

    posters = [
        generate_poster(owner, scene, variation=index, promotionId=promotion["id"])
        for index in range(3)
    ]

    assert len({owner.get(poster["imageUrl"]).data for poster in posters}) == 3


def test_product_photo_is_drawn(owner):
    photo = BytesIO()
    Image.new("RGB", (300, 200), MAGENTA).save(photo, "PNG")
    image = owner.post("/images", data={"file": (BytesIO(photo.getvalue()), "photo.png")}).json
    owner.create_product(imageId=image["id"])

    pixel = download_image(owner, generate_poster(owner)).getpixel((540, 580))

    assert pixel == pytest.approx(MAGENTA, abs=4)


@pytest.mark.parametrize(
    ("type_name", "params", "language", "expected"),
    [
        ("timed_discount", {"discountPct": 15}, "zh", "限时 8.5折"),
        ("timed_discount", {"specialPrice": 750}, "en", "Now $7.50"),
        ("nth_item", {"unitInterval": 3, "discountPct": 100}, "en", "Free · Every 3rd item"),
        ("buy_x_get_y", {"buyQty": 2, "freeQty": 1}, "en", "Buy 2 get 1 free"),
        ("multi_buy", {"bundleQty": 3, "bundlePrice": 2500}, "en", "3 for $25"),
        ("multi_buy", {"minQty": 2, "discountPct": 10}, "zh", "满2件 9折"),
        (
            "spend_off",
            {"thresholdAmount": 4000, "discountAmount": 400, "isRepeatable": True},
            "en",
            "Save $4 · On every $40 you spend",
        ),
    ],
)
def test_offer_is_worded_by_type(owner, type_name, params, language, expected):
    promotion = create_promotion(owner, type=type_name, params=params)

    poster = generate_poster(owner, promotionId=promotion["id"], language=language)

    assert poster["copy"].splitlines()[2].split(" · Tea")[0] == expected


def test_campaign_defaults_to_the_running_promotion(owner):
    create_promotion(owner)

    lines = generate_poster(owner, "campaign")["copy"].splitlines()

    assert lines[2:4] == ["25% off · Tea · Jan 1 – Jan 15", "• Tea $7.50 (was $10)"]


@pytest.mark.parametrize(
    ("ends_at", "language", "expected"),
    [
        ("2027-01-08T13:00:00Z", "en", "Jan 8, 6:00 PM – 9:00 PM"),
        ("2027-01-08T16:00:00Z", "zh", "1月8日 18:00 – 23:59"),
        ("2027-01-10T04:00:00Z", "en", "Jan 8, 6:00 PM – Jan 10, 12:00 PM"),
    ],
)
def test_offer_for_part_of_a_day_states_its_hours(create_store, ends_at, language, expected):
    owner = create_store(timeZone="Asia/Shanghai")
    create_promotion(owner, startsAt="2027-01-08T10:00:00Z", endsAt=ends_at)

    copy = generate_poster(owner, "campaign", language=language)["copy"]

    assert copy.splitlines()[2].split(" · ")[-1] == expected


def test_daily_offer_states_its_days_and_its_hours(owner):
    create_promotion(
        owner, startsAt="2027-01-01T18:00:00Z", endsAt="2027-01-15T21:00:00Z", isDaily=True
    )

    copy = generate_poster(owner, "campaign")["copy"]

    assert copy.splitlines()[2].endswith("Jan 1 – Jan 15, daily 6:00 PM – 9:00 PM")


def test_weighed_product_is_priced_in_its_own_unit(owner):
    product = owner.create_product(**WEIGHED_FIELDS | {"mainUnit": "lb"}, price=299)

    assert "$2.99/lb" in generate_poster(owner, productId=product["id"])["copy"]


def test_count_promotion_shows_no_weighed_product(owner):
    products = [owner.create_product(name="Tea"), owner.create_product(**WEIGHED_FIELDS)]
    create_promotion(owner, **BUY_TWO_GET_ONE, productIds=[product["id"] for product in products])

    lines = generate_poster(owner, "campaign")["copy"].splitlines()

    assert lines[2:-1] == ["Buy 2 get 1 free · Selected items · Jan 1 – Jan 15", "• Tea $10"]


def test_count_promotion_is_left_off_a_chosen_weighed_product(owner):
    product = owner.create_product(**WEIGHED_FIELDS)
    promotion = create_promotion(owner, **BUY_TWO_GET_ONE, productIds=[product["id"]])

    poster = generate_poster(owner, promotionId=promotion["id"], productId=product["id"])

    assert poster["promoId"] is None


def test_ended_promotion_is_left_off(owner):
    promotion = create_promotion(owner, endsAt="2027-01-05T00:00:00Z")

    poster = generate_poster(owner, promotionId=promotion["id"])

    assert (poster["promoId"], poster["copy"].splitlines()[2]) == (None, "• Tea $10")


def test_promotion_is_left_off_a_product_that_it_does_not_cover(owner):
    promotion, product = create_promotion(owner), owner.create_product()

    poster = generate_poster(owner, promotionId=promotion["id"], productId=product["id"])

    assert poster["promoId"] is None


@pytest.mark.parametrize(
    ("headline", "expected"),
    [
        ("Café 新品", ("Café 新品", False)),
        ("Party 🎉 time", ("Party time", True)),
        ("🎉", ("Your kind of shop", True)),
    ],
)
def test_characters_without_a_glyph_are_dropped_and_reported(owner, headline, expected):
    poster = generate_poster(owner, headline=headline)

    assert (poster["headline"], poster["hasMissingCharacters"]) == expected


def test_each_text_that_loses_characters_is_named(create_store):
    owner = create_store(name="Orchard 🍎")
    owner.create_product(name="Apples")
    owner.create_product(name="ทุเรียน")

    assert generate_poster(owner, "sale_showcase")["incompleteTexts"] == ["Orchard 🍎", "ทุเรียน"]


def test_automatic_choice_prefers_a_product_with_a_drawable_name(owner):
    owner.create_product(name="تفاح", isFavorite=True)
    owner.create_product(name="Pears")

    assert generate_poster(owner)["headline"] == "Pears"


def test_long_name_without_any_glyph_gets_a_default_headline(owner):
    owner.create_product(name="ก" * 200)

    assert generate_poster(owner)["headline"] == "Your kind of shop"


@pytest.mark.parametrize(
    ("niche", "expected"), [("bakery", "Follow your nose"), ("pets", "Tails will wag")]
)
def test_copy_follows_the_niche(create_store, niche, expected):
    assert generate_poster(create_store(category=niche), "social_cover")["headline"] == expected


@pytest.mark.parametrize(
    "fields", [{"scene": "banner"}, {"headline": "x" * 81}, {"holiday": "x"}, {"variation": -1}]
)
def test_invalid_request_is_refused(owner, fields):
    assert owner.post("/posters", {"scene": "holiday", **fields}).status_code == 422


def test_holidays_are_listed_soonest_first(owner):
    assert owner.get("/holidays").json[:2] == [
        {"key": "lunar_new_year", "day": "2027-02-06"},
        {"key": "valentines_day", "day": "2027-02-14"},
    ]


def test_gallery_has_a_thumbnail_for_each_scene(owner):
    previews = owner.get("/poster-scenes").json

    assert [preview["previewUri"][:15] for preview in previews] == ["data:image/jpeg"] * 7


def test_only_saved_posters_are_listed(owner):
    poster = generate_poster(owner)
    generate_poster(owner)

    owner.post(f"/posters/{poster['id']}/save")

    assert [item["id"] for item in owner.get("/posters").json] == [poster["id"]]


def test_old_unsaved_posters_are_deleted(owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_UNSAVED_POSTERS", 1)
    posters = [owner.post(f"/posters/{generate_poster(owner)['id']}/save").json]

    posters += [generate_poster(owner), generate_poster(owner)]

    assert [owner.get(poster["imageUrl"]).status_code for poster in posters] == [200, 404, 200]


def test_deleting_a_poster_deletes_its_image(owner):
    owner.request("DELETE", f"/posters/{generate_poster(owner)['id']}")

    assert owner.list_rows(StoredImage) == []


def test_product_of_another_store_is_not_found(owner, other_owner):
    request = {"scene": "product_intro", "productId": other_owner.create_product()["id"]}

    assert owner.post("/posters", request).status_code == 404


def test_cashier_cannot_generate_a_poster(cashier):
    assert cashier.post("/posters", {"scene": "campaign"}).status_code == 403
