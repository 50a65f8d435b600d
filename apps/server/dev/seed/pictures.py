"""Illustrations for seeded posts and chats."""

import math
from collections.abc import Callable
from functools import cache
from io import BytesIO

from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

CANVAS_SIZE_PX = (1600, 1000)
DRAPE = "#3F7480"
DRAPE_SHADOW = "#2F5A64"
SKIN = "#ECC4A4"
INCISION = "#B9705E"
THREAD = "#22305C"
STEEL = "#D5DDE0"
PAPER = "#FBF8F2"


def draw_skin_pad(draw: ImageDraw) -> None:
    draw.rounded_rectangle((250, 190, 1390, 860), radius=70, fill=DRAPE_SHADOW)
    draw.rounded_rectangle((230, 160, 1370, 830), radius=70, fill=SKIN)


def draw_suture_pad(draw: ImageDraw) -> None:
    draw_skin_pad(draw)
    for y in (380, 630):
        draw.line([(340, y), (1260, y)], fill=INCISION, width=12)
    for x in range(400, 1250, 115):
        draw.line([(x, 325), (x, 435)], fill=THREAD, width=11)
        draw.line([(x - 26, 290), (x, 325), (x + 26, 290)], fill=THREAD, width=9, joint="curve")
        draw.circle((x, 325), 13, fill=THREAD)
        draw.line([(x - 28, 685), (x + 28, 575)], fill=THREAD, width=11)


def draw_rotation_flap(draw: ImageDraw) -> None:
    draw_skin_pad(draw)
    draw.polygon([(440, 700), (465, 560), (800, 700)], fill=INCISION)
    for angle in range(204, 360, 12):
        draw.arc((440, 330, 1160, 1070), angle, angle + 8, fill="#5F4C82", width=13)
    draw.line([(1155, 700), (1040, 700)], fill="#5F4C82", width=13)
    draw.arc((590, 470, 1010, 930), 225, 320, fill=THREAD, width=12)
    draw.polygon([(615, 580), (632, 505), (690, 555)], fill=THREAD)
    draw.text((800, 250), "Arc = 4 x defect width", fill=THREAD, font_size=54, anchor="mm")


def draw_instrument_tray(draw: ImageDraw) -> None:
    draw.rounded_rectangle((190, 130, 1410, 870), radius=60, fill="#9FB0B5")
    draw.rounded_rectangle((220, 160, 1380, 840), radius=44, fill="#2B5A4C")
    for index, x in enumerate(range(360, 1000, 200)):
        tip_y = 230 + index * 40
        for side in (-1, 1):
            draw.line([(x - side * 14, tip_y), (x + side * 42, 700)], fill=STEEL, width=15)
            draw.circle((x + side * 46, 735), 40, outline=STEEL, width=13)
        draw.circle((x, tip_y + (700 - tip_y) / 4), 14, fill="#9FB0B5")
    draw.line([(1105, 270), (1135, 770), (1165, 270)], fill=STEEL, width=17, joint="curve")
    draw.rounded_rectangle((1258, 400, 1292, 775), radius=14, fill=STEEL)
    draw.polygon([(1262, 400), (1262, 260), (1298, 330), (1288, 400)], fill=PAPER)


def draw_checklist(draw: ImageDraw) -> None:
    draw.rounded_rectangle((380, 110, 1220, 1100), radius=40, fill="#9C6B45")
    draw.rectangle((425, 180, 1175, 1100), fill=PAPER)
    draw.rounded_rectangle((660, 85, 940, 205), radius=24, fill=STEEL)
    draw.text((490, 260), "Before skin incision", fill="#2B5A4C", font_size=64)
    labels = ["Team introduced", "Site confirmed", "Antibiotics given", "Blood available", "Counts complete"]
    for index, label in enumerate(labels):
        y = 400 + index * 105
        draw.rounded_rectangle((490, y, 550, y + 60), radius=12, outline="#59655E", width=5)
        draw.line([(502, y + 30), (520, y + 48), (562, y - 4)], fill="#D57F52", width=11, joint="curve")
        draw.text((590, y + 30), label, fill="#1F352D", font_size=50, anchor="lm")


def draw_monitor(draw: ImageDraw) -> None:
    draw.rounded_rectangle((200, 150, 1400, 850), radius=60, fill=STEEL)
    draw.rounded_rectangle((245, 195, 1355, 805), radius=30, fill="#111A17")
    beat = [
        (0, 0),
        (40, 0),
        (55, -18),
        (70, 0),
        (90, 0),
        (100, -130),
        (115, 45),
        (125, 0),
        (160, -30),
        (190, 0),
    ]
    trace = [(290 + index * 190 + x, 410 + y) for index in range(4) for x, y in beat]
    draw.line(trace, fill="#8FCBB2", width=8, joint="curve")
    pulse = [(290 + x, 700 - 110 * abs(math.sin(x * math.pi / 190)) ** 3) for x in range(0, 761, 4)]
    draw.line(pulse, fill="#7CC7E8", width=8, joint="curve")
    draw.text((1205, 370), "72", fill="#8FCBB2", font_size=170, anchor="mm")
    draw.text((1205, 650), "98", fill="#7CC7E8", font_size=170, anchor="mm")


DRAWINGS: dict[str, Callable[[ImageDraw], None]] = {
    "suture_pad": draw_suture_pad,
    "rotation_flap": draw_rotation_flap,
    "instrument_tray": draw_instrument_tray,
    "checklist": draw_checklist,
    "monitor": draw_monitor,
}


@cache
def render_picture(name: str) -> bytes:
    image = Image.new("RGB", CANVAS_SIZE_PX, DRAPE)
    DRAWINGS[name](Draw(image))
    output = BytesIO()
    image.rotate(5, Image.Resampling.BICUBIC, fillcolor=DRAPE).save(output, "JPEG", quality=92)
    return output.getvalue()
