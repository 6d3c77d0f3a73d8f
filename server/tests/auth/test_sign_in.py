import re
from datetime import timedelta
from email import message_from_bytes
from uuid import uuid4

import pytest
import time_machine

from awning.auth.models import SignInCode
from awning.database import get_current_time
from awning.extensions import db
from awning.mail import SmtpMailer
from tests.smtp_server import SmtpServer


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def request_code(app, client, phone):
    def request_new_code():
        client.post("/auth/request-code", json={"phone": phone})
        return app.extensions["mailer"].pop_code(phone)

    return request_new_code


@pytest.fixture
def verify_code(client, phone):
    def post_code(code, **fields):
        return client.post("/auth/verify", json={"phone": phone, "code": code, **fields})

    return post_code


@pytest.fixture
def smtp_server(app, monkeypatch):
    with SmtpServer() as server:
        monkeypatch.setitem(app.extensions, "mailer", SmtpMailer(server.url, "codes@awning.test"))
        yield server


def test_mail_goes_to_the_gateway_address_of_the_phone(client, phone, smtp_server):
    client.post("/auth/request-code", json={"phone": phone})

    assert smtp_server.envelopes[0].rcpt_tos == [f"{phone[1:]}@sms.test"]


def test_code_received_by_an_smtp_server_signs_in(client, phone, smtp_server, verify_code):
    client.post("/auth/request-code", json={"phone": phone})

    assert verify_code(smtp_server.find_code(phone)).status_code == 200


def test_chinese_mail_is_7_bit_text(client, phone, smtp_server):
    client.post("/auth/request-code", json={"phone": phone, "language": "zh"})

    assert smtp_server.envelopes[0].content.isascii()


def test_mail_has_a_date_and_a_message_id(client, phone, smtp_server):
    client.post("/auth/request-code", json={"phone": phone})

    assert {"Date", "Message-ID"} <= set(message_from_bytes(smtp_server.envelopes[0].content))


def test_smtp_failure_without_a_broker_is_reported(client, phone, smtp_server):
    smtp_server.is_failing = True

    assert client.post("/auth/request-code", json={"phone": phone}).status_code == 503


def test_new_phone_becomes_the_owner_of_a_store(request_code, verify_code):
    assert verify_code(request_code()).json["role"] == "owner"


def test_known_phone_returns_to_its_store(request_code, verify_code):
    store_id = verify_code(request_code()).json["storeId"]

    assert verify_code(request_code()).json["storeId"] == store_id


def test_second_device_gets_the_next_register_number(request_code, verify_code):
    verify_code(request_code(), registerId=uuid4())

    assert verify_code(request_code(), registerId=uuid4()).json["registerNumber"] == 2


def test_same_device_keeps_its_register_number(request_code, verify_code):
    register_id = uuid4()
    verify_code(request_code(), registerId=register_id)

    assert verify_code(request_code(), registerId=register_id).json["registerNumber"] == 1


def test_only_the_hash_of_a_code_is_stored(app, phone, request_code):
    request_code()

    with app.app_context():
        assert re.fullmatch("[0-9a-f]{64}", db.session.get(SignInCode, phone).code_hash)


def test_wrong_code_gets_401(request_code, verify_code):
    request_code()

    assert verify_code("wrong").status_code == 401


def test_code_expires_after_five_minutes(clock, request_code, verify_code):
    code = request_code()
    clock.shift(timedelta(minutes=5))

    assert verify_code(code).status_code == 401


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).status_code == 401


def test_five_failures_lock_the_phone(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code("wrong")

    assert verify_code(code).json["code"] == "phone_locked"


def test_new_code_does_not_reset_the_failure_count(request_code, verify_code):
    for _ in range(5):
        request_code()
        verify_code("wrong")

    assert verify_code("wrong").json["code"] == "phone_locked"


def test_lock_ends_after_ten_minutes(clock, request_code, verify_code):
    request_code()
    for _ in range(5):
        verify_code("wrong")
    clock.shift(timedelta(minutes=10))

    assert verify_code(request_code()).status_code == 200


@pytest.mark.parametrize("value", ["", "abc", "2025550101", "+1202", "+15550101"])
def test_malformed_phone_is_refused(client, value):
    response = client.post("/auth/request-code", json={"phone": value})

    assert response.json["code"] == "invalid_phone"


def test_sixth_code_request_is_rate_limited(client, phone):
    responses = [client.post("/auth/request-code", json={"phone": phone}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_sign_out_revokes_the_token(owner):
    owner.post("/auth/sign-out")

    assert owner.get("/sync").status_code == 401


def test_token_expires_after_90_unused_days(owner, clock):
    clock.shift(timedelta(days=91))

    assert owner.get("/sync").status_code == 401


def test_use_extends_a_token(owner, clock):
    clock.shift(timedelta(days=60))
    owner.get("/sync")
    clock.shift(timedelta(days=60))

    assert owner.get("/sync").status_code == 200
