import asyncio
from uuid import uuid4

import pytest

from sutura.audit.models import AuditEvent
from sutura.groups.models import Group
from sutura.moderation.models import Report, ReportTargetType
from sutura.posts.models import Comment
from tests.helpers.chat import delete_message
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries
from tests.helpers.reports import (
    create_private_content,
    create_report,
    decide_report,
    get_report_detail,
    submit_report,
)

PRIVATE_TARGET_TYPES = ["post", "comment", "message"]


@pytest.mark.parametrize("target_type", PRIVATE_TARGET_TYPES)
async def test_staff_read_reported_private_content(client, factory, author, reporter, staff, target_type):
    content = await create_private_content(factory, target_type, author, reporter, text="Buy my sutures")
    report = await create_report(client, reporter, target_type, content["id"])

    detail = await get_report_detail(client, staff, report)

    assert detail["content"]["text"] == "Buy my sutures"


@pytest.mark.parametrize("target_type", PRIVATE_TARGET_TYPES)
async def test_staff_cannot_report_content_that_they_cannot_see(
    client, factory, author, reporter, staff, target_type
):
    content = await create_private_content(factory, target_type, author, reporter)

    response = await submit_report(client, staff, target_type, content["id"])

    assert get_error(response) == (404, "not_found")


async def test_report_of_a_group_names_its_owner(client, factory, author, reporter, staff):
    group = await factory.create_group(author, visibility="private")
    report = await create_report(client, reporter, "group", group.id)

    detail = await get_report_detail(client, staff, report)

    assert detail["report"]["author"]["id"] == str(author.id)


@pytest.mark.parametrize("target_type", ReportTargetType)
async def test_report_of_an_unknown_id_returns_404(client, reporter, target_type):
    assert get_error(await submit_report(client, reporter, target_type, uuid4())) == (404, "not_found")


async def test_report_of_own_post_is_refused(client, factory, author):
    post = await factory.create_post(author)

    assert get_error(await submit_report(client, author, "post", post["id"])) == (422, "invalid_request")


async def test_repeated_report_is_stored_once(client, factory, author, reporter):
    await asyncio.gather(*(create_report(client, reporter, "user", author.id) for _ in range(4)))

    assert len(await factory.list_rows(Report)) == 1


async def test_queue_lists_patient_identifiers_before_older_reports(client, factory, author, staff):
    for reason in ["spam", "harassment", "patient_identifiers"]:
        await create_report(client, await factory.create_user(), "user", author.id, reason=reason)
    headers = build_auth_headers(staff)

    first_page = await client.get("/staff/reports", params={"limit": 2}, headers=headers)
    last_page = await client.get(
        "/staff/reports", params={"cursor": first_page.json()["nextCursor"]}, headers=headers
    )

    assert get_item_values(first_page, "reason") == ["patient_identifiers", "spam"]
    assert get_item_values(last_page, "reason") == ["harassment"]


async def test_queue_is_filtered_by_reason(client, factory, author, staff):
    for reason in ["spam", "harassment"]:
        await create_report(client, await factory.create_user(), "user", author.id, reason=reason)

    response = await client.get("/staff/reports?reason=harassment", headers=build_auth_headers(staff))

    assert get_item_values(response, "reason") == ["harassment"]


async def test_queue_runs_2_queries(client, factory, reporter, staff):
    for _ in range(3):
        await create_report(client, reporter, "user", (await factory.create_user()).id)

    with record_queries() as statements:
        await client.get("/staff/reports", headers=build_auth_headers(staff))

    assert len(statements) == 2


async def test_detail_has_the_note_of_each_reporter(client, factory, author, reporter, staff):
    report = await create_report(client, reporter, "user", author.id, note="Sells fake gloves")
    await create_report(client, await factory.create_user(), "user", author.id, note="Sends adverts")

    detail = await get_report_detail(client, staff, report)

    assert [statement["note"] for statement in detail["statements"]] == ["Sells fake gloves", "Sends adverts"]


async def test_reading_a_report_is_audited(client, factory, author, reporter, staff):
    report = await create_report(client, reporter, "user", author.id)

    await get_report_detail(client, staff, report)

    [event] = await factory.list_rows(AuditEvent)
    assert (event.action, event.actor_id, str(event.target_id)) == ("report_viewed", staff.id, report["id"])


@pytest.mark.parametrize("target_type", PRIVATE_TARGET_TYPES)
async def test_content_that_its_author_deleted_is_null(client, factory, author, reporter, staff, target_type):
    content = await create_private_content(factory, target_type, author, reporter)
    report = await create_report(client, reporter, target_type, content["id"])

    await client.delete(f"/{target_type}s/{content['id']}", headers=build_auth_headers(author))

    assert (await get_report_detail(client, staff, report))["content"] is None


async def test_staff_lose_access_to_the_text_after_the_decision(client, factory, author, reporter, staff):
    message = await create_private_content(factory, "message", author, reporter)
    report = await create_report(client, reporter, "message", message["id"])

    await decide_report(client, staff, report, "dismiss")

    assert (await get_report_detail(client, staff, report))["content"] is None


@pytest.mark.parametrize(("is_confirmed", "expected_status"), [(False, 422), (True, 201)])
async def test_note_with_an_identifier_needs_confirmation(
    client, reporter, author, is_confirmed, expected_status
):
    response = await submit_report(
        client, reporter, "user", author.id, note="It shows MRN 4471902", confirmNoIdentifiers=is_confirmed
    )

    assert response.status_code == expected_status


async def test_detail_omits_the_notes_on_other_targets(client, factory, author, reporter, staff):
    await create_report(client, reporter, "user", (await factory.create_user()).id, note="Other target")
    report = await create_report(client, reporter, "user", author.id, note="This target")

    detail = await get_report_detail(client, staff, report)

    assert [statement["note"] for statement in detail["statements"]] == ["This target"]


async def test_deleted_message_cannot_be_reported(client, factory, author, reporter):
    message = await create_private_content(factory, "message", author, reporter)
    await delete_message(client, author, message)

    assert get_error(await submit_report(client, reporter, "message", message["id"])) == (404, "not_found")


@pytest.mark.parametrize(("target_type", "model"), [("comment", Comment), ("group", Group)])
async def test_hidden_target_cannot_be_reported(client, factory, author, reporter, target_type, model):
    group = await factory.create_group(author)
    comment = await factory.create_comment(author, await factory.create_post(author, group))
    target_id = {"comment": comment["id"], "group": group.id}[target_type]
    await factory.update_row(model, target_id, hidden=True)

    assert get_error(await submit_report(client, reporter, target_type, target_id)) == (404, "not_found")


async def test_each_detail_names_the_author_of_its_target(client, factory, author, reporter, staff):
    users = [author, await factory.create_user()]
    reports = [await create_report(client, reporter, "user", user.id) for user in users]

    details = [await get_report_detail(client, staff, report) for report in reports]

    assert [detail["report"]["author"]["id"] for detail in details] == [str(user.id) for user in users]


async def test_detail_omits_the_notes_of_decided_reports(client, author, reporter, staff):
    decided_report = await create_report(client, reporter, "user", author.id, note="Decided")
    await decide_report(client, staff, decided_report, "dismiss")
    report = await create_report(client, reporter, "user", author.id, note="Open")

    detail = await get_report_detail(client, staff, report)

    assert [statement["note"] for statement in detail["statements"]] == ["Open"]
