from datetime import timedelta

from sutura.clock import get_current_time
from tests.helpers.http import build_auth_headers


def get_future_time(**duration):
    return get_current_time() + timedelta(**duration)


async def post_session(client, host, invitees=(), group=None, starts_in=timedelta(days=3), **fields):
    body = {
        "title": "Hernia case review",
        "procedure": "Open inguinal hernia repair",
        "startAt": (get_current_time() + starts_in).isoformat(),
        "durationMin": 60,
        "inviteeIds": [str(invitee.id) for invitee in invitees],
        "groupId": str(group.id) if group else None,
        **fields,
    }
    return await client.post("/sessions", json=body, headers=build_auth_headers(host))


async def create_session(factory, host, invitees=(), **options):
    """Create a session through the API and return its JSON. options are those of post_session."""
    return (await post_session(factory.client, host, invitees, **options)).raise_for_status().json()


async def get_session(client, user, session):
    return await client.get(f"/sessions/{session['id']}", headers=build_auth_headers(user))


async def update_session(client, user, session, **fields):
    return await client.patch(f"/sessions/{session['id']}", json=fields, headers=build_auth_headers(user))


async def cancel_session(client, user, session):
    return await client.post(f"/sessions/{session['id']}/cancel", headers=build_auth_headers(user))


async def reply_to_session(client, user, session, response):
    return await client.put(
        f"/sessions/{session['id']}/response", json={"response": response}, headers=build_auth_headers(user)
    )
