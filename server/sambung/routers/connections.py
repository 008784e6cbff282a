"""Connections to stored routers. None may be opened inside a database transaction."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import asdict, replace

from sambung.context import AppContext
from sambung.models.router import Router
from sambung.routers import service
from sambung.routers.api_connection import ApiConnection, RouterTarget
from sambung.routers.client import RouterClient
from sambung.routers.credentials import decrypt_password
from sambung.routers.errors import RouterPasswordRequiredError
from sambung.routers.queries import get_router
from sambung.routers.schemas import RouterTestRequest, RouterTestResponse
from sambung.routers.transport import Deadline


def load_router(context: AppContext, router_id: str) -> Router:
    with context.database.read() as session:
        return get_router(session, router_id)


def build_target(context: AppContext, router: Router) -> RouterTarget:
    return RouterTarget(
        host=router.host,
        port=router.port,
        api_user=router.api_user,
        api_password=decrypt_password(context.config.encryption_key_path, router.api_secret_ref),
        use_tls=router.use_tls,
        certificate_fingerprint=router.certificate_fingerprint,
    )


@contextmanager
def connect_router(
    context: AppContext, router: Router, deadline: Deadline | None = None
) -> Iterator[RouterClient]:
    """Yield a client whose commands share one deadline. The first TLS connection is pinned."""
    pool = context.router_gateway.get_pool(router.id)
    deadline = deadline or context.router_gateway.start_deadline()
    with pool.connect(build_target(context, router), deadline) as client:
        fingerprint = client.connection.certificate_fingerprint
        if fingerprint is not None and router.certificate_fingerprint is None:
            with context.database.write() as session:
                service.pin_certificate(session, connected_router=router, fingerprint=fingerprint)
        yield client


def build_test_target(context: AppContext, values: RouterTestRequest) -> RouterTarget:
    """Send a stored password only to the stored address, and keep that address's pin."""
    router = load_router(context, values.router_id) if values.router_id else None
    address = (values.host, values.port, values.use_tls)
    if router is not None and (service.get_address(router) != address or values.reset_certificate):
        router = None

    if values.api_password is not None:
        return RouterTarget(
            host=values.host,
            port=values.port,
            api_user=values.api_user,
            api_password=values.api_password.get_secret_value(),
            use_tls=values.use_tls,
            certificate_fingerprint=router.certificate_fingerprint if router else None,
        )
    if router is None:
        raise RouterPasswordRequiredError("apiPassword is required for a new or changed address")
    return replace(build_target(context, router), api_user=values.api_user)


def check_connection(context: AppContext, values: RouterTestRequest) -> RouterTestResponse:
    """Log in anew with `values`, and store nothing."""
    target = build_test_target(context, values)
    with closing(ApiConnection.open(target, context.router_gateway.start_deadline())) as connection:
        client = RouterClient(connection)
        return RouterTestResponse(
            **asdict(client.read_status()),
            profiles=client.list_profiles(),
            certificate_fingerprint=connection.certificate_fingerprint,
        )
