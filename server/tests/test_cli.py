import io
import socket

import pytest

from sambung import cli, commands
from sambung.process_lock import lock_data_directory
from tests.auth.login_requests import log_in
from tests.databases import create_database


def set_environment(monkeypatch, config):
    monkeypatch.setenv("SAMBUNG_DATA_DIRECTORY", str(config.data_directory))
    monkeypatch.setenv("SAMBUNG_DATABASE_URL", config.database_url or "")


@pytest.fixture
def run_command(config, monkeypatch):
    """Return a function that runs `sambung` and returns its error message, or None."""
    set_environment(monkeypatch, config)
    monkeypatch.setattr(cli, "configure_logging", lambda: None)

    def run_main(*arguments, stdin="new-password\n", is_terminal=False):
        monkeypatch.setattr("sys.stdin", io.StringIO(stdin))
        monkeypatch.setattr("sys.stdin.isatty", lambda: is_terminal)
        try:
            cli.main([str(argument) for argument in arguments])
        except SystemExit as error:
            return error.code
        return None

    return run_main


def test_create_admin_creates_an_administrator_who_signs_in(run_command, client):
    run_command("create-admin", "Dewi", "--name", "Dewi Lestari", "--password-stdin")

    user = log_in(client, "dewi", "new-password").json()["user"]

    assert (user["role"], user["displayName"]) == ("admin", "Dewi Lestari")


def test_create_admin_migrates_an_empty_database(run_command, tmp_path, monkeypatch):
    with create_database(tmp_path / "empty") as config:
        set_environment(monkeypatch, config)

        assert run_command("create-admin", "dewi", "--password-stdin") is None


def test_create_admin_works_beside_a_running_server(run_command, config):
    with lock_data_directory(config):
        assert run_command("create-admin", "dewi", "--password-stdin") is None


def test_create_admin_refuses_a_taken_username(run_command, factory):
    factory.create_user(username="dewi")

    assert "already exists" in run_command("create-admin", "dewi", "--password-stdin")


def test_create_admin_refuses_an_invalid_username(run_command):
    assert "username:" in run_command("create-admin", "dewi lestari", "--password-stdin")


@pytest.mark.parametrize("stdin", ["", "short\n"])
def test_short_password_is_refused(run_command, stdin):
    assert "8 to 128" in run_command("create-admin", "dewi", "--password-stdin", stdin=stdin)


def test_prompt_without_a_terminal_names_the_option(run_command):
    assert "--password-stdin" in run_command("create-admin", "dewi")


def test_prompted_passwords_must_match(run_command, monkeypatch):
    answers = iter(["first-password", "second-password"])
    monkeypatch.setattr(commands, "getpass", lambda _prompt: next(answers))

    assert "differ" in run_command("create-admin", "dewi", is_terminal=True)


def test_reset_password_sets_the_password_and_ends_the_sessions(run_command, admin, client):
    run_command("reset-password", admin.user.username.upper(), "--password-stdin")

    assert log_in(client, admin.user.username, "new-password").status_code == 200
    assert admin.get("/auth/session").status_code == 401


def test_reset_password_refuses_an_unknown_user(run_command):
    assert "No user" in run_command("reset-password", "nobody", "--password-stdin")


def test_created_backup_is_restored(run_command, tmp_path, capsys):
    run_command("create-backup", tmp_path / "backup.zip")

    assert run_command("restore-backup", tmp_path / "backup.zip", "--overwrite") is None
    assert "Receipt numbers continue from 200001" in capsys.readouterr().out


def test_missing_backup_file_is_named(run_command, tmp_path):
    assert "missing.zip" in run_command("restore-backup", tmp_path / "missing.zip", "--overwrite")


def test_second_server_on_one_data_directory_is_refused(run_command, config):
    with lock_data_directory(config):
        assert "Another Sambung process" in run_command("serve")


@pytest.mark.parametrize(
    ("name", "value", "expected_text"),
    [
        ("SAMBUNG_SMTP_PORT", "mail", "SAMBUNG_SMTP_PORT:"),
        ("SAMBUNG_SMTP_HOST", "127.0.0.1", "SAMBUNG_SMTP_FROM is required"),
        ("SAMBUNG_DATABASE_URL", "mysql://user:secret@127.0.0.1/isp", "SAMBUNG_DATABASE_URL:"),
        ("SAMBUNG_TRUSTED_PROXIES", "localhost", "SAMBUNG_TRUSTED_PROXIES:"),
    ],
)
def test_invalid_variable_is_named_without_its_value(
    run_command, monkeypatch, name, value, expected_text
):
    monkeypatch.setenv(name, value)

    message = run_command("serve")

    assert expected_text in message
    assert value not in message


def test_unreachable_database_is_reported_without_its_password(run_command, monkeypatch):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        port = unlistening_socket.getsockname()[1]
        monkeypatch.setenv("SAMBUNG_DATABASE_URL", f"postgresql://isp:secret@127.0.0.1:{port}/isp")

        message = run_command("serve")

    assert "Database error: connection failed" in message
    assert "secret" not in message
