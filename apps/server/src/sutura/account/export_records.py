"""Selects the records of "Download my data": what the user wrote or did, and nobody else's text."""

from typing import Any

from sqlalchemy import ColumnElement, Select, select

from sutura.auth.models import Account, AuthSession
from sutura.calendar_events.models import CalendarEvent
from sutura.case_reviews.models import CaseComment, CaseReview
from sutura.cases.models import CaseLog
from sutura.chat.models import ConversationMember, Message
from sutura.database import Base
from sutura.encrypted_columns import ENCRYPTED_COLUMNS
from sutura.encryption import Cipher
from sutura.groups.models import Group, GroupMembership
from sutura.logbooks.models import LogbookImport
from sutura.moderation.models import Report
from sutura.notifications.models import Notification
from sutura.organizations.models import OrganizationMembership
from sutura.posts.models import Comment, Like, Post
from sutura.support.models import SupportTicket, TicketReply
from sutura.surgical_sessions.models import SessionInvite, SurgicalSession
from sutura.users.models import Block, Follow, User
from sutura.verification.models import VerificationRequest

# The author of reported content can be hidden from the reporter, as in organization news.
OMITTED_COLUMNS: dict[type[Base], str] = {Account: "password_hash", Report: "author_id"}

Record = dict[str, Any]
RecordStatement = Select[*tuple[Any, ...]]


def build_export_conditions(user: User) -> dict[type[Base], ColumnElement[bool]]:
    return {
        Account: Account.id == user.auth_id,
        User: User.id == user.id,
        AuthSession: AuthSession.user_id == user.id,
        VerificationRequest: VerificationRequest.user_id == user.id,
        Follow: Follow.follower_id == user.id,
        Block: Block.blocker_id == user.id,
        Post: Post.author_id == user.id,
        Comment: Comment.author_id == user.id,
        Like: Like.user_id == user.id,
        Group: Group.owner_id == user.id,
        GroupMembership: GroupMembership.user_id == user.id,
        OrganizationMembership: OrganizationMembership.user_id == user.id,
        ConversationMember: ConversationMember.user_id == user.id,
        Message: Message.sender_id == user.id,
        SurgicalSession: SurgicalSession.host_id == user.id,
        SessionInvite: SessionInvite.user_id == user.id,
        CalendarEvent: CalendarEvent.owner_id == user.id,
        CaseLog: CaseLog.owner_id == user.id,
        CaseReview: CaseReview.case_id.in_(select(CaseLog.id).where(CaseLog.owner_id == user.id)),
        CaseComment: CaseComment.author_id == user.id,
        LogbookImport: LogbookImport.owner_id == user.id,
        SupportTicket: SupportTicket.user_id == user.id,
        TicketReply: TicketReply.ticket_id.in_(
            select(SupportTicket.id).where(SupportTicket.user_id == user.id)
        ),
        Report: Report.reporter_id == user.id,
        Notification: Notification.user_id == user.id,
    }


def select_records(model: type[Base], condition: ColumnElement[bool]) -> RecordStatement:
    columns = [
        column
        for column in model.__table__.columns
        if column.computed is None and column.key != OMITTED_COLUMNS.get(model)
    ]
    return select(*columns).where(condition)


def decrypt_record(cipher: Cipher, model: type[Base], record: Record) -> Record:
    if encrypted_column := ENCRYPTED_COLUMNS.get(model):
        ciphertext = record.pop(encrypted_column.name)
        record[encrypted_column.plaintext_name] = ciphertext and cipher.decrypt_text(ciphertext, record["id"])
    return record
