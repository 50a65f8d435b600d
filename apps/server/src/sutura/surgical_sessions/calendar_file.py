from uuid import UUID

from icalendar import Calendar, Event

from sutura.clock import get_current_time
from sutura.surgical_sessions.models import SessionStatus, SurgicalSession


def build_session_link(session_id: UUID) -> str:
    return f"sutura://sessions/{session_id}"


def render_calendar_file(session: SurgicalSession) -> bytes:
    link = build_session_link(session.id)
    event = Event()
    event.add("uid", str(session.id))
    event.add("sequence", session.revision)
    event.add("dtstamp", get_current_time())
    event.add("dtstart", session.start_at)
    event.add("dtend", session.end_at)
    event.add("summary", session.title)
    event.add("description", f"{session.procedure}\n\nJoin in Sutura: {link}")
    event.add("url", link)
    event.add("status", "CANCELLED" if session.status == SessionStatus.CANCELLED else "CONFIRMED")

    calendar = Calendar()
    calendar.add("prodid", "-//Sutura//Sessions//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
