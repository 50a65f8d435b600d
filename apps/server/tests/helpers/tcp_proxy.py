import asyncio
from contextlib import asynccontextmanager, suppress


class TcpProxy:
    """Forwards to a server, so that a test can simulate its outage without stopping it."""

    def __init__(self, upstream_host, upstream_port):
        self.upstream_address = (upstream_host, upstream_port)
        self.is_available = True
        self.port = None
        self._writers = []

    def start_outage(self):
        self.is_available = False
        for writer in self._writers:
            writer.close()

    def end_outage(self):
        self.is_available = True

    async def forward_connection(self, client_reader, client_writer):
        if not self.is_available:
            client_writer.close()
            return
        self._writers.append(client_writer)
        upstream_reader, upstream_writer = await asyncio.open_connection(*self.upstream_address)
        await asyncio.gather(
            copy_stream(client_reader, upstream_writer), copy_stream(upstream_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(OSError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()


@asynccontextmanager
async def open_tcp_proxy(upstream_host, upstream_port):
    proxy = TcpProxy(upstream_host, upstream_port)
    async with await asyncio.start_server(proxy.forward_connection, "127.0.0.1", 0) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.start_outage()
