import json

import pytest

from tests.api_client import get_error
from tests.subscribers.importing.support import get_counts, list_codes


def test_dry_run_writes_nothing(run_import, list_names, admin):
    result = run_import("Nama;Paket;Harga\nSiti;Hemat;100rb", dryRun="true")

    assert (get_counts(result), list_names()) == ((1, 0, 0), [])
    assert len(admin.get("/plans").json()["items"]) == 1


def test_dry_run_describes_each_column(run_import):
    result = run_import("No;Nama\n1;Siti\n2;Budi", dryRun="true")

    assert result["columns"] == [
        {"index": 0, "header": "No", "sampleValues": ["1", "2"], "field": None},
        {"index": 1, "header": "Nama", "sampleValues": ["Siti", "Budi"], "field": "name"},
    ]
    assert result["ignoredColumns"] == ["No"]


def test_unknown_headers_return_the_columns_to_map(run_import):
    result = run_import("Warga;Langganan\nSiti;Home 20", dryRun="true")

    assert list_codes(result["errors"]) == [(1, "missing_name_column")]
    assert [column["header"] for column in result["columns"]] == ["Warga", "Langganan"]


def test_column_mapping_replaces_detection(run_import, list_names):
    mapping = json.dumps([None, "name", "plan"])

    run_import("Nama;Warga;Langganan\nx;Siti;Home 20", columnMapping=mapping)

    assert list_names() == ["Siti"]


@pytest.mark.parametrize("mapping", ['["name"]', '["name","name"]', '["name","x"]', "{"])
def test_invalid_column_mapping_is_refused(post_import, mapping):
    response = post_import("Nama;Paket\nSiti;Home 20", columnMapping=mapping)

    assert response.json()["fieldErrors"] == {"columnMapping": "invalid"}


@pytest.mark.parametrize("field", ["defaultPlanId", "defaultRouterId"])
def test_unknown_default_is_refused(post_import, field):
    response = post_import("Nama\nSiti", **{field: "unknown"})

    assert response.json()["fieldErrors"] == {field: "invalid"}


def test_valid_rows_arrive_and_a_rejected_row_names_its_cell(run_import, list_names):
    result = run_import("Daftar\n\nNama;Paket;Harga\nSiti;Home 20;mahal\nBudi;Home 20;")

    expected = {"row": 4, "code": "invalid_amount", "column": "Harga", "value": "mahal"}
    assert (result["errors"], list_names()) == ([expected], ["Budi"])


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        (";;Home 20;", "missing_name"),
        (";Siti;;", "missing_plan"),
        (";Siti;Hemat;", "unknown_plan"),
        (f";{'x' * 101};Home 20;", "too_long"),
        (";Siti;Home 20;cuti", "invalid_status"),
        ("3.2E+15;Siti;Home 20;", "number_truncated"),
    ],
)
def test_row_is_rejected_with_its_cause(run_import, line, expected):
    assert list_codes(run_import(f"ID;Nama;Paket;Status\n{line}")["errors"]) == [(2, expected)]


@pytest.mark.parametrize(
    ("header", "text", "expected"),
    [
        ("No HP", "6.2812E+12", "phone_truncated"),
        ("No HP", "0812", "invalid_phone"),
        ("No HP", "081234567890 / 085712345678", "multiple_phones"),
        ("Koordinat", "dekat masjid", "invalid_coordinates"),
        ("Latitude", "-6.9", "invalid_coordinates"),
        ("Router", "Menara", "unknown_router"),
        ("Kolektor", "Ujang", "unknown_collector"),
        ("Jatuh Tempo", "05/01/2027", "day_first_assumed"),
    ],
)
def test_row_is_imported_with_a_warning(run_import, header, text, expected):
    result = run_import(f"Nama;Paket;{header}\nSiti;Home 20;{text}")

    assert (result["createdCount"], list_codes(result["warnings"])) == (1, [(2, expected)])


def test_one_month_first_date_decides_the_whole_column(run_import):
    result = run_import("Nama;Paket;Due date\nA;Home 20;1/5/2027\nB;Home 20;1/20/2027")

    assert [row["dueDay"] for row in result["previewRows"]] == [5, 20]


