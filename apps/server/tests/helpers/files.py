from io import BytesIO

import pillow_heif
from PIL import Image


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    if image_format == "HEIF":
        # Registering Pillow's plugin here would hide a server that fails to register it.
        pillow_heif.from_pillow(image).save(output, **save_options)
    else:
        image.save(output, image_format, **save_options)
    return output.getvalue()


def create_jpeg(size=(64, 48)):
    return encode_image(Image.new("RGB", size, "teal"))


def create_pdf(size_bytes=0):
    """Return a one-page PDF, padded to size_bytes."""
    return encode_image(Image.new("RGB", (8, 8)), "PDF").ljust(size_bytes, b"\n")
