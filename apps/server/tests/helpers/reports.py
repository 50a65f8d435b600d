from tests.helpers.chat import create_conversation, send_message
from tests.helpers.http import build_auth_headers


def submit_report(client, reporter, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam", **fields}
    return client.post("/reports", json=body, headers=build_auth_headers(reporter))


async def create_report(client, reporter, target_type, target_id, **fields):
    response = await submit_report(client, reporter, target_type, target_id, **fields)
    return response.raise_for_status().json()


async def get_report_detail(client, staff, report):
    response = await client.get(f"/staff/reports/{report['id']}", headers=build_auth_headers(staff))
    return response.raise_for_status().json()


def decide_report(client, staff, report, decision):
    path = f"/staff/reports/{report['id']}/decision"
    return client.post(path, json={"decision": decision}, headers=build_auth_headers(staff))


async def create_private_content(factory, target_type, author, reader, **fields):
    """Return the JSON of a post, comment or message that only author and reader can see."""
    if target_type == "message":
        conversation = await create_conversation(factory.client, author, reader)
        return await send_message(factory.client, author, conversation, **fields)
    group = await factory.create_group(author, members=[reader], visibility="private")
    if target_type == "post":
        return await factory.create_post(author, group, **fields)
    return await factory.create_comment(author, await factory.create_post(author, group), **fields)
