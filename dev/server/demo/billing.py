from dev.server.demo.dataset import Dataset


def seed_billing(dataset: Dataset) -> None:
    pass
