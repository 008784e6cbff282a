import pytest
from sqlalchemy import func, select

from dev.server.demo.dataset import DemoScale
from dev.server.demo.seed import seed_demo_isp
from dev.server.logins import LOGINS
from sambung.billing.grace_period import build_past_grace_condition
from sambung.billing.queries.collection import get_collection_summary
from sambung.models.billing import CashAccount, CashRemittance, Invoice, Payment, UnappliedPayment
from sambung.models.subscriber import Subscriber
from sambung.models.user import User


@pytest.fixture(params=["2027-02-01T00:05:00+07:00", "2027-01-31T23:50:00+07:00"])
def session(request, context, clock):
    clock.set_time(request.param)
    seed_demo_isp(context, DemoScale(subscriber_count=150, ticket_count=20))
    with context.database.read() as session:
        yield session


def sum_column(session, column, *conditions):
    return session.scalar(select(func.sum(column)).where(*conditions))


def test_cash_balances_equal_receipts_less_remittances(session):
    received_total = sum_column(session, Payment.amount, Payment.is_collector_cash) + sum_column(
        session, UnappliedPayment.amount
    )

    assert sum_column(session, CashAccount.balance) == received_total - sum_column(
        session, CashRemittance.amount
    )


def test_payments_are_dated_between_their_invoice_and_now(session, clock):
    is_misdated = (Payment.collected_at < Invoice.created_at) | (Payment.collected_at > clock.now())

    assert session.scalars(select(Payment.id).join(Invoice).where(is_misdated)).all() == []


def test_isolated_subscribers_are_past_a_grace_period(session, clock):
    is_past_grace = build_past_grace_condition(session, clock.now())
    overdue_ids = set(session.scalars(select(Invoice.subscriber_id).where(is_past_grace)))

    isolated_ids = set(session.scalars(select(Subscriber.id).filter_by(status="isolated")))

    assert set() < isolated_ids <= overdue_ids


def test_demo_collector_has_collected_today(session, clock):
    collector_id = session.scalar(select(User.id).filter_by(username=LOGINS["collector"]))

    summary = get_collection_summary(session, collector_id=collector_id, now=clock.now())

    assert summary.collected_today > 0
