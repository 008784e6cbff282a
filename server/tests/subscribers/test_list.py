import pytest

from sambung.models.billing import InvoiceStatus
from sambung.models.subscriber import SubscriberStatus
from sambung.subscribers import queries

COMPLETE = {"phone": "+6281234567890", "address": "Jl. Melati", "lat": -6.9, "lng": 107.7}


def test_subscribers_are_listed_by_name_ignoring_case(factory, list_names):
    for name in ("citra", "Budi", "ani"):
        factory.create_subscriber(name=name)

    assert list_names() == ["ani", "Budi", "citra"]


def test_pages_cover_subscribers_with_one_name_once_each(admin, factory):
    expected_ids = [factory.create_subscriber(name="Budi").id for _ in range(3)]

    first = admin.get("/subscribers", params={"limit": 2}).json()
    second = admin.get("/subscribers", params={"cursor": first["nextCursor"]}).json()

    assert [item["id"] for item in first["items"] + second["items"]] == expected_ids


def test_balance_sums_what_remains_on_unpaid_and_partial_invoices(admin, factory):
    subscriber_id = factory.create_subscriber().id
    for period, status, paid_total in (
        ("2026-10", InvoiceStatus.VOID, 0),
        ("2026-11", InvoiceStatus.PAID, 200_000),
        ("2026-12", InvoiceStatus.PARTIAL, 150_000),
        ("2027-01", InvoiceStatus.UNPAID, 0),
    ):
        factory.create_invoice(
            subscriber_id=subscriber_id, period=period, status=status, paid_total=paid_total
        )

    assert admin.get("/subscribers").json()["items"][0]["outstandingBalance"] == 250_000


@pytest.fixture(params=["lookup", "scan"])
def search_strategy(request, monkeypatch):
    """Make a few subscribers take each query form that a large database would."""
    if request.param == "scan":
        monkeypatch.setattr(queries, "MAX_SEARCH_ID_COUNT", 0)


@pytest.mark.usefixtures("search_strategy")
@pytest.mark.parametrize(
    "search",
    ["RAHA", " siti   rah", "00412", "melati no", "PPP-7", "0812-3456", "812 3456", "+62 812-34"],
)
def test_search_finds_name_number_address_username_and_phone(add_subscriber, list_names, search):
    add_subscriber(
        number="000412", phone="081234567890", address="Jl. Melati No. 12", pppUsername="ppp-7"
    )
    add_subscriber(name="Budi", phone="085700001111")

    assert list_names(search=search) == ["Siti Rahayu"]


@pytest.mark.parametrize("search", ["y", "yu", "ayu"])
def test_search_has_no_minimum_length(add_subscriber, list_names, search):
    add_subscriber()
    add_subscriber(name="Budi")

    assert list_names(search=search) == ["Siti Rahayu"]


def test_search_needs_adjacent_characters(add_subscriber, list_names):
    add_subscriber(name="Rahman Cahaya")

    assert list_names(search="raha") == []


def test_search_omits_a_deleted_subscriber(admin, add_subscriber, list_names):
    admin.delete(f"/subscribers/{add_subscriber()['id']}").raise_for_status()

    assert list_names(search="siti") == []


@pytest.mark.usefixtures("search_strategy")
@pytest.mark.parametrize("character", ["%", "_", "'", "\\", "/", '"', "*", "^", ":", "("])
def test_search_treats_sql_characters_as_text(add_subscriber, list_names, character):
    add_subscriber(name=f"Toko {character} Jaya")
    add_subscriber(name="Toko A Jaya")

    assert list_names(search=f"o {character} j") == [f"Toko {character} Jaya"]


@pytest.mark.usefixtures("search_strategy")
@pytest.mark.parametrize(
    ("name", "search"),
    [("ANDRÉ", "andré"), ("André", "RÉ"), ("Straße", "STRASSE"), ("Toko 林明发", "林明发")],
)
def test_search_ignores_case_beyond_ascii(add_subscriber, list_names, name, search):
    add_subscriber(name=name)

    assert list_names(search=search) == [name]


@pytest.mark.usefixtures("search_strategy")
def test_search_distinguishes_accents(add_subscriber, list_names):
    add_subscriber(name="André")

    assert list_names(search="andre") == []


@pytest.mark.parametrize("parameter", ["status", "planId", "routerId", "area", "collectorId"])
def test_filter_selects_matching_subscribers(admin, factory, collector, list_names, parameter):
    factory.create_subscriber()
    subscriber = factory.create_subscriber(
        name="Match",
        status=SubscriberStatus.ISOLATED,
        router_id=factory.create_router().id,
        area="Cibiru",
        collector_id=collector.id,
    )
    value = admin.get(f"/subscribers/{subscriber.id}").json()[parameter]

    assert list_names(**{parameter: value}) == ["Match"]


@pytest.mark.parametrize("missing", [{"phone": ""}, {"address": ""}, {"lat": None, "lng": None}])
def test_incomplete_filter_selects_a_missing_phone_address_or_pin(factory, list_names, missing):
    factory.create_subscriber(**COMPLETE)
    factory.create_subscriber(name="Incomplete", **COMPLETE | missing)

    assert list_names(incomplete=True) == ["Incomplete"]


def test_counts_follow_the_filters_and_omit_deleted_subscribers(admin, factory, clock):
    factory.create_subscriber(area="Cibiru")
    factory.create_subscriber(area="Cibiru", status=SubscriberStatus.ISOLATED)
    factory.create_subscriber(area="Cibiru", deleted_at=clock.now())
    factory.create_subscriber(area="Babakan")

    counts = admin.get("/subscribers/counts", params={"area": "Cibiru"}).json()

    assert counts == {"total": 2, "active": 1, "isolated": 1, "terminated": 0}


def test_areas_are_listed_with_their_counts(admin, factory):
    for area in ("Cibiru", "", "Babakan", "Cibiru"):
        factory.create_subscriber(area=area)

    assert admin.get("/subscribers/areas").json()["items"] == [
        {"area": "Babakan", "subscriberCount": 1},
        {"area": "Cibiru", "subscriberCount": 2},
    ]


@pytest.mark.parametrize(
    ("expected_area", "search"),
    [("Cibiru", "CIB"), ("CIBÉBÉR", "bébér"), ("Al-Ma\u2019soem", "ma\u2019s"), ("RW_5", "_")],
)
def test_areas_can_be_searched(admin, factory, expected_area, search):
    for area in (expected_area, "Babakan"):
        factory.create_subscriber(area=area)

    items = admin.get("/subscribers/areas", params={"search": search}).json()["items"]

    assert [item["area"] for item in items] == [expected_area]


@pytest.mark.parametrize(("name", "search"), [("Ma'ruf", "ma\u2019r"), ("Ma\u2019ruf", "ma'r")])
def test_curly_and_straight_apostrophes_match(admin, plan, list_names, name, search):
    admin.post("/subscribers", json={"name": name, "planId": plan.id})

    assert list_names(search=search) == [name]
