from datetime import datetime, timedelta

from sqlalchemy import event

from tests.tickets.actions import create_ticket, get_ticket, resolve_ticket


def count_statements(context, send_request):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    event.listen(context.database.engine, "before_cursor_execute", record_statement)
    send_request()
    event.remove(context.database.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_active_tickets_are_own_and_not_final_in_full_detail(technician, factory, ticket_id):
    resolved_ticket = factory.create_ticket(assignee_id=technician.id, status="resolved")
    factory.create_ticket(assignee_id=technician.id, status="closed")
    factory.create_ticket(assignee_id=factory.create_user().id)

    assert technician.get("/tickets/active").json()["items"] == [
        get_ticket(technician, resolved_ticket.id),
        get_ticket(technician, ticket_id),
    ]


def test_statement_count_does_not_grow_with_the_ticket_count(admin, technician, factory, context):
    statement_counts = []
    for _ in range(3):
        create_ticket(admin, factory.create_subscriber(), assigneeId=technician.id)
        statement_counts.append(
            count_statements(context, lambda: technician.get("/tickets/active"))
        )

    assert statement_counts[0] == statement_counts[-1] > 0


def test_counts_follow_the_company_time_zone(technician, factory):
    factory.create_ticket(assignee_id=technician.id)
    for local_time in ("2027-01-12T00:10", "2027-01-11T23:50", "2026-12-31T23:50"):
        resolved_at = datetime.fromisoformat(f"{local_time}+07:00")
        factory.create_ticket(assignee_id=technician.id, status="resolved", resolved_at=resolved_at)

    counts = technician.get("/tickets/active").json()

    assert counts["toDoCount"] == 1
    assert (counts["resolvedTodayCount"], counts["resolvedThisMonthCount"]) == (1, 2)


def test_detail_has_what_a_repair_needs(technician, factory):
    plan = factory.create_plan(name="Home 20")
    subscriber = factory.create_subscriber(
        plan_id=plan.id, ppp_username="siti", odp="SKM-04", notes="Dog", lat=-6.9, lng=107.7
    )
    ticket = factory.create_ticket(subscriber_id=subscriber.id, assignee_id=technician.id)
    expected = {"planName": "Home 20", "pppUsername": "siti", "odp": "SKM-04", "notes": "Dog"}

    fields = get_ticket(technician, ticket.id)["subscriber"]

    assert fields.items() >= {**expected, "lat": -6.9, "status": "active"}.items()


def test_detail_lists_the_last_three_other_resolutions(
    technician, factory, subscriber, ticket_id, clock
):
    for days_ago in (3, 1, 4, 2):
        factory.create_ticket(
            subscriber_id=subscriber.id,
            status="closed",
            resolved_at=clock.now() - timedelta(days=days_ago),
            resolution_note=f"Repair {days_ago}",
        )

    resolutions = resolve_ticket(technician, ticket_id)["subscriber"]["recentResolutions"]

    assert [item["resolutionNote"] for item in resolutions] == ["Repair 1", "Repair 2", "Repair 3"]


def test_ticket_of_a_deleted_subscriber_stays_readable(
    admin, factory, subscriber, ticket_id, clock
):
    factory.update(subscriber, deleted_at=clock.now())

    assert get_ticket(admin, ticket_id)["subscriber"]["deleted"] is True
