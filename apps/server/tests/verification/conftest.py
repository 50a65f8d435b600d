import pytest

from tests.helpers.http import build_auth_headers


class VerificationApi:
    """Calls the verification routes as an applicant, or as the reviewer."""

    def __init__(self, client, factory, reviewer):
        self.client = client
        self.factory = factory
        self.reviewer = reviewer

    async def submit_request(self, applicant, **fields):
        body = {
            "legalName": "Daniel Okafor",
            "profession": "surgeon",
            "country": "US",
            "specialty": "General surgery",
            "licenceNumber": applicant.id.hex,
            "documentKey": await self.factory.upload_media(applicant),
            **fields,
        }
        return await self.client.post(
            "/verification-requests", json=body, headers=build_auth_headers(applicant)
        )

    async def create_request(self, applicant=None, **fields):
        response = await self.submit_request(applicant or await self.factory.create_user(), **fields)
        return response.raise_for_status().json()

    async def decide_request(self, request, action, reason="The licence has expired."):
        return await self.client.post(
            f"/staff/verification-requests/{request['id']}/{action}",
            json={"reason": reason},
            headers=build_auth_headers(self.reviewer),
        )

    async def read_queue(self, path="", **params):
        return await self.client.get(
            f"/staff/verification-requests{path}", params=params, headers=build_auth_headers(self.reviewer)
        )

    async def get_review(self, request):
        return (await self.read_queue(f"/{request['id']}")).raise_for_status().json()

    async def get_user(self, user):
        return (await self.client.get("/me", headers=build_auth_headers(user))).json()

    async def get_verification(self, user):
        return (await self.client.get("/me/verification", headers=build_auth_headers(user))).json()


@pytest.fixture
async def api(client, factory):
    return VerificationApi(client, factory, await factory.create_staff_user())


@pytest.fixture
async def applicant(factory):
    return await factory.create_user()
