import asyncio

import pytest
from sqlalchemy import select

from sutura.audit.models import AuditEvent
from sutura.groups.models import Group
from sutura.moderation.models import Report
from sutura.posts.models import Comment, Post
from sutura.users.models import User
from tests.helpers.chat import request_messages
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.locks import run_between_locks
from tests.helpers.reports import create_private_content, create_report, decide_report
from tests.helpers.sockets import open_socket, receive_event


@pytest.fixture
async def post(factory, author):
    return await factory.create_post(author)


@pytest.fixture
async def post_report(client, reporter, post):
    return await create_report(client, reporter, "post", post["id"])


@pytest.mark.parametrize(("decision", "expected_status"), [("dismiss", 200), ("hide", 404), ("suspend", 404)])
async def test_only_dismissal_leaves_the_post_visible(
    client, reporter, staff, post, post_report, decision, expected_status
):
    await decide_report(client, staff, post_report, decision)

    response = await client.get(f"/posts/{post['id']}", headers=build_auth_headers(reporter))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("decision", "expected_status"), [("hide", 200), ("suspend", 403)])
async def test_only_suspension_refuses_the_author(
    client, author, staff, post_report, decision, expected_status
):
    await decide_report(client, staff, post_report, decision)

    assert (await client.get("/me", headers=build_auth_headers(author))).status_code == expected_status


@pytest.mark.parametrize(
    ("decision", "expected_actions"),
    [
        ("dismiss", {"report_dismissed"}),
        ("hide", {"content_hidden"}),
        ("suspend", {"content_hidden", "user_suspended"}),
    ],
)
async def test_decision_is_audited(client, factory, staff, post_report, decision, expected_actions):
    await decide_report(client, staff, post_report, decision)

    events = await factory.list_rows(AuditEvent, AuditEvent.actor_id == staff.id)
    assert {event.action for event in events} == expected_actions


@pytest.fixture
async def comment_report(client, factory, author, reporter, post):
    comment = await factory.create_comment(author, post)
    return await create_report(client, reporter, "comment", comment["id"])


async def test_hidden_comment_is_not_listed(client, reporter, staff, post, comment_report):
    await decide_report(client, staff, comment_report, "hide")

    response = await client.get(f"/posts/{post['id']}/comments", headers=build_auth_headers(reporter))
    assert get_item_values(response, "id") == []


async def test_hidden_comment_is_not_counted(client, reporter, staff, post, comment_report):
    await decide_report(client, staff, comment_report, "hide")

    response = await client.get(f"/posts/{post['id']}", headers=build_auth_headers(reporter))
    assert response.json()["commentCount"] == 0


async def test_hidden_message_shows_as_removed(client, factory, author, reporter, staff):
    message = await create_private_content(factory, "message", author, reporter)
    report = await create_report(client, reporter, "message", message["id"])

    await decide_report(client, staff, report, "hide")

    response = await request_messages(client, reporter, {"id": message["conversationId"]})
    assert get_item_values(response, "isRemoved") == [True]


async def test_hidden_group_hides_its_posts_from_members(client, factory, author, reporter, staff):
    post = await create_private_content(factory, "post", author, reporter)
    report = await create_report(client, reporter, "group", post["targetId"])

    await decide_report(client, staff, report, "hide")

    assert (await client.get(f"/posts/{post['id']}", headers=build_auth_headers(reporter))).status_code == 404


async def test_reported_user_cannot_be_hidden(client, author, reporter, staff):
    report = await create_report(client, reporter, "user", author.id)

    assert get_error(await decide_report(client, staff, report, "hide")) == (422, "invalid_request")


async def test_group_without_an_owner_refuses_suspension(client, factory, author, reporter, staff):
    group = await factory.create_group(author)
    await factory.update_row(Group, group.id, owner_id=None)
    report = await create_report(client, reporter, "group", group.id)

    assert get_error(await decide_report(client, staff, report, "suspend")) == (409, "user_unavailable")


async def test_decision_closes_only_the_reports_of_its_target(
    client, factory, author, reporter, staff, post, post_report
):
    await create_report(client, await factory.create_user(), "post", post["id"])
    await create_report(client, reporter, "user", author.id)

    await decide_report(client, staff, post_report, "dismiss")

    response = await client.get("/staff/reports?status=decided", headers=build_auth_headers(staff))
    assert get_item_values(response, "targetType") == ["post", "post"]


async def test_open_count_omits_decided_reports(client, author, reporter, staff, post_report):
    await create_report(client, reporter, "user", author.id)
    await decide_report(client, staff, post_report, "dismiss")

    response = await client.get("/staff/reports/count", headers=build_auth_headers(staff))

    assert response.json() == {"openCount": 1}


async def test_second_of_two_concurrent_decisions_returns_409(client, factory, staff, post, post_report):
    duplicate_report = await create_report(client, await factory.create_user(), "post", post["id"])

    responses = await asyncio.gather(
        decide_report(client, staff, post_report, "hide"),
        decide_report(client, staff, duplicate_report, "dismiss"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_suspension_locks_the_author_before_the_content(
    client, context, factory, author, reporter, staff
):
    group = await factory.create_group(author)
    report = await create_report(client, reporter, "group", group.id)

    response = await run_between_locks(
        context, decide_report(client, staff, report, "suspend"), select(User), select(Group)
    )

    assert response.status_code == 204


@pytest.mark.parametrize(("target_type", "model"), [("post", Post), ("comment", Comment), ("group", Group)])
async def test_decision_hides_only_its_target(client, factory, author, reporter, staff, target_type, model):
    for _ in range(2):
        await factory.create_comment(
            author, await factory.create_post(author, await factory.create_group(author))
        )
    target, *_ = await factory.list_rows(model)

    await decide_report(client, staff, await create_report(client, reporter, target_type, target.id), "hide")

    assert [row.id for row in await factory.list_rows(model, model.hidden)] == [target.id]


async def test_report_of_a_deleted_post_can_be_decided(client, author, staff, post, post_report):
    await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(author))

    assert (await decide_report(client, staff, post_report, "hide")).status_code == 204


async def test_comment_that_is_hidden_twice_is_subtracted_once(
    client, factory, reporter, staff, post, comment_report
):
    await decide_report(client, staff, comment_report, "hide")
    await factory.update_row(Report, comment_report["id"], decision=None, decided_at=None)

    await decide_report(client, staff, comment_report, "hide")

    response = await client.get(f"/posts/{post['id']}", headers=build_auth_headers(reporter))
    assert response.json()["commentCount"] == 0


async def test_removal_event_shows_a_suspended_sender_as_a_former_member(
    api_url, client, factory, author, reporter, staff
):
    message = await create_private_content(factory, "message", author, reporter)
    report = await create_report(client, reporter, "message", message["id"])

    async with open_socket(api_url, reporter) as socket:
        await decide_report(client, staff, report, "suspend")
        event = await receive_event(socket, "message.updated")

    assert event["message"]["sender"] is None


async def test_reported_user_can_be_suspended(client, author, reporter, staff):
    await decide_report(client, staff, await create_report(client, reporter, "user", author.id), "suspend")

    assert get_error(await client.get("/me", headers=build_auth_headers(author))) == (
        403,
        "account_suspended",
    )
