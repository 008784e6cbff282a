from datetime import timedelta

import pytest

from tests.api_client import get_error

PIN = {"lat": -6.9312, "lng": 107.7178}


@pytest.fixture
def path(factory, technician):
    return f"/subscribers/{factory.create_ticket(assignee_id=technician.id).subscriber_id}"


def put_queued_pin(client, path, clock, *, age):
    body = {**PIN, "capturedAt": (clock.now() - age).isoformat()}
    return client.put(f"{path}/pin", body, headers={"X-Device-Time": clock.now().isoformat()})


def test_technician_corrects_the_pin_of_their_subscriber(technician, path):
    assert technician.put(f"{path}/pin", PIN).json().items() >= PIN.items()


def test_correction_is_logged_with_its_capture_time(admin, technician, path, clock):
    put_queued_pin(technician, path, clock, age=timedelta(hours=1))

    (event,) = admin.get(f"{path}/events").json()["items"]

    assert (event["kind"], event["capturedAt"]) == ("pin_corrected", "2027-01-12T01:00:00Z")
    assert event["changes"][0]["newValue"] == "-6.931200, 107.717800"


def test_queued_correction_does_not_undo_a_later_one(admin, technician, path, clock):
    admin.patch(path, {"lat": -7.0, "lng": 108.0})

    response = put_queued_pin(technician, path, clock, age=timedelta(hours=1))

    assert response.json()["lat"] == -7.0


def test_technician_cannot_move_another_subscribers_pin(technician, factory):
    response = technician.put(f"/subscribers/{factory.create_subscriber().id}/pin", PIN)

    assert get_error(response) == (404, "not_found")


def test_collector_cannot_move_a_pin(collector, factory):
    invoice = factory.create_invoice(collector_id=collector.id)

    response = collector.put(f"/subscribers/{invoice.subscriber_id}/pin", PIN)

    assert get_error(response) == (403, "forbidden")
