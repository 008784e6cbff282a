"""The demo ISP's invoices and payments, one month at a time."""

from collections import Counter
from datetime import date, datetime, timedelta

from dev.server.demo.billing_activity import (
    seed_cash,
    seed_follow_ups,
    seed_isolation_policies,
    seed_transfer_checks,
    seed_unapplied_payment,
)
from dev.server.demo.dataset import TIME_ZONE, Dataset, Row
from sambung.billing.monthly_invoices import get_due_date
from sambung.billing.payments import format_receipt_no, get_payment_status, get_receipt_counter_name
from sambung.counters import allocate_numbers
from sambung.models.base import generate_id
from sambung.models.billing import BilledPeriod, Invoice, Payment, PaymentMethod
from sambung.models.subscriber import SubscriberStatus
from sambung.models.user import Role
from sambung.periods import add_months, format_period, get_day_start, get_period_start

# Invoices are generated before their month, so the first day of a month has payments too.
GENERATION_LEAD_TIME = timedelta(days=4)
PARTIAL_AMOUNT = 100_000
CURRENT_PAID_FRACTION = 0.76
CURRENT_PARTIAL_FRACTION = 0.03
PREVIOUS_UNPAID_FRACTION = 0.015
TODAY_PAYMENTS_PER_COLLECTOR = 6
PRICE_INCREASE = 15_000
PRICE_INCREASE_INTERVAL_MONTHS = 3


def get_generation_time(period: str) -> datetime:
    generation_date = get_period_start(period) - GENERATION_LEAD_TIME
    return get_day_start(generation_date, TIME_ZONE) + timedelta(hours=7)


def choose_paid_total(dataset: Dataset, subscriber: Row, amount: int, month_age: int) -> int:
    """`month_age` is 0 for the current month, 1 for the previous month, and so on."""
    if subscriber["status"] is SubscriberStatus.ISOLATED:
        unpaid_month_count = 2 if int(subscriber["number"]) % 3 == 0 else 1
        return 0 if month_age <= unpaid_month_count else amount
    sample = dataset.random.random()
    if subscriber["status"] is SubscriberStatus.TERMINATED or month_age > 1:
        return amount
    if month_age == 1:
        return 0 if sample < PREVIOUS_UNPAID_FRACTION else amount
    if sample < CURRENT_PARTIAL_FRACTION:
        return PARTIAL_AMOUNT
    return amount if sample < CURRENT_PARTIAL_FRACTION + CURRENT_PAID_FRACTION else 0


