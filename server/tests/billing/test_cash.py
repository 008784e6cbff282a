import pytest

from tests.api_client import get_error
from tests.billing.requests import (
    REASON,
    get_cash_balance,
    list_items,
    list_values,
    post_payment,
    post_remittance,
    post_reversal,
    select_fields,
)


@pytest.fixture
def receipt(collector, invoice):
    """A cash payment of 200,000 that `collector` holds."""
    return post_payment(collector, invoice).json()


def post_reimbursement(admin, collector, amount):
    return admin.post("/cash-reimbursements", {"collectorId": collector.id, "amount": amount})


def test_only_the_collectors_own_cash_payments_count(admin, collector, invoice):
    post_payment(collector, invoice, 10)
    post_payment(collector, invoice, 20, method="transfer")
    post_payment(admin, invoice, 40)

    assert admin.get("/cash-balances").json()["totalToRemit"] == 10


def test_shortfall_carries_forward(admin, collector, receipt):
    remittance = post_remittance(admin, collector, 180_000).json()

    assert select_fields(remittance, "expectedAmount", "balanceAfter") == (200_000, 20_000)
    assert get_cash_balance(collector) == 20_000


def test_surplus_is_refused_by_default(admin, collector, receipt):
    response = post_remittance(admin, collector, 2_000_000)

    assert get_error(response) == (422, "amount_exceeds_cash_balance")


def test_accepted_surplus_is_settled_by_a_late_payment(admin, collector, invoice):
    post_remittance(admin, collector, 200_000, acceptSurplus=True)

    post_payment(collector, invoice)

    assert get_cash_balance(collector) == 0


def test_reversal_after_a_remittance_leaves_the_office_in_debt(admin, collector, receipt):
    post_remittance(admin, collector, 200_000)

    post_reversal(admin, receipt)

    assert get_cash_balance(collector) == -200_000


def test_reposting_for_the_collector_settles_a_reversal(admin, factory, collector, receipt):
    post_remittance(admin, collector, 200_000)
    post_reversal(admin, receipt)

    post_payment(admin, factory.create_invoice(), collectorId=collector.id)

    assert get_cash_balance(collector) == 0


def test_reimbursement_settles_a_negative_balance(admin, collector):
    post_remittance(admin, collector, 50_000, acceptSurplus=True)

    post_reimbursement(admin, collector, 50_000)

    assert get_cash_balance(collector) == 0


def test_reimbursement_cannot_exceed_the_debt(admin, collector, receipt):
    response = post_reimbursement(admin, collector, 1)

    assert get_error(response) == (422, "amount_exceeds_cash_balance")


def test_reversed_remittance_returns_to_the_balance(admin, collector, receipt):
    remittance = post_remittance(admin, collector, 200_000).json()

    admin.post(f"/cash-remittances/{remittance['id']}/reverse", REASON)

    assert get_cash_balance(collector) == 200_000


def test_deactivated_collector_stays_listed_until_settled(admin, factory, collector, receipt):
    factory.update(collector.user, active=False)
    assert list_values(admin, "/cash-balances", "cashBalance") == [200_000]

    post_remittance(admin, collector, 200_000)

    assert list_items(admin, "/cash-balances") == []


def test_remittance_needs_a_collector(admin, technician):
    response = post_remittance(admin, technician, 1, acceptSurplus=True)

    assert get_error(response) == (422, "collector_unavailable")


def test_collector_sees_only_their_own_cash(admin, collector, other_collector, receipt):
    post_remittance(admin, collector, 200_000)

    assert list_values(collector, "/cash-remittances", "amount") == [200_000]
    assert list_items(other_collector, "/cash-remittances", collectorId=collector.id) == []
    assert other_collector.get(f"/cash-balances/{collector.id}").status_code == 404
