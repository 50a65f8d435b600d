from fastapi import APIRouter

from sutura.config import Settings

router = APIRouter()


class FakePushGateway:
    def __init__(self, settings: Settings) -> None: ...
