import pytest
from sqlalchemy import select

from sambung.models.subscriber import SubscriberEvent
from tests.fake_router import FakeRouter

SHORT_TIMEOUT_SEC = 0.3


@pytest.fixture
def fake():
    """A router on which `siti` has the profile 20M and is online."""
    with FakeRouter() as fake:
        fake.add_secret("siti", profile="20M")
        fake.add_session("siti")
        yield fake


@pytest.fixture
def router(factory, context, fake):
    return factory.create_router(name="Sukamaju", **fake.get_router_columns(context))


@pytest.fixture
def isolation_profile(factory, router):
    factory.update(router, isolation_profile="isolir", default_profile="10M")


@pytest.fixture
def subscriber(factory, router):
    return factory.create_subscriber(router_id=router.id, ppp_username="siti")


@pytest.fixture
def short_timeout(context):
    context.router_gateway.timeout_sec = SHORT_TIMEOUT_SEC


@pytest.fixture
def change_connection(admin, subscriber):
    """Return a function that posts an action, such as "isolate", for `subscriber`."""
    return lambda action, **body: admin.post(f"/subscribers/{subscriber.id}/{action}", body or None)


@pytest.fixture
def list_events(context, subscriber):
    def list_subscriber_events():
        statement = select(SubscriberEvent).filter_by(subscriber_id=subscriber.id)
        with context.database.read() as session:
            return session.scalars(statement.order_by(SubscriberEvent.id)).all()

    return list_subscriber_events
