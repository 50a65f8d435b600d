from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.errors import (
    ErrorCode,
    ForbiddenError,
    InvalidFieldError,
    InvalidInputError,
)
from sutura.groups.permissions import require_group_member
from sutura.live_sessions.rooms import queue_room_closure
from sutura.patient_identifiers.service import require_no_identifiers
from sutura.surgical_sessions.announcements import (
    discard_pending_reminders,
    notify_invitees,
    publish_session_update,
)
from sutura.surgical_sessions.invites import (
    add_invitees,
    list_invitee_ids,
    reset_responses,
    withdraw_invitations,
)
from sutura.surgical_sessions.models import SessionInvite, SessionMailKind, SessionStatus, SurgicalSession
from sutura.surgical_sessions.schemas import SessionCreateRequest, SessionUpdateRequest
from sutura.surgical_sessions.timing import build_active_condition, require_active_session
from sutura.surgical_sessions.visibility import IS_ATTENDING, lock_visible_session

# Pickers have no seconds, so a host who chooses the current minute means now.
PAST_START_TOLERANCE = timedelta(minutes=1)
REQUIRED_COLUMN_NAMES = {"title", "procedure", "start_at", "duration_min"}


def validate_start(start_at: datetime) -> None:
    if start_at < get_current_time() - PAST_START_TOLERANCE:
        raise InvalidInputError(
            ErrorCode.SESSION_START_IN_PAST, f"start_at must be in the future, got {start_at.isoformat()}"
        )


def validate_end(session: SurgicalSession) -> None:
    if session.end_at <= get_current_time():
        raise InvalidFieldError(
            "durationMin", f"duration_min must exceed the elapsed time, got {session.duration_min}"
        )


async def validate_column_values(
    db_session: AsyncSession, values: dict[str, Any], *, host_id: UUID, is_confirmed: bool
) -> None:
    if "start_at" in values:
        validate_start(values["start_at"])
    if group_id := values.get("group_id"):
        await require_group_member(db_session, group_id=group_id, user_id=host_id)
    require_no_identifiers(
        {"title": values.get("title"), "procedure": values.get("procedure")}, is_confirmed=is_confirmed
    )


async def create_session(
    db_session: AsyncSession, request: SessionCreateRequest, *, host_id: UUID
) -> SurgicalSession:
    values = request.model_dump(include={*REQUIRED_COLUMN_NAMES, "group_id"}, by_alias=False)
    await validate_column_values(
        db_session, values, host_id=host_id, is_confirmed=request.confirm_no_identifiers
    )
    session = SurgicalSession(host_id=host_id, **values)
    db_session.add(session)
    await db_session.flush()
    await add_invitees(db_session, session, request.invitee_ids)
    await publish_session_update(db_session, session)
    return session


async def lock_hosted_session(
    db_session: AsyncSession, *, session_id: UUID, host_id: UUID
) -> SurgicalSession:
    session = await lock_visible_session(db_session, session_id=session_id, viewer_id=host_id)
    if session.host_id != host_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user {host_id} is not the host of session {session_id}")
    return session


def get_changed_values(session: SurgicalSession, request: SessionUpdateRequest) -> dict[str, Any]:
    values = request.model_dump(include=REQUIRED_COLUMN_NAMES, exclude_none=True, by_alias=False)
    if "group_id" in request.model_fields_set:
        values["group_id"] = request.group_id
    return {name: value for name, value in values.items() if getattr(session, name) != value}


async def reset_for_new_start(db_session: AsyncSession, session: SurgicalSession) -> None:
    session.status = SessionStatus.SCHEDULED
    session.reminded_at = None
    await reset_responses(db_session, session)
    await discard_pending_reminders(db_session, session)
    await queue_room_closure(db_session, session.id)


async def update_session(
    db_session: AsyncSession, session: SurgicalSession, request: SessionUpdateRequest
) -> None:
    require_active_session(session, get_current_time())
    changed_values = get_changed_values(session, request)
    await validate_column_values(
        db_session, changed_values, host_id=session.host_id, is_confirmed=request.confirm_no_identifiers
    )
    for name, value in changed_values.items():
        setattr(session, name, value)
    validate_end(session)

    previous_invitee_ids = await list_invitee_ids(db_session, session)
    if request.invitee_ids is not None:
        removed_ids = set(previous_invitee_ids) - set(request.invitee_ids)
        await withdraw_invitations(db_session, session, removed_ids)
        await add_invitees(db_session, session, request.invitee_ids)

    is_rescheduled = "start_at" in changed_values
    if is_rescheduled:
        await reset_for_new_start(db_session, session)
    if changed_values:
        session.revision += 1
        recipient_ids = await list_invitee_ids(
            db_session, session, IS_ATTENDING, SessionInvite.user_id.in_(previous_invitee_ids)
        )
        mail_kind = SessionMailKind.RESCHEDULED if is_rescheduled else SessionMailKind.CHANGED
        await notify_invitees(db_session, session, recipient_ids, mail_kind)
    await publish_session_update(db_session, session)


async def cancel_session(db_session: AsyncSession, session: SurgicalSession) -> None:
    if session.status == SessionStatus.CANCELLED:
        return
    require_active_session(session, get_current_time())
    await apply_cancellation(db_session, session)


async def lock_active_sessions(
    db_session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[SurgicalSession]:
    # Locking in id order keeps two transactions that lock several sessions from deadlocking.
    sessions = await db_session.scalars(
        select(SurgicalSession)
        .where(build_active_condition(get_current_time()), *conditions)
        .order_by(SurgicalSession.id)
        .with_for_update(key_share=True)
    )
    return list(sessions)


async def cancel_hosted_sessions(db_session: AsyncSession, host_id: UUID) -> None:
    """Cancel the host's sessions that have not ended."""
    for session in await lock_active_sessions(db_session, SurgicalSession.host_id == host_id):
        await apply_cancellation(db_session, session)


async def apply_cancellation(db_session: AsyncSession, session: SurgicalSession) -> None:
    session.status = SessionStatus.CANCELLED
    session.revision += 1
    invitee_ids = await list_invitee_ids(db_session, session, IS_ATTENDING)
    await notify_invitees(db_session, session, invitee_ids, SessionMailKind.CANCELLED)
    await publish_session_update(db_session, session)
    await discard_pending_reminders(db_session, session)
    await queue_room_closure(db_session, session.id)
