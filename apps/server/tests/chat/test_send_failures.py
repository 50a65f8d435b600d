from unittest.mock import DEFAULT, AsyncMock

from sqlalchemy.exc import OperationalError

from sutura.chat import sending
from tests.helpers.chat import submit_message


async def test_database_outage_fails_the_message_as_unavailable(client, monkeypatch, sender, direct_chat):
    error = OperationalError(None, None, ConnectionError())
    monkeypatch.setattr(sending, "insert_message", AsyncMock(side_effect=error))

    status = await submit_message(client, sender, direct_chat)

    assert status["error"]["code"] == "service_unavailable"


async def test_message_is_stored_after_an_attempt_on_a_dropped_connection(
    client, monkeypatch, sender, direct_chat
):
    error = OperationalError(None, None, ConnectionError(), connection_invalidated=True)
    # DEFAULT passes the second call to the wrapped function.
    insert_message = AsyncMock(side_effect=[error, DEFAULT], wraps=sending.insert_message)
    monkeypatch.setattr(sending, "insert_message", insert_message)

    status = await submit_message(client, sender, direct_chat)

    assert status["status"] == "sent"
