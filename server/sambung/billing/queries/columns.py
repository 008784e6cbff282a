"""Column expressions that several billing queries share."""

from typing import Any

from sqlalchemy import Label, Select, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from sambung.billing.schemas.common import AmountTotal
from sambung.models.user import User

Statement = Select[*tuple[Any, ...]]


def select_user_name(user_id: InstrumentedAttribute[Any], label: str) -> Label[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery().label(label)


def fetch_amount_total(session: Session, amounts: Select[int]) -> AmountTotal:
    """Return the row count of `amounts` and the sum of its only column."""
    (amount,) = amounts.selected_columns
    count, total = session.execute(
        amounts.with_only_columns(func.count(), func.coalesce(func.sum(amount), 0))
    ).one()
    return AmountTotal(count=count, total=total)
