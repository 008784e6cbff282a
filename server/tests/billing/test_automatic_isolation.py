from datetime import UTC, date, datetime

import pytest

from sambung.billing.isolation_rules import requires_confirmation
from sambung.models.isolation import IsolationRun
from tests.api_client import get_error
from tests.billing.requests import (
    REASON,
    get_subscriber_status,
    list_items,
    list_values,
    post_payment,
    post_unapplied_payment,
    run_isolation,
    select_fields,
)
from tests.fake_router import FakeRouter, Mode

pytestmark = pytest.mark.usefixtures("enabled_isolation")


def patch_policy(admin, invoice, **body):
    return admin.patch(f"/subscribers/{invoice.subscriber_id}/isolation-policy", body)


def list_skip_reasons(admin):
    return list_values(admin, "/isolation/candidates", "skipReason", skipped=True)


def pay_on_command(fake, path, factory, invoice):
    def mark_paid(command):
        if command.path == path:
            factory.update(invoice, status="paid", paid_total=invoice.amount)

    fake.on_command = mark_paid


def test_overdue_subscriber_is_isolated_on_the_router(admin, fake, create_debtor):
    invoice = create_debtor()

    assert run_isolation(admin)["isolatedCount"] == 1
    assert get_subscriber_status(admin, invoice) == "isolated"
    assert fake.is_disabled("user1")


def test_disabled_setting_previews_but_does_not_isolate(admin, create_debtor):
    invoice = create_debtor()
    admin.patch("/settings", {"automaticIsolationEnabled": False})

    assert select_fields(run_isolation(admin), "status", "isolatedCount") == ("disabled", 0)
    (candidate,) = list_items(admin, "/isolation/candidates")
    assert select_fields(candidate, "id", "balance", "oldestDueDate") == (
        invoice.subscriber_id,
        200_000,
        "2026-12-10",
    )


@pytest.mark.parametrize(
    ("due_day", "created_at", "expected_count"),
    [
        (5, datetime(2027, 1, 1, tzinfo=UTC), 1),
        (6, datetime(2027, 1, 1, tzinfo=UTC), 0),
        (1, datetime(2027, 1, 5, 16, 59, tzinfo=UTC), 1),
        (1, datetime(2027, 1, 5, 17, 0, tzinfo=UTC), 0),
    ],
)
def test_seven_days_run_from_the_later_of_due_date_and_local_creation_date(
    admin, factory, create_debtor, due_day, created_at, expected_count
):
    factory.update(create_debtor(), due_date=date(2027, 1, due_day), created_at=created_at)

    assert run_isolation(admin)["isolatedCount"] == expected_count


def test_any_remaining_balance_counts_as_unpaid(admin, create_debtor):
    post_payment(admin, create_debtor(), 199_999)

    assert run_isolation(admin)["isolatedCount"] == 1


def test_exempt_subscriber_is_skipped(admin, create_debtor):
    patch_policy(admin, create_debtor(), isolationExempt=True)

    assert (run_isolation(admin)["isolatedCount"], list_skip_reasons(admin)) == (0, ["exempt"])


def test_subscriber_without_a_router_is_skipped(admin, create_debtor):
    create_debtor(router_id=None)

    assert (run_isolation(admin)["dueCount"], list_skip_reasons(admin)) == (0, ["not_linked"])


def test_deferral_includes_its_date(admin, create_debtor, clock):
    patch_policy(admin, create_debtor(), isolationDeferredUntil="2027-01-12")
    assert run_isolation(admin)["isolatedCount"] == 0

    clock.advance(days=1)

    assert run_isolation(admin)["isolatedCount"] == 1


def test_deferral_to_a_past_date_is_refused(admin, create_debtor):
    response = patch_policy(admin, create_debtor(), isolationDeferredUntil="2027-01-11")

    assert response.json()["fieldErrors"] == {"isolationDeferredUntil": "too_small"}


def test_clearing_a_deferral_keeps_the_exemption(admin, create_debtor):
    invoice = create_debtor()
    patch_policy(admin, invoice, isolationExempt=True, isolationDeferredUntil="2027-01-20")

    policy = patch_policy(admin, invoice, isolationDeferredUntil=None).json()

    assert select_fields(policy, "isolationExempt", "isolationDeferredUntil") == (True, None)


