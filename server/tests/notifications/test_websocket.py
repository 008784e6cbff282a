from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect

from sambung.auth.sessions import revoke_user_sessions
from sambung.notifications import websocket as live_websocket
from sambung.notifications.service import publish_invalidation


@contextmanager
def connect(api_client):
    with api_client.client.websocket_connect("/live-updates") as websocket:
        websocket.send_json({"token": api_client.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def receive_until_closed(websocket):
    """Return the close code, and the types of the messages before it other than pings."""
    message_types = []
    try:
        while True:
            message_types.append(websocket.receive_json()["type"])
    except WebSocketDisconnect as disconnect:
        return disconnect.code, [item for item in message_types if item != "ping"]


def test_ticket_change_arrives_as_its_stored_notification(admin, technician, factory):
    ticket = factory.create_ticket(assignee_id=technician.id)

    with connect(admin) as websocket:
        technician.post(f"/tickets/{ticket.id}/status", {"status": "on_the_way"})
        message = websocket.receive_json()

    (notification,) = admin.get("/notifications").json()["items"]
    assert message == {"type": "notification", "notification": notification}


def test_other_administrator_gets_an_invalidation(admin, technician, factory, sign_in):
    ticket = factory.create_ticket()

    with connect(sign_in(factory.create_user("admin"))) as websocket:
        admin.post(f"/tickets/{ticket.id}/assign", {"assigneeId": technician.id})
        message = websocket.receive_json()

    assert message == {"type": "invalidation", "tags": ["tickets", "dashboard", "reports"]}


def test_collector_who_opened_the_ticket_gets_an_invalidation(
    admin, technician, collector, factory
):
    ticket = factory.create_ticket(created_by=collector.id)

    with connect(collector) as websocket:
        admin.post(f"/tickets/{ticket.id}/assign", {"assigneeId": technician.id})

        assert websocket.receive_json()["type"] == "invalidation"


def test_author_and_unrelated_staff_receive_nothing(admin, technician, collector, factory, notify):
    ticket = factory.create_ticket(assignee_id=technician.id)
    for api_client in (admin, collector):
        with connect(api_client) as websocket:
            admin.post(f"/tickets/{ticket.id}/notes", {"text": "Call first"})
            notify(api_client, "Sentinel")

            assert websocket.receive_json()["notification"]["kind"] == "router_offline"


def test_transaction_sends_an_invalidation_once(admin, context, notify):
    with connect(admin) as websocket:
        with context.database.write() as session:
            publish_invalidation(session, user_ids=[admin.id], tags=["tickets"])
            publish_invalidation(session, user_ids=[admin.id], tags=["tickets"])
        notify(admin, "Sentinel")

        message_types = [websocket.receive_json()["type"] for _ in range(2)]

    assert message_types == ["invalidation", "notification"]


def test_unknown_token_closes_with_4401(client):
    with client.websocket_connect("/live-updates") as websocket:
        websocket.send_json({"token": "unknown"})

        assert receive_until_closed(websocket) == (4401, [])


@pytest.mark.parametrize(
    "frame", [{"text": "hello"}, {"text": "[]"}, {"text": '{"token": 1}'}, {"bytes": b"{}"}]
)
def test_malformed_first_message_closes_with_4400(client, frame):
    with client.websocket_connect("/live-updates") as websocket:
        websocket.send({"type": "websocket.receive", **frame})

        assert receive_until_closed(websocket) == (4400, [])


def test_missing_first_message_closes_with_4408(client, monkeypatch):
    monkeypatch.setattr(live_websocket, "CREDENTIALS_TIMEOUT_SEC", 0)

    with client.websocket_connect("/live-updates") as websocket:
        assert receive_until_closed(websocket) == (4408, [])


def test_sign_out_closes_with_4401_before_any_later_message(admin, notify):
    with connect(admin) as websocket:
        admin.post("/auth/logout")
        notify(admin, "Too late")

        assert receive_until_closed(websocket) == (4401, [])


def test_sign_out_on_another_phone_keeps_the_connection(admin, sign_in, notify):
    with connect(admin) as websocket:
        sign_in(admin.user).post("/auth/logout")
        notify(admin, "A")

        assert websocket.receive_json()["type"] == "notification"


def test_deactivation_closes_with_4403(technician, factory, context, clock):
    with connect(technician) as websocket:
        factory.update(technician.user, active=False)
        with context.database.write() as session:
            revoke_user_sessions(session, user_id=technician.id, now=clock.now())

        assert receive_until_closed(websocket) == (4403, [])


def test_idle_connection_receives_pings(admin, monkeypatch):
    monkeypatch.setattr(live_websocket, "PING_INTERVAL_SEC", 0.02)

    with connect(admin) as websocket:
        assert websocket.receive_json() == {"type": "ping"}


def test_periodic_check_closes_an_expired_session(admin, clock, monkeypatch):
    monkeypatch.setattr(live_websocket, "PING_INTERVAL_SEC", 0.02)

    with connect(admin) as websocket:
        clock.advance(days=31)

        assert receive_until_closed(websocket) == (4401, [])


def test_queue_overflow_closes_with_1013(admin, client, notify, monkeypatch):
    monkeypatch.setattr(live_websocket, "MAX_QUEUE_SIZE", 2)

    with connect(admin) as websocket:
        # Committing on the event loop keeps the connection from draining its queue meanwhile.
        client.portal.call(notify, admin, "A", "B", "C")

        assert receive_until_closed(websocket) == (1013, [])
