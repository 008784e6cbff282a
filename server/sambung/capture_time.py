"""Correction of times that a phone recorded, using the phone's clock in `X-Device-Time`."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Header

from sambung.context import Context
from sambung.schemas import Instant, RequestModel


class QueuedRequest(RequestModel):
    """The body of a write that the app can queue."""

    captured_at: Instant | None = None


@dataclass(frozen=True)
class RequestTime:
    received_at: datetime
    device_time: datetime | None

    def correct(self, captured_at: datetime | None) -> datetime:
        """Convert `captured_at` from the phone's clock to the server's, never to the future."""
        if captured_at is None or self.device_time is None:
            return self.received_at
        return min(captured_at + (self.received_at - self.device_time), self.received_at)


async def get_request_time(
    context: Context,
    device_time: Annotated[
        Instant | None, Header(alias="X-Device-Time", include_in_schema=False)
    ] = None,
) -> RequestTime:
    return RequestTime(context.clock.now(), device_time)


Timing = Annotated[RequestTime, Depends(get_request_time)]
