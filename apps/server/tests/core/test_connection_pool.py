from sqlalchemy import func, select


async def test_pool_replaces_a_connection_that_the_database_closed(context):
    async with context.engine.connect() as connection:
        closed_process_id = await connection.scalar(select(func.pg_backend_pid()))
    async with context.autocommit_engine.connect() as connection:
        timeout_ms = 10_000
        await connection.execute(select(func.pg_terminate_backend(closed_process_id, timeout_ms)))

    async with context.engine.connect() as connection:
        process_id = await connection.scalar(select(func.pg_backend_pid()))

    assert process_id != closed_process_id
