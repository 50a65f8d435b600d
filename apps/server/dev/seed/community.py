from dev.integrations import build_dev_integrations
from dev.seed.cases import seed_cases
from dev.seed.conversations import seed_conversations
from dev.seed.groups import seed_groups
from dev.seed.notifications import seed_notifications
from dev.seed.organizations import seed_organizations
from dev.seed.posts import seed_posts
from dev.seed.reports import seed_reports
from dev.seed.seeder import Seeder
from dev.seed.support_tickets import seed_support_tickets
from dev.seed.surgical_sessions import seed_surgical_sessions
from dev.seed.users import seed_users
from dev.seed.verification_requests import seed_verification_requests
from sutura.auth.service import is_email_registered
from sutura.config import Settings
from sutura.context import open_context, open_transaction

SEED_STEPS = [
    seed_users,
    seed_posts,
    seed_groups,
    seed_organizations,
    seed_verification_requests,
    seed_conversations,
    seed_surgical_sessions,
    seed_cases,
    seed_support_tickets,
    seed_reports,
    seed_notifications,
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
