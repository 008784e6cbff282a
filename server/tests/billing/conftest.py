import pytest

from sambung.models.upload import Upload


@pytest.fixture
def invoice(factory, collector):
    """An unpaid invoice of 200,000 that is assigned to `collector`."""
    return factory.create_invoice(collector_id=collector.id)


@pytest.fixture
def other_collector(factory, sign_in):
    return sign_in(factory.create_user("collector"))


@pytest.fixture
def proof_url(factory, collector, clock):
    url = "/uploads/proof.jpg"
    factory.insert(Upload, url=url, uploaded_by=collector.id, created_at=clock.now())
    return url
