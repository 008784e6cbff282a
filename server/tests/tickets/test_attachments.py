from tests.api_client import get_error
from tests.images import upload_image


def post_photo(client, ticket_id):
    return client.post(f"/tickets/{ticket_id}/photos", {"url": upload_image(client)})


def test_blank_note_is_refused(technician, ticket_id):
    response = technician.post(f"/tickets/{ticket_id}/notes", {"text": " \n"})

    assert response.json()["fieldErrors"] == {"text": "too_short"}


def test_note_writes_updated_at(technician, ticket_id, clock):
    clock.set_time("2027-01-12T04:00:00Z")

    ticket = technician.post(f"/tickets/{ticket_id}/notes", {"text": "Gate is locked"}).json()

    assert ticket["updatedAt"] == "2027-01-12T04:00:00Z"


def test_photo_appears_in_the_urls_and_the_timeline(technician, ticket_id):
    url = upload_image(technician)

    ticket = technician.post(f"/tickets/{ticket_id}/photos", {"url": url}).json()

    assert (ticket["photoUrls"], ticket["timeline"][-1]["photoUrl"]) == ([url], url)


def test_sixth_photo_is_refused(technician, ticket_id):
    for _ in range(5):
        post_photo(technician, ticket_id).raise_for_status()

    assert get_error(post_photo(technician, ticket_id)) == (422, "too_many_photos")


def test_upload_of_another_user_cannot_be_attached(technician, collector, ticket_id):
    response = technician.post(f"/tickets/{ticket_id}/photos", {"url": upload_image(collector)})

    assert get_error(response) == (422, "unknown_upload")


def test_removing_a_photo_frees_its_slot(technician, ticket_id):
    for _ in range(5):
        photos = post_photo(technician, ticket_id).json()["photos"]

    technician.delete(f"/tickets/{ticket_id}/photos/{photos[0]['id']}")

    assert post_photo(technician, ticket_id).json()["photos"][:4] == photos[1:]


def test_technician_cannot_remove_a_photo_of_another_user(admin, technician, ticket_id):
    (photo,) = post_photo(admin, ticket_id).json()["photos"]

    assert technician.delete(f"/tickets/{ticket_id}/photos/{photo['id']}").status_code == 403


def test_photo_cannot_be_removed_through_another_ticket(admin, factory, ticket_id):
    (photo,) = post_photo(admin, ticket_id).json()["photos"]

    response = admin.delete(f"/tickets/{factory.create_ticket().id}/photos/{photo['id']}")

    assert response.status_code == 404
