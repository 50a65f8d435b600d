import random
import re
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from sutura.media.images import process_image
from tests.helpers.files import create_jpeg, encode_image
from tests.helpers.http import build_auth_headers

RED = (200, 30, 30)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


@pytest.fixture
def round_trip_image(client, factory):
    async def upload_and_download(content, variant="original"):
        user = await factory.create_user()
        key = await factory.upload_media(user, content, "a.jpg")
        response = await client.get(
            f"/media/{key}", params={"variant": variant}, headers=build_auth_headers(user)
        )
        return Image.open(BytesIO(response.content))

    return upload_and_download


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_sideways_jpeg_becomes_upright(round_trip_image, variant):
    sideways_image = Image.new("RGB", (120, 80), "white")
    sideways_image.paste(RED, (0, 0, 60, 80))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await round_trip_image(encode_image(sideways_image, exif=exif), variant)

    assert image.size == (80, 120)
    assert image.getpixel((70, 10)) == pytest.approx(RED, abs=8)


# Applying a profile creates a new image, so only the image without one depends on flatten_image.
@pytest.mark.parametrize("icc_profile", [None, SRGB_PROFILE], ids=["no-profile", "profile"])
@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_download_has_no_metadata(round_trip_image, variant, icc_profile):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}
    content = encode_image(
        Image.new("RGB", (8, 8)), exif=exif, xmp=b"<x/>", comment="Ward 4", icc_profile=icc_profile
    )

    image = await round_trip_image(content, variant)

    assert not {"exif", "xmp", "comment", "icc_profile"} & image.info.keys()


@pytest.mark.parametrize(
    ("source_image", "image_format", "expected_color"),
    [
        pytest.param(Image.new("RGB", (64, 64), RED), "HEIF", RED, id="heic"),
        pytest.param(Image.new("RGB", (64, 64), RED), "AVIF", RED, id="avif"),
        pytest.param(Image.new("RGBA", (64, 64), (0, 0, 0, 0)), "PNG", (255, 255, 255), id="transparent"),
        pytest.param(Image.new("RGB", (64, 64), RED).convert("CMYK"), "JPEG", RED, id="cmyk"),
        pytest.param(Image.new("I;16", (64, 64), 32896), "PNG", (128, 128, 128), id="16-bit"),
        pytest.param(Image.new("RGB", (64, 64), RED).quantize(), "GIF", RED, id="palette"),
    ],
)
async def test_conversion_keeps_the_visible_color(
    round_trip_image, source_image, image_format, expected_color
):
    image = await round_trip_image(encode_image(source_image, image_format))

    assert image.getpixel((32, 32)) == pytest.approx(expected_color, abs=8)


async def test_longest_side_is_limited_to_2048_px(round_trip_image):
    image = await round_trip_image(create_jpeg(size=(4096, 1024)))

    assert image.size == (2048, 512)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
async def test_shrunk_sideways_image_becomes_upright(round_trip_image, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (4096, 64)), image_format, exif=exif.tobytes())

    image = await round_trip_image(content)

    assert image.size == (32, 2048)


@pytest.mark.parametrize("width", [64, 4096])
async def test_color_profile_is_applied(round_trip_image, width):
    swapped_tags = {b"rXYZ": b"bXYZ", b"bXYZ": b"rXYZ"}
    bgr_profile = re.sub(rb"[rb]XYZ", lambda match: swapped_tags[match[0]], SRGB_PROFILE)

    image = await round_trip_image(encode_image(Image.new("RGB", (width, 64), RED), icc_profile=bgr_profile))

    assert image.getpixel((8, 8)) == pytest.approx(RED[::-1], abs=8)


def test_thumbnail_of_noise_is_under_60_kb():
    noise = Image.frombytes("RGB", (720, 720), random.Random(0).randbytes(720 * 720 * 3))

    assert len(process_image(encode_image(noise)).thumbnail) < 60_000
