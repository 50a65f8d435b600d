from uuid import uuid4

from sutura.push.tasks import deliver_pending_pushes
from tests.helpers.http import build_auth_headers


async def register_device(client, user, token=None, platform="android"):
    """Register a device for the user's sign-in and return its token."""
    body = {"token": token or uuid4().hex, "platform": platform}
    response = await client.put("/me/device-token", json=body, headers=build_auth_headers(user))
    response.raise_for_status()
    return body["token"]


async def deliver_pushes(context):
    """Run the sweep and return every push sent so far, newest first."""
    await deliver_pending_pushes(context)
    return await context.integrations.push_gateway.list_pushes()
