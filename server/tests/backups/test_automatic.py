import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from sambung.backups import archive, jobs
from sambung.backups.jobs import run_scheduled_backup
from sambung.models.notification import Notification
from tests.fake_smtp import run_fake_smtp_server


def list_backup_names(context):
    return sorted(path.name for path in context.config.automatic_backup_directory.iterdir())


def run_backup_job(context, *, run_count, interval_hours):
    for _ in range(run_count):
        run_scheduled_backup(context)
        context.clock.advance(hours=interval_hours)


def list_notifications(context):
    with context.database.read() as session:
        return session.execute(select(Notification.user_id, Notification.kind)).all()


def test_hourly_job_backs_up_every_six_hours(context, clock):
    clock.set_time("2027-01-12T00:30Z")

    run_backup_job(context, run_count=12, interval_hours=1)

    assert list_backup_names(context) == [
        "scheduled-20270112T003000Z.zip",
        "scheduled-20270112T063000Z.zip",
    ]


def test_rotation_keeps_four_recent_backups_and_one_a_day_for_a_week(context, clock):
    clock.set_time("2027-01-01T00:00Z")

    run_backup_job(context, run_count=36, interval_hours=6)

    assert list_backup_names(context) == [
        *(f"scheduled-2027010{day}T180000Z.zip" for day in range(3, 9)),
        *(f"scheduled-20270109T{hour:02d}0000Z.zip" for hour in (0, 6, 12, 18)),
    ]


def test_rotation_keeps_the_files_of_the_operator(context):
    run_scheduled_backup(context)
    (context.config.automatic_backup_directory / "scheduled-manual.zip").touch()

    run_backup_job(context, run_count=10, interval_hours=24)

    assert "scheduled-manual.zip" in list_backup_names(context)


def test_backup_deletes_the_remains_of_an_interrupted_one(context):
    directory = context.config.automatic_backup_directory
    (directory / ".scheduled-20270111T000000Z.zip.abc").mkdir(parents=True)

    run_scheduled_backup(context)

    assert list_backup_names(context) == ["scheduled-20270112T020000Z.zip"]


class TestFailure:
    @pytest.fixture
    def smtp_server(self):
        with run_fake_smtp_server() as server:
            yield server

    @pytest.fixture
    def config(self, config, smtp_server):
        return config.model_copy(update=smtp_server.get_config_values())

    @pytest.fixture(autouse=True)
    def full_disk(self, admin, monkeypatch):
        admin.patch("/settings", {"alertEmail": "owner@example.com"})
        monkeypatch.setattr(archive, "RESERVED_DISK_SIZE", 2**60)

    def test_notifies_only_administrators(self, context, admin, factory):
        factory.create_user("technician")

        run_scheduled_backup(context)

        assert list_notifications(context) == [(admin.id, "backup_failed")]

    def test_is_mailed_once_in_six_hours(self, context, smtp_server):
        run_backup_job(context, run_count=7, interval_hours=1)

        subjects = [message["Subject"] for message in smtp_server.list_messages()]
        assert subjects == [jobs.FAILURE_SUBJECT] * 2

    def test_is_mailed_when_no_notification_can_be_stored(self, context, smtp_server, monkeypatch):
        def fail_write(*_arguments, **_options):
            raise OperationalError("INSERT", None, OSError("database or disk is full"))

        monkeypatch.setattr(jobs, "notify_users", fail_write)

        run_scheduled_backup(context)

        assert len(smtp_server.list_messages()) == 1

    def test_is_retried_at_the_next_run(self, context, clock, monkeypatch):
        run_scheduled_backup(context)
        monkeypatch.undo()
        clock.advance(hours=1)

        run_scheduled_backup(context)

        assert list_backup_names(context) == ["scheduled-20270112T030000Z.zip"]
