"""Sends generated requests to every operation of the OpenAPI file, in each role.

The seed is fixed. `FUZZ_SEED` selects other requests, and `FUZZ_EXAMPLE_COUNT` more of them.
"""

import json
import os
import socket
from contextlib import suppress
from pathlib import Path
from random import Random
from unittest import SkipTest

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode
from sqlalchemy import select, update

from dev.server.logins import LOGINS
from sambung.auth.sessions import create_session
from sambung.context import create_context
from sambung.models.router import Router
from sambung.models.subscriber import Subscriber
from sambung.models.user import Role, User
from tests.api_client import get_error
from tests.databases import create_database, create_template_database
from tests.fake_clock import FakeClock
from tests.fake_router import FakeRouter
from tests.faults.accepted_requests import BUILDERS_BY_OPERATION_LABEL, AcceptedRequestBuilder
from tests.faults.generated_requests import (
    load_real_values,
    redirect_to_fake_router,
    replace_values,
)
from tests.faults.network_guard import NetworkGuard
from tests.sample_data import seed_sample_data

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
ROUTER_TIMEOUT_SEC = 0.3
OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
SCHEMA = schemathesis.openapi.from_dict(json.loads(OPENAPI_PATH.read_text()))
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# No input may give these. A router's timeout, by contrast, is an ordinary answer.
FAULT_ERRORS = [(500, "internal_error"), (503, "database_unavailable")]


@pytest.fixture(scope="module")
def sample_config(tmp_path_factory):
    with create_template_database(tmp_path_factory.mktemp("sample")) as config:
        context = create_context(config, FakeClock())
        seed_sample_data(context)
        context.database.engine.dispose()
        yield config


@pytest.fixture
def config(tmp_path, sample_config):
    """Each operation gets its own copy of the sample data."""
    with create_database(tmp_path / "data", sample_config) as config:
        yield config


@pytest.fixture
def fake(context):
    """One fake stands for every router, and has a secret for every subscriber."""
    context.router_gateway.timeout_sec = ROUTER_TIMEOUT_SEC
    with FakeRouter() as fake:
        with context.database.write() as session:
            session.execute(update(Router).values(fake.get_router_columns(context)))
            for ppp_username in set(session.scalars(select(Subscriber.ppp_username))) - {None}:
                fake.add_secret(ppp_username)
        yield fake


def open_sessions(context):
    """Return a token for each role. An earlier request may have demoted or signed out its user."""
    tokens = []
    with context.database.write() as session:
        for role in Role:
            user = session.scalars(select(User).filter_by(username=LOGINS[role])).one()
            user.role, user.active = role, True
            tokens.append(create_session(session, user=user, now=context.clock.now()))
    return tokens


def generate_cases(operation, mode, count):
    """Only generate: shrinking would replay writes on a database that they have changed."""
    cases = []

    @seed(SEED)
    @settings(
        max_examples=count,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def prepare_request(case):
    """Return the encoded request, or None if HTTP cannot carry `case`."""
    try:
        return requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()
    except (UnicodeEncodeError, requests.RequestException):
        return None


@pytest.fixture
def send_request(client, fake, monkeypatch):
    """Return a function that sends a prepared request, and fails the test on a fault."""
    guard = NetworkGuard(monkeypatch, [fake.port])

    def send_checked_request(request, token, headers=None):
        headers = {**request.headers, "Authorization": f"Bearer {token}", **(headers or {})}
        response = client.request(
            request.method, request.url, content=request.body, headers=headers
        )
        assert guard.refused_targets == []
        assert response.is_success or get_error(response) not in FAULT_ERRORS, request.body
        return response

    return send_checked_request


@pytest.fixture
def builder(factory, sign_in, fake):
    return AcceptedRequestBuilder(factory, sign_in, fake)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_no_request_causes_a_server_error(operation, context, fake, send_request):
    real_values = load_real_values(context)
    random = Random(f"{SEED} {operation.label}")
    cases = generate_cases(operation, GenerationMode.POSITIVE, EXAMPLE_COUNT)
    # An operation without input has no invalid request.
    with suppress(SkipTest, Unsatisfiable):
        cases += generate_cases(operation, GenerationMode.NEGATIVE, EXAMPLE_COUNT // 3)

    for case in cases:
        case.path_parameters = replace_values(case.path_parameters, real_values, random)
        case.query = replace_values(case.query, real_values, random)
        case.body = replace_values(case.body, real_values, random)
        redirect_to_fake_router(case, fake.port)
        if (request := prepare_request(case)) is None:
            continue
        device_time = replace_values(
            context.clock.now().isoformat(), real_values, random, "deviceTime"
        )
        for token in open_sessions(context):
            send_request(request, token, {"X-Device-Time": device_time})


@pytest.mark.parametrize("label", BUILDERS_BY_OPERATION_LABEL)
def test_no_change_to_an_accepted_request_causes_a_server_error(
    label, context, fake, builder, send_request
):
    operation = SCHEMA.find_operation_by_label(label)
    real_values = load_real_values(context)
    random = Random(f"{SEED} {label}")
    generated_fields = [
        field
        for case in generate_cases(operation, GenerationMode.POSITIVE, EXAMPLE_COUNT)
        if isinstance(case.body, dict)
        for field in replace_values(case.body, real_values, random).items()
    ]

    def create_case(accepted, changed_fields):
        case = operation.Case(path_parameters=accepted.path_parameters)
        if accepted.body is not None:
            case.body = accepted.body | changed_fields
            (case.media_type,) = operation.get_request_payload_content_types()
        redirect_to_fake_router(case, fake.port)
        return case

    accepted = builder.build_request(label)
    response = send_request(prepare_request(create_case(accepted, {})), accepted.sender.token)
    assert response.is_success, response.text

    for name, value in random.sample(generated_fields, min(len(generated_fields), EXAMPLE_COUNT)):
        accepted = builder.build_request(label)
        if (request := prepare_request(create_case(accepted, {name: value}))) is not None:
            send_request(request, accepted.sender.token)


def test_guard_refuses_a_port_that_is_not_allowed(monkeypatch):
    guard = NetworkGuard(monkeypatch, allowed_ports=[])
    with socket.create_server(("127.0.0.1", 0)) as listener, socket.socket() as connection:
        with pytest.raises(AssertionError):
            connection.connect(listener.getsockname())

        assert guard.refused_targets == [listener.getsockname()]
