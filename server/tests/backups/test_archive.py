import sqlite3
import stat
from contextlib import closing
from zipfile import ZipFile, ZipInfo

import pytest

from sambung.backups import archive
from sambung.backups.archive import create_backup, extract_backup
from sambung.config import Config
from sambung.errors import OperatorError
from sambung.models.counter import Counter


@pytest.fixture
def output_directory(tmp_path):
    directory = tmp_path / "extracted"
    directory.mkdir()
    return directory


def add_member(backup_path, member, content):
    with ZipFile(backup_path, "a") as zip_file:
        zip_file.writestr(member, content)


def test_backup_holds_the_photos_and_the_key(take_backup, stored_files):
    with ZipFile(take_backup()) as zip_file:
        assert {name: zip_file.read(name) for name in stored_files} == stored_files


def test_backup_is_readable_only_by_its_owner(take_backup):
    assert stat.S_IMODE(take_backup().stat().st_mode) == 0o600


@pytest.mark.usefixtures("sqlite_only")
def test_backup_during_a_write_holds_only_committed_rows(
    context, factory, take_backup, output_directory
):
    factory.insert(Counter, name="committed", last_value=1)

    with context.database.write() as session:
        session.add(Counter(name="uncommitted", last_value=1))
        session.flush()
        extract_backup(take_backup(), output_directory=output_directory)

    with closing(sqlite3.connect(output_directory / "sambung.sqlite3")) as connection:
        assert connection.execute("SELECT name FROM counters").fetchall() == [("committed",)]


def test_existing_file_is_not_overwritten(take_backup):
    take_backup()

    with pytest.raises(OperatorError, match="already exists"):
        take_backup()


def test_missing_output_directory_is_created(config, clock):
    output_path = config.automatic_backup_directory / "manual.zip"

    create_backup(config, output_path=output_path, now=clock.now())

    assert output_path.is_file()


def test_missing_database_is_refused(tmp_path, clock):
    config = Config(data_directory=tmp_path / "missing", database_url=None)

    with pytest.raises(OperatorError, match="SAMBUNG_DATA_DIRECTORY"):
        create_backup(config, output_path=tmp_path / "backup.zip", now=clock.now())


def test_backup_that_would_fill_the_disk_is_refused(take_backup, monkeypatch):
    monkeypatch.setattr(archive, "RESERVED_DISK_SIZE", 2**60)

    with pytest.raises(OperatorError, match="bytes free"):
        take_backup()


@pytest.mark.usefixtures("sqlite_only")
def test_corrupt_database_leaves_no_backup_file(config, take_backup, tmp_path):
    with config.sqlite_path.open("r+b") as database_file:
        database_file.seek(4096)
        database_file.write(b"\xff" * 4096)

    with pytest.raises((OperatorError, sqlite3.DatabaseError), match=r"corrupt|malformed"):
        take_backup()

    assert list(tmp_path.iterdir()) == [config.data_directory]


@pytest.mark.parametrize("name", ["../outside", "uploads/../../outside", "/outside", "other.txt"])
def test_unexpected_member_is_refused_before_any_extraction(take_backup, output_directory, name):
    backup_path = take_backup()
    add_member(backup_path, name, b"content")

    with pytest.raises(OperatorError, match="unexpected member"):
        extract_backup(backup_path, output_directory=output_directory)

    assert list(output_directory.iterdir()) == []


def test_symbolic_link_member_becomes_a_regular_file(take_backup, output_directory):
    backup_path = take_backup()
    member = ZipInfo("uploads/link.jpg")
    member.external_attr = (stat.S_IFLNK | 0o777) << 16
    add_member(backup_path, member, b"../encryption.key")

    extract_backup(backup_path, output_directory=output_directory)

    assert stat.S_ISREG((output_directory / "uploads/link.jpg").lstat().st_mode)


@pytest.mark.usefixtures("stored_files")
@pytest.mark.parametrize(
    "corrupt",
    [
        lambda content: content[:-100],
        lambda content: content.replace(b"photo-bytes", b"other-bytes"),
        lambda content: content.replace(b"manifest.json", b"manifest.text"),
    ],
    ids=["truncated", "checksum", "no-manifest"],
)
def test_damaged_backup_is_refused(take_backup, output_directory, corrupt):
    backup_path = take_backup()
    backup_path.write_bytes(corrupt(backup_path.read_bytes()))

    with pytest.raises(OperatorError, match="damaged"):
        extract_backup(backup_path, output_directory=output_directory)


@pytest.mark.parametrize("text", ["", "-1", "2027-01-200001"])
def test_invalid_receipt_range_file_is_reported_by_name(config, take_backup, text):
    config.receipt_range_path.write_text(text)

    with pytest.raises(OperatorError, match="receipt-range-start"):
        take_backup()
