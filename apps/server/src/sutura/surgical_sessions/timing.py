from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_

from sutura.errors import ConflictError, ErrorCode
from sutura.surgical_sessions.models import MAX_DURATION_MIN, SessionStatus, SurgicalSession

JOIN_LEAD_TIME = timedelta(minutes=10)
ACTIVE_STATUSES = (SessionStatus.SCHEDULED, SessionStatus.LIVE)

SESSION_END_AT = SurgicalSession.start_at + SurgicalSession.duration_min * timedelta(minutes=1)


def get_current_status(session: SurgicalSession, now: datetime) -> SessionStatus:
    if session.status in ACTIVE_STATUSES and now >= session.end_at:
        return SessionStatus.ENDED
    return session.status


def require_active_session(session: SurgicalSession, now: datetime) -> None:
    status = get_current_status(session, now)
    if status not in ACTIVE_STATUSES:
        raise ConflictError(ErrorCode.SESSION_CLOSED, f"session {session.id} has status {status}")


def require_join_window(session: SurgicalSession, now: datetime) -> None:
    """Refuse unless the session is active and now is in [start_at - JOIN_LEAD_TIME, end_at)."""
    require_active_session(session, now)
    opens_at = session.start_at - JOIN_LEAD_TIME
    if now < opens_at:
        raise ConflictError(
            ErrorCode.SESSION_NOT_OPEN, f"session {session.id} opens at {opens_at.isoformat()}"
        )


def build_ends_after_condition(instant: datetime) -> ColumnElement[bool]:
    # The bound on start_at is implied by the one on the end, and lets an index narrow the scan.
    return and_(
        SurgicalSession.start_at > instant - timedelta(minutes=MAX_DURATION_MIN), instant < SESSION_END_AT
    )


def build_active_condition(now: datetime) -> ColumnElement[bool]:
    return and_(SurgicalSession.status.in_(ACTIVE_STATUSES), build_ends_after_condition(now))
