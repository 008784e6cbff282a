import hashlib
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response, UploadFile
from sqlalchemy.orm import Session

from sambung.auth.dependencies import AnyStaff
from sambung.body_limit import MAX_PHOTO_SIZE
from sambung.context import Context
from sambung.errors import PhotoTooLargeError
from sambung.idempotency import Idempotent
from sambung.routing import ThreadPoolRoute
from sambung.schemas import Identifier
from sambung.uploads import queries, service
from sambung.uploads.images import MEDIA_TYPE_BY_EXTENSION, validate_image
from sambung.uploads.schemas import UploadResponse
from sambung.uploads.storage import URL_PREFIX, PrivateImageFiles, write_file

router = APIRouter(prefix="/uploads", tags=["uploads"], route_class=ThreadPoolRoute)


@router.post("", status_code=201)
def create_upload(
    file: UploadFile, actor: AnyStaff, context: Context, idempotent: Idempotent
) -> UploadResponse:
    content = file.file.read()
    if len(content) > MAX_PHOTO_SIZE:
        raise PhotoTooLargeError(f"The file exceeds {MAX_PHOTO_SIZE} bytes")
    # The file is on disk before its row is committed, so a stored URL always has its file.
    path = write_file(context.config.uploads_directory, content, validate_image(content))
    url = URL_PREFIX + path.name

    def write_upload(session: Session) -> UploadResponse:
        upload = service.create_upload(session, actor=actor, url=url, now=context.clock.now())
        return UploadResponse.model_validate(upload)

    try:
        response = idempotent.write(UploadResponse, hashlib.sha256(content).digest(), write_upload)
    except Exception:
        path.unlink()
        raise
    is_replay = response.url != url
    if is_replay:
        # The content is identical. A commit that succeeded but raised has left no stored file.
        path.replace(path.with_name(response.url.removeprefix(URL_PREFIX)))
    return response


def get_readable_file_name(file_name: Identifier, actor: AnyStaff, context: Context) -> str:
    with context.database.read() as session:
        queries.check_readable_upload(session, actor=actor, url=URL_PREFIX + file_name)
    return file_name


@router.get(
    "/{file_name}",
    response_class=Response,
    responses={
        200: {"content": {media_type: {} for media_type in MEDIA_TYPE_BY_EXTENSION.values()}}
    },
)
async def download_upload(
    readable_file_name: Annotated[str, Depends(get_readable_file_name)],
    request: Request,
    context: Context,
) -> Response:
    files = PrivateImageFiles(directory=context.config.uploads_directory, check_dir=False)
    return await files.get_response(readable_file_name, request.scope)
