"""Random sequences of money operations through the API, compared with `LedgerModel`."""

from itertools import count

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from sqlalchemy import delete

from sambung.models import billing
from sambung.models.counter import Counter
from sambung.models.idempotency import IdempotencyRecord
from tests.billing.ledger_model import ExpectedFunds, ExpectedInvoice, LedgerModel
from tests.billing.requests import (
    REASON,
    get_key_headers,
    list_items,
    list_values,
    post_payment,
    post_unapplied_payment,
    select_fields,
)

INVOICE_AMOUNTS = (100_000, 150_000, 200_000, 200_000)
MONEY_MODELS = (
    *(billing.Refund, billing.Payment, billing.UnappliedPayment, billing.Invoice),
    *(billing.CashRemittance, billing.CashAccount, Counter, IdempotencyRecord),
)
amounts = st.sampled_from([50_000, 100_000, 200_000, 1, 75_000, 250_000])
indexes = st.integers(0, 7)


def choose_item(items, index):
    return items[index % len(items)]


class BillingMachine(RuleBasedStateMachine):
    def __init__(self, factory, admin, collectors):
        super().__init__()
        self.admin = admin
        self.collectors = collectors
        self.model = LedgerModel()
        self.keys = (f"key-{number}" for number in count())
        self.accepted_requests = []
        with factory.context.database.write() as session:
            for model in MONEY_MODELS:
                session.execute(delete(model))
        for index, amount in enumerate(INVOICE_AMOUNTS):
            collector_id = choose_item(collectors, index).id
            invoice = factory.create_invoice(amount=amount, collector_id=collector_id)
            self.model.invoices.append(ExpectedInvoice(invoice.id, amount, collector_id))

    def post_as_admin(self, path, body, *, is_valid):
        headers = get_key_headers(next(self.keys))
        response = self.admin.post(path, body, headers=headers)
        assert response.status_code in ((200, 201) if is_valid else (409, 422)), response.text
        if is_valid:
            self.accepted_requests.append(lambda: self.admin.post(path, body, headers=headers))
        return response.json()

    @rule(
        invoice_index=indexes,
        user_index=indexes,
        amount=amounts,
        method=st.sampled_from(["cash", "transfer"]),
        is_reported_as_refused=st.booleans(),
    )
    def record_payment(self, invoice_index, user_index, amount, method, is_reported_as_refused):
        invoice = choose_item(self.model.invoices, invoice_index)
        user = choose_item([*self.collectors, self.admin], user_index)
        key = next(self.keys)
        holder_id = user.id if method == "cash" and user is not self.admin else None
        is_allowed = user.id in (self.admin.id, invoice.collector_id)
        is_valid = is_allowed and amount <= self.model.get_balance(invoice)

        def send_payment():
            return post_payment(user, invoice, amount, method=method, key=key)

        def send_unapplied_payment():
            fields = {"method": method, "invoiceId": invoice.id, "paymentKey": key}
            return post_unapplied_payment(user, amount, key=next(self.keys), **fields)

        response = send_payment()
        assert response.status_code in ((201,) if is_valid else (404, 409, 422))
        if is_valid:
            payment = ExpectedFunds(response.json()["id"], amount, holder_id, invoice.id)
            self.model.payments.append(payment)
            self.accepted_requests.append(send_payment)
        if is_reported_as_refused:
            record = send_unapplied_payment().json()["unappliedPayment"]
            self.accepted_requests.append(send_unapplied_payment)
            assert (record is None) == is_valid
            if record is not None:
                self.model.unapplied_payments.append(ExpectedFunds(record["id"], amount, holder_id))

    @rule(index=st.integers(0, 50))
    def replay_request(self, index):
        if self.accepted_requests:
            assert choose_item(self.accepted_requests, index)().is_success

    @rule(index=indexes, resource=st.sampled_from(["payments", "cash-remittances"]))
    def reverse_record(self, index, resource):
        if records := self.model.payments if resource == "payments" else self.model.remittances:
            record = choose_item(records, index)
            path = f"/{resource}/{record.id}/reverse"
            self.post_as_admin(path, REASON, is_valid=not record.is_reversed)
            record.is_reversed = True

    @rule(index=indexes)
    def void_invoice(self, index):
        # The first two invoices stay payable, so that long sequences keep moving money.
        invoice = choose_item(self.model.invoices[2:], index)
        is_valid = self.model.get_status(invoice) == "unpaid"
        self.post_as_admin(f"/invoices/{invoice.id}/void", REASON, is_valid=is_valid)
        invoice.is_void |= is_valid

    @rule(index=indexes, invoice_index=indexes)
    def apply_unapplied_payment(self, index, invoice_index):
        if not self.model.unapplied_payments:
            return
        source = choose_item(self.model.unapplied_payments, index)
        invoice = choose_item(self.model.invoices, invoice_index)
        amount = min(self.model.get_remainder(source), self.model.get_balance(invoice))
        detail = self.post_as_admin(
            f"/unapplied-payments/{source.id}/apply", {"invoiceId": invoice.id}, is_valid=amount > 0
        )
        if amount > 0:
            payment_id = detail["payments"][0]["id"]
            self.model.payments.append(
                ExpectedFunds(payment_id, amount, None, invoice.id, source.id)
            )

    @rule(index=indexes, amount=amounts)
    def refund_unapplied_payment(self, index, amount):
        if not self.model.unapplied_payments:
            return
        source = choose_item(self.model.unapplied_payments, index)
        is_valid = amount <= self.model.get_remainder(source)
        self.post_as_admin(
            f"/unapplied-payments/{source.id}/refund",
            REASON | {"amount": amount},
            is_valid=is_valid,
        )
        if is_valid:
            is_held = self.model.get_cash_balance(source.cash_holder_id) >= amount
            holder_id = source.cash_holder_id if is_held else None
            self.model.refunds.append(ExpectedFunds("", amount, holder_id, None, source.id))

    @rule(index=indexes, amount=amounts, accept_surplus=st.booleans())
    def settle_cash(self, index, amount, accept_surplus):
        collector_id = choose_item(self.collectors, index).id
        balance = self.model.get_cash_balance(collector_id)
        body = {"collectorId": collector_id, "amount": amount, "acceptSurplus": accept_surplus}
        is_valid = amount <= abs(balance) or (accept_surplus and balance >= 0)
        path = "/cash-remittances" if balance >= 0 else "/cash-reimbursements"
        remittance = self.post_as_admin(path, body, is_valid=is_valid)
        if is_valid:
            signed_amount = amount if balance >= 0 else -amount
            self.model.remittances.append(
                ExpectedFunds(remittance["id"], signed_amount, collector_id)
            )

    @invariant()
    def check_invoices(self):
        model = self.model
        assert {
            item["id"]: select_fields(item, "paidTotal", "balance", "status")
            for item in list_items(self.admin, "/invoices")
        } == {
            item.id: (model.get_paid_total(item), model.get_balance(item), model.get_status(item))
            for item in model.invoices
        }

    @invariant()
    def check_cash_balances(self):
        assert {
            item["collectorId"]: item["cashBalance"]
            for item in list_items(self.admin, "/cash-balances")
        } == {user.id: self.model.get_cash_balance(user.id) for user in self.collectors}

    def teardown(self):
        self.check_receipt_numbers()
        self.check_report()

    def check_receipt_numbers(self):
        receipt_numbers = sorted(list_values(self.admin, "/payments", "receiptNo", limit=200))
        sequence = range(1, len(self.model.payments) + 1)
        assert receipt_numbers == [f"2027-01-{number:05d}" for number in sequence]

    def check_report(self):
        model = self.model
        report = self.admin.get("/reports/billing").json()
        outstanding_total = sum(map(model.get_balance, model.invoices))
        assert report["collectedTotal"] + report["unappliedTotal"] == model.get_net_received_total()
        assert report["unappliedTotal"] == sum(map(model.get_remainder, model.unapplied_payments))
        assert report["cashTotal"] + report["transferTotal"] == report["collectedTotal"]
        assert report["billedTotal"] == report["collectedTotal"] + outstanding_total
        assert sum(bucket["total"] for bucket in report["arrears"]) == outstanding_total


@pytest.fixture
def create_machine(factory, admin, collector, other_collector):
    return lambda: BillingMachine(factory, admin, [collector, other_collector])


def test_every_total_reconciles(create_machine):
    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=15,
            stateful_step_count=40,
            derandomize=True,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