def test_coordinates_in_two_columns_take_decimal_commas(import_one):
    subscriber = import_one({"Latitude": "-6,9312", "Longitude": "107,7178"})

    assert (subscriber["lat"], subscriber["lng"]) == (-6.9312, 107.7178)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("AKTIF", ("active", None, None)),
        ("isolir", ("isolated", "unpaid", None)),
        ("Berhenti", ("terminated", None, None)),
        ("Belum Bayar", ("active", None, None)),
        ("Lunas", ("active", None, "2027-02")),
    ],
)
def test_status_word_sets_status_and_billing_start(import_one, text, expected):
    subscriber = import_one({"Status": text})

    fields = ("status", "isolationReason", "billingStartPeriod")
    assert tuple(subscriber[field] for field in fields) == expected


def test_router_and_collector_match_by_name(import_one, factory):
    factory.create_router(name="Cibiru tower")
    factory.create_user("collector", display_name="Rina Wulandari")

    subscriber = import_one({"Router": "CIBIRU TOWER", "Kolektor": "rina"})

    assert (subscriber["routerName"], subscriber["collectorName"]) == (
        "Cibiru tower",
        "Rina Wulandari",
    )


def test_deleted_router_is_not_matched(import_one, factory, clock):
    factory.create_router(name="Cibiru", deleted_at=clock.now())

    assert import_one({"Router": "Cibiru"})["routerId"] is None


def test_default_router_applies_to_rows_without_one(run_import, factory, list_details):
    router = factory.create_router()

    run_import("Nama;Paket\nSiti;Home 20", defaultRouterId=router.id)

    assert list_details()[0]["routerId"] == router.id


def test_area_spellings_become_one_area(run_import, list_details):
    run_import("Nama;Paket;Area\nA;Home 20;Cibiru\nB;Home 20;CIBIRU")

    assert [subscriber["area"] for subscriber in list_details()] == ["Cibiru", "Cibiru"]


def test_unknown_plan_is_created_at_its_most_frequent_price(run_import):
    result = run_import("Nama;Paket;Harga\nA;Hemat 5M;90rb\nB;hemat 5m;100rb\nC;Hemat 5 M;100rb")

    assert result["newPlans"] == [
        {"name": "Hemat 5M", "speedMbps": 5, "monthlyPrice": 100_000, "subscriberCount": 3}
    ]


def test_plan_of_a_rejected_row_is_not_created(run_import):
    assert run_import("Nama;Paket;Harga\n;Hemat;100rb")["newPlans"] == []


@pytest.mark.parametrize(("price", "expected"), [("200.000", None), ("175rb", 175_000), ("0", 0)])
def test_only_a_different_price_becomes_custom(import_one, price, expected):
    assert import_one({"Paket": "HOME 20", "Harga": price})["customPrice"] == expected


def test_generated_numbers_skip_those_later_in_the_file(run_import, list_details):
    run_import("ID;Nama;Paket\n;A;Home 20\n000001;B;Home 20\n000002;C;Unknown")

    assert [subscriber["number"] for subscriber in list_details()] == ["000003", "000001"]


def test_arrears_become_one_invoice_however_often_imported(import_one):
    import_one({"Tunggakan": "Rp350.000"})

    assert import_one({"Tunggakan": "Rp350.000"})["outstandingBalance"] == 350_000


def test_changed_arrears_are_reported_and_not_billed(run_import):
    run_import("Nama;Paket;Tunggakan\nSiti;Home 20;350rb")

    result = run_import("Nama;Paket;Tunggakan\nSiti;Home 20;500rb")

    assert list_codes(result["warnings"]) == [(2, "arrears_already_imported")]
    assert result["arrearsCount"] == 0


def test_arrears_can_follow_in_a_later_import(import_one):
    import_one({})

    assert import_one({"Tunggakan": "350rb"})["outstandingBalance"] == 350_000


def test_repeated_idempotency_key_returns_the_first_result(run_import):
    options = {"headers": {"Idempotency-Key": "first"}}
    run_import("Nama;Paket\nSiti;Home 20", **options)

    assert get_counts(run_import("Nama;Paket\nSiti;Home 20", **options)) == (1, 0, 0)


def test_import_is_the_administrators(collector):
    response = collector.post("/subscribers/import", files={"file": ("a.csv", b"Nama\nSiti")})

    assert get_error(response) == (403, "forbidden")
