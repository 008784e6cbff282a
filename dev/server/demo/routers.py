from dev.server.demo.areas import AREAS
from dev.server.demo.dataset import Dataset
from sambung.models.router import Router
from sambung.names import normalize_name


def seed_routers(dataset: Dataset) -> None:
    """Create one router for each area, in the order of `AREAS`."""
    dataset.routers = [
        Router(
            name=area.router_name,
            normalized_name=normalize_name(area.router_name),
            host="127.0.0.1",
            port=1,
            api_user="sambung",
            api_secret_ref="",
            created_at=dataset.now,
        )
        for area in AREAS
    ]
    dataset.session.add_all(dataset.routers)
    dataset.session.flush()
