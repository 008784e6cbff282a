import threading
from io import BytesIO

from PIL import Image

from sambung.uploads.errors import InvalidImageError, TooManyPixelsError

MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Pillow reports a JPEG with an embedded depth or gain map as MPO.
EXTENSION_BY_FORMAT = {"JPEG": ".jpg", "MPO": ".jpg", "PNG": ".png", "WEBP": ".webp"}
MEDIA_TYPE_BY_EXTENSION = {".jpg": "image/jpeg", ".png": "image/png", ".webp": "image/webp"}

# Decoding an image of `MAX_PIXEL_COUNT` takes 200 MB.
decoder_slots = threading.BoundedSemaphore(2)


def validate_image(content: bytes) -> str:
    """Return the file extension of `content`, or raise if it is not a complete image."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # Makes the JPEG decoder produce one pixel per block; it still reads the whole file.
            image.draft(None, (1, 1))
            with decoder_slots:
                image.load()
            return EXTENSION_BY_FORMAT[str(image.format)]
    except Image.DecompressionBombError:
        raise TooManyPixelsError(f"The image exceeds {MAX_PIXEL_COUNT} pixels") from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidImageError("file is not a complete JPEG, PNG or WebP image") from None
