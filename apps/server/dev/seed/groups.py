from dev.seed.posts import PostSeed, seed_post
from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.groups.memberships import join_group
from sutura.groups.models import GroupMembership, GroupRole, MembershipStatus
from sutura.groups.schemas import GroupCreateRequest
from sutura.groups.service import create_group
from sutura.posts.models import PostTargetType


class GroupSeed(GroupCreateRequest):
    owner: str
    managers: list[str] = []
    members: list[str]
    requesters: list[str] = []
    posts: list[PostSeed] = []


async def seed_group(seeder: Seeder, seed: GroupSeed) -> None:
    group = await create_group(seeder.db_session, seed, owner_id=seeder.users[seed.owner].id)
    logins = seed.managers + seed.members
    group.created_at = get_past_time(days=60 + len(logins))
    group.member_count += len(logins)
    seeder.db_session.add_all(
        GroupMembership(
            group_id=group.id,
            user_id=seeder.users[login].id,
            role=GroupRole.MANAGER if login in seed.managers else GroupRole.MEMBER,
            status=MembershipStatus.ACTIVE,
            created_at=get_past_time(days=60 - index),
        )
        for index, login in enumerate(logins)
    )
    for login in seed.requesters:
        await join_group(seeder.db_session, group, seeder.users[login].id)
    for post_seed in seed.posts:
        await seed_post(seeder, post_seed, PostTargetType.GROUP, group.id)


async def seed_groups(seeder: Seeder) -> None:
    for group_data in load_seed_data("groups")["groups"]:
        await seed_group(seeder, GroupSeed.model_validate(group_data))
