from dev.payloads import generate_id


def build_promotion(**fields):
    return {
        "id": generate_id(),
        "type": "timed_discount",
        "params": {"discountPct": 12.5},
        "startsAt": "2027-01-01T00:00:00Z",
        "endsAt": "2027-02-01T00:00:00Z",
        **fields,
    }


def test_params_reach_registers_unchanged(owner):
    owner.apply("promotion.save", build_promotion())

    assert owner.pull("promotions")[0]["params"] == {"discountPct": 12.5}


def test_params_of_another_type_are_rejected(owner):
    result = owner.push("promotion.save", build_promotion(type="buy_x_get_y"))

    assert result["error"]["code"] == "validation_failed"


def test_merged_product_is_replaced_by_its_survivor(owner):
    survivor = owner.create_product(barcodes=["A1"])
    duplicate = owner.create_product(barcodes=["A1"])

    owner.apply("promotion.save", build_promotion(productIds=[duplicate["id"]]))

    assert owner.pull("promotions")[0]["productIds"] == [survivor["id"]]