def test_manual_restore_with_a_promise_is_not_undone(admin, create_debtor):
    invoice = create_debtor()
    run_isolation(admin)

    admin.post(
        f"/subscribers/{invoice.subscriber_id}/restore", {"isolationDeferredUntil": "2027-01-20"}
    )

    assert (run_isolation(admin)["isolatedCount"], list_skip_reasons(admin)) == (0, ["deferred"])


def test_unapplied_payment_protects_until_it_is_settled(admin, collector, create_debtor):
    result = post_unapplied_payment(collector, invoiceId=create_debtor().id).json()
    assert run_isolation(admin)["isolatedCount"] == 0

    admin.post(f"/unapplied-payments/{result['unappliedPayment']['id']}/refund", REASON)

    assert run_isolation(admin)["isolatedCount"] == 1


@pytest.mark.parametrize("command_path", ["/ppp/secret/print", "/ppp/secret/set"])
def test_payment_during_the_router_call_leaves_the_subscriber_connected(
    admin, factory, fake, create_debtor, command_path
):
    invoice = create_debtor()
    pay_on_command(fake, command_path, factory, invoice)

    assert run_isolation(admin)["isolatedCount"] == 0
    assert (get_subscriber_status(admin, invoice), fake.is_disabled("user1")) == ("active", False)


def test_router_that_is_down_changes_nothing_and_is_tried_again(admin, fake, create_debtor):
    invoice = create_debtor()
    fake.mode = Mode.DOWN
    assert run_isolation(admin)["failures"] == [{"code": "router_unreachable", "count": 1}]
    assert get_subscriber_status(admin, invoice) == "active"

    fake.mode = Mode.OK

    assert run_isolation(admin)["isolatedCount"] == 1


def test_failing_router_is_called_once_and_blocks_no_other(admin, factory, context, create_debtor):
    with FakeRouter() as other_fake:
        other_router = factory.create_router(**other_fake.get_router_columns(context))
        other_fake.api_password = "changed"
        for router_id in (other_router.id, other_router.id):
            create_debtor(router_id=router_id)
        create_debtor()

        result = run_isolation(admin)

    assert (result["isolatedCount"], other_fake.login_attempt_count) == (1, 1)


def test_missing_secret_blocks_no_other_subscriber(admin, create_debtor):
    create_debtor(ppp_username="missing")
    create_debtor()

    result = run_isolation(admin)

    assert result["isolatedCount"] == 1
    assert result["failures"] == [{"code": "ppp_secret_not_found", "count": 1}]


@pytest.mark.parametrize(
    ("due_count", "active_count", "expected"),
    [(20, 20, False), (21, 84, False), (21, 83, True)],
)
def test_confirmation_needs_over_20_and_over_a_quarter(due_count, active_count, expected):
    assert requires_confirmation(due_count=due_count, active_count=active_count) is expected


@pytest.mark.parametrize(
    ("confirmed_count", "expected"), [(0, ("held", 0)), (21, ("held", 0)), (22, ("completed", 22))]
)
def test_large_run_needs_a_confirmation_of_its_size(
    admin, create_debtor, confirmed_count, expected
):
    for _ in range(22):
        create_debtor()

    result = run_isolation(admin, confirmedCount=confirmed_count)

    assert select_fields(result, "status", "isolatedCount") == expected


def test_second_concurrent_run_is_refused(admin, factory, clock):
    factory.insert(IsolationRun, status="running", started_at=clock.now(), due_count=1)

    assert get_error(admin.post("/isolation-runs")) == (409, "isolation_run_in_progress")


def test_summary_counts_match_the_lists(admin, factory, create_debtor):
    create_debtor()
    patch_policy(admin, create_debtor(), isolationExempt=True)
    factory.create_invoice()

    summary = admin.get("/isolation/summary").json()

    assert select_fields(summary, "dueCount", "skippedCount", "activeCount") == (1, 1, 3)
