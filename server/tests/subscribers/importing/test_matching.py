import pytest

from sambung.models.subscriber import SubscriberStatus
from tests.subscribers.importing.support import get_counts, list_codes

PHONE = "081234567890"
OTHER_PHONE = "085712345678"


@pytest.fixture
def router(factory):
    return factory.create_router(name="Cibiru")


@pytest.mark.parametrize(
    "content",
    [
        "ID;Nama;Paket;Harga\n7;Budi;Hemat;100rb\n8;Budi;Hemat;90rb",
        "Nama;Paket;User PPPoE\nBudi;Home 20;budi1\nBudi;Home 20;budi2",
        f"Nama;Paket;HP;Alamat\nBudi;Home 20;{PHONE};Cibiru\nBudi;Home 20;{OTHER_PHONE};Cibiru",
        f"Nama;Paket;HP;Alamat\nBudi;Home 20;{PHONE};Rumah\nBudi;Home 20;{PHONE};Toko",
        f"Nama;Paket;HP\nBudi;Home 20;{PHONE}\nBudi;Home 20;",
        "Nama;Paket;Area\nBudi;Home 20;Cibiru\nBudi;Home 20;Babakan",
    ],
)
def test_namesakes_stay_two_and_a_second_import_changes_nothing(run_import, content):
    counts = [get_counts(run_import(content)) for _ in range(2)]

    assert counts == [(2, 0, 0), (0, 0, 2)]


@pytest.mark.parametrize(
    ("headers", "cells"),
    [
        ("ID;Nama", "0042;Siti R."),
        ("Router;Username;Nama", "Cibiru;siti;Siti R."),
        ("ID;Nama", "42;Siti Rahayu"),
        ("Nama;HP", "SITI RAHAYU;+62 812-3456-7890"),
        ("Nama;Alamat", "Siti Rahayu;jl. melati 12"),
    ],
)
def test_row_updates_the_subscriber_that_it_matches(
    add_subscriber, run_import, list_details, router, headers, cells
):
    add_subscriber(
        number="0042", phone=PHONE, address="Jl. Melati 12", routerId=router.id, pppUsername="siti"
    )

    run_import(f"{headers};ODP\n{cells};CBR-01")

    assert [(item["number"], item["odp"]) for item in list_details()] == [("0042", "CBR-01")]


def test_address_matches_when_the_search_text_is_truncated(add_subscriber, run_import):
    name, address = "\U0001f3e0" * 100, "\U0001f3e1" * 300
    add_subscriber(name=name, address=address)

    assert get_counts(run_import(f"Nama;Alamat\n{name};{address}")) == (0, 0, 1)


def test_number_without_zeros_does_not_match_another_name(add_subscriber, run_import):
    add_subscriber(number="000001")

    assert get_counts(run_import("ID;Nama;Paket\n1;Budi;Home 20")) == (1, 0, 0)


def test_given_number_replaces_a_generated_one_for_good(
    add_subscriber, import_one, post_subscriber
):
    add_subscriber(name="Siti", phone=PHONE)

    assert import_one({"ID": "A7", "HP": PHONE})["number"] == "A7"
    assert post_subscriber(number="000001").status_code == 409


def test_second_given_number_is_a_second_subscription(add_subscriber, run_import):
    add_subscriber(number="A1", phone=PHONE)

    result = run_import(f"ID;Nama;HP;Paket\nA2;Siti Rahayu;{PHONE};Home 20")

    assert (result["createdCount"], list_codes(result["warnings"])) == (
        1,
        [(2, "possible_duplicate")],
    )


def test_namesake_of_a_subscriber_without_contact_is_flagged(add_subscriber, run_import):
    add_subscriber()

    result = run_import(f"Nama;HP;Paket\nSiti Rahayu;{PHONE};Home 20")

    assert list_codes(result["warnings"]) == [(2, "possible_duplicate")]


@pytest.mark.parametrize("cells", [f"{PHONE};Toko", ";"])
def test_row_that_fits_two_subscribers_is_reported(add_subscriber, run_import, cells):
    add_subscriber(phone=PHONE, address="Rumah")
    add_subscriber(phone=OTHER_PHONE, address="Toko")

    result = run_import(f"Nama;Paket;HP;Alamat\nSiti Rahayu;Home 20;{cells}")

    assert list_codes(result["errors"]) == [(2, "ambiguous_match")]


