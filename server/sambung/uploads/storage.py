"""Upload files on disk."""

import os
import secrets
from pathlib import Path

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from sambung.uploads.images import MEDIA_TYPE_BY_EXTENSION

URL_PREFIX = "/uploads/"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_file(directory: Path, content: bytes, extension: str) -> Path:
    """Write `content` under a random name. On return, the file survives a power failure."""
    if not directory.exists():
        directory.mkdir(mode=0o700, exist_ok=True)
        sync_directory(directory.parent)
    path = directory / f"{secrets.token_hex(16)}{extension}"
    try:
        with path.open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        sync_directory(directory)
    except OSError:
        path.unlink(missing_ok=True)
        raise
    return path


class PrivateImageFiles(StaticFiles):
    """Serves images that a client may cache for one session, and a proxy may not cache."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers.update(
            {
                "Content-Type": MEDIA_TYPE_BY_EXTENSION[Path(path).suffix],
                "X-Content-Type-Options": "nosniff",
                "Cache-Control": "private, max-age=31536000, immutable",
                "Vary": "Authorization",
            }
        )
        return response
