from datetime import timedelta

import pytest
import time_machine

from dev.payloads import build_operation


@pytest.fixture
def sign_in(app, client, phone):
    def verify_phone(**fields):
        client.post("/auth/request-code", json={"phone": phone})
        code = app.extensions["mailer"].pop_code(phone)
        return client.post("/auth/verify", json={"phone": phone, "code": code, **fields}).json

    return verify_phone


@pytest.fixture
def own_session(client, sign_in):
    """A session of `phone` in a store of its own that has been set up."""
    session = sign_in()
    operations = [build_operation("store.update", {"name": "Own store"})]
    client.post("/sync", json={"operations": operations}, headers=build_headers(session))
    return session


def build_headers(session):
    return {"Authorization": f"Bearer {session['token']}"}


def invite_phone(owner, phone):
    return owner.post("/invitations", {"name": "Sam", "phone": phone, "role": "cashier"}).json


def update_staff(owner, register, **values):
    return owner.request("PATCH", f"/staff/{register.session.staff_id}", json=values)


def choose_store(client, session, store_id):
    body = {"storeId": store_id}
    return client.post("/auth/choose-store", json=body, headers=build_headers(session))


def test_invited_phone_joins_the_store_instead_of_creating_one(owner, phone, sign_in):
    invite_phone(owner, phone)

    session = sign_in()

    assert (session["storeId"], session["role"]) == (str(owner.store_id), "cashier")


def test_sign_in_with_a_cancelled_invitation_is_refused(owner, phone, sign_in):
    owner.request("DELETE", f"/invitations/{invite_phone(owner, phone)['id']}")

    assert sign_in(storeId=owner.store_id)["code"] == "not_staff"


def test_phone_with_a_store_is_offered_the_invitation(owner, phone, sign_in, own_session):
    invite_phone(owner, phone)

    choices = [(choice["name"], choice["isInvitation"]) for choice in sign_in()["storeChoices"]]

    assert choices == [("Own store", False), ("Store", True)]


def test_choosing_an_invitation_joins_its_store(client, owner, phone, own_session):
    invite_phone(owner, phone)

    assert choose_store(client, own_session, owner.store_id).json["role"] == "cashier"


def test_store_without_an_invitation_cannot_be_chosen(client, owner, own_session):
    assert choose_store(client, own_session, owner.store_id).status_code == 403


def test_token_left_on_a_register_cannot_open_another_store(client, owner, phone, own_session):
    invite_phone(owner, phone)

    with time_machine.travel(timedelta(minutes=6)):
        assert choose_store(client, own_session, owner.store_id).status_code == 401


def test_active_staff_member_cannot_be_invited(owner):
    phone = owner.get("/staff").json["staffMembers"][0]["phone"]

    assert invite_phone(owner, phone)["code"] == "already_staff"


def test_role_change_applies_to_the_next_request(owner, cashier):
    update_staff(owner, cashier, role="clerk")

    assert cashier.get("/sales").status_code == 403


def test_reactivation_does_not_revive_old_tokens(owner, cashier):
    update_staff(owner, cashier, active=False)
    update_staff(owner, cashier, active=True)

    assert cashier.get("/sync").status_code == 401


@pytest.mark.parametrize("values", [{"active": False}, {"role": "cashier"}])
def test_last_owner_cannot_be_removed(owner, values):
    assert update_staff(owner, owner, **values).json["code"] == "last_owner"


def test_remote_sign_out_revokes_only_that_register(owner, cashier):
    owner.post(f"/registers/{cashier.session.register_id}/sign-out")

    assert [register.get("/sync").status_code for register in (owner, cashier)] == [200, 401]


def test_register_list_shows_which_have_synced(owner, cashier):
    cashier.get("/sync")

    registers = owner.get("/staff").json["registers"]

    assert [bool(register["lastSyncedAt"]) for register in registers] == [False, True]
