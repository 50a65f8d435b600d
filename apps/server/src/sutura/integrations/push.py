from typing import Protocol


class PushGateway(Protocol): ...


def create_push_gateway() -> PushGateway:
    raise NotImplementedError
