"""Illustrations that stand in for a technician's photos."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

IMAGE_SIZE = (800, 600)


def draw_terminal(draw: ImageDraw.ImageDraw) -> None:
    """Draw an optical network terminal on a wall, with its LOS light on."""
    draw.rectangle((0, 0, *IMAGE_SIZE), fill="#d9cfbd")
    draw.line([(520, 420), (530, 520), (640, 560), (800, 545)], "#e3b505", 8, joint="curve")
    draw.line([(280, 420), (270, 600)], "#26282b", 10)
    for x in (200, 580):
        draw.rounded_rectangle((x, 50, x + 20, 240), 10, fill="#f4f4f2")
    draw.rounded_rectangle((160, 220, 660, 445), 28, fill="#b9af9d")
    draw.rounded_rectangle((150, 205, 650, 430), 28, fill="#fbfbfa")
    lights = {"PWR": "#2fbf5b", "PON": "#c9ccd1", "LOS": "#e5322d", "WLAN": "#2fbf5b"}
    for index, (label, color) in enumerate(lights.items()):
        x = 250 + index * 100
        draw.circle((x, 305), 13, fill=color)
        draw.text((x, 350), label, "#5b6068", ImageFont.load_default(22), anchor="mm")


def draw_pole(draw: ImageDraw.ImageDraw) -> None:
    """Draw a distribution box on a pole."""
    draw.rectangle((0, 0, *IMAGE_SIZE), fill="#a9cdea")
    for x, y, radius in ((40, 600, 170), (210, 650, 150), (740, 610, 190)):
        draw.circle((x, y), radius, fill="#4d8055")
    draw.rectangle((372, 0, 428, 600), fill="#70757c")
    for y in (70, 100, 125):
        draw.arc((-420, y - 110, 400, y + 70), 0, 180, "#1d1f22", 4)
        draw.arc((400, y - 110, 1220, y + 70), 0, 180, "#1d1f22", 4)
    for x in range(335, 470, 26):
        draw.line([(x, 420), (x, 480), (400, 600)], "#1d1f22", 5, joint="curve")
    draw.rounded_rectangle((305, 220, 495, 435), 16, fill="#e7e8e6", outline="#9a9ea3", width=4)
    draw.text((400, 300), "ODP", "#33373c", ImageFont.load_default(44), anchor="mm")


def draw_power_meter(draw: ImageDraw.ImageDraw) -> None:
    """Draw an optical power meter with a healthy reading."""
    draw.rectangle((0, 0, *IMAGE_SIZE), fill="#7a6450")
    draw.line([(400, 90), (410, 35), (560, 20), (800, 90)], "#e3b505", 8, joint="curve")
    draw.rounded_rectangle((245, 85, 555, 640), 40, fill="#1f5fa8")
    draw.rounded_rectangle((280, 130, 520, 310), 12, fill="#c6d6b8")
    draw.text((400, 205), "-20.4", "#1c241a", ImageFont.load_default(76), anchor="mm")
    draw.text((400, 275), "dBm  1490 nm", "#1c241a", ImageFont.load_default(24), anchor="mm")
    for x in (325, 400, 475):
        for y in (385, 470):
            draw.circle((x, y), 27, fill="#dfe3e8")


@cache
def render_photos() -> list[bytes]:
    photos = []
    for draw_subject in (draw_terminal, draw_pole, draw_power_meter):
        image = Image.new("RGB", IMAGE_SIZE)
        draw_subject(ImageDraw.Draw(image))
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=85)
        photos.append(buffer.getvalue())
    return photos
