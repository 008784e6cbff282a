from dev.server.demo.dataset import Dataset


def seed_tickets(dataset: Dataset) -> None:
    pass
