import pytest

from sambung.models.subscriber import SubscriberStatus
from tests.api_client import get_error

BLOCKED_STATUSES = [SubscriberStatus.ISOLATED, SubscriberStatus.TERMINATED]


def test_edits_of_different_fields_do_not_overwrite_each_other(admin, add_subscriber):
    path = f"/subscribers/{add_subscriber()['id']}"
    admin.patch(path, {"address": "Jl. Melati 12"})

    subscriber = admin.patch(path, {"area": "Cibiru"}).json()

    assert (subscriber["address"], subscriber["area"]) == ("Jl. Melati 12", "Cibiru")


def test_null_clears_every_nullable_field(admin, add_subscriber, factory, collector):
    fields = {
        "lat": -6.9,
        "lng": 107.7,
        "routerId": factory.create_router().id,
        "pppUsername": "siti",
        "collectorId": collector.id,
        "customPrice": 125_000,
        "billingStartPeriod": "2027-02",
    }
    path = f"/subscribers/{add_subscriber(**fields)['id']}"

    subscriber = admin.patch(path, dict.fromkeys(fields)).json()

    assert subscriber.items() >= dict.fromkeys(fields).items()


@pytest.mark.parametrize("field", ["name", "planId", "number", "dueDay"])
def test_null_for_a_required_field_is_refused(admin, add_subscriber, field):
    response = admin.patch(f"/subscribers/{add_subscriber()['id']}", {field: None})

    assert response.json()["fieldErrors"] == {field: "invalid"}


def test_half_of_a_pin_cannot_be_cleared(admin, add_subscriber):
    path = f"/subscribers/{add_subscriber(lat=-6.9, lng=107.7)['id']}"

    assert admin.patch(path, {"lat": None}).json()["fieldErrors"] == {"lat": "required"}


def test_edit_updates_what_search_finds(admin, add_subscriber, list_names):
    admin.patch(f"/subscribers/{add_subscriber()['id']}", {"name": "Ani"})

    assert (list_names(search="ani"), list_names(search="siti")) == (["Ani"], [])


def test_subscriber_may_stay_on_a_retired_plan(admin, add_subscriber, factory, plan):
    path = f"/subscribers/{add_subscriber()['id']}"
    factory.update(plan, active=False)

    assert admin.patch(path, {"planId": plan.id, "name": "Ani"}).status_code == 200


def test_move_to_a_router_that_has_the_username_is_refused(admin, factory):
    other = factory.create_subscriber(router_id=factory.create_router().id, ppp_username="siti")
    subscriber = factory.create_subscriber(ppp_username="siti")

    response = admin.patch(f"/subscribers/{subscriber.id}", {"routerId": other.router_id})

    assert get_error(response) == (409, "ppp_username_taken")


@pytest.mark.parametrize("status", BLOCKED_STATUSES)
@pytest.mark.parametrize("body", [{"pppUsername": "ani"}, {"routerId": None}])
def test_blocked_secret_cannot_be_unlinked(admin, factory, status, body):
    subscriber = factory.create_subscriber(
        status=status, router_id=factory.create_router().id, ppp_username="siti"
    )

    response = admin.patch(f"/subscribers/{subscriber.id}", body)

    assert get_error(response) == (409, "subscriber_secret_blocked")


def test_isolated_subscriber_without_a_secret_can_be_linked(admin, factory):
    subscriber = factory.create_subscriber(status=SubscriberStatus.ISOLATED)
    body = {"routerId": factory.create_router().id, "pppUsername": "siti"}

    assert admin.patch(f"/subscribers/{subscriber.id}", body).status_code == 200


def test_bulk_update_sets_area_and_collector(admin, factory, collector, list_names):
    ids = [factory.create_subscriber(name=name).id for name in ("A", "B", "C")]
    values = {"area": "Cibiru", "collectorId": collector.id}

    admin.post("/subscribers/bulk-update", {"subscriberIds": ids[:2], **values})

    assert list_names(**values) == ["A", "B"]


def test_bulk_update_counts_only_subscribers_that_changed(admin, factory):
    ids = [factory.create_subscriber(area=area).id for area in ("Cibiru", "Babakan")]

    response = admin.post("/subscribers/bulk-update", {"subscriberIds": ids, "area": "Cibiru"})

    assert response.json() == {"updatedCount": 1}


def test_bulk_update_with_null_removes_only_the_collector(admin, factory, collector):
    subscriber = factory.create_subscriber(area="Cibiru", collector_id=collector.id)

    admin.post("/subscribers/bulk-update", {"subscriberIds": [subscriber.id], "collectorId": None})

    stored = factory.reload(subscriber)
    assert (stored.area, stored.collector_id) == ("Cibiru", None)


def test_bulk_update_with_an_unknown_subscriber_changes_nothing(admin, factory):
    subscriber = factory.create_subscriber()
    body = {"subscriberIds": [subscriber.id, "unknown"], "area": "Cibiru"}

    response = admin.post("/subscribers/bulk-update", body)

    assert (response.status_code, factory.reload(subscriber).area) == (404, "")
