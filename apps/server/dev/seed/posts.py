from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

from pydantic import BaseModel

from dev.seed.documents import render_pdf
from dev.seed.pictures import render_picture
from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.posts.comments import create_comment
from sutura.posts.models import Like, Post, PostTargetType
from sutura.posts.schemas import CommentCreateRequest, PostCreateRequest
from sutura.posts.service import create_post
from sutura.users.models import VerificationStatus


class PostSeed(BaseModel):
    author: str
    age_hours: float
    text: str
    pictures: list[str] = []
    pdf_title: str | None = None
    is_clinical: bool = False
    like_count: int = 0
    # Each comment is its author's login and its text.
    comments: list[tuple[str, str]] = []


async def upload_post_files(seeder: Seeder, seed: PostSeed) -> list[UUID]:
    author = seeder.users[seed.author]
    if seed.pdf_title:
        return [await seeder.upload_file(author, render_pdf(seed.pdf_title, [seed.text]), seed.pdf_title)]
    return [await seeder.upload_file(author, render_picture(name)) for name in seed.pictures]


async def seed_post(
    seeder: Seeder,
    seed: PostSeed,
    target_type: PostTargetType = PostTargetType.PROFILE,
    target_id: UUID | None = None,
) -> Post:
    request = PostCreateRequest(
        client_id=uuid4(),
        text=seed.text,
        media_keys=await upload_post_files(seeder, seed),
        target_type=target_type,
        target_id=target_id,
        is_clinical=seed.is_clinical,
        has_patient_consent=seed.is_clinical,
        confirm_no_identifiers=True,
    )
    post = await create_post(seeder.db_session, seeder.users[seed.author], request)
    post.created_at = created_at = get_past_time(hours=seed.age_hours)
    post.like_count = seed.like_count
    members = [user for user in seeder.users.values() if not user.is_staff]
    if seed.is_clinical:
        members = [user for user in members if user.verification == VerificationStatus.VERIFIED]
    seeder.db_session.add_all(
        Like(post_id=post.id, user_id=user.id) for user in Random(seed.text).sample(members, seed.like_count)
    )
    for index, (login, text) in enumerate(seed.comments, start=1):
        comment = await create_comment(
            seeder.db_session,
            CommentCreateRequest(client_id=uuid4(), text=text),
            post_id=post.id,
            author_id=seeder.users[login].id,
        )
        comment.created_at = created_at + timedelta(hours=seed.age_hours) * index / (len(seed.comments) + 1)
    return post


async def seed_posts(seeder: Seeder) -> None:
    for post_data in load_seed_data("posts")["posts"]:
        await seed_post(seeder, PostSeed.model_validate(post_data))
