"""The `Idempotency-Key` header: a repeated write returns the first result and changes nothing."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, TypeVar

from fastapi import Depends, Header, Request
from pydantic import BaseModel
from sqlalchemy.orm import Session

from sambung.auth.dependencies import AnyStaff
from sambung.context import AppContext, Context
from sambung.errors import IdempotencyKeyReusedError
from sambung.models.idempotency import IdempotencyRecord

Response = TypeVar("Response", bound=BaseModel)


@dataclass(frozen=True)
class IdempotentWriter:
    context: AppContext
    user_id: str
    path: str
    key: str | None

    def write(
        self,
        response_type: type[Response],
        body: BaseModel | bytes,
        operation: Callable[[Session], Response],
    ) -> Response:
        """Run `operation` in a write transaction that also stores its result under the key."""
        with self.context.database.write() as session:
            if self.key is None:
                return operation(session)

            request_hash = self._hash_request(body)
            record = session.get(IdempotencyRecord, (self.user_id, self.key))
            if record is not None:
                if record.request_hash != request_hash:
                    raise IdempotencyKeyReusedError(
                        f"Idempotency-Key {self.key} was already used for a different request"
                    )
                return response_type.model_validate_json(record.response_json, by_alias=True)

            response = operation(session)
            session.add(
                IdempotencyRecord(
                    user_id=self.user_id,
                    key=self.key,
                    request_hash=request_hash,
                    response_json=response.model_dump_json(by_alias=True),
                    created_at=self.context.clock.now(),
                )
            )
            return response

    def _hash_request(self, body: BaseModel | bytes) -> str:
        if isinstance(body, BaseModel):
            body = body.model_dump_json(exclude_unset=True).encode()
        return hashlib.sha256(self.path.encode() + b"\n" + body).hexdigest()


async def get_idempotent_writer(
    request: Request,
    actor: AnyStaff,
    context: Context,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", pattern=r"^[A-Za-z0-9._:-]{1,100}$")
    ] = None,
) -> IdempotentWriter:
    return IdempotentWriter(context, actor.id, request.url.path, key)


Idempotent = Annotated[IdempotentWriter, Depends(get_idempotent_writer)]
