"""Converts an uploaded image to an upright sRGB JPEG without metadata, and a WebP thumbnail."""

from contextlib import nullcontext, suppress
from dataclasses import dataclass
from io import BytesIO
from math import ceil
from threading import Lock

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from sutura.errors import ContentTooLargeError, ErrorCode, InvalidInputError

MAX_PIXEL_COUNT = 52_000_000
MAX_SIDE_PX = 2048
JPEG_QUALITY = 88
MAX_THUMBNAIL_SIZE_BYTES = 60_000
# Each is a longest side in px and a quality. The first within MAX_THUMBNAIL_SIZE_BYTES is used.
THUMBNAIL_SETTINGS = ((720, 70), (720, 45), (720, 20), (360, 20))
# Encodes in half the time of the default of 4, for about 4% more bytes.
WEBP_METHOD = 2
CONTINUOUS_TONE_MODES = {"L", "RGB", "CMYK"}

# Pillow's own limit only warns at first; validate_resolution enforces MAX_PIXEL_COUNT instead.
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
    try:
        return Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP", "GIF"])
    except UnidentifiedImageError:
        # libheif takes 5 MiB, and the phone app converts photos to JPEG, so most processes never need it.
        from pillow_heif import register_heif_opener

        register_heif_opener()
        return Image.open(BytesIO(content), formats=["HEIF", "AVIF"])


def validate_resolution(image: Image.Image) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ContentTooLargeError(
            ErrorCode.IMAGE_RESOLUTION_TOO_HIGH,
            f"an image must have at most {MAX_PIXEL_COUNT} pixels, got {image.width} x {image.height}",
        )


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


def shrink_image(image: Image.Image, max_side_px: int) -> None:
    scale = max(1, max(image.size) / max_side_px)
    # A JPEG decoder can scale down by powers of two. thumbnail() uses that only for far larger images.
    image.draft(None, (ceil(image.width / scale), ceil(image.height / scale)))
    image.thumbnail((max_side_px, max_side_px))


def decode_image(content: bytes) -> Image.Image:
    """Return an upright sRGB image whose sides are at most MAX_SIDE_PX."""
    image = open_image(content)
    validate_resolution(image)
    with large_image_lock if max(image.size) > MAX_SIDE_PX else nullcontext():
        # Shrinking first leaves fewer pixels to convert, but does not work on a palette or a color key.
        if image.mode in CONTINUOUS_TONE_MODES and "transparency" not in image.info:
            shrink_image(image, MAX_SIDE_PX)
        ImageOps.exif_transpose(image, in_place=True)
        image = convert_to_srgb(image)
        shrink_image(image, MAX_SIDE_PX)
    return image


def flatten_image(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new white image, which leaves behind transparency and all metadata."""
    flat_image = Image.new("RGB", image.size, "white")
    flat_image.paste(image, mask=image if image.mode == "RGBA" else None)
    return flat_image


def encode_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_thumbnail(image: Image.Image) -> bytes:
    small_image = image.copy()
    for max_side_px, quality in THUMBNAIL_SETTINGS:
        shrink_image(small_image, max_side_px)
        thumbnail = encode_image(small_image, "WEBP", quality=quality, method=WEBP_METHOD)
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
        jpeg=encode_image(image, "JPEG", quality=JPEG_QUALITY),
        thumbnail=create_thumbnail(image),
        width=image.width,
        height=image.height,
    )
