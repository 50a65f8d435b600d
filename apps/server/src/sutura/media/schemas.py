from uuid import UUID

from sutura.media.models import MediaKind
from sutura.schemas import ApiModel


class MediaRef(ApiModel):
    key: UUID
    kind: MediaKind
    mime: str
    file_name: str
    size_bytes: int
    width: int | None
    height: int | None
