from random import Random

from dev.server.demo.attendance import seed_attendance
from dev.server.demo.billing import seed_billing
from dev.server.demo.company import (
    ADMINISTRATOR_NAME,
    build_user,
    seed_plans,
    seed_settings,
    seed_staff,
)
from dev.server.demo.dataset import Dataset, DemoScale
from dev.server.demo.routers import seed_routers
from dev.server.demo.subscribers import seed_subscribers
from dev.server.demo.tickets import seed_tickets
from dev.server.logins import LOGINS
from sambung.auth.passwords import hash_password
from sambung.context import AppContext
from sambung.models.user import Role

SEEDING_STEPS = (
    seed_settings,
    seed_staff,
    seed_plans,
    seed_routers,
    seed_subscribers,
    seed_billing,
    seed_tickets,
    seed_attendance,
)


def seed_demo_isp(context: AppContext, scale: DemoScale) -> None:
    with context.database.write() as session:
        dataset = Dataset(context, session, scale, Random(scale.seed), context.clock.now())
        for seed_step in SEEDING_STEPS:
            seed_step(dataset)


def seed_administrator(context: AppContext) -> None:
    password_hash = hash_password(LOGINS["password"])
    with context.database.write() as session:
        session.add(build_user(ADMINISTRATOR_NAME, Role.ADMIN, password_hash, context.clock.now()))
