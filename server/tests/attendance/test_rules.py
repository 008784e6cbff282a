from datetime import UTC, datetime

from sambung.attendance.rules import get_worked_minutes


def test_worked_minutes_are_the_difference_of_the_displayed_times():
    check_in_at = datetime(2027, 1, 12, 0, 56, 50, tzinfo=UTC)
    check_out_at = datetime(2027, 1, 12, 10, 10, 5, tzinfo=UTC)

    assert get_worked_minutes(check_in_at, check_out_at) == 9 * 60 + 14
