from uuid import uuid4

import pytest

from awning.support.agents import find_agent
from awning.support.console import PUBLIC_ENDPOINTS
from tests.support.clients import PASSWORD, get_thread_path, list_texts, send_message


def run_command(app, *arguments, password=PASSWORD):
    return app.test_cli_runner().invoke(args=["support", *arguments], input=f"{password}\n" * 2)


def test_created_agent_can_sign_in(app, guest_console):
    run_command(app, "create-agent", "New@awning.test", "--name", "Noor")

    assert guest_console.sign_in("new@awning.test").location == "/console/"


def test_password_is_stored_as_a_scrypt_hash(agent):
    assert agent.password_hash.startswith("scrypt:")


def test_short_password_creates_no_agent(app):
    result = run_command(app, "create-agent", "short@awning.test", "--name", "S", password="short")

    assert "min_length=12" in result.output
    with app.app_context():
        assert find_agent("short@awning.test") is None


def test_duplicate_email_is_refused(app, agent):
    assert "already belongs" in run_command(app, "create-agent", agent.email, "--name", "P").output


def test_wrong_password_is_refused(guest_console, agent):
    assert guest_console.sign_in(agent.email, "wrong").status_code == 401


def test_five_failures_block_even_the_right_password(guest_console, agent):
    for _ in range(5):
        guest_console.sign_in(agent.email.upper(), "wrong")

    response = guest_console.sign_in(agent.email)

    assert (response.status_code, "Too many tries" in response.text) == (429, True)


def test_session_cookie_is_secure(guest_console, agent):
    cookie = guest_console.sign_in(agent.email).headers["Set-Cookie"]

    assert cookie.endswith("; Secure; HttpOnly; Path=/console; SameSite=Lax")


@pytest.mark.parametrize("command", ["disable-agent", "reset-password"])
def test_command_ends_the_agents_session(app, console, agent, command):
    run_command(app, command, agent.email)

    assert console.get("/").location == "/console/sign-in"


def test_disabled_agent_cannot_sign_in(app, guest_console, agent):
    run_command(app, "disable-agent", agent.email)

    assert guest_console.sign_in(agent.email).status_code == 401


def test_sign_out_ends_the_session_in_every_browser(console, guest_console, agent):
    guest_console.sign_in(agent.email)

    console.post("/sign-out")

    assert guest_console.get("/").location == "/console/sign-in"


def test_sign_in_needs_the_csrf_token(client, agent):
    credentials = {"email": agent.email, "password": PASSWORD}

    assert client.post("/console/sign-in", data=credentials).status_code == 400


def test_reply_needs_the_csrf_token(console, owner):
    send_message(owner, "Help")

    response = console.http.post(f"/console{get_thread_path(owner)}/replies", data={"text": "Hi"})

    assert (response.status_code, list_texts(owner)) == (400, ["Help"])


def test_store_token_opens_no_console_route(app, owner):
    locations = set()
    for rule in app.url_map.iter_rules():
        if rule.endpoint.startswith("console.") and rule.endpoint not in PUBLIC_ENDPOINTS:
            _, path = rule.build({name: uuid4() for name in rule.arguments})
            locations.add(owner.request("POST" if "POST" in rule.methods else "GET", path).location)

    assert locations == {"/console/sign-in"}
