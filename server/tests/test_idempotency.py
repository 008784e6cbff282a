from tests.api_client import get_error

PLAN = {"name": "Home 20", "speedMbps": 20, "monthlyPrice": 200_000}
HEADERS = {"Idempotency-Key": "key-1"}


def test_repeated_request_returns_the_first_result(admin):
    first_response = admin.post("/plans", PLAN, headers=HEADERS)

    second_response = admin.post("/plans", PLAN, headers=HEADERS)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


def test_same_key_with_another_body_returns_409(admin):
    admin.post("/plans", PLAN, headers=HEADERS)

    response = admin.post("/plans", {**PLAN, "name": "Home 50"}, headers=HEADERS)

    assert get_error(response) == (409, "idempotency_key_reused")


def test_key_is_scoped_to_its_user(admin, factory, sign_in):
    other_admin = sign_in(factory.create_user("admin"))
    admin.post("/plans", PLAN, headers=HEADERS)

    response = other_admin.post("/plans", {**PLAN, "name": "Home 50"}, headers=HEADERS)

    assert response.status_code == 201


def test_refused_request_does_not_consume_its_key(admin, factory):
    factory.create_plan(name="Home 20")
    admin.post("/plans", PLAN, headers=HEADERS)

    response = admin.post("/plans", {**PLAN, "name": "Home 50"}, headers=HEADERS)

    assert response.status_code == 201
