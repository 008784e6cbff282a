import pytest

from tests.tickets.actions import create_ticket


@pytest.fixture
def subscriber(factory):
    return factory.create_subscriber()


@pytest.fixture
def other_technician(factory, sign_in):
    return sign_in(factory.create_user("technician"))


@pytest.fixture
def other_admin(factory, sign_in):
    return sign_in(factory.create_user("admin"))


@pytest.fixture
def ticket_id(admin, technician, subscriber):
    """A ticket that `admin` assigned to `technician`."""
    return create_ticket(admin, subscriber, assigneeId=technician.id)["id"]
