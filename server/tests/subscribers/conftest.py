import pytest


@pytest.fixture
def plan(factory):
    return factory.create_plan(name="Home 20", monthly_price=200_000)


@pytest.fixture
def post_subscriber(admin, plan):
    """Return a function that posts a subscriber with the given fields and returns the response."""
    return lambda **fields: admin.post(
        "/subscribers", {"name": "Siti Rahayu", "planId": plan.id, **fields}
    )


@pytest.fixture
def add_subscriber(post_subscriber):
    return lambda **fields: post_subscriber(**fields).raise_for_status().json()


@pytest.fixture
def list_names(admin):
    def get_names(client=admin, **params):
        page = client.get("/subscribers", params=params).raise_for_status().json()
        return [item["name"] for item in page["items"]]

    return get_names
