import pytest

from tests.api_client import get_error


@pytest.fixture(params=["technician", "collector"])
def staff(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def own_subscriber(factory, technician, collector):
    subscriber = factory.create_subscriber(name="Own")
    factory.create_ticket(subscriber_id=subscriber.id, assignee_id=technician.id)
    factory.create_invoice(subscriber_id=subscriber.id, collector_id=collector.id)
    return subscriber


@pytest.fixture
def other_subscriber(factory):
    subscriber = factory.create_subscriber(name="Other")
    factory.create_ticket(subscriber_id=subscriber.id, assignee_id=factory.create_user().id)
    factory.create_invoice(subscriber_id=subscriber.id)
    return subscriber


@pytest.mark.usefixtures("own_subscriber", "other_subscriber")
def test_staff_list_only_their_subscribers(staff, list_names):
    assert list_names(staff) == ["Own"]


@pytest.mark.usefixtures("own_subscriber", "other_subscriber")
def test_staff_count_only_their_subscribers(staff):
    assert staff.get("/subscribers/counts").json()["total"] == 1


def test_staff_read_their_subscriber(staff, own_subscriber):
    assert staff.get(f"/subscribers/{own_subscriber.id}").json()["name"] == "Own"


@pytest.mark.usefixtures("own_subscriber")
def test_another_subscriber_is_not_found(staff, other_subscriber):
    assert get_error(staff.get(f"/subscribers/{other_subscriber.id}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/subscribers"),
        ("POST", "/subscribers/bulk-update"),
        ("GET", "/subscribers/export"),
        ("GET", "/subscribers/areas"),
        ("PATCH", "/subscribers/{id}"),
        ("DELETE", "/subscribers/{id}"),
        ("GET", "/subscribers/{id}/events"),
    ],
)
def test_management_is_the_administrators(staff, own_subscriber, method, path):
    response = staff.request(method, path.format(id=own_subscriber.id), json={})

    assert get_error(response) == (403, "forbidden")
