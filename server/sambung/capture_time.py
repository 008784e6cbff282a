"""Correction of times that a phone recorded, using the phone's clock in `X-Device-Time`."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Header
from pydantic import AwareDatetime

from sambung.context import Context
from sambung.schemas import RequestModel

# A longer delay means that the phone's clock was reset between the capture and the request.
MAX_CAPTURE_DELAY = timedelta(days=365)


class QueuedRequest(RequestModel):
    """The body of a write that the app can queue."""

    # On the phone's clock, which may show any year. Only `RequestTime` may interpret it.
    captured_at: AwareDatetime | None = None


@dataclass(frozen=True)
class RequestTime:
    received_at: datetime
    device_time: datetime | None

    def get_delay(self, captured_at: datetime | None) -> timedelta:
        """Return the time from `captured_at` to the request, as the phone's clock measured it."""
        if captured_at is None or self.device_time is None:
            return timedelta()
        return max(self.device_time - captured_at, timedelta())

    def correct(self, captured_at: datetime | None) -> datetime:
        """Convert `captured_at` from the phone's clock to the server's, never to the future."""
        delay = self.get_delay(captured_at)
        return self.received_at if delay > MAX_CAPTURE_DELAY else self.received_at - delay


async def get_request_time(
    context: Context,
    device_time: Annotated[
        AwareDatetime | None, Header(alias="X-Device-Time", include_in_schema=False)
    ] = None,
) -> RequestTime:
    return RequestTime(context.clock.now(), device_time)


Timing = Annotated[RequestTime, Depends(get_request_time)]