def build_invoice_rows(dataset: Dataset, period: str, month_age: int) -> list[Row]:
    later_increases = PRICE_INCREASE * (month_age // PRICE_INCREASE_INTERVAL_MONTHS)
    price_by_plan_id = {plan.id: plan.monthly_price - later_increases for plan in dataset.plans}
    created_at = get_generation_time(period)
    rows = []
    for subscriber in dataset.subscribers:
        if month_age == 0 and subscriber["status"] is not SubscriberStatus.ACTIVE:
            continue
        amount = subscriber["custom_price"] or price_by_plan_id[subscriber["plan_id"]]
        paid_total = choose_paid_total(dataset, subscriber, amount, month_age)
        rows.append(
            {
                "id": generate_id(),
                "subscriber_id": subscriber["id"],
                "period": period,
                "amount": amount,
                "paid_total": paid_total,
                "due_date": get_due_date(period, subscriber["due_day"]),
                "status": get_payment_status(amount=amount, paid_total=paid_total),
                "collector_id": subscriber["collector_id"],
                "created_at": created_at,
                "paid_at": None,
                "reminded_at": None,
            }
        )
    return rows


def choose_earlier_time(dataset: Dataset, invoice: Row, yesterday: date) -> datetime:
    """Return a time in working hours before today, at the latest a few days after the due date."""
    last_date = min(invoice["due_date"] + timedelta(days=5), yesterday)
    first_date = min(invoice["due_date"].replace(day=1), last_date - timedelta(days=3))
    day = first_date + timedelta(days=dataset.random.randint(0, (last_date - first_date).days))
    return get_day_start(day, TIME_ZONE) + timedelta(minutes=dataset.random.randint(500, 1000))


def choose_time_today(dataset: Dataset) -> datetime:
    day_start = get_day_start(dataset.today, TIME_ZONE)
    end = min(dataset.now, day_start + timedelta(hours=17))
    work_start = day_start + timedelta(hours=8, minutes=15)
    start = work_start if end > work_start else day_start
    return start + (end - start) * dataset.random.random()


def build_payment_rows(dataset: Dataset, invoices: list[Row], *, is_current: bool) -> list[Row]:
    """Return one payment for each invoice with a `paid_total`, and set the invoice's `paid_at`."""
    administrator_id = dataset.list_active_users(Role.ADMIN)[0].id
    yesterday = dataset.today - timedelta(days=1)
    today_counts: Counter[str] = Counter()
    rows = []
    for invoice in invoices:
        if invoice["paid_total"] == 0:
            continue
        is_cash = dataset.random.random() < 0.7
        is_by_collector = is_cash or dataset.random.random() < 0.3
        collected_by = invoice["collector_id"] if is_by_collector else administrator_id
        if is_current and today_counts[collected_by] < TODAY_PAYMENTS_PER_COLLECTOR:
            today_counts[collected_by] += 1
            collected_at = choose_time_today(dataset)
        else:
            collected_at = choose_earlier_time(dataset, invoice, yesterday)
        balance = invoice["amount"] - invoice["paid_total"]
        invoice["paid_at"] = None if balance else collected_at
        rows.append(
            {
                "invoice_id": invoice["id"],
                "amount": invoice["paid_total"],
                "balance_after": balance,
                "method": PaymentMethod.CASH if is_cash else PaymentMethod.TRANSFER,
                "proof_url": None,
                "is_collector_cash": is_cash,
                "collected_by": collected_by,
                "collected_at": collected_at,
                "recorded_by": collected_by,
                "recorded_at": collected_at,
                "verified_by": None if is_cash else administrator_id,
                "verified_at": None if is_cash else collected_at,
            }
        )
    return sorted(rows, key=lambda row: row["collected_at"])


def number_payments(dataset: Dataset, payments: list[Row], period: str) -> None:
    numbers = allocate_numbers(dataset.session, get_receipt_counter_name(period), len(payments))
    for payment, number in zip(payments, numbers, strict=True):
        payment |= {"id": generate_id(), "receipt_no": format_receipt_no(period, number)}


def seed_billing(dataset: Dataset) -> None:
    administrator_id = dataset.list_active_users(Role.ADMIN)[0].id
    cash_by_day: Counter[tuple[date, str]] = Counter()
    for month_age in reversed(range(dataset.scale.invoice_month_count)):
        period = add_months(format_period(dataset.today), -month_age)
        invoices = build_invoice_rows(dataset, period, month_age)
        payments = build_payment_rows(dataset, invoices, is_current=month_age == 0)
        number_payments(dataset, payments, period)
        if month_age == 0:
            seed_transfer_checks(dataset, payments)
            seed_follow_ups(dataset, invoices)
        dataset.insert_rows(Invoice, invoices)
        dataset.insert_rows(Payment, payments)
        dataset.session.add(
            BilledPeriod(
                period=period,
                generated_by=administrator_id,
                generated_at=get_generation_time(period),
            )
        )
        for payment in payments:
            if payment["is_collector_cash"]:
                day = payment["collected_at"].astimezone(TIME_ZONE).date()
                cash_by_day[day, payment["collected_by"]] += payment["amount"]
    seed_cash(dataset, cash_by_day)
    seed_unapplied_payment(dataset)
    seed_isolation_policies(dataset)
