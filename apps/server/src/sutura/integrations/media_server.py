from typing import Protocol


class MediaServer(Protocol): ...


def create_media_server() -> MediaServer:
    raise NotImplementedError
