import ssl
from datetime import UTC, datetime

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.fake_router import API_PASSWORD, FakeRouter


def install_certificate(fake, path):
    """Give `fake` a new self-signed certificate, and return its fingerprint."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=MikroTik")
    certificate = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=key.public_key(),
        serial_number=1,
        not_valid_before=datetime(2020, 1, 1, tzinfo=UTC),
        not_valid_after=datetime(2040, 1, 1, tzinfo=UTC),
    ).sign(key, hashes.SHA256())
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(key_bytes + certificate.public_bytes(pem))
    fake.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    fake.tls_context.load_cert_chain(path)
    fake.close_connections()
    return certificate.fingerprint(hashes.SHA256()).hex()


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
