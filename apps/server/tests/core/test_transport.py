import pytest
from prometheus_client import REGISTRY

from sutura.app import MAX_JSON_BODY_SIZE_BYTES
from tests.helpers.http import build_auth_headers


@pytest.mark.parametrize(
    ("header_name", "expected_text"),
    [
        ("Cache-Control", "no-store"),
        ("Content-Security-Policy", "default-src 'none'"),
        ("Strict-Transport-Security", "max-age="),
        ("X-Content-Type-Options", "nosniff"),
    ],
)
async def test_file_download_has_security_header(client, factory, header_name, expected_text):
    user = await factory.create_user()

    response = await client.get(
        f"/media/{await factory.upload_media(user)}", headers=build_auth_headers(user)
    )

    assert expected_text in response.headers[header_name]


async def test_cors_allows_the_web_app(client, settings):
    response = await client.get("/health", headers={"Origin": settings.web_app_url})

    assert response.headers["Access-Control-Allow-Origin"] == settings.web_app_url


async def test_cors_refuses_another_origin(client):
    response = await client.get("/health", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_json_body_over_the_limit_returns_413(client):
    response = await client.post("/auth/login", json={"email": "a" * MAX_JSON_BODY_SIZE_BYTES})

    assert response.status_code == 413


async def test_deeply_nested_json_is_refused(client):
    body = "[" * 50_000 + "]" * 50_000

    response = await client.post("/auth/login", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["code"] == "invalid_request"


async def test_request_is_counted_under_its_route_name(client):
    await client.get("/health")

    labels = {"route": "check_liveness", "status_code": "204"}
    assert REGISTRY.get_sample_value("sutura_request_duration_seconds_count", labels) >= 1
