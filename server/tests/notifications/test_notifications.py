def list_notifications(client, **parameters):
    return client.get("/notifications", params=parameters).json()["items"]


def list_router_names(client, **parameters):
    return [item["content"]["routerName"] for item in list_notifications(client, **parameters)]


def test_user_lists_own_notifications_newest_first(admin, technician, notify):
    notify(admin, "A", "B")
    notify(technician, "C")

    assert list_router_names(admin) == ["B", "A"]


def test_after_id_returns_only_later_notifications(admin, notify):
    notify(admin, "A", "B")
    last_id = list_notifications(admin)[0]["id"]
    notify(admin, "C", "D")

    assert list_router_names(admin, afterId=last_id) == ["D", "C"]


def test_read_notification_leaves_the_unread_list_and_count(admin, notify):
    notify(admin, "A", "B")

    admin.post("/notifications/read", {"notificationIds": [list_notifications(admin)[0]["id"]]})

    assert list_router_names(admin, unreadOnly=True) == ["A"]
    assert admin.get("/notifications/unread-count").json() == {"unreadCount": 1}


def test_user_cannot_mark_a_notification_of_another(admin, technician, notify):
    notify(admin, "A")

    technician.post(
        "/notifications/read", {"notificationIds": [list_notifications(admin)[0]["id"]]}
    )

    assert list_notifications(admin)[0]["readAt"] is None


def test_read_all_with_ticket_id_leaves_other_notifications_unread(
    admin, technician, factory, notify
):
    tickets = [factory.create_ticket(assignee_id=technician.id) for _ in range(2)]
    for ticket in tickets:
        admin.post(f"/tickets/{ticket.id}/notes", {"text": "Call first"})
    notify(technician, "A")

    technician.post(f"/notifications/read-all?ticketId={tickets[0].id}")

    items = technician.get("/notifications", params={"unreadOnly": True}).json()["items"]
    assert [item["content"]["ticketId"] for item in items] == [None, tickets[1].id]


def test_read_all_affects_only_the_caller(admin, technician, notify):
    notify(admin, "A", "B")
    notify(technician, "C")

    assert admin.post("/notifications/read-all").json() == {"unreadCount": 0}
    assert technician.get("/notifications").json()["unreadCount"] == 1
