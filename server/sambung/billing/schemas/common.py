from typing import Annotated

from pydantic import Field

from sambung.schemas import MAX_RUPIAH, Reason, RequestModel, ResponseModel, constrain_text
from sambung.subscribers.schemas import SubscriberContact

# Strict, so that JSON `true` is not read as one rupiah.
PositiveRupiah = Annotated[int, Field(gt=0, le=MAX_RUPIAH, strict=True)]
Note = Annotated[str, constrain_text(500)]


class BillingCorrection(RequestModel):
    reason: Reason


class BilledSubscriber(SubscriberContact):
    pass


class AmountTotal(ResponseModel):
    count: int
    total: int
