import pytest


@pytest.fixture
def post_import(admin, plan):
    """Return a function that uploads text or bytes, with form fields, and returns the response."""

    def post_file(content, *, headers=None, **fields):
        data = content.encode() if isinstance(content, str) else content
        files = {"file": ("pelanggan", data)}
        return admin.post("/subscribers/import", files=files, data=fields, headers=headers)

    return post_file


@pytest.fixture
def run_import(post_import):
    return lambda content, **fields: post_import(content, **fields).raise_for_status().json()


@pytest.fixture
def list_details(admin):
    def get_details():
        items = admin.get("/subscribers", params={"limit": 200}).json()["items"]
        return [admin.get(f"/subscribers/{item['id']}").json() for item in items]

    return get_details


@pytest.fixture
def import_one(run_import, list_details, plan):
    """Return a function that imports Siti with the given cells and returns the stored record."""

    def import_cells(cells):
        row = {"Nama": "Siti"} | cells
        run_import(f"{';'.join(row)}\n{';'.join(row.values())}", defaultPlanId=plan.id)
        (subscriber,) = list_details()
        return subscriber

    return import_cells
