from datetime import datetime

from sqlalchemy.orm import Session

from sambung.auth.actor import Actor
from sambung.models.upload import Upload


def create_upload(session: Session, *, actor: Actor, url: str, now: datetime) -> Upload:
    upload = Upload(url=url, uploaded_by=actor.id, created_at=now)
    session.add(upload)
    return upload
