from dev.integrations import build_dev_integrations
from dev.seed.posts import seed_posts
from dev.seed.seeder import Seeder
from dev.seed.users import seed_users
from sutura.auth.service import is_email_registered
from sutura.config import Settings
from sutura.context import open_context, open_transaction

SEED_STEPS = [
    seed_users,
    seed_posts,
]


async def seed_community(settings: Settings) -> None:
    """Fill the database with invented members and their content, unless it is already seeded."""
    async with (
        open_context(settings, build_dev_integrations(settings)) as context,
        open_transaction(context) as db_session,
    ):
        if await is_email_registered(db_session, "staff@example.com"):
            return
        seeder = Seeder(context, db_session)
        for run_step in SEED_STEPS:
            await run_step(seeder)
