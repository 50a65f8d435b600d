import textwrap
from io import BytesIO

from PIL import Image, ImageDraw

PAGE_SIZE_PX = (1240, 1754)
MARGIN_PX = 120


def render_pdf(title: str, paragraphs: list[str]) -> bytes:
    """Render a one-page A4 document."""
    page = Image.new("RGB", PAGE_SIZE_PX, "white")
    draw = ImageDraw.Draw(page)
    draw.text((MARGIN_PX, MARGIN_PX), title, fill="#2B5A4C", font_size=56)
    draw.line([(MARGIN_PX, 210), (PAGE_SIZE_PX[0] - MARGIN_PX, 210)], fill="#D57F52", width=4)
    body = "\n\n".join(textwrap.fill(paragraph, width=66) for paragraph in paragraphs)
    draw.multiline_text((MARGIN_PX, 270), body, fill="#1F352D", font_size=32, spacing=16)
    output = BytesIO()
    page.save(output, "PDF", resolution=150, title=title)
    return output.getvalue()
