import asyncio
from contextlib import asynccontextmanager

import uvicorn

from sutura.uvicorn_options import UVICORN_OPTIONS
from tests.helpers.waiting import wait_until


@asynccontextmanager
async def serve_app(app):
    """Run app with Uvicorn on a free loopback port, and yield its origin."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, **UVICORN_OPTIONS))
    server_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await server_task
