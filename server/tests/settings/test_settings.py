import pytest

from sambung.notifications.schemas import InvalidationMessage

ALL_SETTINGS = {
    "companyName": "Sukamaju Net",
    "phone": "+6281234567890",
    "timeZone": "Asia/Makassar",
    "bankDetails": "BCA 0000 1234 56\na.n. Sukamaju Net",
    "reminderTemplate": "Halo, tagihan Anda sudah jatuh tempo.",
    "automaticIsolationEnabled": True,
    "alertEmail": "owner@example.com",
}


def test_new_server_is_in_jakarta_without_automatic_isolation(admin):
    settings = admin.get("/settings").json()

    assert (settings["timeZone"], settings["automaticIsolationEnabled"]) == ("Asia/Jakarta", False)


def test_administrator_changes_every_setting(admin):
    admin.patch("/settings", ALL_SETTINGS)

    assert admin.get("/settings").json() == {**ALL_SETTINGS, "mailConfigured": False}


def test_patch_keeps_the_other_settings(admin):
    admin.patch("/settings", ALL_SETTINGS)

    response = admin.patch("/settings", {"alertEmail": ""})

    assert response.json() == {**ALL_SETTINGS, "alertEmail": "", "mailConfigured": False}


def test_field_staff_read_everything_but_the_alert_address(admin, collector):
    admin.patch("/settings", ALL_SETTINGS)

    settings = collector.get("/settings").json()

    assert settings == {**ALL_SETTINGS, "alertEmail": None, "mailConfigured": False}


def test_change_tells_every_phone_to_reload_the_settings(admin, collector, context):
    messages = []

    with context.live_updates.subscribe(collector.id, messages.append):
        admin.patch("/settings", {"companyName": "Sukamaju Net"})

    assert messages == [InvalidationMessage(tags=["settings"])]


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("companyName", "", "too_short"),
        ("phone", "12", "invalid_phone"),
        ("timeZone", "Asia/Bandung", "invalid"),
        ("timeZone", "Asia", "invalid"),
        ("timeZone", "localtime", "invalid"),
        ("bankDetails", "x" * 501, "too_long"),
        ("reminderTemplate", "x" * 1001, "too_long"),
        ("alertEmail", "owner", "invalid_email"),
        ("alertEmail", "owner@example.com\nBcc: other@example.com", "invalid_email"),
    ],
)
def test_invalid_value_is_reported_at_its_field(admin, field_name, value, code):
    response = admin.patch("/settings", {field_name: value})

    assert response.json()["fieldErrors"] == {field_name: code}
