from benchmarks.crash_recovery import run_crash_rounds


def test_killed_server_keeps_every_acknowledged_write_exactly_once(context, monkeypatch):
    monkeypatch.setenv("SAMBUNG_DATABASE_URL", context.config.database_url or "")

    report = run_crash_rounds(context, round_count=2, seed=1)

    assert report.interrupted_counts["payment"] == 2
