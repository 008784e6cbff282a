from datetime import timedelta

import pytest

from sambung.capture_time import RequestTime
from tests.fake_clock import DEFAULT_NOW

HOUR = timedelta(hours=1)


@pytest.mark.parametrize("clock_error", [-3 * HOUR, 3 * HOUR])
def test_capture_time_is_corrected_by_the_error_of_the_device_clock(clock_error):
    device_time = DEFAULT_NOW + clock_error

    assert RequestTime(DEFAULT_NOW, device_time).correct(device_time - HOUR) == DEFAULT_NOW - HOUR


def test_capture_time_is_never_in_the_future():
    assert RequestTime(DEFAULT_NOW, DEFAULT_NOW).correct(DEFAULT_NOW + HOUR) == DEFAULT_NOW


def test_server_time_counts_without_the_device_time():
    assert RequestTime(DEFAULT_NOW, None).correct(DEFAULT_NOW - HOUR) == DEFAULT_NOW
