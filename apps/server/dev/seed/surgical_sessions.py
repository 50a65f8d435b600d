from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import select

from dev.seed.seeder import Seeder, load_seed_data
from sutura.calendar_events.models import CalendarEvent
from sutura.clock import get_current_time
from sutura.groups.models import Group
from sutura.notifications.models import NotificationKind
from sutura.notifications.service import notify_users
from sutura.surgical_sessions.models import InviteResponse, SessionInvite, SessionStatus, SurgicalSession
from sutura.users.models import User

JOINABLE_START_DELAY = timedelta(minutes=9)


class EntrySeed(BaseModel):
    owner: str
    title: str
    day_offset: int = 0
    # In the owner's time zone. Without it, the entry starts after JOINABLE_START_DELAY.
    start_time: time | None = None
    duration_min: int

    def get_start(self, owner: User) -> datetime:
        now = get_current_time().astimezone(ZoneInfo(owner.timezone))
        if self.start_time is None:
            return now.replace(second=0, microsecond=0) + JOINABLE_START_DELAY
        return datetime.combine(now.date() + timedelta(days=self.day_offset), self.start_time, now.tzinfo)


class EventSeed(EntrySeed):
    note: str = ""


class SessionSeed(EntrySeed):
    procedure: str
    status: SessionStatus = SessionStatus.SCHEDULED
    group: str | None = None
    # Keyed by login.
    responses: dict[str, InviteResponse]


async def seed_session(seeder: Seeder, seed: SessionSeed) -> None:
    db_session = seeder.db_session
    host = seeder.users[seed.owner]
    session = SurgicalSession(
        host_id=host.id,
        group_id=await db_session.scalar(select(Group.id).where(Group.name == seed.group)),
        start_at=seed.get_start(host),
        **seed.model_dump(include={"title", "procedure", "duration_min", "status"}),
    )
    db_session.add(session)
    await db_session.flush()
    invites = [
        SessionInvite(session_id=session.id, user_id=seeder.users[login].id, response=response)
        for login, response in seed.responses.items()
    ]
    db_session.add_all(invites)
    pending_ids = [invite.user_id for invite in invites if invite.response == InviteResponse.PENDING]
    await notify_users(
        db_session, pending_ids, NotificationKind.SESSION_INVITED, actor_id=host.id, target_id=session.id
    )


def seed_event(seeder: Seeder, seed: EventSeed) -> None:
    owner = seeder.users[seed.owner]
    values = seed.model_dump(include={"title", "duration_min", "note"})
    seeder.db_session.add(CalendarEvent(owner_id=owner.id, start_at=seed.get_start(owner), **values))


async def seed_surgical_sessions(seeder: Seeder) -> None:
    data = load_seed_data("surgical_sessions")
    for session_data in data["sessions"]:
        await seed_session(seeder, SessionSeed.model_validate(session_data))
    for event_data in data["events"]:
        seed_event(seeder, EventSeed.model_validate(event_data))
