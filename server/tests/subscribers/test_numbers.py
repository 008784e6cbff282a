from tests.api_client import get_error


def test_numbers_are_generated_in_sequence(add_subscriber):
    assert [add_subscriber()["number"] for _ in range(2)] == ["000001", "000002"]


def test_given_number_keeps_its_leading_zeros(add_subscriber):
    assert add_subscriber(number="0042")["number"] == "0042"


def test_generated_numbers_skip_given_ones(add_subscriber):
    add_subscriber(number="000002")

    assert [add_subscriber()["number"] for _ in range(3)] == ["000001", "000003", "000004"]


def test_number_is_unique(post_subscriber):
    post_subscriber(number="A1")

    assert get_error(post_subscriber(number="A1")) == (409, "subscriber_number_taken")


def test_deleted_subscribers_number_is_not_reused(admin, add_subscriber, post_subscriber):
    admin.delete(f"/subscribers/{add_subscriber(number='A1')['id']}")

    assert get_error(post_subscriber(number="A1")) == (409, "subscriber_number_taken")


def test_former_number_cannot_be_given_to_another(admin, add_subscriber, post_subscriber):
    admin.patch(f"/subscribers/{add_subscriber(number='A1')['id']}", {"number": "B1"})

    assert get_error(post_subscriber(number="A1")) == (409, "subscriber_number_taken")


def test_former_number_is_not_generated(admin, add_subscriber):
    admin.patch(f"/subscribers/{add_subscriber(number='000001')['id']}", {"number": "B1"})

    assert add_subscriber()["number"] == "000002"


def test_subscriber_can_take_back_its_former_numbers(admin, add_subscriber):
    path = f"/subscribers/{add_subscriber(number='A1')['id']}"

    responses = [admin.patch(path, {"number": number}) for number in ("B1", "A1", "B1")]

    assert [response.json()["number"] for response in responses] == ["B1", "A1", "B1"]
