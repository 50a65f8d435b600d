import pytest

from sutura.clock import get_current_time
from sutura.users.models import User
from tests.helpers.http import get_error, get_item_values
from tests.helpers.queries import record_queries


async def test_pending_requests_are_paged_oldest_first(api):
    request_ids = [(await api.create_request())["id"] for _ in range(3)]

    first_page = await api.read_queue(limit=2)
    second_page = await api.read_queue(cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "id") + get_item_values(second_page, "id") == request_ids


async def test_decided_requests_are_paged_latest_decision_first(api):
    requests = [await api.create_request() for _ in range(2)]
    for request in reversed(requests):
        await api.decide_request(request, "approve")

    first_page = await api.read_queue(status="verified", limit=1)
    second_page = await api.read_queue(status="verified", cursor=first_page.json()["nextCursor"])

    assert get_item_values(second_page, "id") == [requests[1]["id"]]


@pytest.mark.parametrize("search_text", ["wanjiru", "co/204", "1234567893", "grace@", "_"])
async def test_search_finds_the_request(api, factory, search_text):
    await api.create_request()
    request = await api.create_request(
        await factory.create_user(email="grace@example.com"),
        legalName="Grace Wanjiru",
        licenceNumber="CO/204_18",
        npi="1234567893",
    )

    assert get_item_values(await api.read_queue(q=search_text), "id") == [request["id"]]


@pytest.mark.parametrize(
    "search_text", ["wanj gra", "gracie", "co 204-18", "1234567893", "Grace@example.com"]
)
async def test_search_finds_the_decided_request(api, factory, search_text):
    await api.decide_request(await api.create_request(), "approve")
    request = await api.create_request(
        await factory.create_user(email="grace@example.com", display_name="Gracie"),
        legalName="Grace Wanjiru",
        licenceNumber="CO/204_18",
        npi="1234567893",
    )
    await api.decide_request(request, "approve")

    response = await api.read_queue(status="verified", q=search_text)

    assert get_item_values(response, "id") == [request["id"]]


@pytest.mark.parametrize("search_text", ["_", "'&|!(:*", "\\"])
async def test_search_for_punctuation_finds_no_decided_request(api, search_text):
    await api.decide_request(await api.create_request(npi="1234567893", licenceNumber=None), "approve")

    assert get_item_values(await api.read_queue(status="verified", q=search_text), "id") == []


async def test_search_with_nul_returns_422(api):
    assert get_error(await api.read_queue(q="\x00")) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("npi", "flag"), [("1234567893", "match"), ("1999999984", "mismatch"), ("1999999992", "not_checked")]
)
async def test_flag_filter_keeps_only_flagged_requests(api, npi, flag):
    await api.create_request()
    await api.create_request(npi=npi)

    assert get_item_values(await api.read_queue(flag=flag), "flags") == [[flag]]


@pytest.mark.parametrize(
    ("first_fields", "second_fields", "expected_emails"),
    [
        ({"npi": "1234567893"}, {"npi": "1234567893"}, ["first@example.com"]),
        ({"licenceNumber": "CO/20418"}, {"licenceNumber": "co 204-18"}, ["first@example.com"]),
        ({"licenceNumber": "20418"}, {"licenceNumber": "20418", "country": "KE"}, []),
    ],
)
async def test_same_number_on_another_account_is_a_duplicate(
    api, factory, first_fields, second_fields, expected_emails
):
    await api.create_request(await factory.create_user(email="first@example.com"), **first_fields)

    review = await api.get_review(await api.create_request(**second_fields))

    assert review["duplicateEmails"] == expected_emails


async def test_resubmission_is_flagged_with_the_previous_reason(api, applicant):
    await api.decide_request(await api.create_request(applicant), "reject", reason="The photo is blurred.")

    review = await api.get_review(await api.create_request(applicant))

    assert (review["flags"], review["previousReason"]) == (["resubmitted"], "The photo is blurred.")


async def test_queue_omits_an_account_that_awaits_deletion(api, factory, applicant):
    await api.create_request(applicant)
    await factory.update_row(User, applicant.id, deletion_requested_at=get_current_time())

    assert get_item_values(await api.read_queue(), "id") == []


async def test_summary_covers_only_pending_requests(api):
    decided_request, oldest_request, _ = [await api.create_request() for _ in range(3)]
    await api.decide_request(decided_request, "approve")

    response = await api.read_queue("/summary")

    assert response.json() == {"pendingCount": 2, "oldestCreatedAt": oldest_request["createdAt"]}


async def test_summary_omits_an_account_that_awaits_deletion(api, factory, applicant):
    await api.create_request(applicant)
    await factory.update_row(User, applicant.id, deletion_requested_at=get_current_time())

    assert (await api.read_queue("/summary")).json()["pendingCount"] == 0


async def test_queue_runs_2_queries(api):
    for _ in range(3):
        await api.create_request()

    with record_queries() as statements:
        await api.read_queue()

    assert len(statements) == 2


async def test_rejection_of_another_user_is_not_a_previous_reason(api):
    await api.decide_request(await api.create_request(), "reject")

    assert (await api.get_review(await api.create_request()))["previousReason"] is None


@pytest.mark.parametrize("status", ["pending", "verified"])
async def test_queue_is_filtered_by_status(api, status):
    requests = {"pending": await api.create_request(), "verified": await api.create_request()}
    await api.decide_request(requests["verified"], "approve")

    assert get_item_values(await api.read_queue(status=status), "id") == [requests[status]["id"]]
