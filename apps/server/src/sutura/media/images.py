"""Converts an uploaded image to an upright sRGB JPEG without metadata, and a WebP thumbnail."""

from contextlib import nullcontext, suppress
from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from sutura.errors import ContentTooLargeError, ErrorCode, InvalidInputError

MAX_PIXEL_COUNT = 52_000_000
MAX_SIDE_PX = 2048
THUMBNAIL_SIDE_PX = 720
MAX_THUMBNAIL_SIZE_BYTES = 60_000
THUMBNAIL_QUALITIES = (70, 45, 20)
DECODER_NAMES = ["JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF"]

register_heif_opener()
# Pillow's own limit only warns at first; open_image enforces MAX_PIXEL_COUNT instead.
Image.MAX_IMAGE_PIXELS = None

# One image at MAX_PIXEL_COUNT takes over half of an API container's 1 GB while it is decoded.
large_image_lock = Lock()


@dataclass(frozen=True)
class ProcessedImage:
    jpeg: bytes
    thumbnail: bytes
    width: int
    height: int


def open_image(content: bytes) -> Image.Image:
    image = Image.open(BytesIO(content), formats=DECODER_NAMES)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ContentTooLargeError(
            ErrorCode.IMAGE_RESOLUTION_TOO_HIGH,
            f"an image must have at most {MAX_PIXEL_COUNT} pixels, got {image.width} x {image.height}",
        )
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # convert() clips 16-bit samples at 255, which would turn an X-ray white.
        return image.point(lambda sample: sample / 257).convert("RGB")
    output_mode = "RGBA" if image.has_transparency_data else "RGB"
    if icc_profile := image.info.get("icc_profile"):
        # Viewers also ignore a profile that is corrupt or does not fit the image's mode.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
            )
            return transform.apply(image)
    return image.convert(output_mode)


def decode_image(content: bytes) -> Image.Image:
    """Return an upright sRGB image whose sides are at most MAX_SIDE_PX."""
    image = open_image(content)
    with large_image_lock if max(image.size) > MAX_SIDE_PX else nullcontext():
        image.draft(None, (MAX_SIDE_PX, MAX_SIDE_PX))
        ImageOps.exif_transpose(image, in_place=True)
        image = convert_to_srgb(image)
        image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
    return image


def flatten_image(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new white image, which leaves behind transparency and all metadata."""
    flat_image = Image.new("RGB", image.size, "white")
    flat_image.paste(image, mask=image if image.mode == "RGBA" else None)
    return flat_image


def encode_image(image: Image.Image, image_format: str, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=quality)
    return output.getvalue()


def create_thumbnail(image: Image.Image) -> bytes:
    small_image = image.copy()
    small_image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    for quality in THUMBNAIL_QUALITIES:
        thumbnail = encode_image(small_image, "WEBP", quality)
        if len(thumbnail) <= MAX_THUMBNAIL_SIZE_BYTES:
            break
    return thumbnail


def process_image(content: bytes) -> ProcessedImage:
    try:
        image = decode_image(content)
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidInputError(
            ErrorCode.UNREADABLE_IMAGE, f"decoding the image failed with {type(error).__name__}"
        ) from error
    image = flatten_image(image)
    return ProcessedImage(
        jpeg=encode_image(image, "JPEG", quality=88),
        thumbnail=create_thumbnail(image),
        width=image.width,
        height=image.height,
    )
