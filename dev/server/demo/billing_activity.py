"""What surrounds the demo payments: proofs, reminders, visits, hand-overs and exceptions."""

from collections import Counter
from datetime import date, timedelta
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy import select

from dev.server.demo.dataset import TIME_ZONE, Dataset, Row
from sambung.billing.cash import adjust_cash_balance
from sambung.billing.errors import AmountExceedsBalanceError
from sambung.billing.grace_period import build_past_grace_condition
from sambung.billing.monthly_invoices import IS_ACTIVE
from sambung.models.billing import (
    OUTSTANDING_STATUSES,
    CashAccount,
    CashRemittance,
    CollectionVisit,
    Invoice,
    Payment,
    PaymentMethod,
    UnappliedPayment,
    VisitOutcome,
)
from sambung.models.isolation import IsolationPolicy
from sambung.models.subscriber import Subscriber
from sambung.models.upload import Upload
from sambung.models.user import Role
from sambung.periods import get_day_start
from sambung.uploads.storage import URL_PREFIX, write_file

UNVERIFIED_TRANSFER_COUNT = 5
SHORTFALL_AMOUNT = 25_000


def draw_transfer_proof(payment: Row) -> bytes:
    image = Image.new("RGB", (480, 640), "#ffffff")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 480, 130), fill="#0f5e9c")
    lines = [
        (65, 32, "#ffffff", "Transfer berhasil"),
        (240, 54, "#1f2937", f"Rp{payment['amount']:,}".replace(",", ".")),
        (350, 24, "#4b5563", "Ke Sukamaju Net"),
        (395, 24, "#4b5563", "0000 1234 56"),
        (500, 24, "#4b5563", f"{payment['collected_at'].astimezone(TIME_ZONE):%d/%m/%Y %H:%M}"),
    ]
    for y, size, color, text in lines:
        draw.text((240, y), text, color, ImageFont.load_default(size), anchor="mm")
    buffer = BytesIO()
    image.save(buffer, "JPEG")
    return buffer.getvalue()


def seed_transfer_checks(dataset: Dataset, payments: list[Row]) -> None:
    """Give the newest transfers in `payments` a proof, and leave them to be checked off."""
    transfers = [payment for payment in payments if payment["method"] is PaymentMethod.TRANSFER]
    for payment in transfers[-UNVERIFIED_TRANSFER_COUNT:]:
        directory = dataset.context.config.uploads_directory
        url = URL_PREFIX + write_file(directory, draw_transfer_proof(payment), ".jpg").name
        dataset.session.add(
            Upload(url=url, uploaded_by=payment["collected_by"], created_at=payment["collected_at"])
        )
        payment |= {"proof_url": url, "verified_at": None, "verified_by": None}


def seed_follow_ups(dataset: Dataset, invoices: list[Row]) -> None:
    """Remind and visit some of the subscribers whose invoice in `invoices` is outstanding."""
    random = dataset.random
    yesterday_start = get_day_start(dataset.today - timedelta(days=1), TIME_ZONE)
    visits = []
    for invoice in invoices:
        if invoice["status"] not in OUTSTANDING_STATUSES:
            continue
        contacted_at = yesterday_start + timedelta(minutes=random.randint(540, 990))
        sample = random.random()
        if sample < 0.3:
            invoice["reminded_at"] = contacted_at
        elif sample < 0.45:
            is_promised = random.random() < 0.5
            promised_date = dataset.today + timedelta(days=random.randint(0, 5))
            visits.append(
                {
                    "subscriber_id": invoice["subscriber_id"],
                    "outcome": VisitOutcome.PROMISED if is_promised else VisitOutcome.NOT_HOME,
                    "promised_date": promised_date if is_promised else None,
                    "note": random.choice(["", "Menunggu gajian"]) if is_promised else "",
                    "visited_by": invoice["collector_id"],
                    "visited_at": contacted_at,
                    "recorded_at": contacted_at,
                }
            )
    dataset.insert_rows(CollectionVisit, visits)


def seed_cash(dataset: Dataset, cash_by_day: Counter[tuple[date, str]]) -> None:
    """Hand over each earlier day's cash that evening, now and then with a shortfall."""
    administrator_id = dataset.list_active_users(Role.ADMIN)[0].id
    balances: Counter[str] = Counter()
    remittances = []
    for (day, collector_id), cash_total in sorted(cash_by_day.items()):
        balances[collector_id] += cash_total
        if day == dataset.today:
            continue
        shortfall = SHORTFALL_AMOUNT if dataset.random.random() < 0.1 else 0
        remittances.append(
            {
                "collector_id": collector_id,
                "amount": balances[collector_id] - shortfall,
                "expected_amount": balances[collector_id],
                "note": "Sisanya disetor besok" if shortfall else "",
                "received_by": administrator_id,
                "received_at": get_day_start(day, TIME_ZONE) + timedelta(hours=16, minutes=50),
            }
        )
        balances[collector_id] = shortfall
    dataset.insert_rows(CashRemittance, remittances)
    dataset.insert_rows(
        CashAccount, [{"collector_id": key, "balance": value} for key, value in balances.items()]
    )


def seed_unapplied_payment(dataset: Dataset) -> None:
    """A collector took cash offline from a subscriber who had just paid by transfer."""
    collector = dataset.list_active_users(Role.COLLECTOR)[1]
    row = dataset.session.execute(
        select(Invoice, Subscriber.name)
        .join_from(Payment, Invoice)
        .join(Subscriber)
        .where(Invoice.collector_id == collector.id, Payment.balance_after == 0)
        .where(Payment.method == PaymentMethod.TRANSFER)
        .order_by(Payment.collected_at.desc())
        .limit(1)
    ).first()
    if row is None:
        return
    invoice, payer_name = row
    dataset.session.add(
        UnappliedPayment(
            amount=invoice.amount,
            remaining_amount=invoice.amount,
            method=PaymentMethod.CASH,
            invoice_id=invoice.id,
            subscriber_id=invoice.subscriber_id,
            payer_name=payer_name,
            refusal_code=AmountExceedsBalanceError.code,
            is_collector_cash=True,
            collected_by=collector.id,
            collected_at=dataset.now,
            recorded_by=collector.id,
            recorded_at=dataset.now,
        )
    )
    adjust_cash_balance(dataset.session, collector_id=collector.id, difference=invoice.amount)


def seed_isolation_policies(dataset: Dataset) -> None:
    """Exempt one overdue subscriber, and give another a promise-to-pay date."""
    overdue_ids = dataset.session.scalars(
        select(Subscriber.id)
        .join(Invoice)
        .where(IS_ACTIVE, build_past_grace_condition(dataset.session, dataset.now))
        .group_by(Subscriber.id)
        .order_by(Subscriber.id)
        .limit(2)
    ).all()
    policies = [{"is_exempt": True}, {"deferred_until": dataset.today + timedelta(days=5)}]
    for subscriber_id, columns in zip(overdue_ids, policies, strict=False):
        dataset.session.add(
            IsolationPolicy(subscriber_id=subscriber_id, updated_at=dataset.now, **columns)
        )
