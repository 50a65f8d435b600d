from sutura.config import Settings


class FakeMediaServer: ...


def create_dev_media_server(settings: Settings) -> FakeMediaServer:
    return FakeMediaServer()
