from sambung.models.subscriber import (
    IsolationReason,
    Subscriber,
    SubscriberEvent,
    SubscriberEventKind,
    SubscriberStatus,
)
from sambung.subscribers.status import set_subscriber_status


def list_events(admin, subscriber_id):
    return admin.get(f"/subscribers/{subscriber_id}/events").json()["items"]


def test_events_name_their_actor_newest_first(admin, add_subscriber):
    subscriber_id = add_subscriber()["id"]
    admin.patch(f"/subscribers/{subscriber_id}", {"name": "Ani"})

    events = list_events(admin, subscriber_id)

    assert [(event["kind"], event["actorName"]) for event in events] == [
        ("updated", admin.user.display_name),
        ("created", admin.user.display_name),
    ]


def test_edit_logs_changed_fields_with_names_for_identifiers(admin, add_subscriber, factory):
    subscriber_id = add_subscriber(area="Cibiru")["id"]
    body = {"planId": factory.create_plan(name="Home 50").id, "area": "Cibiru", "dueDay": 5}

    admin.patch(f"/subscribers/{subscriber_id}", body)

    assert list_events(admin, subscriber_id)[0]["changes"] == [
        {"field": "plan", "previousValue": "Home 20", "newValue": "Home 50"},
        {"field": "dueDay", "previousValue": 10, "newValue": 5},
    ]


def test_edit_without_a_difference_logs_nothing(admin, factory):
    subscriber = factory.create_subscriber(name="Siti")

    admin.patch(f"/subscribers/{subscriber.id}", {"name": "Siti"})

    assert list_events(admin, subscriber.id) == []


def test_bulk_update_is_logged_on_each_subscriber(admin, factory):
    ids = [factory.create_subscriber().id for _ in range(2)]

    admin.post("/subscribers/bulk-update", {"subscriberIds": ids, "area": "Cibiru"})

    expected = [{"field": "area", "previousValue": None, "newValue": "Cibiru"}]
    assert [list_events(admin, item)[0]["changes"] for item in ids] == [expected, expected]


def test_status_change_is_stored_and_logged(admin, factory, context):
    subscriber = factory.create_subscriber()

    with context.database.write() as session:
        set_subscriber_status(
            session,
            subscriber=session.get_one(Subscriber, subscriber.id),
            status=SubscriberStatus.ISOLATED,
            isolation_reason=IsolationReason.UNPAID,
            event_kind=SubscriberEventKind.ISOLATED,
            actor_id=None,
            now=context.clock.now(),
        )

    assert factory.reload(subscriber).status is SubscriberStatus.ISOLATED
    assert list_events(admin, subscriber.id)[0]["changes"] == [
        {"field": "status", "previousValue": "active", "newValue": "isolated"},
        {"field": "isolationReason", "previousValue": None, "newValue": "unpaid"},
    ]


def test_isolation_policy_change_is_logged_once(admin, factory):
    subscriber = factory.create_subscriber()
    body = {"isolationExempt": True, "isolationDeferredUntil": "2027-01-20"}

    for _ in range(2):
        admin.patch(f"/subscribers/{subscriber.id}/isolation-policy", body)

    (event,) = list_events(admin, subscriber.id)
    assert event["actorId"] == admin.id
    assert event["changes"] == [
        {"field": "isolationExempt", "previousValue": "no", "newValue": "yes"},
        {"field": "isolationDeferredUntil", "previousValue": None, "newValue": "2027-01-20"},
    ]


def test_promise_to_pay_of_a_restore_is_logged(admin, factory):
    subscriber = factory.create_subscriber(status=SubscriberStatus.ISOLATED)

    admin.post(f"/subscribers/{subscriber.id}/restore", {"isolationDeferredUntil": "2027-01-20"})

    assert list_events(admin, subscriber.id)[0]["changes"] == [
        {"field": "isolationDeferredUntil", "previousValue": None, "newValue": "2027-01-20"}
    ]


def test_unknown_stored_field_is_omitted(admin, factory, clock):
    subscriber = factory.create_subscriber()
    factory.insert(
        SubscriberEvent,
        subscriber_id=subscriber.id,
        kind=SubscriberEventKind.UPDATED,
        changes={"removedField": [1, 2], "dueDay": [10, 5]},
        created_at=clock.now(),
    )

    (event,) = list_events(admin, subscriber.id)

    assert [change["field"] for change in event["changes"]] == ["dueDay"]
