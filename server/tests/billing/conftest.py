from datetime import UTC, date, datetime
from itertools import count

import pytest

from sambung.models.upload import Upload
from tests.fake_router import FakeRouter


@pytest.fixture
def invoice(factory, collector):
    """An unpaid invoice of 200,000 that is assigned to `collector`."""
    return factory.create_invoice(collector_id=collector.id)


@pytest.fixture
def other_collector(factory, sign_in):
    return sign_in(factory.create_user("collector"))


@pytest.fixture
def proof_url(factory, collector, clock):
    url = "/uploads/proof.jpg"
    factory.insert(Upload, url=url, uploaded_by=collector.id, created_at=clock.now())
    return url


@pytest.fixture
def fake():
    with FakeRouter() as fake:
        yield fake


@pytest.fixture
def router(factory, context, fake):
    return factory.create_router(**fake.get_router_columns(context))


@pytest.fixture
def create_debtor(factory, fake, router):
    """Return a function that creates a subscriber with a secret, and returns their old invoice."""
    sequence = count(1)

    def create_subscriber_and_invoice(**subscriber_columns):
        username = f"user{next(sequence)}"
        fake.add_secret(username, disabled=subscriber_columns.get("status") == "isolated")
        subscriber = factory.create_subscriber(
            **{"router_id": router.id, "ppp_username": username} | subscriber_columns
        )
        return factory.create_invoice(
            subscriber_id=subscriber.id,
            period="2026-12",
            due_date=date(2026, 12, 10),
            created_at=datetime(2026, 12, 1, tzinfo=UTC),
        )

    return create_subscriber_and_invoice


@pytest.fixture
def enabled_isolation(admin):
    admin.patch("/settings", {"automaticIsolationEnabled": True}).raise_for_status()
