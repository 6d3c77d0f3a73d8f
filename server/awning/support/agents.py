"""Agent accounts. They are separate from users, so no store credential is one of theirs."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from awning.extensions import db
from awning.support.models import Agent


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_agent(email: str) -> Agent | None:
    return db.session.scalar(select(Agent).filter_by(email=normalize_email(email)))


def find_signed_in_agent(session_key: str) -> Agent | None:
    query = select(Agent).filter_by(session_key=UUID(session_key), is_enabled=True)
    return db.session.scalar(query)


def list_enabled_agents() -> Sequence[Agent]:
    return db.session.scalars(select(Agent).filter_by(is_enabled=True).order_by(Agent.name)).all()


def create_agent(email: str, name: str, password: str) -> Agent:
    password_hash = generate_password_hash(password)
    agent = Agent(email=normalize_email(email), name=name, password_hash=password_hash)
    db.session.add(agent)
    db.session.commit()
    return agent


def authenticate_agent(email: str, password: str) -> Agent | None:
    agent = find_agent(email)
    if agent is None:
        # Takes as long as a check, so the response time does not tell which accounts exist.
        generate_password_hash(password)
        return None
    is_valid = check_password_hash(agent.password_hash, password) and agent.is_enabled
    return agent if is_valid else None


def reset_password(agent: Agent, password: str) -> None:
    agent.password_hash = generate_password_hash(password)
    agent.is_enabled = True
    end_sessions(agent)


def disable_agent(agent: Agent) -> None:
    agent.is_enabled = False
    end_sessions(agent)


def end_sessions(agent: Agent) -> None:
    agent.session_key = uuid4()
    db.session.commit()
