from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from sambung.models.user import InactiveInterval
from sambung.notifications.schemas import InvalidationMessage
from tests.api_client import get_error
from tests.auth.login_requests import log_in


def list_inactive_intervals(context):
    with context.database.read() as session:
        statement = select(InactiveInterval.started_at, InactiveInterval.ended_at)
        return session.execute(statement).all()


def test_patch_changes_only_the_given_fields(admin, technician):
    changes = {"displayName": "Agus", "phone": "+6281234567890", "gpsIntervalSec": 30}

    response = admin.patch(f"/users/{technician.id}", changes)

    assert response.json().items() >= {**changes, "role": "technician", "active": True}.items()


def test_renamed_user_is_found_by_the_new_name(admin, technician):
    admin.patch(f"/users/{technician.id}", {"displayName": "Yusuf"})

    assert len(admin.get("/users", params={"search": "yusuf"}).json()["items"]) == 1


def test_null_is_not_a_valid_value(admin, technician):
    response = admin.patch(f"/users/{technician.id}", {"role": None})

    assert response.json()["fieldErrors"] == {"role": "invalid"}


def test_role_change_applies_to_the_existing_session(admin, technician):
    admin.patch(f"/users/{technician.id}", {"role": "admin"})

    assert technician.get("/users").status_code == 200


@pytest.mark.parametrize("changes", [{"gpsIntervalSec": 120}, {"role": "collector"}])
def test_change_tells_the_phone_to_reload_its_session(admin, technician, context, changes):
    messages = []

    with context.live_updates.subscribe(technician.id, messages.append):
        admin.patch(f"/users/{technician.id}", changes)

    assert InvalidationMessage(tags=["auth"]) in messages


def test_deactivated_user_gets_account_disabled_on_any_request(admin, technician):
    admin.patch(f"/users/{technician.id}", {"active": False})

    assert get_error(technician.get("/settings")) == (403, "account_disabled")


def test_reactivation_does_not_revive_a_token(admin, technician):
    admin.patch(f"/users/{technician.id}", {"active": False})
    admin.patch(f"/users/{technician.id}", {"active": True})

    assert get_error(technician.get("/auth/session")) == (401, "session_expired")


def test_reactivated_user_signs_in(admin, client, factory):
    user = factory.create_user(active=False)

    admin.patch(f"/users/{user.id}", {"active": True})

    assert log_in(client, user.username).status_code == 200


def test_deletion_keeps_the_user_as_inactive(admin, technician):
    assert admin.delete(f"/users/{technician.id}").status_code == 204
    assert admin.get(f"/users/{technician.id}").json()["active"] is False


def test_inactive_interval_spans_deactivation_to_reactivation(admin, technician, context, clock):
    deactivated_at = clock.now()
    admin.delete(f"/users/{technician.id}")
    clock.advance(days=3)

    admin.patch(f"/users/{technician.id}", {"active": True})

    expected_interval = (deactivated_at, deactivated_at + timedelta(days=3))
    assert list_inactive_intervals(context) == [expected_interval]


def test_repeated_deactivation_opens_one_interval(admin, technician, context, clock):
    admin.delete(f"/users/{technician.id}")
    admin.delete(f"/users/{technician.id}")

    assert list_inactive_intervals(context) == [(clock.now(), None)]


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "collector"}])
def test_last_active_administrator_cannot_be_removed(admin, factory, changes):
    factory.create_user("admin", active=False)

    response = admin.patch(f"/users/{admin.id}", changes)

    assert get_error(response) == (409, "last_administrator")
    assert admin.get("/users").status_code == 200


def test_last_active_administrator_cannot_be_deleted(admin):
    assert get_error(admin.delete(f"/users/{admin.id}")) == (409, "last_administrator")


def test_administrators_deactivating_each_other_leave_one_active(admin, factory, sign_in):
    other_admin = sign_in(factory.create_user("admin"))

    with ThreadPoolExecutor() as executor:
        executor.submit(admin.delete, f"/users/{other_admin.id}")
        executor.submit(other_admin.delete, f"/users/{admin.id}")

    assert factory.reload(admin.user).active != factory.reload(other_admin.user).active
