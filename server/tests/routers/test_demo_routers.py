import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.server.demo.dataset import DemoScale
from dev.server.demo.seed import seed_demo_isp
from dev.server.fake_routers import start_demo_routers, start_fake_routers
from sambung.workflows.router_polling import poll_routers


def create_control_client(context):
    app = FastAPI()
    app.include_router(start_fake_routers(context))
    return TestClient(app)


@pytest.fixture
def demo_routers(context, admin):
    seed_demo_isp(context, DemoScale())
    fakes = start_demo_routers(context)
    poll_routers(context)
    yield {router["name"]: router for router in admin.get("/routers").json()["items"]}
    for fake in fakes:
        fake.stop()


def test_only_one_demo_router_is_offline(demo_routers):
    names = [name for name, router in demo_routers.items() if router["lastStatus"] != "online"]

    assert names == ["Cibiru tower"]


def test_only_one_demo_router_has_mismatches_and_it_has_every_kind(admin, demo_routers):
    del demo_routers["Cibiru tower"]
    counts_by_name = {
        name: admin.get(f"/routers/{router['id']}/mismatches").json()["counts"].values()
        for name, router in demo_routers.items()
    }

    assert all(counts_by_name.pop("Cipadung"))
    assert not any(any(counts) for counts in counts_by_name.values())


def test_started_fake_reports_an_isolation(context, admin, factory):
    controls = create_control_client(context)
    access = controls.post("/dev/routers", json={"secrets": [{"name": "siti"}]}).json()
    router_id = admin.post("/routers", {"name": "Test", **access}).json()["id"]
    subscriber = factory.create_subscriber(router_id=router_id, ppp_username="siti")

    admin.post(f"/subscribers/{subscriber.id}/isolate")

    secret = controls.get(f"/dev/routers/{access['port']}/secrets/siti").json()
    assert secret == {"profile": "20M", "disabled": True, "sessions": []}


def test_started_fake_can_be_switched_down(context, admin):
    controls = create_control_client(context)
    access = controls.post("/dev/routers", json={}).json()

    controls.put(f"/dev/routers/{access['port']}/mode", json={"mode": "down"})

    assert admin.post("/routers/test", access).json()["reason"] == "connection_failed"
