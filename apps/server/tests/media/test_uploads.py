import struct
import zlib
from urllib.parse import quote
from uuid import UUID

import pytest
from PIL import Image

from sutura.media.files import get_storage_path
from tests.helpers.files import create_jpeg, create_pdf, encode_image
from tests.helpers.http import build_auth_headers, get_error

MB = 1024 * 1024


@pytest.fixture
async def user(factory):
    return await factory.create_user()


async def upload_file(client, user, content, file_name="a.png"):
    return await client.post("/media", files={"file": (file_name, content)}, headers=build_auth_headers(user))


def create_png_with_declared_size(side_px):
    png = encode_image(Image.new("L", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", side_px, side_px) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


async def test_pdf_of_20_mb_is_served_whole(client, factory, user):
    pdf = create_pdf(20 * MB)
    key = await factory.upload_media(user, pdf)

    response = await client.get(f"/media/{key}", headers=build_auth_headers(user))

    assert response.content == pdf


async def test_pdf_is_served_with_its_name(client, factory, user):
    key = await factory.upload_media(user, create_pdf(), "手术记录.pdf")

    response = await client.get(f"/media/{key}", headers=build_auth_headers(user))

    assert response.headers["Content-Disposition"] == f"attachment; filename*=UTF-8''{quote('手术记录.pdf')}"


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../../notes.PDF", "notes.pdf"),
        ("notes.html", "notes.html.pdf"),
        (".pdf", "Document.pdf"),
        ("Histology_MRN_4471902.pdf", "Document.pdf"),
    ],
)
async def test_pdf_name_is_sanitized(client, user, file_name, expected_name):
    response = await upload_file(client, user, create_pdf(), file_name)

    assert response.json()["fileName"] == expected_name


async def test_stored_file_is_encrypted(factory, integrations, user):
    key = await factory.upload_media(user, create_pdf())

    stored_content = await integrations.storage.read_file(get_storage_path(UUID(key), "original"))

    assert b"%PDF-" not in stored_content


@pytest.mark.parametrize(
    "content", [b'<svg xmlns="http://www.w3.org/2000/svg"/>', b"<html><p>Hi</p></html>", b""]
)
async def test_other_content_named_png_returns_415(client, user, content):
    assert get_error(await upload_file(client, user, content)) == (415, "unsupported_media_type")


async def test_image_over_10_mb_returns_413(client, user):
    response = await upload_file(client, user, create_jpeg().ljust(10 * MB + 1))

    assert get_error(response) == (413, "image_too_large")


async def test_pdf_over_20_mb_returns_413(client, user):
    assert get_error(await upload_file(client, user, create_pdf(20 * MB + 1))) == (413, "pdf_too_large")


async def test_png_of_30000_px_square_is_refused_from_its_header(client, user):
    response = await upload_file(client, user, create_png_with_declared_size(30_000))

    assert get_error(response) == (413, "image_resolution_too_high")


async def test_truncated_jpeg_returns_422(client, user):
    response = await upload_file(client, user, create_jpeg(size=(800, 800))[:2000])

    assert get_error(response) == (422, "unreadable_image")


async def test_photo_name_is_discarded(client, user):
    response = await upload_file(client, user, create_jpeg(), "Chikondi Banda.jpg")

    assert response.json()["fileName"] == "Photo.jpg"
