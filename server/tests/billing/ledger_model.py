"""An independent model of the billing rules, which records events and derives every total."""

from dataclasses import dataclass, field


@dataclass
class ExpectedInvoice:
    id: str
    amount: int
    collector_id: str
    is_void: bool = False


@dataclass
class ExpectedFunds:
    """A payment, an unapplied payment, a refund or a remittance."""

    id: str
    amount: int
    # The collector whose cash balance it changes.
    cash_holder_id: str | None = None
    invoice_id: str | None = None
    unapplied_payment_id: str | None = None
    is_reversed: bool = False


def sum_effective(records, **attributes):
    return sum(
        record.amount
        for record in records
        if not record.is_reversed and attributes.items() <= vars(record).items()
    )


@dataclass
class LedgerModel:
    invoices: list[ExpectedInvoice] = field(default_factory=list)
    payments: list[ExpectedFunds] = field(default_factory=list)
    unapplied_payments: list[ExpectedFunds] = field(default_factory=list)
    refunds: list[ExpectedFunds] = field(default_factory=list)
    remittances: list[ExpectedFunds] = field(default_factory=list)

    def get_paid_total(self, invoice):
        return sum_effective(self.payments, invoice_id=invoice.id)

    def get_balance(self, invoice):
        return 0 if invoice.is_void else invoice.amount - self.get_paid_total(invoice)

    def get_status(self, invoice):
        if invoice.is_void:
            return "void"
        return {0: "unpaid", invoice.amount: "paid"}.get(self.get_paid_total(invoice), "partial")

    def get_remainder(self, unapplied_payment):
        spent_total = sum_effective(
            self.payments + self.refunds, unapplied_payment_id=unapplied_payment.id
        )
        return unapplied_payment.amount - spent_total

    def get_cash_balance(self, collector_id):
        received_total = sum_effective(
            self.payments + self.unapplied_payments, cash_holder_id=collector_id
        )
        return received_total - sum_effective(
            self.refunds + self.remittances, cash_holder_id=collector_id
        )

    def get_net_received_total(self):
        """Return what subscribers have paid and not got back."""
        direct_total = sum_effective(self.payments, unapplied_payment_id=None)
        return direct_total + sum_effective(self.unapplied_payments) - sum_effective(self.refunds)
