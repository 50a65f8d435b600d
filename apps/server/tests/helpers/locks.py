import asyncio

from sqlalchemy import text

from sutura.context import open_transaction
from tests.helpers.waiting import wait_until

COUNT_BLOCKED_STATEMENTS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_statement(context):
    async def count_blocked_statements():
        async with open_transaction(context) as db_session:
            return await db_session.scalar(COUNT_BLOCKED_STATEMENTS)

    await wait_until(count_blocked_statements)


async def run_during_transaction(context, action, apply_change):
    """Run apply_change(db_session), start the coroutine action, and commit once action waits for a lock."""
    async with asyncio.TaskGroup() as task_group, open_transaction(context) as db_session:
        await apply_change(db_session)
        await db_session.flush()
        task = task_group.create_task(action)
        await wait_for_blocked_statement(context)
    return task.result()


async def run_between_locks(context, action, first_rows, second_rows):
    """Lock first_rows, start the coroutine action, and lock second_rows once action waits.

    Raises OperationalError when action locks in the opposite order, which can deadlock.
    """
    async with asyncio.TaskGroup() as task_group, open_transaction(context) as db_session:
        await db_session.execute(first_rows.with_for_update(key_share=True))
        task = task_group.create_task(action)
        await wait_for_blocked_statement(context)
        await db_session.execute(second_rows.with_for_update(key_share=True, nowait=True))
    return task.result()
