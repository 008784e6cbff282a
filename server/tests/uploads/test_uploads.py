import re

import pytest
from psycopg.errors import DiskFull
from sqlalchemy.exc import OperationalError

from sambung.models.billing import Payment
from tests.api_client import get_error
from tests.images import create_image, create_png_claiming_size, post_upload, upload_image

KEY_HEADERS = {"Idempotency-Key": "upload-1"}


def count_files(config):
    return len(list(config.uploads_directory.glob("*")))


@pytest.mark.parametrize(
    ("image_format", "media_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/webp")],
)
def test_image_is_served_unchanged_with_its_real_type(technician, image_format, media_type):
    content = create_image(image_format)

    response = technician.get(post_upload(technician, content).json()["url"])

    assert (response.content, response.headers["Content-Type"]) == (content, media_type)


def test_server_names_the_file(technician):
    assert re.fullmatch(r"/uploads/[0-9a-f]{32}\.jpg", upload_image(technician))


def test_image_is_served_with_nosniff_and_private_caching(technician):
    headers = technician.get(upload_image(technician)).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"].startswith("private")


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg></svg>",
        create_image("GIF"),
        create_image("JPEG")[:-30],
        create_image("PNG")[:-40],
        create_image("WEBP")[:-20],
    ],
    ids=["empty", "svg", "gif", "truncated_jpeg", "truncated_png", "truncated_webp"],
)
def test_file_that_is_not_a_complete_photo_is_refused(technician, config, content):
    assert get_error(post_upload(technician, content)) == (422, "invalid_image")
    assert count_files(config) == 0


@pytest.mark.parametrize("side_length", [7_100, 32_000])
def test_image_with_too_many_pixels_is_refused(technician, side_length):
    response = post_upload(technician, create_png_claiming_size(side_length, side_length))

    assert get_error(response) == (422, "too_many_pixels")


def test_file_of_exactly_10_mb_is_accepted(technician):
    response = post_upload(technician, create_image().ljust(10 * 1024 * 1024, b"\0"))

    assert response.status_code == 201


def test_file_over_10_mb_is_refused(technician):
    response = post_upload(technician, bytes(10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "photo_too_large")


def test_repeated_upload_returns_the_same_url_and_keeps_one_file(technician, config):
    first_response = post_upload(technician, create_image(), headers=KEY_HEADERS)

    second_response = post_upload(technician, create_image(), headers=KEY_HEADERS)

    assert second_response.json() == first_response.json()
    assert technician.get(second_response.json()["url"]).status_code == 200
    assert count_files(config) == 1


def test_same_key_with_another_image_is_refused_and_leaves_no_file(technician, config):
    post_upload(technician, create_image(), headers=KEY_HEADERS)

    response = post_upload(technician, create_image(color="red"), headers=KEY_HEADERS)

    assert get_error(response) == (409, "idempotency_key_reused")
    assert count_files(config) == 1


def test_reading_needs_a_session(client, technician):
    assert client.get(upload_image(technician)).status_code == 401


def test_administrator_reads_any_upload(admin, technician):
    assert admin.get(upload_image(technician)).status_code == 200


def test_unattached_upload_is_hidden_from_other_staff(collector, technician):
    assert collector.get(upload_image(technician)).status_code == 404


def test_ticket_photo_is_readable_by_whoever_sees_the_ticket(admin, technician, factory, sign_in):
    other_technician = sign_in(factory.create_user("technician"))
    factory.create_ticket(assignee_id=other_technician.id)
    ticket = factory.create_ticket(assignee_id=technician.id)
    url = upload_image(admin)

    admin.post(f"/tickets/{ticket.id}/photos", {"url": url})

    assert technician.get(url).status_code == 200
    assert other_technician.get(url).status_code == 404


def test_payment_proof_is_readable_by_the_collector_of_the_invoice(
    admin, collector, factory, sign_in, clock
):
    other_collector = sign_in(factory.create_user("collector"))
    factory.create_invoice(collector_id=other_collector.id)
    url = upload_image(admin)

    factory.insert(
        Payment,
        invoice_id=factory.create_invoice(collector_id=collector.id).id,
        amount=1000,
        method="transfer",
        proof_url=url,
        collected_by=admin.id,
        collected_at=clock.now(),
        receipt_no="2027-01-0001",
    )

    assert collector.get(url).status_code == 200
    assert other_collector.get(url).status_code == 404


def test_database_failure_leaves_no_file(technician, config, monkeypatch):
    def raise_disk_full(*_arguments, **_options):
        raise OperationalError("INSERT", None, DiskFull())

    monkeypatch.setattr("sambung.uploads.service.create_upload", raise_disk_full)

    assert get_error(post_upload(technician, create_image())) == (507, "storage_full")
    assert count_files(config) == 0


def test_repeated_upload_replaces_a_missing_file(technician, config):
    url = post_upload(technician, create_image(), headers=KEY_HEADERS).json()["url"]
    next(config.uploads_directory.iterdir()).unlink()

    post_upload(technician, create_image(), headers=KEY_HEADERS)

    assert technician.get(url).content == create_image()
