import pytest

from tests.certificates import create_server_tls_context, write_certificate
from tests.fake_router import API_PASSWORD, FakeRouter


def install_certificate(fake, path):
    """Give `fake` a new self-signed certificate, and return its fingerprint."""
    fingerprint = write_certificate(path, "MikroTik")
    fake.tls_context = create_server_tls_context(path)
    fake.close_connections()
    return fingerprint


@pytest.fixture
def fake(tmp_path):
    with FakeRouter() as fake:
        fake.fingerprint = install_certificate(fake, tmp_path / "first.pem")
        yield fake


@pytest.fixture
def replaced_certificate(admin, fake, router, tmp_path):
    admin.get(f"/routers/{router.id}/status")
    return install_certificate(fake, tmp_path / "second.pem")


def test_first_connection_pins_the_certificate(admin, fake, router):
    admin.get(f"/routers/{router.id}/status")

    assert admin.get(f"/routers/{router.id}").json()["certificateFingerprint"] == fake.fingerprint


@pytest.mark.usefixtures("replaced_certificate")
def test_other_certificate_gets_no_password(admin, fake, router):
    assert admin.get(f"/routers/{router.id}/status").json()["reason"] == "certificate_changed"
    assert fake.login_attempt_count == 1


@pytest.mark.usefixtures("replaced_certificate")
def test_connection_test_respects_the_pin(admin, fake, router):
    response = admin.post("/routers/test", {**fake.get_access(), "routerId": router.id})

    assert response.json()["reason"] == "certificate_changed"


def test_reset_pins_the_new_certificate(admin, factory, router, replaced_certificate):
    admin.patch(f"/routers/{router.id}", {"resetCertificate": True, "apiPassword": API_PASSWORD})

    admin.get(f"/routers/{router.id}/status")

    assert factory.reload(router).certificate_fingerprint == replaced_certificate


def test_plain_connection_to_a_tls_port_fails(admin, fake):
    response = admin.post("/routers/test", {**fake.get_access(), "useTls": False})

    assert response.json()["reason"] == "connection_failed"
