from random import Random

from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.auth.hashing import hash_secret
from sutura.auth.models import Account
from sutura.users.follows import follow_user
from sutura.users.models import User, UserRole, VerificationStatus
from sutura.users.service import insert_user

DEV_PASSWORD = "sutura-dev-password"
FOLLOWED_BY_EVERYONE = ["mentor", "mariam", "provider", "ines", "priya"]
RANDOM_FOLLOW_COUNT = 6


async def seed_follows(seeder: Seeder) -> None:
    random = Random(1)
    logins = [login for login, user in seeder.users.items() if not user.is_staff]
    for login in logins:
        followee_logins = {*FOLLOWED_BY_EVERYONE, *random.sample(logins, RANDOM_FOLLOW_COUNT)} - {login}
        for followee_login in sorted(followee_logins):
            await follow_user(
                seeder.db_session,
                follower_id=seeder.users[login].id,
                followee_id=seeder.users[followee_login].id,
            )


async def seed_users(seeder: Seeder) -> None:
    password_hash = await hash_secret(DEV_PASSWORD)
    for index, (login, profile) in enumerate(load_seed_data("users").items()):
        verification = VerificationStatus(profile.pop("verification", "none"))
        user = User(
            account=Account(email=f"{login}@example.com", password_hash=password_hash),
            role=UserRole.SUPPORTER if verification == VerificationStatus.NONE else UserRole.PROVIDER,
            verification=verification,
            created_at=get_past_time(days=400 - index * 11),
            **profile,
        )
        await insert_user(seeder.db_session, user)
        seeder.users[login] = user
    await seed_follows(seeder)
