from icalendar import Calendar

from tests.helpers.http import build_auth_headers, get_error
from tests.helpers.surgical_sessions import create_session, update_session


async def download_calendar_file(client, user, session):
    return await client.get(f"/sessions/{session['id']}/calendar-file", headers=build_auth_headers(user))


async def test_file_has_the_times_in_utc(client, factory, host):
    session = await create_session(factory, host, startAt="2099-01-12T09:00:00+09:00", durationMin=45)

    response = await download_calendar_file(client, host, session)

    assert {"DTSTART:20990112T000000Z", "DTEND:20990112T004500Z"} <= set(response.text.splitlines())


async def test_file_keeps_the_title_as_text(client, factory, host):
    title = "手术; review,\nEND:VEVENT\nBEGIN:VEVENT"
    session = await create_session(factory, host, title=title)

    response = await download_calendar_file(client, host, session)

    assert [event["summary"] for event in Calendar.from_ical(response.content).events] == [title]


async def test_file_sequence_increases_with_a_change(client, host, session):
    await update_session(client, host, session, durationMin=90)

    assert "SEQUENCE:1" in (await download_calendar_file(client, host, session)).text


async def test_file_is_not_found_for_an_unrelated_user(client, factory, session):
    response = await download_calendar_file(client, await factory.create_user(), session)

    assert get_error(response) == (404, "not_found")
