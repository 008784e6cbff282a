from typing import Annotated

from pydantic import Field

from sambung.models.subscriber import SubscriberStatus
from sambung.schemas import MAX_RUPIAH, Reason, RequestModel, ResponseModel, constrain_text

# Strict, so that JSON `true` is not read as one rupiah.
PositiveRupiah = Annotated[int, Field(gt=0, le=MAX_RUPIAH, strict=True)]
Note = Annotated[str, constrain_text(500)]


class BillingCorrection(RequestModel):
    reason: Reason


class BilledSubscriber(ResponseModel):
    id: str
    number: str
    name: str
    phone: str
    address: str
    area: str
    lat: float | None
    lng: float | None
    status: SubscriberStatus


class AmountTotal(ResponseModel):
    count: int
    total: int
