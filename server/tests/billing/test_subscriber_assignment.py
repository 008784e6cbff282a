from tests.billing.requests import list_items, list_values, post_generation


def post_assignment(admin, collector_id, **fields):
    body = {"unassignedOnly": True, "collectorId": collector_id, "assignSubscribers": True}
    return admin.post("/invoices/reassign", body | fields).raise_for_status().json()


def get_subscriber_collector_id(admin, invoice):
    return admin.get(f"/subscribers/{invoice.subscriber_id}").json()["collectorId"]


def test_later_invoices_go_to_the_assigned_collector(admin, factory, collector):
    factory.create_invoice(period="2026-12")
    post_assignment(admin, collector.id)

    post_generation(admin, "2027-01")

    assert list_values(collector, "/invoices", "period") == ["2027-01", "2026-12"]


def test_subscriber_with_two_invoices_is_counted_once(admin, factory, collector):
    invoice = factory.create_invoice(period="2026-12")
    factory.create_invoice(period="2027-01", subscriber_id=invoice.subscriber_id)

    result = post_assignment(admin, collector.id)

    assert result == {"reassignedCount": 2, "assignedSubscriberCount": 1}


def test_existing_collector_of_a_subscriber_is_kept(admin, factory, collector, other_collector):
    subscriber = factory.create_subscriber(collector_id=other_collector.id)
    invoice = factory.create_invoice(subscriber_id=subscriber.id)

    post_assignment(admin, collector.id)

    assert get_subscriber_collector_id(admin, invoice) == other_collector.id


def test_subscriber_of_an_unselected_invoice_is_unchanged(admin, factory, collector):
    selected_invoice, other_invoice = factory.create_invoice(), factory.create_invoice()

    post_assignment(admin, collector.id, invoiceIds=[selected_invoice.id])

    assert get_subscriber_collector_id(admin, other_invoice) is None


def test_subscriber_is_unchanged_without_assign_subscribers(admin, factory, collector):
    invoice = factory.create_invoice()

    post_assignment(admin, collector.id, assignSubscribers=False)

    assert get_subscriber_collector_id(admin, invoice) is None


def test_assignment_is_in_the_activity_of_each_subscriber(admin, factory):
    collector = factory.create_user("collector", display_name="Rina")
    invoices = [factory.create_invoice(), factory.create_invoice()]

    post_assignment(admin, collector.id)

    for invoice in invoices:
        [event] = list_items(admin, f"/subscribers/{invoice.subscriber_id}/events")
        assert event["changes"] == [
            {"field": "collector", "previousValue": None, "newValue": "Rina"}
        ]
