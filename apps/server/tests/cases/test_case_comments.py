from uuid import uuid4

from sutura.case_reviews.models import CaseComment
from sutura.notifications.models import Notification
from tests.helpers.cases import (
    create_case,
    list_case_comments,
    post_case_comment,
    request_review,
    withdraw_access,
)
from tests.helpers.http import get_error, get_item_values
from tests.helpers.queries import record_queries


async def test_comments_are_listed_from_the_oldest(client, owner, case, reviewer):
    await post_case_comment(client, reviewer, case, text="How did you close?")
    await post_case_comment(client, owner, case, text="In layers.")

    response = await list_case_comments(client, reviewer, case)

    assert get_item_values(response, "text") == ["How did you close?", "In layers."]


async def test_comment_notifies_only_the_other_participant(client, factory, owner, case, reviewer):
    await post_case_comment(client, reviewer, case)

    notifications = await factory.list_rows(Notification, Notification.kind == "case_commented")

    assert [notification.user_id for notification in notifications] == [owner.id]


async def test_comment_is_encrypted_at_rest(client, factory, case, reviewer):
    await post_case_comment(client, reviewer, case, text="How did you close?")

    (comment,) = await factory.list_rows(CaseComment)

    assert b"close" not in comment.encrypted_text


async def test_repeated_client_id_creates_one_comment(client, factory, case, reviewer):
    client_id = str(uuid4())

    for _ in range(2):
        (await post_case_comment(client, reviewer, case, clientId=client_id)).raise_for_status()

    assert len(await factory.list_rows(CaseComment)) == 1


async def test_comment_needs_a_reviewer(client, owner, case):
    assert get_error(await post_case_comment(client, owner, case)) == (409, "user_unavailable")


async def test_owner_keeps_comments_after_withdrawal(client, owner, case, reviewer):
    await post_case_comment(client, reviewer, case, text="Well judged.")

    await withdraw_access(client, owner, case)

    assert get_item_values(await list_case_comments(client, owner, case), "text") == ["Well judged."]


async def test_new_reviewer_does_not_see_earlier_comments(client, factory, owner, case, reviewer):
    await post_case_comment(client, reviewer, case)
    new_reviewer = await factory.create_verified_provider()

    await request_review(client, owner, case, new_reviewer)

    assert get_item_values(await list_case_comments(client, new_reviewer, case), "text") == []


async def test_comment_list_runs_3_queries(client, owner, case, reviewer):
    await post_case_comment(client, reviewer, case)
    await post_case_comment(client, owner, case)

    with record_queries() as statements:
        await list_case_comments(client, owner, case)

    assert len(statements) == 3


async def test_list_omits_the_comments_of_another_case(client, owner, case, reviewer):
    await post_case_comment(client, reviewer, case)

    response = await list_case_comments(client, owner, await create_case(client, owner))

    assert get_item_values(response, "id") == []


async def test_blocked_commenter_is_a_former_member(client, factory, owner, case, reviewer):
    await post_case_comment(client, reviewer, case)
    await factory.create_block(owner, reviewer)

    assert get_item_values(await list_case_comments(client, owner, case), "author") == [None]


async def test_comment_is_a_repeat_only_with_the_same_author_case_and_client_id(
    client, factory, owner, case, reviewer
):
    other_case = await create_case(client, owner)
    await request_review(client, owner, other_case, reviewer)
    client_id = str(uuid4())
    await post_case_comment(client, owner, case, clientId=client_id)

    await post_case_comment(client, reviewer, case, clientId=client_id)
    await post_case_comment(client, owner, other_case, clientId=client_id)
    await post_case_comment(client, owner, case)

    assert len(await factory.list_rows(CaseComment)) == 4


async def test_reviewer_of_another_case_does_not_allow_a_comment(client, owner, reviewer):
    response = await post_case_comment(client, owner, await create_case(client, owner))

    assert get_error(response) == (409, "user_unavailable")


async def test_comment_to_a_blocked_reviewer_is_refused(client, factory, owner, case, reviewer):
    await factory.create_block(reviewer, owner)

    assert get_error(await post_case_comment(client, owner, case)) == (409, "user_unavailable")
