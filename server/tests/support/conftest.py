from uuid import uuid4

import pytest

from awning.extensions import limiter
from awning.support.agents import create_agent
from tests.support.clients import PASSWORD, ConsoleClient


@pytest.fixture
def agent(app):
    limiter.reset()
    with app.app_context():
        return create_agent(f"{uuid4()}@awning.test", "Priya", PASSWORD)


@pytest.fixture
def guest_console(app):
    return ConsoleClient(app)


@pytest.fixture
def console(app, agent):
    client = ConsoleClient(app)
    client.sign_in(agent.email)
    return client
