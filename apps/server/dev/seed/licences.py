"""Draws the invented licences of seeded Providers."""

import unicodedata
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

PAGE_SIZE_PX = (900, 636)
CENTER_X_PX = PAGE_SIZE_PX[0] // 2
INK_COLOR = "#23303F"
CAPTION_COLOR = "#5C6670"
GOLD_COLOR = "#A98A45"
PAPER_COLOR = "#FFFCF2"


@cache
def draw_blank_licence() -> Image.Image:
    page = Image.new("RGB", PAGE_SIZE_PX, PAPER_COLOR)
    draw = ImageDraw.Draw(page)
    draw.rectangle([22, 22, 877, 613], outline=GOLD_COLOR, width=4)
    draw.rectangle([33, 33, 866, 602], outline=GOLD_COLOR)
    draw.text((CENTER_X_PX, 150), "Licence to Practise", INK_COLOR, anchor="mm", font_size=52)
    draw.line([(380, 198), (520, 198)], GOLD_COLOR, width=2)
    draw.text((CENTER_X_PX, 238), "This certifies that", CAPTION_COLOR, anchor="mm", font_size=20)
    for rotation_degrees in (0, 15, 30, 45):
        draw.regular_polygon((170, 505, 58), 6, rotation_degrees, fill=GOLD_COLOR)
    draw.circle((170, 505), 43, outline=PAPER_COLOR, width=2)
    draw.text((170, 505), "SPECIMEN", PAPER_COLOR, anchor="mm", font_size=15)
    signature = [(650, 520), (672, 478), (668, 522), (700, 496), (706, 518), (732, 500), (800, 508)]
    draw.line(signature, "#274B9F", width=2, joint="curve")
    draw.line([(630, 532), (820, 532)], CAPTION_COLOR)
    draw.text((725, 550), "Registrar", CAPTION_COLOR, anchor="mm", font_size=16)
    return page


def draw_licence(*, legal_name: str, country_name: str, specialty: str, number: str) -> Image.Image:
    page = draw_blank_licence().copy()
    lines = [
        (92, 19, GOLD_COLOR, f"SAMPLE HEALTH COUNCIL, {country_name.upper()}"),
        (294, min(42, 1500 // len(legal_name)), INK_COLOR, legal_name),
        (352, 20, CAPTION_COLOR, f"is registered to practise in {specialty.lower()}"),
        (412, 26, INK_COLOR, f"No. {number}"),
    ]
    for y_px, font_size, color, text in lines:
        # Pillow's built-in font has no accented letters.
        ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
        ImageDraw.Draw(page).text((CENTER_X_PX, y_px), ascii_text, color, anchor="mm", font_size=font_size)
    return page


def encode_licence(page: Image.Image, photo_angle_degrees: int | None) -> bytes:
    """Return a PDF, or with photo_angle_degrees a JPEG of the page lying on a desk."""
    output = BytesIO()
    if photo_angle_degrees is None:
        page.save(output, "PDF", resolution=100, quality=90)
    else:
        photo = page.rotate(photo_angle_degrees, Image.Resampling.BILINEAR, expand=True, fillcolor="#7A5F48")
        photo.save(output, "JPEG", quality=90)
    return output.getvalue()
