from random import Random

import pytest

from tests.api_client import get_error


def test_name_and_plan_are_enough_for_an_active_subscriber(admin, add_subscriber):
    add_subscriber()

    (item,) = admin.get("/subscribers").json()["items"]

    assert (item["name"], item["status"], item["planName"]) == ("Siti Rahayu", "active", "Home 20")


def test_name_and_plan_are_required(admin):
    response = admin.post("/subscribers", {})

    assert response.json()["fieldErrors"] == {"name": "required", "planId": "required"}


def test_billing_defaults_are_the_plan_price_and_the_tenth(add_subscriber):
    expected = {"effectivePrice": 200_000, "dueDay": 10, "billingStartPeriod": None}

    assert add_subscriber().items() >= expected.items()


def test_custom_price_of_zero_is_the_effective_price(add_subscriber):
    assert add_subscriber(customPrice=0)["effectivePrice"] == 0


def test_detail_names_the_router_and_the_collector(add_subscriber, factory):
    subscriber = add_subscriber(
        routerId=factory.create_router(name="Cibiru").id,
        collectorId=factory.create_user("collector", display_name="Rina").id,
    )

    assert (subscriber["routerName"], subscriber["collectorName"]) == ("Cibiru", "Rina")


@pytest.mark.parametrize(
    "phone", ["0812-3456-7890", "812 3456 7890", "6281234567890", "+62 812 3456 7890"]
)
def test_phone_is_stored_as_e164_and_shown_in_local_form(add_subscriber, phone):
    subscriber = add_subscriber(phone=phone)

    assert (subscriber["phone"], subscriber["localPhone"]) == ("+6281234567890", "081234567890")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "  "}, {"name": "too_short"}),
        ({"phone": "0812"}, {"phone": "invalid_phone"}),
        ({"dueDay": 32}, {"dueDay": "too_large"}),
        ({"lat": -6.9}, {"lng": "required"}),
        ({"lat": 91, "lng": 107}, {"lat": "too_large"}),
        ({"planId": "unknown"}, {"planId": "invalid"}),
        ({"routerId": "unknown"}, {"routerId": "invalid"}),
        ({"billingStartPeriod": "2027-13"}, {"billingStartPeriod": "invalid"}),
    ],
)
def test_invalid_value_is_reported_at_its_field(post_subscriber, fields, expected):
    assert post_subscriber(**fields).json()["fieldErrors"] == expected


@pytest.mark.parametrize(("role", "active"), [("technician", True), ("collector", False)])
def test_collector_must_be_an_active_collector(post_subscriber, factory, role, active):
    response = post_subscriber(collectorId=factory.create_user(role, active=active).id)

    assert response.json()["fieldErrors"] == {"collectorId": "invalid"}


def test_retired_plan_takes_no_new_subscriber(post_subscriber, factory):
    response = post_subscriber(planId=factory.create_plan(active=False).id)

    assert get_error(response) == (409, "plan_retired")


def test_ppp_username_is_unique_on_a_router(post_subscriber, factory):
    secret = {"routerId": factory.create_router().id, "pppUsername": "siti"}
    post_subscriber(**secret)

    assert get_error(post_subscriber(**secret)) == (409, "ppp_username_taken")


def test_ppp_username_may_repeat_on_another_router(post_subscriber, factory):
    post_subscriber(routerId=factory.create_router().id, pppUsername="siti")

    response = post_subscriber(routerId=factory.create_router().id, pppUsername="siti")

    assert response.status_code == 201


def test_empty_ppp_username_means_none(add_subscriber):
    assert add_subscriber(pppUsername=" ")["pppUsername"] is None


def test_repeated_idempotency_key_creates_one_subscriber(admin, plan, list_names):
    body = {"name": "Siti", "planId": plan.id}

    for _ in range(2):
        admin.post("/subscribers", body, headers={"Idempotency-Key": "first"})

    assert list_names() == ["Siti"]


def test_deleted_router_cannot_be_chosen(post_subscriber, factory, clock):
    response = post_subscriber(routerId=factory.create_router(deleted_at=clock.now()).id)

    assert response.json()["fieldErrors"] == {"routerId": "invalid"}


def test_longest_texts_in_four_byte_characters_are_stored(post_subscriber):
    random = Random(1)
    lengths = {"name": 100, "number": 30, "address": 300, "area": 60, "pppUsername": 64}
    fields = {
        field: "".join(chr(random.randint(0x20000, 0x2A000)) for _ in range(length))
        for field, length in lengths.items()
    }

    assert post_subscriber(**fields).json().items() >= fields.items()
