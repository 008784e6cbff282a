"""The demo ISP's settings, staff and plans."""

from datetime import datetime, timedelta

from dev.server.demo.dataset import Dataset
from dev.server.logins import LOGINS
from sambung.auth.passwords import hash_password
from sambung.models.plan import Plan
from sambung.models.user import InactiveInterval, Role, User
from sambung.names import normalize_name
from sambung.settings.queries import get_company_settings

ADMINISTRATOR_NAME = "Dewi Lestari"
NAMES_BY_ROLE = {
    Role.ADMIN: [ADMINISTRATOR_NAME, "Hendra Gunawan"],
    Role.COLLECTOR: ["Rina Wulandari", "Budi Santoso", "Maya Anggraini", "Asep Saepudin"],
    Role.TECHNICIAN: [
        "Agus Pratama",
        "Yusuf Hakim",
        "Dedi Kurniawan",
        "Fajar Nugraha",
        "Rizky Maulana",
        "Wahyu Hidayat",
        "Joko Susilo",
    ],
}
PLANS = [
    ("Home 10", 10, 150_000),
    ("Home 20", 20, 200_000),
    ("Home 30", 30, 275_000),
    ("Home 50", 50, 350_000),
    ("Business 100", 100, 750_000),
]
COMPANY_AGE = timedelta(days=700)


def build_user(display_name: str, role: Role, password_hash: str, created_at: datetime) -> User:
    return User(
        username=display_name.split()[0].lower(),
        display_name=display_name,
        normalized_name=normalize_name(display_name),
        role=role,
        password_hash=password_hash,
        created_at=created_at,
    )


def seed_settings(dataset: Dataset) -> None:
    settings = get_company_settings(dataset.session)
    settings.company_name = "Sukamaju Net"
    settings.phone = "+6281200001000"
    settings.bank_details = "BCA 0000 1234 56 a.n. Sukamaju Net"


def seed_staff(dataset: Dataset) -> None:
    password_hash = hash_password(LOGINS["password"])
    for role, names in NAMES_BY_ROLE.items():
        for name in names:
            user = build_user(name, role, password_hash, dataset.now - COMPANY_AGE)
            user.phone = f"+62812000020{len(dataset.users):02d}"
            user.last_seen_at = dataset.now - timedelta(minutes=dataset.random.randint(1, 240))
            dataset.users.append(user)
    dataset.session.add_all(dataset.users)
    dataset.session.flush()

    former_technician = next(
        user for user in dataset.users if user.username == LOGINS["deactivated"]
    )
    deactivated_at = dataset.now - timedelta(days=120)
    former_technician.active = False
    former_technician.last_seen_at = deactivated_at
    dataset.session.add(InactiveInterval(user_id=former_technician.id, started_at=deactivated_at))


def seed_plans(dataset: Dataset) -> None:
    dataset.plans = [
        Plan(
            name=name,
            normalized_name=normalize_name(name),
            speed_mbps=speed_mbps,
            monthly_price=monthly_price,
            created_at=dataset.now - COMPANY_AGE,
        )
        for name, speed_mbps, monthly_price in PLANS
    ]
    dataset.session.add_all(dataset.plans)
    dataset.session.flush()
