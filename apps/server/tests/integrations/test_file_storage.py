import pytest
from fastapi import FastAPI, Request, Response

from sutura.errors import ServiceUnavailableError
from sutura.integrations.storage import ObjectFileStorage
from tests.helpers.server import serve_app


def create_mock_s3_app():
    app = FastAPI()
    objects = {}
    headers = {"ETag": '"1"', "Last-Modified": "Fri, 08 Jan 2027 00:00:00 GMT"}

    @app.put("/bucket/{path:path}")
    async def put_object(path: str, request: Request):
        objects[path] = await request.body()
        return Response(headers=headers)

    @app.get("/bucket/{path:path}")
    async def get_object(path: str):
        return Response(objects[path], headers=headers) if path in objects else Response(status_code=404)

    return app


@pytest.fixture
def directory_storage(tmp_path):
    return ObjectFileStorage((tmp_path / "media files").as_uri())


@pytest.fixture
async def s3_storage(monkeypatch):
    async with serve_app(create_mock_s3_app()) as origin:
        monkeypatch.setenv("AWS_ENDPOINT", origin)
        monkeypatch.setenv("AWS_ALLOW_HTTP", "true")
        monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
        monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
        yield ObjectFileStorage("s3://bucket/media")


async def test_directory_returns_what_was_written(directory_storage):
    await directory_storage.write_file("original/ab/file", b"content")

    assert await directory_storage.read_file("original/ab/file") == b"content"


async def test_bucket_returns_what_was_written(s3_storage):
    await s3_storage.write_file("original/ab/file", b"content")

    assert await s3_storage.read_file("original/ab/file") == b"content"


async def test_delete_is_repeatable(directory_storage):
    await directory_storage.write_file("file", b"content")

    await directory_storage.delete_file("file")
    await directory_storage.delete_file("file")

    with pytest.raises(ServiceUnavailableError):
        await directory_storage.read_file("file")
