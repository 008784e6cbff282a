from typing import TypeVar

from sqlalchemy.orm import Session

from sambung.errors import NotFoundError
from sambung.models.base import Entity
from sambung.models.user import Role, User

EntityType = TypeVar("EntityType", bound=Entity)


def get_entity(session: Session, model: type[EntityType], entity_id: str) -> EntityType:
    """Return the row of `model` with the primary key `entity_id`, or raise `NotFoundError`."""
    entity = session.get(model, entity_id)
    if entity is None:
        raise NotFoundError(f"{model.__name__} {entity_id} does not exist")
    return entity


def is_active_collector(session: Session, user_id: str) -> bool:
    user = session.get(User, user_id)
    return user is not None and user.role is Role.COLLECTOR and user.active
