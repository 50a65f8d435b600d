import pytest
from structlog.testing import capture_logs

from sutura.logs import summarize_exception
from tests.helpers.http import build_auth_headers, get_error


async def test_unknown_route_uses_the_error_format(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("body", ["{", '{"bio": NaN}', '{"bio": "\\ud800"}'])
async def test_malformed_json_returns_422(client, factory, body):
    headers = {**build_auth_headers(await factory.create_user()), "Content-Type": "application/json"}

    assert get_error(await client.patch("/me", content=body, headers=headers)) == (422, "invalid_request")


async def test_validation_error_does_not_echo_the_input(client):
    response = await client.post("/auth/register", json={"email": "a@example.com", "password": "hunter2"})

    assert "hunter2" not in response.text


@pytest.fixture
def failing_mailer(mailer, monkeypatch):
    async def raise_error(mail):
        raise ValueError(mail.recipient)

    monkeypatch.setattr(mailer, "send_mail", raise_error)


@pytest.mark.usefixtures("failing_mailer")
async def test_unhandled_exception_uses_the_error_format(client):
    response = await client.post("/auth/password-reset", json={"email": "amara@example.com"})

    assert get_error(response) == (500, "internal_error")


@pytest.mark.usefixtures("failing_mailer")
async def test_unhandled_exception_is_logged_without_its_message(client):
    with capture_logs(processors=[summarize_exception]) as events:
        await client.post("/auth/password-reset", json={"email": "amara@example.com"})

    assert "ValueError" in str(events)
    assert "amara" not in str(events)


@pytest.mark.parametrize("path", ["/health", "/ready"])
async def test_probe_succeeds(client, path):
    assert (await client.get(path)).status_code == 204
