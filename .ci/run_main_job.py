"""Takes one ticket from creation to resolved on an empty server.

Usage: run_main_job.py BASE_URL ADMINISTRATOR, with the password on standard input.
"""

import sys

import httpx2 as httpx

# With the transport's exponential backoff, this waits about a minute for the server to listen.
CONNECT_RETRY_COUNT = 8


def post(client: httpx.Client, path: str, **body: object) -> dict:
    response = client.post(path, json=body)
    if response.is_error:
        sys.exit(f"POST {path} returned {response.status_code}: {response.text}")
    return response.json()


def sign_in(base_url: str, username: str, password: str) -> httpx.Client:
    transport = httpx.HTTPTransport(retries=CONNECT_RETRY_COUNT)
    client = httpx.Client(base_url=base_url, transport=transport, timeout=30, trust_env=False)
    token = post(client, "/auth/login", username=username, password=password)["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return client


def main() -> None:
    base_url, administrator_username = sys.argv[1:]
    admin = sign_in(base_url, administrator_username, input())
    account = post(admin, "/users", username="agus", displayName="Agus", role="technician")
    plan = post(admin, "/plans", name="Home 20", speedMbps=20, monthlyPrice=200_000)
    subscriber = post(admin, "/subscribers", name="Siti Aminah", planId=plan["id"])
    ticket = post(
        admin,
        "/tickets",
        subscriberId=subscriber["id"],
        type="complaint",
        priority="normal",
        description="No internet",
        assigneeId=account["id"],
    )

    technician = sign_in(base_url, account["username"], account["password"])
    status_path = f"/tickets/{ticket['id']}/status"
    post(technician, status_path, status="on_the_way")
    post(technician, status_path, status="in_progress")
    post(technician, status_path, status="resolved", resolutionNote="Replaced the connector")

    status = admin.get(f"/tickets/{ticket['id']}").json()["status"]
    if status != "resolved":
        sys.exit(f"The ticket's status is {status}, expected resolved")


main()
