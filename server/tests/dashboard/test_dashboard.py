from datetime import timedelta

from sambung.models.isolation import IsolationRun, IsolationRunStatus


def get_dashboard(admin):
    return admin.get("/dashboard").json()


def find_alert(admin, kind):
    return next((alert for alert in get_dashboard(admin)["alerts"] if alert["kind"] == kind), None)


def test_new_server_has_no_completed_setup_step(admin):
    assert not any(get_dashboard(admin)["setup"].values())


def test_new_server_has_no_alert(admin):
    assert get_dashboard(admin)["alerts"] == []


def test_setup_steps_follow_the_stored_data(admin, factory, technician):
    factory.create_subscriber()
    admin.patch("/settings", {"companyName": "Sukamaju Net"})

    assert get_dashboard(admin)["setup"] == {
        "company": True,
        "plan": True,
        "router": False,
        "subscribers": True,
        "staff": True,
    }


def test_unpaid_is_the_remaining_balance_of_unpaid_and_partial_invoices(admin, factory):
    factory.create_invoice(amount=200_000)
    factory.create_invoice(amount=200_000, paid_total=150_000, status="partial")
    factory.create_invoice(amount=200_000, paid_total=200_000, status="paid")
    factory.create_invoice(amount=200_000, status="void")

    dashboard = get_dashboard(admin)

    assert (dashboard["unpaidInvoiceCount"], dashboard["unpaidTotal"]) == (2, 250_000)


def test_tickets_are_counted_by_status(admin, factory, technician):
    factory.create_ticket()
    factory.create_ticket()
    factory.create_ticket(assignee_id=technician.id)
    factory.create_ticket(status="cancelled")

    counts = get_dashboard(admin)["ticketCounts"]

    assert counts == {"open": 2, "assigned": 1, "onTheWay": 0, "inProgress": 0, "resolved": 0}


def test_checked_in_staff_are_counted_against_all_field_staff(admin, technician, collector):
    technician.post("/attendance/check-in", {"lat": -6.9, "lng": 107.7, "accuracyM": 8})

    dashboard = get_dashboard(admin)

    assert (dashboard["staffCheckedInCount"], dashboard["staffCount"]) == (1, 2)


def test_staff_on_a_day_off_are_not_counted(admin, technician, clock):
    clock.set_time("2027-01-17T09:00+07:00")

    assert get_dashboard(admin)["staffCount"] == 0


def test_deleted_router_is_not_counted(admin, factory, clock):
    factory.create_router(last_status="online")
    factory.create_router(last_status="offline", deleted_at=clock.now())

    dashboard = get_dashboard(admin)

    assert (dashboard["routersOfflineCount"], dashboard["routerCount"]) == (0, 1)


def test_offline_router_alert_counts_its_subscribers(admin, factory):
    router = factory.create_router(name="Cibiru tower", last_status="offline")
    factory.create_subscriber(router_id=router.id)

    alert = find_alert(admin, "router_offline")

    assert (alert["routerName"], alert["count"]) == ("Cibiru tower", 1)


def test_unassigned_ticket_alert_dates_from_the_oldest_ticket(admin, factory, clock):
    factory.create_ticket(created_at=clock.now() - timedelta(hours=3))
    factory.create_ticket()

    assert find_alert(admin, "unassigned_tickets")["since"] == "2027-01-11T23:00:00Z"


def test_month_with_subscribers_is_reported_as_not_billed(admin, factory):
    factory.create_subscriber()

    assert find_alert(admin, "period_not_billed")["count"] == 1


def test_generating_invoices_clears_the_not_billed_alert(admin, factory):
    factory.create_subscriber()

    admin.post("/invoices/generate", {"period": "2027-01"})

    assert find_alert(admin, "period_not_billed") is None


def test_cash_payment_raises_the_hand_over_alert(admin, factory, collector):
    invoice = factory.create_invoice(collector_id=collector.id)

    collector.post("/payments", {"invoiceId": invoice.id, "amount": 50_000, "method": "cash"})

    assert find_alert(admin, "cash_to_remit")["amount"] == 50_000


def test_held_isolation_run_is_reported_with_its_size(admin, factory, clock):
    factory.insert(
        IsolationRun, status=IsolationRunStatus.HELD, started_at=clock.now(), due_count=40
    )

    assert find_alert(admin, "isolation_run_held")["count"] == 40


def test_outstanding_invoices_without_a_collector_are_reported(admin, factory, collector):
    factory.create_invoice()
    factory.create_invoice(paid_total=200_000, status="paid")
    factory.create_invoice(collector_id=collector.id)

    assert find_alert(admin, "unassigned_invoices")["count"] == 1


def test_unassigned_invoices_are_not_reported_without_an_active_collector(admin, factory):
    factory.create_invoice()

    assert find_alert(admin, "unassigned_invoices") is None
