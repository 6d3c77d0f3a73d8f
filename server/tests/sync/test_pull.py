from awning.extensions import socketio
from dev.payloads import build_operation, generate_id
from tests.times import get_past_time


def test_cursor_returns_only_later_changes(owner):
    owner.create_product(name="Earlier")
    cursor = owner.get("/sync").json["cursor"]
    owner.create_product(name="Later")

    products = owner.get("/sync", since=cursor).json["records"]["products"]

    assert [product["name"] for product in products] == ["Later"]


def test_cursor_that_is_a_newline_is_refused(owner):
    assert owner.get("/sync", since="\n").status_code == 422


def test_full_page_reports_the_remaining_count(owner, monkeypatch):
    monkeypatch.setattr("awning.sync.pull.PAGE_SIZE", 2)
    cursor = owner.get("/sync").json["cursor"]
    for _ in range(5):
        owner.create_product()

    assert owner.get("/sync", since=cursor).json["remainingCount"] == 3


def test_deletion_is_pulled_as_an_id(owner):
    category = owner.apply("category.save", {"id": generate_id(), "name": "Fruit"})
    owner.apply("category.delete", {"id": category["id"]})

    assert owner.get("/sync").json["deletedIds"] == {"categories": [category["id"]]}


def test_pull_carries_no_cost(owner):
    owner.apply("store.update", {"monthlyFixedCost": 500_000, "initialInvestment": 900_000})
    owner.sell_product(owner.create_product(cost=400, stock=5))

    text = owner.get("/sync").text.lower()

    assert [word for word in ("cost", "investment", '"fee"') if word in text] == []


def test_pull_omits_sales_older_than_the_retention(owner):
    owner.sell_product(owner.create_product(), occurred_at=get_past_time(days=16))

    assert owner.pull("sales") == []


def test_pull_omits_other_stores(owner, other_owner):
    other_owner.create_product()

    assert owner.pull("products") == []


def test_cursor_from_before_a_restore_is_refused(app, owner):
    cursor = owner.get("/sync").json["cursor"]
    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])

    assert owner.get("/sync", since=cursor).json["code"] == "epoch_changed"


def test_push_with_an_outdated_epoch_applies_nothing(app, owner):
    cursor = owner.get("/sync").json["cursor"]
    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])
    operation = build_operation("store.update", {"name": "Renamed"})

    owner.post("/sync", {"operations": [operation], "cursor": cursor})

    assert owner.pull("stores")[0]["name"] == "Store"


def test_commit_sends_a_hint_to_the_store(app, owner):
    socket = socketio.test_client(app, auth={"token": owner.session.token})

    owner.create_product()

    assert [event["name"] for event in socket.get_received()] == ["records_changed"]


def test_commit_sends_no_hint_to_another_store(app, owner, other_owner):
    socket = socketio.test_client(app, auth={"token": other_owner.session.token})

    owner.create_product()

    assert socket.get_received() == []


def test_socket_without_a_valid_token_is_refused(app):
    assert not socketio.test_client(app, auth={"token": "unknown"}).is_connected()
