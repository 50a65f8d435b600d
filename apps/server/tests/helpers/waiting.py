import asyncio
import inspect

POLL_INTERVAL_SECONDS = 0.01


async def wait_until(check_condition, timeout_seconds=20):
    """Poll check_condition, a plain or async function, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = check_condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
