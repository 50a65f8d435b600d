from pydantic import Field

from sutura.integrations.push import DevicePlatform
from sutura.schemas import ApiModel


class DeviceTokenRequest(ApiModel):
    # APNs tokens are hexadecimal and FCM tokens are URL-safe Base64 with a colon.
    token: str = Field(max_length=1024, pattern=r"^[A-Za-z0-9_:-]+$")
    platform: DevicePlatform
