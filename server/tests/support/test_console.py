import re
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from awning.database import get_current_time
from awning.support.models import SupportThread
from tests.support.clients import connect_socket, send_message, send_photo

MARKUP = "<script>alert(1)</script>"


@pytest.fixture(autouse=True)
def question(owner):
    send_message(owner, "Help")


def get_thread(register):
    return register.list_rows(SupportThread)[0]


def test_reply_reaches_the_socket_with_its_guide(console, owner):
    socket = connect_socket(owner)

    console.post_to_thread(owner, "replies", text="Try this", guide_id="scale")

    [message] = socket.get_received()[0]["args"][0]["messages"]
    assert (message["text"], message["guideId"]) == ("Try this", "scale")


def test_reply_reaches_no_colleague_or_other_store(console, owner, cashier, other_owner):
    sockets = [connect_socket(cashier), connect_socket(other_owner)]

    console.post_to_thread(owner, "replies", text="Private")

    assert [socket.get_received() for socket in sockets] == [[], []]


def test_reply_does_not_reach_a_signed_out_register(console, owner):
    socket = connect_socket(owner)
    owner.post("/auth/sign-out", {})

    console.post_to_thread(owner, "replies", text="Private")

    assert "Private" not in str(socket.get_received())


def test_internal_note_stays_in_the_console(console, owner):
    socket = connect_socket(owner)

    console.post_to_thread(owner, "notes", text="Escalate this")

    assert "Escalate this" in console.get_thread(owner).text
    assert "Escalate this" not in owner.get("/support/messages").text + owner.get("/sync").text
    assert socket.get_received() == []


@pytest.mark.parametrize(
    ("values", "expected_error"),
    [
        ({"text": " "}, "Write a reply, or add a guide or a button."),
        ({"text": "x" * 4001}, "That's too long. The limit is 4000 characters."),
        ({"text": "Hi", "screen_id": "unknown"}, "Not a valid choice."),
    ],
)
def test_invalid_reply_is_refused(console, owner, values, expected_error):
    assert console.post_to_thread(owner, "replies", **values).json == {"errors": [expected_error]}


def test_markup_from_a_store_stays_text(console, create_store):
    register = create_store(name=MARKUP)
    send_message(register, MARKUP, deviceDetails={"errorCodes": [MARKUP]})

    page = console.get_thread(register).text

    assert MARKUP not in page
    assert "&lt;script&gt;alert(1)&lt;/script&gt;" in page


def test_second_question_keeps_the_longest_wait_first(console, owner, other_owner):
    send_message(other_owner)
    send_message(owner, "Anyone there?")

    assert console.list_inbox(other_owner, owner) == [owner, other_owner]


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [(["replies"], "waiting"), (["resolve"], "resolved"), (["resolve", "reopen"], "open")],
)
def test_actions_move_the_thread_between_lists(console, owner, actions, expected_status):
    for action in actions:
        console.post_to_thread(owner, action, text="Hi")

    assert console.list_inbox(owner, status=expected_status) == [owner]


def test_question_reopens_a_resolved_thread(console, owner):
    console.post_to_thread(owner, "resolve")

    send_message(owner, "It broke again")

    assert console.list_inbox(owner, status="open") == [owner]


def test_rating_leaves_the_thread_resolved(console, owner):
    console.post_to_thread(owner, "resolve")

    send_message(owner, "Thanks", rating=4)

    assert (get_thread(owner).status, get_thread(owner).rating) == ("resolved", 4)


def test_resolving_twice_adds_one_resolution(console, owner):
    for _ in range(2):
        console.post_to_thread(owner, "resolve")

    assert get_thread(owner).last_sequence == 2


def test_search_treats_wildcards_as_text(console, owner, other_owner):
    send_message(owner, "How do I give 15% off?")
    send_message(other_owner, "Can I take 15 cents off?")

    assert console.list_inbox(owner, other_owner, search="15% OFF") == [owner]


def test_assigned_thread_is_listed_as_mine(console, agent, owner, other_owner):
    send_message(other_owner)

    console.post_to_thread(owner, "assign", assignee_id=str(agent.id))

    assert console.list_inbox(owner, other_owner, mine=True) == [owner]


def test_first_reply_time_ignores_later_replies(console, owner):
    for minutes in (3, 30):
        with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
            console.post_to_thread(owner, "replies", text="Hi")

    assert get_thread(owner).first_reply_duration // timedelta(minutes=1) == 3


def test_agent_reads_the_photo_of_a_message(console, owner):
    response = console.get_thread(owner, f"/messages/{send_photo(owner)['id']}/photo")

    assert response.mimetype == "image/jpeg"


def test_thread_shows_the_checklist(console, owner):
    checklist = {"product": "done", "printer": "pending", "scale": "skipped"}
    owner.post("/support/activity", {"checklist": checklist})

    states = re.findall(r'<dd><span class="pill \w+">(.+?)<', console.get_thread(owner).text)

    assert states == ["Done", "To do", "Skipped"]


def test_thread_shows_that_the_staff_member_is_typing(console, owner):
    owner.post("/support/activity", {"isTyping": True})

    assert "Owner is typing" in console.get_thread(owner, "/updates").text


def test_note_appears_on_the_page_where_it_was_written(console, owner):
    console.post_to_thread(owner, "notes", text="Early note")
    for _ in range(50):
        send_message(owner)

    assert "Early note" not in console.get_thread(owner).text
    assert "Early note" in console.get_thread(owner, before=2).text


def test_saved_reply_is_offered_in_a_thread(console, owner):
    console.post("/saved-replies", title="Greeting", text="Hello there")

    assert '<option value="Hello there">Greeting</option>' in console.get_thread(owner).text


def test_missing_thread_gets_an_html_page(console):
    response = console.get(f"/threads/{uuid4()}/{uuid4()}")

    assert (response.status_code, response.mimetype) == (404, "text/html")
