from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import update

from dev.seed.documents import render_pdf
from dev.seed.pictures import render_picture
from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.chat.conversations import create_conversation
from sutura.chat.models import Conversation, ConversationMember, Message
from sutura.chat.schemas import ConversationCreateRequest
from sutura.media.attachments import attach_media
from sutura.media.models import MediaRecordType


class MessageSeed(BaseModel):
    """A message without any content is a removed one."""

    sender: str
    age_minutes: int
    text: str = ""
    picture: str | None = None
    pdf_title: str | None = None


class ConversationSeed(BaseModel):
    # The first member is the creator.
    members: list[str]
    title: str | None = None
    messages: list[MessageSeed]
    # How many of the last messages nobody has read.
    unread_count: int = 0
    is_muted: bool = False


async def upload_message_files(seeder: Seeder, seed: MessageSeed) -> list[UUID]:
    sender = seeder.users[seed.sender]
    if seed.pdf_title:
        content = render_pdf(seed.pdf_title, [f"Teaching notes by {sender.display_name}."])
        return [await seeder.upload_file(sender, content, seed.pdf_title)]
    return [await seeder.upload_file(sender, render_picture(seed.picture))] if seed.picture else []


async def seed_message(seeder: Seeder, seed: MessageSeed, conversation_id: UUID) -> Message:
    message_id = uuid4()
    sender_id = seeder.users[seed.sender].id
    sent_at = get_past_time(minutes=seed.age_minutes).replace(microsecond=0)
    media = await attach_media(
        seeder.db_session,
        await upload_message_files(seeder, seed),
        uploader_id=sender_id,
        record_type=MediaRecordType.MESSAGE,
        record_id=message_id,
    )
    message = Message(
        id=message_id,
        client_id=uuid4(),
        conversation_id=conversation_id,
        sender_id=sender_id,
        encrypted_text=seeder.context.cipher.encrypt_text(seed.text, message_id) if seed.text else None,
        media=media,
        is_removed=not (seed.text or media),
        sent_at=sent_at,
        updated_at=sent_at,
    )
    seeder.db_session.add(message)
    return message


async def seed_conversation(seeder: Seeder, seed: ConversationSeed) -> None:
    member_ids = [seeder.users[login].id for login in seed.members]
    request = ConversationCreateRequest(member_ids=member_ids, title=seed.title)
    conversation_id = await create_conversation(seeder.db_session, request, creator_id=member_ids[0])
    messages = [await seed_message(seeder, message, conversation_id) for message in seed.messages]
    await seeder.db_session.execute(
        update(Conversation)
        .filter_by(id=conversation_id)
        .values(last_message_at=messages[-1].sent_at, updated_at=messages[-1].sent_at)
    )
    await seeder.db_session.execute(
        update(ConversationMember)
        .filter_by(conversation_id=conversation_id)
        .values(
            joined_at=get_past_time(days=60),
            last_read_at=messages[-1 - seed.unread_count].sent_at,
            is_muted=seed.is_muted,
        )
    )


async def seed_conversations(seeder: Seeder) -> None:
    for conversation_data in load_seed_data("conversations")["conversations"]:
        await seed_conversation(seeder, ConversationSeed.model_validate(conversation_data))
