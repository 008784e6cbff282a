"""A subscriber's PPP secret: its live state, creation, profile, and correction."""

from dataclasses import replace

from sambung.auth.actor import Actor
from sambung.context import AppContext
from sambung.models.subscriber import Subscriber, SubscriberEventKind, SubscriberStatus
from sambung.routers.client import PppSecret
from sambung.routers.connection_schemas import (
    ConnectionResponse,
    PppSecretCreate,
    PppSecretResponse,
)
from sambung.routers.connections import connect_router
from sambung.routers.errors import (
    PppProfileNotFoundError,
    PppProfileReservedError,
    PppSecretExistsError,
)
from sambung.routers.secret_records import record_intent
from sambung.routers.secret_states import SecretRules
from sambung.routers.secret_writer import SecretWriter, load_secret_rules, open_secret
from sambung.routers.subscriber_links import (
    SecretLink,
    get_link,
    get_linked_subscriber,
    load_subscriber,
)
from sambung.subscribers.access import get_visible_subscriber
from sambung.subscribers.events import record_subscriber_event
from sambung.workflows.connection_rollback import roll_back_write


def describe_secret(secret: PppSecret, rules: SecretRules) -> PppSecretResponse:
    switch = rules.switch if rules.is_isolation_profile(secret.profile) else None
    return PppSecretResponse(
        profile=secret.profile,
        profile_after_restore=switch.previous_profile if switch else None,
        is_disabled=secret.is_disabled,
        is_blocked=rules.is_blocked(secret),
    )


def read_connection(context: AppContext, *, subscriber_id: str, actor: Actor) -> ConnectionResponse:
    with context.database.read() as session:
        link = get_link(get_visible_subscriber(session, actor=actor, subscriber_id=subscriber_id))
        rules = load_secret_rules(session, *link)
    with connect_router(context, rules.router) as client:
        ppp_sessions = client.list_sessions(link.ppp_username)
        secret = client.find_secret(link.ppp_username)
    # The router lists sessions in order of creation; an older one is usually stale.
    ppp_session = ppp_sessions[-1] if ppp_sessions else None
    return ConnectionResponse(
        online=ppp_session is not None,
        uptime=ppp_session.uptime if ppp_session else None,
        ip=ppp_session.address if ppp_session else None,
        caller_id=ppp_session.caller_id if ppp_session else None,
        secret=describe_secret(secret, rules) if secret else None,
    )


def reload_subscriber(context: AppContext, subscriber_id: str, link: SecretLink) -> Subscriber:
    """Read the subscriber again under the secret's lock, where its status cannot change."""
    with context.database.read() as session:
        return get_linked_subscriber(session, subscriber_id, link)


def read_back_secret(context: AppContext, writer: SecretWriter) -> PppSecretResponse:
    with context.database.read() as session:
        rules = load_secret_rules(session, writer.router.id, writer.ppp_username)
    return describe_secret(writer.get_secret(), rules)


def validate_profile(writer: SecretWriter, profile: str) -> None:
    if writer.rules.is_isolation_profile(profile):
        raise PppProfileReservedError(f"Profile {profile!r} is reserved for isolation")
    if profile not in writer.client.list_profiles():
        raise PppProfileNotFoundError(f"Router {writer.router.id} has no profile {profile!r}")


def create_secret(
    context: AppContext, *, subscriber_id: str, values: PppSecretCreate, actor_id: str
) -> PppSecretResponse:
    """The secret of a subscriber who is not active is created disabled."""
    link = get_link(load_subscriber(context, subscriber_id))
    with open_secret(context, *link) as writer:
        subscriber = reload_subscriber(context, subscriber_id, link)
        if writer.find_secret() is not None:
            raise PppSecretExistsError(f"A PPP secret named {link.ppp_username!r} already exists")
        validate_profile(writer, values.profile)
        writer.client.add_secret(
            link.ppp_username,
            password=values.password.get_secret_value(),
            profile=values.profile,
            is_disabled=subscriber.status is not SubscriberStatus.ACTIVE,
        )
        response = read_back_secret(context, writer)
        with context.database.write() as session:
            record_subscriber_event(
                session,
                subscriber_id=subscriber_id,
                kind=SubscriberEventKind.SECRET_CREATED,
                actor_id=actor_id,
                changes={"profile": [None, values.profile]},
                now=context.clock.now(),
            )
        return response


def change_profile(
    context: AppContext, *, subscriber_id: str, profile: str, actor_id: str
) -> PppSecretResponse:
    """A secret that isolation holds in the isolation profile gets `profile` when it is restored."""
    link = get_link(load_subscriber(context, subscriber_id))
    with open_secret(context, *link) as writer:
        subscriber = reload_subscriber(context, subscriber_id, link)
        secret = writer.get_secret()
        validate_profile(writer, profile)
        is_deferred = (
            subscriber.status is not SubscriberStatus.ACTIVE
            and writer.rules.is_isolation_profile(secret.profile)
        )
        previous_profile: str | None = secret.profile
        if is_deferred:
            previous_profile = describe_secret(secret, writer.rules).profile_after_restore
        else:
            # The session is also ended on a repeat, whose first attempt may have stopped halfway.
            target = replace(secret, profile=profile)
            writer.write_secret(secret, target)
            writer.complete_write(target)

        with context.database.write() as session:
            if is_deferred:
                writer.remember_profile(session, profile=profile, isolation_profile=secret.profile)
            if previous_profile != profile:
                record_subscriber_event(
                    session,
                    subscriber_id=subscriber_id,
                    kind=SubscriberEventKind.PROFILE_CHANGED,
                    actor_id=actor_id,
                    changes={"profile": [previous_profile, profile]},
                    now=context.clock.now(),
                )
        return read_back_secret(context, writer)


def correct_secret(context: AppContext, *, subscriber_id: str, actor_id: str) -> PppSecretResponse:
    """Bring a secret that was edited by hand in line with the subscriber's status."""
    link = get_link(load_subscriber(context, subscriber_id))
    with open_secret(context, *link) as writer:
        subscriber = reload_subscriber(context, subscriber_id, link)
        secret = writer.get_secret()
        if writer.plan_secret(secret, subscriber.status) != secret:
            with context.database.write() as session:
                record_intent(
                    session,
                    router_id=link.router_id,
                    secret=secret,
                    subscriber=subscriber,
                    now=context.clock.now(),
                )
            # The status stays, so rolling back to it is the correction; a poll can complete it.
            roll_back_write(context, writer, actor_id=actor_id)
        return read_back_secret(context, writer)
