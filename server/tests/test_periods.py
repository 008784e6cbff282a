from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from sambung.periods import add_months, get_local_date, get_period_bounds

JAKARTA = ZoneInfo("Asia/Jakarta")


@pytest.mark.parametrize(
    ("period", "month_count", "expected_period"),
    [("2026-12", 1, "2027-01"), ("2027-01", -1, "2026-12"), ("2027-01", -13, "2025-12")],
)
def test_months_are_added_across_years(period, month_count, expected_period):
    assert add_months(period, month_count) == expected_period


def test_local_date_changes_at_local_midnight():
    assert get_local_date(datetime.fromisoformat("2027-01-31T17:00Z"), JAKARTA) == date(2027, 2, 1)


def test_period_bounds_are_local_midnights():
    assert get_period_bounds("2027-02", JAKARTA) == (
        datetime.fromisoformat("2027-01-31T17:00Z"),
        datetime.fromisoformat("2027-02-28T17:00Z"),
    )
