import gc
from datetime import UTC, datetime, timedelta

from sambung.backups.jobs import run_scheduled_backup
from sambung.jobs import create_scheduler
from sambung.startup import run_server


def test_startup_objects_are_frozen_before_serving(context, monkeypatch):
    freeze_counts = []
    monkeypatch.setattr("uvicorn.run", lambda *_, **__: freeze_counts.append(gc.get_freeze_count()))
    gc.unfreeze()

    run_server(context, host="127.0.0.1", port=1)
    gc.unfreeze()

    assert freeze_counts[0] > 0


def test_only_the_backup_job_is_delayed_at_startup(context):
    jobs = create_scheduler(context).get_jobs()

    cutoff_time = datetime.now(UTC) + timedelta(minutes=1)
    assert [job.func for job in jobs if job.next_run_time > cutoff_time] == [run_scheduled_backup]
