"""Upload files on disk."""

import os
import secrets
from pathlib import Path

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from sambung.files import sync_to_disk
from sambung.uploads.images import MEDIA_TYPE_BY_EXTENSION

URL_PREFIX = "/uploads/"


def write_file(directory: Path, content: bytes, extension: str) -> Path:
    """Write `content` under a random name. On return, the file survives a power failure."""
    if not directory.exists():
        directory.mkdir(mode=0o700, exist_ok=True)
        sync_to_disk(directory.parent)
    path = directory / f"{secrets.token_hex(16)}{extension}"
    try:
        with path.open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        sync_to_disk(directory)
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
