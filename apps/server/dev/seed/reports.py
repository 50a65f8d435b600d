from uuid import UUID, uuid4

from pydantic import BaseModel

from dev.seed.posts import PostSeed, seed_post
from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.moderation.blocks import block_user
from sutura.moderation.models import ReportDecision, ReportReason, ReportTargetType
from sutura.moderation.reports import create_report, decide_report
from sutura.moderation.schemas import ReportCreateRequest
from sutura.posts.comments import create_comment
from sutura.posts.schemas import CommentCreateRequest

# Old enough to keep the reported content off the first page of every feed.
CONTENT_AGE_HOURS = 400


class ReportSeed(BaseModel):
    target_type: ReportTargetType
    author: str
    age_hours: float
    text: str = ""
    pictures: list[str] = []
    statements: list[tuple[str, ReportReason, str]]
    decision: ReportDecision | None = None


async def seed_target(seeder: Seeder, seed: ReportSeed, commented_post_id: UUID) -> UUID:
    author_id = seeder.users[seed.author].id
    if seed.target_type == ReportTargetType.POST:
        post_seed = PostSeed(
            author=seed.author, age_hours=CONTENT_AGE_HOURS, text=seed.text, pictures=seed.pictures
        )
        return (await seed_post(seeder, post_seed)).id
    if seed.target_type == ReportTargetType.COMMENT:
        request = CommentCreateRequest(client_id=uuid4(), text=seed.text)
        comment = await create_comment(
            seeder.db_session, request, post_id=commented_post_id, author_id=author_id
        )
        return comment.id
    return author_id


async def seed_report(seeder: Seeder, seed: ReportSeed, target_id: UUID) -> None:
    for login, reason, note in seed.statements:
        request = ReportCreateRequest(
            target_type=seed.target_type, target_id=target_id, reason=reason, note=note
        )
        report = await create_report(seeder.db_session, request, seeder.users[login].id)
        report.created_at = get_past_time(hours=seed.age_hours)
    if seed.decision:
        await decide_report(
            seeder.db_session, seed.decision, report_id=report.id, staff_id=seeder.users["staff"].id
        )
        report.decided_at = get_past_time(hours=seed.age_hours - 2)


async def seed_reports(seeder: Seeder) -> None:
    seed_data = load_seed_data("reports")
    commented_post = await seed_post(seeder, PostSeed.model_validate(seed_data["commented_post"]))
    for seed in map(ReportSeed.model_validate, seed_data["reports"]):
        await seed_report(seeder, seed, await seed_target(seeder, seed, commented_post.id))
    for blocker, blocked in seed_data["blocks"]:
        await block_user(
            seeder.db_session, blocker_id=seeder.users[blocker].id, blocked_id=seeder.users[blocked].id
        )
