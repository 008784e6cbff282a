import pytest

from sambung.auth.dependencies import authenticate
from sambung.subscribers.importing.schemas import ImportOptions
from sambung.workflows import subscriber_import

CONTENT = b"ID;Nama;Paket;Harga;Tunggakan\nA1;Siti;Hemat;100rb;200rb"


@pytest.fixture
def prepared(context):
    return subscriber_import.prepare_import(context, content=CONTENT, options=ImportOptions())


@pytest.fixture
def write_prepared(context, admin, prepared):
    actor = authenticate(context, admin.token)

    def write_import():
        with context.database.write() as session:
            now = context.clock.now()
            return subscriber_import.write_import(session, prepared=prepared, actor=actor, now=now)

    return write_import


def test_subscriber_added_after_validation_is_updated(write_prepared, factory):
    factory.create_subscriber(number="A1")

    result = write_prepared()

    assert (result.created_count, result.updated_count) == (0, 1)


def test_plan_added_after_validation_is_used(write_prepared, factory, list_details):
    plan = factory.create_plan(name="Hemat")

    write_prepared()

    assert list_details()[0]["planId"] == plan.id


def test_two_imports_validated_together_write_once(write_prepared, list_details):
    write_prepared()
    write_prepared()

    assert [subscriber["outstandingBalance"] for subscriber in list_details()] == [200_000]


def test_failure_in_the_last_step_leaves_nothing(write_prepared, monkeypatch, admin, list_names):
    def raise_disk_error(*_arguments, **_options):
        raise OSError("No space left on device")

    monkeypatch.setattr(subscriber_import, "create_arrears_invoices", raise_disk_error)

    with pytest.raises(OSError, match="No space"):
        write_prepared()

    assert (list_names(), admin.get("/plans").json()["items"]) == ([], [])
