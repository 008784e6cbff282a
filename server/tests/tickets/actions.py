"""Requests that several ticket test modules send."""

RESOLUTION_NOTE = "Cable joined"


def create_ticket(client, subscriber, **fields):
    body = {"subscriberId": subscriber.id, "type": "complaint", "description": "No internet"}
    return client.post("/tickets", body | fields).raise_for_status().json()


def post_status(client, ticket_id, status, **fields):
    return client.post(f"/tickets/{ticket_id}/status", {"status": status, **fields})


def post_assignee(client, ticket_id, assignee):
    return client.post(f"/tickets/{ticket_id}/assign", {"assigneeId": assignee.id})


def resolve_ticket(client, ticket_id):
    for status in ("on_the_way", "in_progress", "resolved"):
        response = post_status(client, ticket_id, status, resolutionNote=RESOLUTION_NOTE)
    return response.raise_for_status().json()


def get_ticket(client, ticket_id):
    return client.get(f"/tickets/{ticket_id}").raise_for_status().json()


def list_ticket_ids(client, **parameters):
    response = client.get("/tickets", params=parameters).raise_for_status()
    return [item["id"] for item in response.json()["items"]]


def list_notification_kinds(client):
    return [item["kind"] for item in client.get("/notifications").json()["items"]]
