from typing import Annotated

from pydantic import Field

from sambung.pagination import Page, PageQuery
from sambung.schemas import UNSET, Name, PatchModel, RequestModel, ResponseModel, Rupiah, SearchText

# 0 means unknown: an imported plan may have no speed.
SpeedMbps = Annotated[int, Field(ge=0, le=100_000)]


class PlanCreate(RequestModel):
    name: Name
    speed_mbps: SpeedMbps
    monthly_price: Rupiah


class PlanUpdate(PatchModel):
    name: Name = UNSET
    speed_mbps: SpeedMbps = UNSET
    monthly_price: Rupiah = UNSET
    active: bool = UNSET


class PlanQuery(PageQuery):
    search: SearchText = ""
    active: bool | None = None


class PlanListItem(ResponseModel):
    id: str
    name: str
    speed_mbps: int
    monthly_price: int
    active: bool


class PlanPage(Page[PlanListItem]):
    pass


class PlanResponse(PlanListItem):
    subscriber_count: int


class PlanSubscriberCounts(ResponseModel):
    count_by_plan_id: dict[str, int] = Field(description="Has an entry for every plan")
