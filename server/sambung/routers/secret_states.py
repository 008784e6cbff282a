"""The state that a PPP secret must have for each subscriber status."""

from collections.abc import Callable
from dataclasses import dataclass, replace

from sambung.models.router import ProfileSwitch, Router
from sambung.models.subscriber import SubscriberStatus
from sambung.routers.client import PppSecret
from sambung.routers.errors import DefaultProfileRequiredError


@dataclass(frozen=True)
class SecretRules:
    router: Router
    switch: ProfileSwitch | None

    def is_isolation_profile(self, profile: str) -> bool:
        """Include the profile that isolation used, since the router's setting may have changed."""
        if self.switch is not None and profile == self.switch.isolation_profile:
            return True
        return profile == self.router.isolation_profile

    def is_blocked(self, secret: PppSecret) -> bool:
        """A secret's own `remote-address` overrides the address pool of the isolation profile."""
        is_confined = self.is_isolation_profile(secret.profile) and not secret.remote_address
        return secret.is_disabled or is_confined

    def plan_secret(
        self, secret: PppSecret, status: SubscriberStatus, list_profiles: Callable[[], list[str]]
    ) -> PppSecret:
        """Return `secret` as it must be for `status`."""
        if status is SubscriberStatus.TERMINATED:
            return replace(secret, is_disabled=True)
        if status is SubscriberStatus.ISOLATED:
            return self._plan_isolation(secret)
        if self.is_isolation_profile(secret.profile):
            return replace(secret, is_disabled=False, profile=self._choose_profile(list_profiles()))
        return replace(secret, is_disabled=False)

    def _plan_isolation(self, secret: PppSecret) -> PppSecret:
        if self.is_blocked(secret):
            return secret
        if self.router.isolation_profile is None or secret.remote_address:
            return replace(secret, is_disabled=True)
        return replace(secret, profile=self.router.isolation_profile)

    def _choose_profile(self, existing_profiles: list[str]) -> str:
        previous_profile = self.switch.previous_profile if self.switch else None
        for profile in (previous_profile, self.router.default_profile):
            if profile and profile in existing_profiles and not self.is_isolation_profile(profile):
                return profile
        raise DefaultProfileRequiredError(
            f"Neither the previous profile {previous_profile!r} nor the defaultProfile "
            f"{self.router.default_profile!r} exists on router {self.router.id}"
        )
