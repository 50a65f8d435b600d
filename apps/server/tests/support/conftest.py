from uuid import uuid4

import pytest

from tests.helpers.http import build_auth_headers


class SupportApi:
    """Calls the ticket routes as one user: a member's routes, or the console's for staff."""

    def __init__(self, client, user):
        self.client = client
        self.user = user
        self.headers = build_auth_headers(user)
        self.path = "/staff/support-tickets" if user.is_staff else "/support-tickets"

    async def submit_ticket(self, **fields):
        body = {"clientId": str(uuid4()), "type": "issue", "message": "Photos do not upload.", **fields}
        return await self.client.post(self.path, json=body, headers=self.headers)

    async def create_ticket(self, **fields):
        return (await self.submit_ticket(**fields)).raise_for_status().json()

    async def send_reply(self, ticket, **fields):
        body = {"clientId": str(uuid4()), "text": "Any news?", **fields}
        return await self.client.post(f"{self.path}/{ticket['id']}/replies", json=body, headers=self.headers)

    async def close_ticket(self, ticket):
        return await self.client.post(f"{self.path}/{ticket['id']}/close", headers=self.headers)

    async def read_tickets(self, path="", **params):
        return await self.client.get(self.path + path, params=params, headers=self.headers)


@pytest.fixture
async def member(client, factory):
    return SupportApi(client, await factory.create_user(email="member@example.com"))


@pytest.fixture
async def other_member(client, factory):
    return SupportApi(client, await factory.create_user())


@pytest.fixture
async def staff(client, factory):
    return SupportApi(client, await factory.create_staff_user())
