from io import BytesIO

from PIL import Image
from PIL.ImageDraw import Draw

from dev.seed.pictures import PAPER
from dev.seed.posts import PostSeed, seed_post
from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.organizations.models import OrganizationMembership, OrganizationRole
from sutura.organizations.schemas import OrganizationCreateRequest
from sutura.organizations.service import create_organization
from sutura.posts.models import PostTargetType


class OrganizationSeed(OrganizationCreateRequest):
    # The logo's letters and background colour.
    monogram: tuple[str, str] | None = None
    admins: list[str] = []
    members: list[str]
    posts: list[PostSeed] = []


def render_monogram(letters: str, color: str) -> bytes:
    image = Image.new("RGB", (256, 256), color)
    draw = Draw(image)
    draw.circle((128, 128), 96, outline=PAPER, width=6)
    draw.text((128, 128), letters, fill=PAPER, font_size=84, anchor="mm", stroke_width=1)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


async def seed_organization(seeder: Seeder, seed: OrganizationSeed) -> None:
    staff_user = seeder.users["staff"]
    if seed.monogram:
        seed.logo_key = await seeder.upload_file(staff_user, render_monogram(*seed.monogram))
    organization = await create_organization(seeder.db_session, seed, staff_id=staff_user.id)
    logins = seed.admins + seed.members
    organization.created_at = get_past_time(days=20 * len(logins))
    organization.member_count = len(logins)
    seeder.db_session.add_all(
        OrganizationMembership(
            organization_id=organization.id,
            user_id=seeder.users[login].id,
            role=OrganizationRole.ADMIN if login in seed.admins else OrganizationRole.MEMBER,
        )
        for login in logins
    )
    for post_seed in seed.posts:
        await seed_post(seeder, post_seed, PostTargetType.ORGANIZATION, organization.id)


async def seed_organizations(seeder: Seeder) -> None:
    for organization_data in load_seed_data("organizations")["organizations"]:
        await seed_organization(seeder, OrganizationSeed.model_validate(organization_data))
