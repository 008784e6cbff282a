from datetime import datetime
from pathlib import Path

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from sambung.models.router import (
    ProfileSwitch,
    Router,
    RouterOutage,
    RouterSnapshot,
    RouterStatus,
    SecretWriteIntent,
)
from sambung.models.ticket import Ticket
from sambung.names import normalize_name
from sambung.routers.credentials import encrypt_password
from sambung.routers.errors import (
    RouterInUseError,
    RouterNameTakenError,
    RouterPasswordRequiredError,
    RouterProfilesEqualError,
)
from sambung.routers.queries import count_subscribers, get_router
from sambung.routers.schemas import RouterCreate, RouterUpdate


def get_address(router: Router) -> tuple[str, int, bool]:
    return router.host, router.port, router.use_tls


def set_router_name(session: Session, router: Router, name: str) -> None:
    normalized_name = normalize_name(name)
    is_taken = exists().where(Router.normalized_name == normalized_name, Router.id != router.id)
    if session.scalar(select(is_taken)):
        raise RouterNameTakenError(f"A router named {name!r} already exists")
    router.name = name
    router.normalized_name = normalized_name


def validate_profiles(router: Router) -> None:
    if router.default_profile is not None and router.default_profile == router.isolation_profile:
        raise RouterProfilesEqualError("defaultProfile must differ from isolationProfile")


def create_router(
    session: Session, *, values: RouterCreate, key_path: Path, now: datetime
) -> Router:
    router = Router(
        **values.model_dump(exclude={"name", "api_password"}),
        api_secret_ref=encrypt_password(key_path, values.api_password.get_secret_value()),
        created_at=now,
    )
    set_router_name(session, router, values.name)
    validate_profiles(router)
    session.add(router)
    session.flush()
    return router


def update_router(
    session: Session, *, router_id: str, values: RouterUpdate, key_path: Path
) -> None:
    router = get_router(session, router_id)
    previous_address = get_address(router)
    changes = values.get_changes()
    password = changes.pop("api_password", None)
    is_certificate_reset = changes.pop("reset_certificate", False)
    if "name" in changes:
        set_router_name(session, router, changes.pop("name"))
    for attribute_name, value in changes.items():
        setattr(router, attribute_name, value)
    validate_profiles(router)

    if is_certificate_reset or get_address(router) != previous_address:
        # Otherwise an edit could send the stored password to any other machine.
        if password is None:
            raise RouterPasswordRequiredError(
                "apiPassword is required to change host, port, useTls or the certificate"
            )
        router.certificate_fingerprint = None
    if password is not None:
        router.api_secret_ref = encrypt_password(key_path, password.get_secret_value())


def pin_certificate(session: Session, *, connected_router: Router, fingerprint: str) -> None:
    """Store `fingerprint`, unless the router was pinned or moved during the connection."""
    router = get_router(session, connected_router.id)
    is_same_address = get_address(router) == get_address(connected_router)
    if is_same_address and router.certificate_fingerprint is None:
        router.certificate_fingerprint = fingerprint


def delete_router(session: Session, *, router_id: str, now: datetime) -> None:
    """A router that tickets refer to is hidden instead, so that they keep its name."""
    router = get_router(session, router_id)
    if subscriber_count := count_subscribers(session, router_id):
        raise RouterInUseError(f"Router {router_id} has {subscriber_count} subscribers")
    for model in (RouterSnapshot, RouterOutage, ProfileSwitch, SecretWriteIntent):
        session.execute(delete(model).where(model.router_id == router_id))
    if not session.scalar(select(exists().where(Ticket.router_id == router_id))):
        session.delete(router)
        return
    router.deleted_at = now
    # `normalize_name` never returns two adjacent spaces, so this collides with no name.
    router.normalized_name = f"{router.normalized_name}  {router_id}"
    router.api_secret_ref = ""
    router.last_status = RouterStatus.UNKNOWN
