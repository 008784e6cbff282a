"""Input past a limit is refused before it is expanded in memory."""

import tracemalloc
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from sambung.body_limit import MEGABYTE
from tests.api_client import get_error
from tests.images import create_png_claiming_size

# Includes the copies that the test client makes of an 18 MB file.
MAX_PEAK_SIZE = 120 * MEGABYTE


def create_zip_bomb():
    buffer = BytesIO()
    with (
        ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("xl/worksheets/sheet1.xml", "w") as part,
    ):
        for _ in range(256):
            part.write(bytes(MEGABYTE))
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("path", "create_content", "expected_code"),
    [
        ("/subscribers/import", create_zip_bomb, "import_too_large"),
        ("/subscribers/import", lambda: b"Name\n" + b"ab\n" * 6_000_000, "import_too_large"),
        ("/subscribers/import", lambda: b"Name\n" + b"a," * 9_000_000, "import_too_large"),
        ("/uploads", lambda: create_png_claiming_size(32_000, 32_000), "too_many_pixels"),
    ],
    ids=["unpacked-size", "row-count", "line-length", "pixel-count"],
)
def test_file_past_a_limit_is_refused_in_bounded_memory(admin, path, create_content, expected_code):
    content = create_content()

    tracemalloc.start()
    response = admin.post(path, files={"file": content})
    _, peak_size = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert get_error(response)[1] == expected_code
    assert peak_size < MAX_PEAK_SIZE
