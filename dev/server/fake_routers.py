"""The development server's fake routers, and the endpoints by which end-to-end tests control them.

A fake is identified by its port. For a demo router, that is the `port` in `GET /routers`.

POST /dev/routers
    Starts a fake, also on an `--empty` server. The body is
    `{secrets?: [{name, profile?, disabled?, remoteAddress?, comment?, online?}], profiles?}`.
    A secret has the profile "20M" and, unless it is disabled or `online` is false, one session.
    The default profiles are default, 10M, 20M, 50M and isolir.
    Returns `{host, port, apiUser, apiPassword, useTls}`, which `POST /routers` accepts with a name.
PUT /dev/routers/{port}/mode
    `{mode}`: ok, slow (never answers), down, byte_at_a_time, read_only or lost_reply.
GET /dev/routers/{port}/secrets/{name}
    Returns `{profile, disabled, sessions: [{address, uptime}]}`, or 404.

Of the demo routers, "Cibiru tower" is down, "Griya Asri" isolates by profile, and "Cipadung" has
mismatches. On those fakes only, a client redials two seconds after its secret was written, unless
the secret is disabled. `POST /dev/jobs` polls all routers at once.
"""

from fastapi import APIRouter
from sqlalchemy import select

from dev.server.fake_demo_router import start_demo_router
from sambung.context import AppContext
from sambung.errors import NotFoundError
from sambung.models.router import Router
from sambung.schemas import RequestModel
from tests.fake_router import FakeRouter, Mode
from tests.fake_router_state import DEFAULT_PROFILES


class FakeSecretCreate(RequestModel):
    name: str
    profile: str = "20M"
    disabled: bool = False
    remote_address: str | None = None
    comment: str | None = None
    online: bool = True


class FakeRouterCreate(RequestModel):
    secrets: tuple[FakeSecretCreate, ...] = ()
    profiles: tuple[str, ...] = DEFAULT_PROFILES


class FakeModeUpdate(RequestModel):
    mode: Mode


def start_demo_routers(context: AppContext) -> list[FakeRouter]:
    fakes: list[FakeRouter] = []
    with context.database.write() as session:
        for router in session.scalars(select(Router)).all():
            fake = start_demo_router(session, router, context.clock)
            for column_name, value in fake.get_router_columns(context).items():
                setattr(router, column_name, value)
            fakes.append(fake)
    return fakes


def start_fake_routers(context: AppContext) -> APIRouter:
    """Start a fake for each router in the database, and return the endpoints that control them."""
    fakes_by_port = {fake.port: fake for fake in start_demo_routers(context)}
    router = APIRouter(prefix="/dev/routers")

    def get_fake(port: int) -> FakeRouter:
        if port not in fakes_by_port:
            raise NotFoundError(f"No fake router listens on port {port}")
        return fakes_by_port[port]

    @router.post("", status_code=201)
    def start_fake_router(body: FakeRouterCreate) -> dict[str, object]:
        fake = FakeRouter(profiles=body.profiles)
        for secret in body.secrets:
            fake.add_secret(**secret.model_dump(exclude={"online"}, exclude_none=True))
            if secret.online and not secret.disabled:
                fake.add_session(secret.name)
        fakes_by_port[fake.port] = fake
        return fake.get_access()

    @router.put("/{port}/mode", status_code=204)
    def set_fake_router_mode(port: int, body: FakeModeUpdate) -> None:
        get_fake(port).mode = body.mode

    @router.get("/{port}/secrets/{name}")
    def get_fake_secret(port: int, name: str) -> dict[str, object]:
        fake = get_fake(port)
        with fake.lock:
            secret = fake.get_secret(name)
            if secret is None:
                raise NotFoundError(f"The fake on port {port} has no secret named {name!r}")
            return {
                "profile": secret["profile"],
                "disabled": fake.is_disabled(name),
                "sessions": [
                    {"address": session["address"], "uptime": session["uptime"]}
                    for session in fake.list_sessions(name)
                ],
            }

    return router
