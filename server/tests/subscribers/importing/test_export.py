from io import BytesIO

import pytest
from openpyxl import load_workbook

from sambung.models.subscriber import SubscriberStatus
from tests.subscribers.importing.support import get_counts


def load_export(admin, **params):
    return load_workbook(BytesIO(admin.get("/subscribers/export", params=params).content)).active


@pytest.fixture
def varied_subscribers(add_subscriber, factory, plan, collector):
    subscriber = add_subscriber(
        name="=Siti  Rahayu",
        phone="081234567890",
        address="Jl. Melati 12\nRT 03/05",
        area="Cibiru",
        odp="CBR-01 / 4",
        notes="Pagar hijau\r\nAda anjing",
        lat=-6.931234567890123,
        lng=107.71781234567891,
        routerId=factory.create_router().id,
        pppUsername="007",
        collectorId=collector.id,
        customPrice=200_000,
        dueDay=31,
        billingStartPeriod="2027-03",
    )
    factory.create_invoice(subscriber_id=subscriber["id"])
    add_subscriber(area="CIBIRU", customPrice=0, phone="+65 9123 4567")
    factory.create_subscriber(status=SubscriberStatus.ISOLATED)
    factory.create_subscriber(status=SubscriberStatus.TERMINATED)
    factory.update(plan, active=False)
    factory.update(collector.user, active=False)


@pytest.mark.usefixtures("varied_subscribers")
@pytest.mark.parametrize("language", ["en", "id"])
def test_importing_an_export_changes_nothing(admin, run_import, language):
    result = run_import(admin.get("/subscribers/export", params={"language": language}).content)

    assert (get_counts(result), result["errors"], result["warnings"]) == ((0, 0, 4), [], [])
    assert len(result["ignoredColumns"]) == 1


def test_export_holds_the_filtered_list(admin, add_subscriber):
    add_subscriber(name="Siti", area="Cibiru")
    add_subscriber(name="Budi", area="Babakan")

    worksheet = load_export(admin, area="Cibiru", language="id")

    assert [cell.value for cell in worksheet["B"]] == ["Nama", "Siti"]


@pytest.mark.parametrize("name", ["=1+1", "{=1+1}", "https://example.test", "<r>a & b</r>"])
def test_name_stays_text(admin, add_subscriber, name):
    add_subscriber(name=name)

    cell = load_export(admin)["B2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)
