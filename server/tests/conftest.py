import pytest
from fastapi.testclient import TestClient

from sambung.app import create_app
from sambung.auth.sessions import create_session
from sambung.context import create_context
from sambung.models.user import Role, User
from tests.api_client import ApiClient
from tests.databases import create_database, create_template_database
from tests.factory import Factory
from tests.fake_clock import FakeClock


@pytest.fixture(scope="session")
def template_config(tmp_path_factory):
    with create_template_database(tmp_path_factory.mktemp("template")) as config:
        yield config


@pytest.fixture
def config(tmp_path, template_config):
    with create_database(tmp_path / "data", template_config) as config:
        yield config


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def context(config, clock):
    context = create_context(config, clock)
    yield context
    context.database.engine.dispose()


@pytest.fixture(scope="session")
def shared_app(template_config):
    """Building the routes is slow, so tests share one app and replace its context."""
    return create_app(create_context(template_config, FakeClock()), run_jobs=False)


@pytest.fixture
def client(shared_app, context):
    """A client without a session."""
    shared_app.state.context = context
    with TestClient(shared_app) as client:
        yield client


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def sign_in(client, context):
    """Return a function that opens a session for a user and returns its `ApiClient`."""

    def create_api_client(user):
        with context.database.write() as session:
            stored_user = session.get_one(User, user.id)
            token = create_session(session, user=stored_user, now=context.clock.now())
        return ApiClient(client, user, token)

    return create_api_client


@pytest.fixture
def admin(factory, sign_in):
    return sign_in(factory.create_user(Role.ADMIN))


@pytest.fixture
def technician(factory, sign_in):
    return sign_in(factory.create_user(Role.TECHNICIAN))


@pytest.fixture
def collector(factory, sign_in):
    return sign_in(factory.create_user(Role.COLLECTOR))
