"""A small ISP with rows in every table, for the property tests and the released database."""

from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.server.demo.dataset import DemoScale
from dev.server.demo.seed import seed_demo_isp
from dev.server.logins import LOGINS
from sambung.app import create_app
from sambung.models.router import Router
from sambung.models.user import User
from tests.api_client import ApiClient
from tests.fake_router import FakeRouter, Mode
from tests.images import create_image

SAMPLE_SCALE = DemoScale(subscriber_count=60, ticket_count=40, invoice_month_count=2)
SCHEDULE = {"startTime": "08:00", "endTime": "17:00", "graceMinutes": 15, "workDays": [1, 2, 3, 4]}


def log_in_demo_user(context, client, role):
    credentials = {"username": LOGINS[role], "password": LOGINS["password"]}
    token = client.post("/auth/login", json=credentials).raise_for_status().json()["token"]
    with context.database.read() as session:
        user = session.scalars(select(User).filter_by(username=LOGINS[role])).one()
    return ApiClient(client, user, token)


def create_resource(admin, path, **body):
    return admin.post(path, body).raise_for_status().json()


def add_interrupted_restore(context, admin):
    """Isolate a subscriber by profile, then pay their invoice while the router loses its reply."""
    with FakeRouter() as fake:
        fake.add_secret("siti")
        with context.database.write() as session:
            for router in session.scalars(select(Router)):
                router.api_secret_ref = fake.get_router_columns(context)["api_secret_ref"]
        router = create_resource(
            admin, "/routers", name="Sample", isolationProfile="isolir", **fake.get_access()
        )
        plan_id = admin.get("/plans").json()["items"][0]["id"]
        subscriber = create_resource(
            admin,
            "/subscribers",
            name="Siti",
            planId=plan_id,
            routerId=router["id"],
            pppUsername="siti",
        )
        path = f"/subscribers/{subscriber['id']}"
        admin.patch(path, {"number": "RENUMBERED"}).raise_for_status()
        invoice = create_resource(
            admin,
            "/invoices",
            subscriberId=subscriber["id"],
            kind="other",
            amount=50_000,
            note="Cable",
        )
        create_resource(admin, f"{path}/isolate", reason="unpaid")
        fake.mode = Mode.LOST_REPLY
        create_resource(admin, "/payments", invoiceId=invoice["id"], amount=50_000, method="cash")


def post_sample_unapplied_payment(admin):
    body = {"amount": 30_000, "method": "cash", "payerName": "Ani"}
    response = admin.post("/unapplied-payments", body, headers={"Idempotency-Key": "sample"})
    return response.raise_for_status().json()["unappliedPayment"]


def add_refund(admin):
    path = f"/unapplied-payments/{post_sample_unapplied_payment(admin)['id']}/refund"
    create_resource(admin, path, amount=10_000, reason="Paid twice")


def seed_sample_data(context):
    """Fill a migrated, empty database. Every router has port 1 on loopback."""
    seed_demo_isp(context, SAMPLE_SCALE)
    for path in context.config.uploads_directory.iterdir():
        path.write_bytes(create_image())

    with TestClient(create_app(context, run_jobs=False)) as client:
        admin = log_in_demo_user(context, client, "admin")
        admin.put("/schedules/technician", SCHEDULE).raise_for_status()
        add_refund(admin)
        admin.patch("/settings", {"automaticIsolationEnabled": True}).raise_for_status()
        create_resource(admin, "/isolation-runs")
        add_interrupted_restore(context, admin)
        with context.database.write() as session:
            for router in session.scalars(select(Router)):
                router.port = 1
