"""Gives one user a row in every table that refers to users."""

from datetime import timedelta
from uuid import UUID, uuid4

from sutura.calendar_events.models import CalendarEvent
from sutura.case_reviews.models import CaseComment, CaseReview
from sutura.chat.models import Conversation, ConversationMember, Message
from sutura.clock import get_current_time
from sutura.context import open_transaction
from sutura.groups.models import GroupRemoval
from sutura.live_sessions.models import Room, RoomParticipant
from sutura.logbooks.models import LogbookImport
from sutura.media.attachments import attach_media
from sutura.push.models import DeviceToken, PendingPush
from sutura.surgical_sessions.models import SessionInvite, SessionMail, SessionRemoval, SurgicalSession
from sutura.verification.models import VerificationRequest
from tests.helpers.files import create_pdf
from tests.helpers.http import build_auth_headers

# Every text of the user holds this word.
MARKER = "zyxmarker"


class AccountFiller:
    def __init__(self, factory, user, colleague):
        self.factory = factory
        self.user = user
        self.colleague = colleague

    async def fill_tables(self):
        await self.fill_network()
        await self.fill_chat()
        await self.fill_sessions()
        await self.fill_cases()
        await self.fill_staff_queues()

    async def send_request(self, method, path, body=None, sender=None):
        headers = build_auth_headers(sender or self.user)
        return (
            await self.factory.client.request(method, path, json=body, headers=headers)
        ).raise_for_status()

    async def upload_pdf(self):
        return await self.factory.upload_media(self.user, create_pdf(), f"{MARKER}.pdf")

    async def attach_pdf(self, record_type, record_id):
        keys = [UUID(await self.upload_pdf())]
        async with open_transaction(self.factory.context) as db_session:
            return await attach_media(
                db_session, keys, uploader_id=self.user.id, record_type=record_type, record_id=record_id
            )

    async def fill_network(self):
        factory, user, colleague = self.factory, self.user, self.colleague
        await self.send_request("PATCH", "/me", {"bio": MARKER, "photoKey": await factory.upload_media(user)})
        await self.send_request("PUT", f"/users/{colleague.id}/follow")
        await self.send_request("PUT", f"/users/{user.id}/follow", sender=colleague)
        await factory.create_block(user, await factory.create_user())
        await factory.create_block(await factory.create_user(), user)
        await factory.create_post(user, text=MARKER, mediaKeys=[await self.upload_pdf()])
        colleague_post = await factory.create_post(colleague)
        await factory.create_comment(user, colleague_post, text=MARKER)
        await self.send_request("PUT", f"/posts/{colleague_post['id']}/like")
        await factory.create_group(owner=user, members=[colleague])
        await factory.create_organization(members=[user])
        await factory.insert_rows(
            GroupRemoval(user_id=user.id, group_id=(await factory.create_group(colleague)).id)
        )

    async def fill_chat(self):
        now = get_current_time()
        conversation_id, message_id, token_id = uuid4(), uuid4(), uuid4()
        await self.factory.insert_rows(
            Conversation(
                id=conversation_id,
                kind="group",
                title="Team",
                owner_id=self.user.id,
                last_message_at=now,
                updated_at=now,
            ),
            *(
                ConversationMember(
                    conversation_id=conversation_id, user_id=member.id, joined_at=now, last_read_at=now
                )
                for member in (self.user, self.colleague)
            ),
            Message(
                id=message_id,
                client_id=uuid4(),
                conversation_id=conversation_id,
                sender_id=self.user.id,
                encrypted_text=self.factory.context.cipher.encrypt_text(MARKER, message_id),
                media=await self.attach_pdf("message", message_id),
                sent_at=now,
                updated_at=now,
            ),
            DeviceToken(
                id=token_id,
                user_id=self.user.id,
                auth_session_id=self.user.auth_session.id,
                token=MARKER,
                platform="ios",
                endpoint_id=MARKER,
            ),
            PendingPush(
                device_token_id=token_id,
                kind="message",
                target_id=conversation_id,
                sender_id=self.user.id,
                next_attempt_at=now,
                expires_at=now,
            ),
        )

    async def fill_sessions(self):
        schedule = {"start_at": get_current_time() + timedelta(days=30), "duration_min": 60}
        hosted_session = SurgicalSession(host_id=self.user.id, title=MARKER, procedure=MARKER, **schedule)
        session = SurgicalSession(
            id=uuid4(), host_id=self.colleague.id, title="Review", procedure="Hernia", **schedule
        )
        await self.factory.insert_rows(
            hosted_session,
            session,
            SessionInvite(session_id=session.id, user_id=self.user.id),
            SessionRemoval(session_id=session.id, user_id=self.user.id),
            SessionMail(
                session_id=session.id,
                recipient_id=self.user.id,
                kind="invited",
                next_attempt_at=get_current_time(),
            ),
            Room(session_id=session.id, last_occupied_at=get_current_time(), is_closed=True),
            RoomParticipant(session_id=session.id, user_id=self.user.id, join_index=0),
            CalendarEvent(owner_id=self.user.id, title=MARKER, note=MARKER, **schedule),
        )

    async def fill_cases(self):
        body = {
            "clientId": str(uuid4()),
            "date": "2026-01-08",
            "procedure": "Laparotomy",
            "role": "primary",
            "outcome": "other",
        }
        await self.send_request(
            "POST",
            "/cases",
            body | {"procedure": MARKER, "notes": MARKER, "mediaKeys": [await self.upload_pdf()]},
        )
        case_id = UUID((await self.send_request("POST", "/cases", body, sender=self.colleague)).json()["id"])
        comment_id = uuid4()
        await self.factory.insert_rows(
            LogbookImport(owner_id=self.user.id, file_name=MARKER, case_count=0),
            CaseReview(
                case_id=case_id,
                reviewer_id=self.user.id,
                status="requested",
                has_access=True,
                requested_at=get_current_time(),
            ),
            CaseComment(
                id=comment_id,
                client_id=uuid4(),
                case_id=case_id,
                reviewer_id=self.user.id,
                author_id=self.user.id,
                encrypted_text=self.factory.context.cipher.encrypt_text(MARKER, comment_id),
            ),
        )

    async def fill_staff_queues(self):
        request_id = uuid4()
        await self.factory.insert_rows(
            VerificationRequest(
                id=request_id,
                user_id=self.user.id,
                legal_name=MARKER,
                profession="surgeon",
                country="MW",
                specialty=MARKER,
                licence_number=MARKER,
                normalized_licence_number=MARKER,
                media=await self.attach_pdf("verification_request", request_id),
            )
        )
        await self.send_request(
            "POST",
            "/support-tickets",
            {"clientId": str(uuid4()), "type": "help", "message": f"Help with {MARKER}"},
        )
        for reporter, reported_user in [(self.user, self.colleague), (self.colleague, self.user)]:
            body = {"targetType": "user", "targetId": str(reported_user.id), "reason": "spam", "note": MARKER}
            await self.send_request("POST", "/reports", body, sender=reporter)


async def create_filled_account(factory, colleague):
    user = await factory.create_verified_provider(email=f"{MARKER}@example.com", display_name=MARKER)
    await AccountFiller(factory, user, colleague).fill_tables()
    return user
