from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, update

from sutura.auth.hashing import crypt_context
from sutura.auth.models import Account, AuthSession, ClientKind
from sutura.clock import get_current_time
from sutura.context import open_transaction
from sutura.groups.models import Group, GroupMembership
from sutura.organizations.models import Organization, OrganizationMembership
from sutura.search.index import index_name
from sutura.search.models import SearchTargetType
from sutura.users.follows import follow_user
from sutura.users.models import Block, User
from sutura.users.service import insert_user
from tests.helpers.files import create_jpeg
from tests.helpers.http import build_auth_headers

PASSWORD = "correct horse battery"
PASSWORD_HASH = crypt_context.hash(PASSWORD)


class Factory:
    """Arranges the records that tests of several features need."""

    def __init__(self, context, client):
        self.context = context
        self.client = client

    async def insert_rows(self, *rows):
        async with open_transaction(self.context) as db_session:
            for row in rows:
                db_session.add(row)
                await db_session.flush()

    async def update_row(self, model, row_id, **values):
        async with open_transaction(self.context) as db_session:
            await db_session.execute(update(model).where(model.id == row_id).values(**values))

    async def list_rows(self, model, *conditions):
        async with open_transaction(self.context) as db_session:
            return list(await db_session.scalars(select(model).where(*conditions)))

    async def create_user(self, email=None, following=(), **columns):
        """Return a signed-in Supporter. user.auth_session is the sign-in that build_auth_headers uses."""
        account = Account(email=email or f"{uuid4().hex}@example.com", password_hash=PASSWORD_HASH)
        user = User(account=account, **{"display_name": "Amara Phiri", "role": "supporter", **columns})
        async with open_transaction(self.context) as db_session:
            await insert_user(db_session, user)
            for followee in following:
                await follow_user(db_session, follower_id=user.id, followee_id=followee.id)
        user.auth_session = await self.create_auth_session(user)
        return user

    async def create_verified_provider(self, **columns):
        return await self.create_user(role="provider", verification="verified", **columns)

    async def create_staff_user(self, **columns):
        return await self.create_user(is_staff=True, **columns)

    async def create_auth_session(self, user):
        expires_at = get_current_time() + timedelta(days=90)
        auth_session = AuthSession(user_id=user.id, client_kind=ClientKind.PHONE, expires_at=expires_at)
        await self.insert_rows(auth_session)
        return auth_session

    async def create_block(self, blocker, blocked):
        await self.insert_rows(Block(blocker_id=blocker.id, blocked_id=blocked.id))

    async def create_group(self, owner, members=(), name="Surgical Skills Lab", visibility="public"):
        group = Group(
            id=uuid4(), name=name, visibility=visibility, owner_id=owner.id, member_count=len(members) + 1
        )
        await self.insert_rows(
            group,
            GroupMembership(group_id=group.id, user_id=owner.id, role="manager", status="active"),
            *(GroupMembership(group_id=group.id, user_id=member.id, status="active") for member in members),
        )
        async with open_transaction(self.context) as db_session:
            await index_name(db_session, SearchTargetType.GROUP, group.id, name)
        return group

    async def create_organization(self, admins=(), members=(), name="Lakeside Teaching Hospital"):
        organization = Organization(
            id=uuid4(), name=name, type="hospital", member_count=len(admins) + len(members)
        )
        await self.insert_rows(
            organization,
            *(
                OrganizationMembership(organization_id=organization.id, user_id=user.id, role="admin")
                for user in admins
            ),
            *(OrganizationMembership(organization_id=organization.id, user_id=user.id) for user in members),
        )
        async with open_transaction(self.context) as db_session:
            await index_name(db_session, SearchTargetType.ORGANIZATION, organization.id, name)
        return organization

    async def upload_media(self, uploader, content=None, file_name="upload"):
        """Upload content, by default a JPEG, and return its key."""
        files = {"file": (file_name, content or create_jpeg())}
        response = await self.client.post("/media", files=files, headers=build_auth_headers(uploader))
        return response.raise_for_status().json()["key"]

    async def create_post(self, author, group=None, organization=None, **fields):
        """Create a post through the API and return its JSON."""
        body = {"clientId": str(uuid4()), "text": "Tips for suture practice?", **fields}
        if group:
            body |= {"targetType": "group", "targetId": str(group.id)}
        if organization:
            body |= {"targetType": "organization", "targetId": str(organization.id)}
        response = await self.client.post("/posts", json=body, headers=build_auth_headers(author))
        return response.raise_for_status().json()

    async def create_comment(self, author, post, **fields):
        """Create a comment through the API and return its JSON."""
        body = {"clientId": str(uuid4()), "text": "Practise on banana peel.", **fields}
        response = await self.client.post(
            f"/posts/{post['id']}/comments", json=body, headers=build_auth_headers(author)
        )
        return response.raise_for_status().json()
