import struct
import zlib
from io import BytesIO

from PIL import Image


def create_image(image_format="JPEG", color="teal"):
    buffer = BytesIO()
    Image.new("RGB", (64, 48), color).save(buffer, image_format)
    return buffer.getvalue()


def post_upload(client, content, **options):
    return client.post("/uploads", files={"file": ("photo.jpg", content, "image/jpeg")}, **options)


def upload_image(client):
    """Upload an image as the user of `client` and return its URL."""
    return post_upload(client, create_image()).json()["url"]


def create_png_claiming_size(width, height):
    png = create_image("PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]
