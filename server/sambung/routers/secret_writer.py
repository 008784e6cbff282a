"""Access to one PPP secret under its lock: the steps that connection workflows are made of."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy.orm import Session

from sambung.context import AppContext
from sambung.models.router import ProfileSwitch, Router, SecretWriteIntent
from sambung.models.subscriber import SubscriberStatus
from sambung.routers.client import PppSecret, RouterClient
from sambung.routers.connections import connect_router
from sambung.routers.errors import (
    IsolationProfileNotFoundError,
    PppSecretNotFoundError,
    RouterCommandRefusedError,
)
from sambung.routers.queries import get_router
from sambung.routers.secret_records import delete_record, record_profile_switch
from sambung.routers.secret_states import SecretRules
from sambung.routers.transport import Deadline


@dataclass(frozen=True)
class SecretWriter:
    client: RouterClient
    router: Router
    ppp_username: str
    rules: SecretRules

    def find_secret(self) -> PppSecret | None:
        return self.client.find_secret(self.ppp_username)

    def get_secret(self) -> PppSecret:
        secret = self.find_secret()
        if secret is None:
            raise PppSecretNotFoundError(
                f"Router {self.router.id} has no PPP secret named {self.ppp_username!r}"
            )
        return secret

    def plan_secret(self, secret: PppSecret, status: SubscriberStatus) -> PppSecret:
        return self.rules.plan_secret(secret, status, self.client.list_profiles)

    def remember_profile(self, session: Session, *, profile: str, isolation_profile: str) -> None:
        record_profile_switch(
            session,
            router_id=self.router.id,
            ppp_username=self.ppp_username,
            previous_profile=profile,
            isolation_profile=isolation_profile,
        )

    def record_previous_profile(
        self, session: Session, current: PppSecret, target: PppSecret
    ) -> None:
        """Remember the profile if the write moves the secret into the isolation profile."""
        is_isolation_profile = self.rules.is_isolation_profile
        if is_isolation_profile(target.profile) and not is_isolation_profile(current.profile):
            self.remember_profile(
                session, profile=current.profile, isolation_profile=target.profile
            )

    def write_secret(self, current: PppSecret, target: PppSecret) -> None:
        try:
            self.client.update_secret(current, target)
        except RouterCommandRefusedError:
            is_isolating = target.profile == self.router.isolation_profile
            if is_isolating and target.profile not in self.client.list_profiles():
                raise IsolationProfileNotFoundError(
                    f"Router {self.router.id} has no profile named {target.profile!r}"
                ) from None
            raise

    def complete_write(self, target: PppSecret) -> None:
        """End the sessions, since a secret affects only the next login, and read back."""
        self.client.remove_sessions(self.ppp_username)
        self.client.verify_secret(
            self.ppp_username, profile=target.profile, is_disabled=target.is_disabled
        )

    def clear_intent(self, session: Session) -> None:
        delete_record(
            session, SecretWriteIntent, router_id=self.router.id, ppp_username=self.ppp_username
        )

    def record_completion(self, session: Session, status: SubscriberStatus) -> None:
        """Record that the secret is in line with `status`."""
        self.clear_intent(session)
        if status is SubscriberStatus.ACTIVE:
            delete_record(
                session, ProfileSwitch, router_id=self.router.id, ppp_username=self.ppp_username
            )


def load_secret_rules(session: Session, router_id: str, ppp_username: str) -> SecretRules:
    switch = session.get(ProfileSwitch, (router_id, ppp_username))
    return SecretRules(get_router(session, router_id), switch)


@contextmanager
def open_secret(
    context: AppContext, router_id: str, ppp_username: str, deadline: Deadline | None = None
) -> Iterator[SecretWriter]:
    """Lock the secret and connect. The wait for the lock counts towards the call's deadline."""
    deadline = deadline or context.router_gateway.start_deadline()
    with context.router_gateway.lock_secret(router_id, ppp_username, deadline):
        with context.database.read() as session:
            rules = load_secret_rules(session, router_id, ppp_username)
        with connect_router(context, rules.router, deadline) as client:
            try:
                yield SecretWriter(client, rules.router, ppp_username, rules)
            finally:
                # Also without a subscriber event: the secret may have been corrected by hand.
                context.router_comparisons.invalidate(router_id)
