from typing import Annotated

from sambung.schemas import ResponseModel, constrain_text

UploadUrl = Annotated[str, constrain_text(200, min_length=1)]


class UploadResponse(ResponseModel):
    url: str
