import pytest
import time_machine

from tests.reports.queries import get_instant


@pytest.fixture(autouse=True)
def _set_clock():
    """Today is 10 June 2026, a third of the way through a 30-day month."""
    with time_machine.travel(get_instant("06-10T18:00")):
        yield


@pytest.fixture
def tea(owner):
    return owner.create_product(name="Tea", price=1000, cost=600)
