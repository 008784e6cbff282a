"""When the mismatch list reuses a comparison, and when it reads the router again."""

import weakref

import pytest

from sambung.routers import mismatches
from sambung.routers.comparisons import MAX_COMPARISON_AGE


@pytest.fixture
def get_page(admin, router):
    return lambda: admin.get(f"/routers/{router.id}/mismatches").json()


@pytest.fixture
def list_usernames(get_page):
    return lambda: [item["pppUsername"] for item in get_page()["items"]]


@pytest.fixture
def listed_as_blocked(list_usernames, fake, subscriber):
    fake.get_secret("siti")["disabled"] = "true"
    assert list_usernames() == ["siti"]


def test_later_page_has_the_result_and_time_of_the_first(get_page, fake, clock):
    first_page = get_page()
    fake.add_secret("budi")
    clock.advance(minutes=1)

    assert get_page() == first_page


def test_discarded_comparison_is_made_again(list_usernames, admin, router, fake):
    list_usernames()
    fake.add_secret("budi")

    assert admin.delete(f"/routers/{router.id}/comparison").status_code == 204
    assert list_usernames() == ["budi", "siti"]


def test_expired_comparison_is_made_again(list_usernames, fake, clock):
    list_usernames()
    fake.add_secret("budi")

    clock.advance(seconds=MAX_COMPARISON_AGE.total_seconds())

    assert list_usernames() == ["budi", "siti"]


@pytest.mark.usefixtures("listed_as_blocked")
@pytest.mark.parametrize(
    ("action", "body"), [("secret/correct", {}), ("isolate", {"reason": "unpaid"})]
)
def test_fix_removes_a_listed_mismatch(list_usernames, change_connection, action, body):
    change_connection(action, **body)

    assert list_usernames() == []


@pytest.mark.usefixtures("listed_as_blocked")
def test_correction_removes_a_mismatch_that_was_fixed_on_the_router(
    list_usernames, change_connection, fake
):
    fake.get_secret("siti")["disabled"] = "false"

    change_connection("secret/correct")

    assert list_usernames() == []


def test_edited_username_removes_a_listed_mismatch(list_usernames, admin, factory, router):
    subscriber = factory.create_subscriber(router_id=router.id)
    assert list_usernames() == [None, "siti"]

    admin.patch(f"/subscribers/{subscriber.id}", {"pppUsername": "siti"})

    assert list_usernames() == []


def test_imported_secret_removes_a_listed_mismatch(list_usernames, admin, factory, router):
    body = {"pppUsernames": ["siti"], "planId": factory.create_plan().id}
    assert list_usernames() == ["siti"]

    admin.post(f"/routers/{router.id}/secrets/import", body)

    assert list_usernames() == []


def test_spreadsheet_import_removes_a_listed_mismatch(list_usernames, admin):
    content = b"Nama;Paket;Harga;Router;Username PPPoE\nSiti;Hemat;100rb;Sukamaju;siti"
    assert list_usernames() == ["siti"]

    admin.post("/subscribers/import", files={"file": ("pelanggan", content)})

    assert list_usernames() == []


@pytest.mark.usefixtures("subscriber")
def test_changed_isolation_profile_is_compared_again(list_usernames, factory, router):
    assert list_usernames() == []

    factory.update(router, isolation_profile="20M")

    assert list_usernames() == ["siti"]


@pytest.mark.usefixtures("subscriber")
def test_comparison_that_overlaps_a_correction_is_not_reused(
    list_usernames, change_connection, fake, monkeypatch
):
    fake.get_secret("siti")["disabled"] = "true"
    read_inventory = mismatches.read_inventory

    def read_inventory_then_correct(context, router_id):
        inventory = read_inventory(context, router_id)
        monkeypatch.undo()
        change_connection("secret/correct")
        return inventory

    monkeypatch.setattr(mismatches, "read_inventory", read_inventory_then_correct)

    assert (list_usernames(), list_usernames()) == (["siti"], [])


def test_expired_comparison_of_another_router_is_released(get_page, factory, context, fake, clock):
    other_router = factory.create_router(**fake.get_router_columns(context))
    reference = weakref.ref(mismatches.get_comparison(context, other_router.id))
    clock.advance(seconds=MAX_COMPARISON_AGE.total_seconds())

    get_page()

    assert reference() is None
