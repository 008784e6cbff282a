from tests.api_client import get_error

HOME_20 = {"name": "Home 20", "speedMbps": 20, "monthlyPrice": 200_000}


def list_plan_names(response):
    return [plan["name"] for plan in response.json()["items"]]


def test_created_plan_is_active(admin):
    response = admin.post("/plans", HOME_20)

    assert response.status_code == 201
    assert response.json().items() >= {**HOME_20, "active": True}.items()


def test_plan_name_is_unique_regardless_of_case(admin, factory):
    factory.create_plan(name="HOME  20")

    assert get_error(admin.post("/plans", HOME_20)) == (409, "plan_name_taken")


def test_negative_price_is_reported_at_its_field(admin):
    response = admin.post("/plans", {**HOME_20, "monthlyPrice": -1})

    assert response.json()["fieldErrors"] == {"monthlyPrice": "too_small"}


def test_plans_are_listed_by_name(admin, factory):
    for name in ("home 50", "Business", "Home 10"):
        factory.create_plan(name=name)

    assert list_plan_names(admin.get("/plans")) == ["Business", "Home 10", "home 50"]


def test_cursor_continues_after_the_previous_page(admin, factory):
    for name in ("A", "B", "C"):
        factory.create_plan(name=name)
    cursor = admin.get("/plans", params={"limit": 2}).json()["nextCursor"]

    assert list_plan_names(admin.get("/plans", params={"cursor": cursor})) == ["C"]


def test_subscriber_counts_omit_deleted_subscribers(admin, factory, clock):
    used_plan, unused_plan = factory.create_plan(), factory.create_plan()
    factory.create_subscriber(plan_id=used_plan.id)
    factory.create_subscriber(plan_id=unused_plan.id, deleted_at=clock.now())

    counts = admin.get("/plans/subscriber-counts").json()["countByPlanId"]

    assert counts == {used_plan.id: 1, unused_plan.id: 0}


def test_update_changes_only_the_submitted_fields(admin, factory):
    plan = factory.create_plan(name="Home 20", monthly_price=200_000)

    updated_plan = admin.patch(f"/plans/{plan.id}", {"active": False}).json()

    assert updated_plan.items() >= {**HOME_20, "active": False}.items()


def test_null_for_a_required_field_is_refused(admin, factory):
    plan = factory.create_plan()

    assert get_error(admin.patch(f"/plans/{plan.id}", {"name": None})) == (422, "validation_failed")


def test_plan_with_a_subscriber_cannot_be_deleted(admin, factory):
    subscriber = factory.create_subscriber()

    assert get_error(admin.delete(f"/plans/{subscriber.plan_id}")) == (409, "plan_in_use")


def test_unused_plan_can_be_deleted(admin, factory):
    plan = factory.create_plan()

    admin.delete(f"/plans/{plan.id}")

    assert get_error(admin.get(f"/plans/{plan.id}")) == (404, "not_found")
