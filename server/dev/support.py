"""The demo agents and conversations. `e2e/support/console.js` signs in with the same values."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import select

from awning.auth.models import User
from awning.database import get_current_time
from awning.extensions import db
from awning.stores.models import StaffMember
from awning.support.agents import create_agent, find_agent
from awning.support.models import Agent, InternalNote, MessageKind, SupportThread, ThreadStatus
from awning.support.saved_replies import create_saved_reply
from awning.support.threads import append_message
from dev.demo.seed import CASHIER_PHONE, CLERK_PHONE, OWNER_PHONE

AGENT_EMAIL = "agent@awning.example"
AGENT_PASSWORD = "awning-demo-agent"

SAVED_REPLIES = {
    "Ask for device details": "Could you tap “Attach device details” and send them to me?",
    "Ask for a photo": "Could you send a photo of what you see? Use the picture button below.",
    "Anything else?": "Glad that's sorted. Is there anything else I can help with?",
}
CHECKLIST = {"product": "done", "printer": "done", "scale": "pending"}
DEVICE_DETAILS = {
    "app_version": "0.1.0 (android)",
    "system": "Pixel 8 Android 16",
    "language": "en",
    "register_number": 1,
    "is_online": True,
    "minutes_since_sync": 0,
    "unsynced_count": 0,
    "rejected_count": 0,
    "receipt_printer": {"status": "ready", "settings": "bluetooth, 32"},
    "label_printer": {"status": "ready", "settings": "bluetooth, tspl, 40x30"},
    "scale": {"status": "notSetUp", "settings": ""},
    "error_codes": [],
}


def seed_support() -> None:
    if find_agent(AGENT_EMAIL):
        return
    agent = create_agent(AGENT_EMAIL, "Priya", AGENT_PASSWORD)
    create_agent("second.agent@awning.example", "Daniel", AGENT_PASSWORD)
    for title, text in SAVED_REPLIES.items():
        create_saved_reply(title, text)

    _ask_question(CASHIER_PHONE, 12, "A customer wants to swap a T-shirt for a larger size. How?")
    _ask_question(CLERK_PHONE, 4, "Can I import our supplier's Excel price list?")
    thread = _ask_question(OWNER_PHONE, 35, "My labels come out blank.", DEVICE_DETAILS)
    _answer_label_question(thread, agent, thread.opened_at + timedelta(minutes=2))
    db.session.commit()


def _ask_question(
    phone: str, age_minutes: int, text: str, device_details: dict[str, Any] | None = None
) -> SupportThread:
    query = select(StaffMember).join(User, User.id == StaffMember.user_id).filter_by(phone=phone)
    staff_member = db.session.scalars(query).one()
    asked_at = get_current_time() - timedelta(minutes=age_minutes)
    thread = SupportThread(
        store_id=staff_member.store_id,
        id=staff_member.id,
        opened_at=asked_at,
        status_changed_at=asked_at,
        checklist=CHECKLIST,
        device_details=device_details,
        device_details_at=asked_at if device_details else None,
    )
    db.session.add(thread)
    db.session.flush()
    append_message(
        thread, MessageKind.QUESTION, text=text, device_details=device_details, created_at=asked_at
    )
    return thread


def _answer_label_question(thread: SupportThread, agent: Agent, replied_at: datetime) -> None:
    reply = append_message(
        thread,
        MessageKind.REPLY,
        agent_name=agent.name,
        text="Your label printer may be in receipt mode. This guide takes a minute.",
        guide_id="blankLabels",
        created_at=replied_at,
    )
    db.session.add(
        InternalNote(
            store_id=thread.store_id,
            thread_id=thread.id,
            agent_name=agent.name,
            text="If the guide doesn't help, ask whether the roll is thermal paper.",
            created_at=replied_at + timedelta(minutes=1),
        )
    )
    thread.status = ThreadStatus.WAITING
    thread.assignee_id = agent.id
    thread.status_changed_at = thread.agent_read_at = replied_at
    thread.agent_read_sequence = reply.sequence
    thread.first_reply_duration = replied_at - thread.opened_at
