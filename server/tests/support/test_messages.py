from base64 import b64encode
from functools import partial

import pytest

from awning.support.models import SupportThread
from dev.payloads import generate_id
from tests.concurrency import run_concurrently
from tests.support.clients import list_texts, send_message, send_photo


def test_repeated_message_is_stored_once(owner):
    send_repeat = partial(send_message, owner, "Once", id=generate_id())

    responses = run_concurrently(*[send_repeat] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert list_texts(owner) == ["Once"]


def test_concurrent_messages_get_consecutive_sequences(owner):
    run_concurrently(*[partial(send_message, owner)] * 4)

    messages = owner.get("/support/messages").json["messages"]
    assert [message["sequence"] for message in messages] == [1, 2, 3, 4]


@pytest.mark.parametrize(
    ("query", "expected_range"),
    [({}, ("3", "52")), ({"before": 3}, ("1", "2")), ({"after": 50}, ("51", "52"))],
)
def test_page_holds_the_newest_50_messages_of_its_range(owner, query, expected_range):
    for number in range(1, 53):
        send_message(owner, str(number))

    texts = list_texts(owner, **query)

    assert (texts[0], texts[-1]) == expected_range


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"text": " \n"}, "message_empty"),
        ({"text": "x" * 4001}, "validation_failed"),
        ({"photo": b64encode(b"plain text").decode()}, "invalid_image"),
        ({"photo": "not Base64"}, "validation_failed"),
        ({"deviceDetails": {"memberPhone": "+14155550110"}}, "validation_failed"),
        ({"rating": 5}, "thread_not_resolved"),
    ],
)
def test_invalid_message_is_refused_and_opens_no_thread(owner, fields, expected_code):
    assert send_message(owner, **fields).json["code"] == expected_code
    assert owner.list_rows(SupportThread) == []


def test_thread_needs_a_session_token(client):
    assert client.get("/support/messages").status_code == 401


def test_another_store_cannot_read_the_thread(owner, other_owner):
    send_message(owner)

    assert list_texts(other_owner) == []


def test_each_staff_member_has_their_own_thread(owner, clerk):
    send_message(owner, "From the owner")
    send_message(clerk, "From the clerk")

    assert list_texts(clerk) == ["From the clerk"]


def test_id_of_a_colleagues_message_is_refused(owner, cashier):
    message_id = generate_id()
    send_message(owner, id=message_id)

    assert send_message(cashier, id=message_id).json["code"] == "id_in_use"


def test_only_its_own_store_reads_a_photo(owner, other_owner):
    path = f"/images/{send_photo(owner)['imageId']}"

    assert (owner.get(path).status_code, other_owner.get(path).status_code) == (200, 404)


def test_read_sequence_stops_at_the_last_message(owner):
    send_message(owner)

    owner.post("/support/activity", {"readSequence": 9})

    assert owner.get("/support/messages").json["thread"]["staffReadSequence"] == 1


def test_typing_opens_no_thread(owner):
    assert owner.post("/support/activity", {"isTyping": True}).status_code == 204
    assert owner.list_rows(SupportThread) == []
