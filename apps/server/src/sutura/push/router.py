from fastapi import APIRouter, status

from sutura.auth.dependencies import AccessClaims
from sutura.context import Context, DatabaseSession
from sutura.push import service
from sutura.push.schemas import DeviceTokenRequest

router = APIRouter(tags=["push"])


@router.put("/me/device-token", status_code=status.HTTP_204_NO_CONTENT)
async def register_device_token(
    body: DeviceTokenRequest, claims: AccessClaims, context: Context, db_session: DatabaseSession
) -> None:
    endpoint_id = await context.integrations.push_gateway.register_token(body.token, body.platform)
    await service.save_device_token(
        db_session, body, auth_session_id=claims.auth_session_id, endpoint_id=endpoint_id
    )
