import pytest

from tests.api_client import get_error


@pytest.fixture
def get_mismatches(admin, router):
    return lambda **query: admin.get(f"/routers/{router.id}/mismatches", params=query).json()


@pytest.fixture
def import_secrets(admin, router, factory):
    plan = factory.create_plan()
    return lambda *names, **body: admin.post(
        f"/routers/{router.id}/secrets/import", {"pppUsernames": names, "planId": plan.id, **body}
    )


def list_kinds(page):
    return [item["kind"] for item in page["items"]]


@pytest.mark.usefixtures("isolation_profile")
@pytest.mark.parametrize(
    ("status", "properties", "expected_kinds"),
    [
        ("active", {}, []),
        ("active", {"disabled": "true"}, ["active_but_blocked"]),
        ("active", {"profile": "isolir"}, ["active_but_blocked"]),
        ("isolated", {}, ["isolated_but_open"]),
        ("isolated", {"disabled": "true"}, []),
        ("isolated", {"profile": "isolir"}, []),
        ("isolated", {"profile": "isolir", "remote-address": "10.0.0.9"}, ["isolated_but_open"]),
        ("terminated", {"profile": "isolir"}, ["isolated_but_open"]),
        ("terminated", {"disabled": "true"}, []),
    ],
)
def test_secret_is_compared_with_the_status(
    get_mismatches, fake, factory, subscriber, status, properties, expected_kinds
):
    factory.update(subscriber, status=status)
    fake.get_secret("siti").update(properties)

    assert list_kinds(get_mismatches()) == expected_kinds


@pytest.mark.parametrize("ppp_username", ["budi", None])
def test_subscriber_without_a_secret_is_listed(get_mismatches, factory, router, ppp_username):
    subscriber = factory.create_subscriber(router_id=router.id, ppp_username=ppp_username)

    (item,) = get_mismatches(kind="subscriber_without_secret")["items"]

    assert (item["subscriber"]["id"], item["pppUsername"]) == (subscriber.id, ppp_username)


def test_terminated_subscriber_needs_no_secret(get_mismatches, factory, router):
    factory.create_subscriber(router_id=router.id, ppp_username="budi", status="terminated")

    assert get_mismatches()["counts"]["subscriberWithoutSecret"] == 0


def test_comment_that_is_not_utf8_is_listed_with_a_replacement(get_mismatches, fake):
    fake.get_secret("siti")["comment"] = "Caf\udce9"

    assert get_mismatches()["items"][0]["secret"]["comment"] == "Caf\ufffd"


def test_mismatches_are_paged_by_username(get_mismatches, fake):
    for name in ("wati", "andi"):
        fake.add_secret(name)

    first_page = get_mismatches(limit=2)
    second_page = get_mismatches(limit=2, cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [item["pppUsername"] for item in items] == ["andi", "siti", "wati"]
    assert second_page["nextCursor"] is None


def test_search_matches_the_comment_and_keeps_the_counts(get_mismatches, fake):
    fake.add_secret("u17", comment="Pak Andi")

    page = get_mismatches(search="andi")

    assert [item["pppUsername"] for item in page["items"]] == ["u17"]
    assert page["counts"]["secretWithoutSubscriber"] == 2


@pytest.mark.parametrize(("status", "disabled"), [("active", "true"), ("isolated", "false")])
def test_correction_removes_the_mismatch(
    get_mismatches,
    change_connection,
    list_events,
    admin,
    fake,
    factory,
    subscriber,
    status,
    disabled,
):
    factory.update(subscriber, status=status)
    fake.get_secret("siti")["disabled"] = disabled

    change_connection("secret/correct")

    assert get_mismatches()["items"] == []
    assert fake.list_sessions("siti") == []
    assert [(item.kind, item.actor_id) for item in list_events()] == [
        ("router_corrected", admin.id)
    ]


def test_linked_secret_is_no_mismatch(get_mismatches, admin, factory, router):
    body = {"pppUsername": "siti", "subscriberId": factory.create_subscriber().id}

    assert admin.post(f"/routers/{router.id}/secrets/link", body).status_code == 204
    assert get_mismatches()["items"] == []


@pytest.mark.usefixtures("subscriber")
@pytest.mark.parametrize(
    ("name", "code"), [("siti", "ppp_username_taken"), ("budi", "ppp_secret_not_found")]
)
def test_only_an_unlinked_secret_can_be_linked(admin, factory, router, name, code):
    body = {"pppUsername": name, "subscriberId": factory.create_subscriber().id}

    assert get_error(admin.post(f"/routers/{router.id}/secrets/link", body)) == (409, code)


def test_blocked_secret_is_imported_as_isolated(import_secrets, get_mismatches, admin, fake):
    fake.add_secret("budi", disabled=True)

    response = import_secrets("siti", "budi")

    assert response.json() == {"importedCount": 2, "isolatedCount": 1, "skippedUsernames": []}
    subscribers = admin.get("/subscribers").json()["items"]
    assert [(item["name"], item["status"]) for item in subscribers] == [
        ("budi", "isolated"),
        ("siti", "active"),
    ]
    assert get_mismatches()["items"] == []


def test_import_can_take_names_from_comments(import_secrets, admin, fake):
    fake.add_secret("u17", comment="Pak\nAndi")

    import_secrets("u17", "siti", nameSource="comment")

    subscribers = admin.get("/subscribers").json()["items"]
    assert [item["name"] for item in subscribers] == ["Pak Andi", "siti"]


@pytest.mark.usefixtures("subscriber")
def test_import_skips_linked_absent_and_unstorable_secrets(import_secrets, fake):
    fake.add_secret("padded ")
    fake.add_secret("x" * 65)
    names = ["siti", "absent", "padded ", "x" * 65]

    assert import_secrets(*names).json()["skippedUsernames"] == names


def test_import_past_the_limit_is_refused(import_secrets):
    response = import_secrets(*map(str, range(201)))

    assert response.json()["fieldErrors"] == {"pppUsernames": "too_long"}
