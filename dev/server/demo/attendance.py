from dev.server.demo.dataset import Dataset


def seed_attendance(dataset: Dataset) -> None:
    pass
