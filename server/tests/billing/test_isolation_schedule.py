import pytest

from sambung.models.isolation import IsolationRun
from sambung.workflows.automatic_isolation_schedule import IsolationSchedule
from tests.billing.requests import list_items, list_values, run_isolation

pytestmark = pytest.mark.usefixtures("enabled_isolation")


@pytest.fixture
def check_schedule(context, clock):
    """Return a function that checks the schedule at each local time; the first is start-up."""
    schedule = IsolationSchedule()

    def check_at(*local_times):
        for local_time in local_times:
            clock.set_time(f"2027-01-13T{local_time}:00+07:00")
            schedule.run_if_due(context)

    return check_at


@pytest.fixture
def held_run(check_schedule, create_debtor):
    for _ in range(21):
        create_debtor()
    check_schedule("08:00", "09:00")


@pytest.mark.parametrize(
    ("local_times", "expected_run_count"),
    [
        (["00:00", "08:59"], 0),
        (["00:00", "09:00", "09:01", "09:59"], 1),
        (["00:00", "09:00", "10:00"], 2),
        (["00:00", "17:00"], 1),
        (["00:00", "17:05", "23:00"], 0),
        (["10:10", "10:39"], 0),
        (["10:10", "10:40"], 1),
    ],
)
def test_job_runs_hourly_in_the_window_after_the_startup_delay(
    admin, check_schedule, local_times, expected_run_count
):
    check_schedule(*local_times)

    assert len(list_items(admin, "/isolation-runs")) == expected_run_count


def test_scheduled_run_isolates(admin, check_schedule, create_debtor):
    create_debtor()

    check_schedule("08:00", "09:00")

    assert list_values(admin, "/isolation-runs", "isolatedCount") == [1]


def test_repeatedly_held_run_notifies_once(admin, check_schedule, held_run):
    check_schedule("10:00")

    assert list_values(admin, "/isolation-runs", "status") == ["held", "superseded"]
    assert list_values(admin, "/notifications", "kind") == ["isolation_run_held"]


def test_confirmation_ends_the_hold(admin, held_run):
    run_isolation(admin, confirmedCount=21)

    assert list_items(admin, "/isolation-runs", status="held") == []


def test_disabling_ends_the_hold(admin, check_schedule, held_run):
    admin.patch("/settings", {"automaticIsolationEnabled": False})

    check_schedule("09:01")

    assert list_items(admin, "/isolation-runs", status="held") == []


def test_startup_marks_an_unfinished_run_as_interrupted(admin, factory, clock, check_schedule):
    factory.insert(IsolationRun, status="running", started_at=clock.now(), due_count=1)

    check_schedule("09:00")

    assert list_values(admin, "/isolation-runs", "status") == ["interrupted"]