def test_rejected_row_keeps_its_subscriber_from_a_namesake(add_subscriber, run_import):
    add_subscriber(name="Budi", phone=PHONE, address="Cibiru")
    rows = f"Budi;Home 20;{PHONE};Cibiru;mahal\nBudi;Home 20;{OTHER_PHONE};Cibiru;"

    assert get_counts(run_import(f"Nama;Paket;HP;Alamat;Harga\n{rows}")) == (1, 0, 0)


@pytest.mark.parametrize(
    "rows", ["A1;Siti;;Home 20\nA1;Budi;;Home 20", f";Siti;{PHONE};Home 20\n" * 2]
)
def test_repeated_row_is_rejected(run_import, rows):
    assert list_codes(run_import(f"ID;Nama;HP;Paket\n{rows}")["errors"]) == [(3, "duplicate_row")]


def test_deleted_subscribers_number_is_rejected(factory, run_import, clock):
    factory.create_subscriber(number="A1", deleted_at=clock.now())

    result = run_import("ID;Nama;Paket\nA1;Siti;Home 20")

    assert list_codes(result["errors"]) == [(2, "number_taken")]


@pytest.mark.usefixtures("router")
def test_username_twice_on_one_router_is_rejected(run_import):
    result = run_import("Nama;Paket;Router;Username\nA;Home 20;Cibiru;x\nB;Home 20;Cibiru;x")

    assert list_codes(result["errors"]) == [(3, "ppp_username_taken")]


def test_new_subscriber_can_take_a_username_that_the_file_releases(factory, run_import, router):
    factory.create_subscriber(number="A1", router_id=router.id, ppp_username="x")

    result = run_import("ID;Nama;Paket;Router;Username\nA2;B;Home 20;Cibiru;x\nA1;;;Cibiru;y")

    assert get_counts(result) == (1, 1, 0)


def test_blocked_secret_is_not_unlinked(factory, run_import, router):
    factory.create_subscriber(
        number="A1", router_id=router.id, ppp_username="x", status=SubscriberStatus.ISOLATED
    )

    assert list_codes(run_import("ID;Username\nA1;y")["errors"]) == [(2, "secret_blocked")]


def test_empty_cell_keeps_the_stored_value(add_subscriber, run_import):
    add_subscriber(number="A1", phone=PHONE, address="Jl. Melati", customPrice=125_000, dueDay=5)

    result = run_import("ID;Nama;HP;Alamat;Paket;Harga;Jatuh Tempo\nA1;;;-;;;")

    assert get_counts(result) == (0, 0, 1)


def test_default_plan_does_not_replace_a_stored_plan(factory, run_import, plan):
    factory.create_subscriber(number="A1", name="Siti")

    assert get_counts(run_import("ID;Nama\nA1;Siti", defaultPlanId=plan.id)) == (0, 0, 1)


def test_plans_own_price_removes_a_custom_price(add_subscriber, import_one):
    add_subscriber(number="A1", customPrice=125_000)

    assert import_one({"ID": "A1", "Harga": "200rb"})["customPrice"] is None


@pytest.mark.parametrize("text", ["isolir", "Lunas"])
def test_status_word_never_changes_a_stored_subscriber(add_subscriber, run_import, text):
    add_subscriber(number="A1")

    assert get_counts(run_import(f"ID;Status\nA1;{text}")) == (0, 0, 1)


def test_created_subscriber_is_searchable(plan, run_import, list_names):
    run_import(f"Nama;Paket\nSiti Rahayu;{plan.name}\nBudi;{plan.name}")

    assert list_names(search="rahayu") == ["Siti Rahayu"]


def test_update_is_logged_and_searchable(admin, add_subscriber, run_import, list_names):
    subscriber_id = add_subscriber(number="A1")["id"]

    run_import("ID;Alamat\nA1;Jl. Kenanga")

    event = admin.get(f"/subscribers/{subscriber_id}/events").json()["items"][0]
    assert (event["kind"], event["changes"][0]["newValue"]) == ("imported", "Jl. Kenanga")
    assert list_names(search="kenanga") == ["Siti Rahayu"]
