from typing import Protocol


class NpiRegistry(Protocol): ...


def create_npi_registry() -> NpiRegistry:
    raise NotImplementedError
