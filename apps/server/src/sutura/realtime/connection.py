"""The life cycle of one socket. It holds a database connection only while it runs a statement."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus

from starlette.websockets import WebSocket, WebSocketDisconnect, WebSocketDisconnected, WebSocketState

from sutura.auth.dependencies import require_profile
from sutura.auth.sessions import get_session_user
from sutura.auth.tokens import TokenClaims, TokenKind, decode_token
from sutura.chat.sending import Sender
from sutura.clock import get_current_time
from sutura.context import AppContext, open_transaction
from sutura.errors import ApiError, ErrorCode, ServiceUnavailableError, UnauthorizedError
from sutura.metrics import OPEN_SOCKETS
from sutura.rate_limits import RateLimit
from sutura.realtime.frame_limiter import FrameLimiter
from sutura.realtime.frames import answer_frame, convert_error
from sutura.realtime.hub import EventHub, Subscription
from sutura.realtime.protocol import BEARER_SUBPROTOCOL, CloseCode
from sutura.realtime.publisher import ACCESS_CHECK_PAYLOAD, get_user_channel
from sutura.users.schemas import UserSummary

HANDSHAKE_LIMIT = RateLimit("socket_per_user", max_count=120, window_minutes=1)


def get_close_code(error: ApiError) -> CloseCode:
    if error.status in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        return CloseCode.UNAUTHORIZED
    if error.status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return CloseCode.TRY_AGAIN_LATER
    return CloseCode.POLICY_VIOLATION


async def accept_socket(websocket: WebSocket) -> None:
    is_offered = BEARER_SUBPROTOCOL in websocket.scope["subprotocols"]
    try:
        await websocket.accept(BEARER_SUBPROTOCOL if is_offered else None)
    except OSError as error:
        # The ASGI server raises this once the client has gone. Starlette converts it only after the accept.
        raise WebSocketDisconnect from error


@asynccontextmanager
async def close_on_error(websocket: WebSocket) -> AsyncIterator[None]:
    try:
        yield
    except (WebSocketDisconnect, WebSocketDisconnected):
        pass
    except Exception as error:
        api_error = convert_error(error)
        with suppress(WebSocketDisconnect, WebSocketDisconnected):
            # A client learns nothing from a refused handshake, so the socket is accepted first.
            if websocket.application_state == WebSocketState.CONNECTING:
                await accept_socket(websocket)
            await websocket.close(get_close_code(api_error), api_error.response.code)


def read_claims(websocket: WebSocket, context: AppContext) -> TokenClaims:
    subprotocols: list[str] = websocket.scope["subprotocols"]
    if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, 'the subprotocols must be ["bearer", access_token]')
    return decode_token(context.settings, subprotocols[1], TokenKind.ACCESS)


async def authenticate_member(context: AppContext, claims: TokenClaims) -> Sender:
    async with open_transaction(context) as db_session:
        user = await get_session_user(db_session, claims.auth_session_id)
    await require_profile(user)
    return Sender(UserSummary.model_validate(user), claims.auth_session_id)


def build_interruption_error() -> ApiError:
    return ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "the event subscription was interrupted")


async def forward_events(
    websocket: WebSocket, context: AppContext, claims: TokenClaims, subscription: Subscription
) -> None:
    """Forward the user's events in order, and close the socket once it may not or cannot receive them."""
    async with close_on_error(websocket):
        try:
            async with asyncio.timeout((claims.expires_at - get_current_time()).total_seconds()):
                while payload := await subscription.get_payload():
                    if payload == ACCESS_CHECK_PAYLOAD:
                        await authenticate_member(context, claims)
                    else:
                        await websocket.send_text(payload)
        except TimeoutError as error:
            raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "the access token expired") from error
        raise build_interruption_error()


async def answer_frames(
    websocket: WebSocket, context: AppContext, frame_limiter: FrameLimiter, sender: Sender
) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        frame = message.get("text") or message.get("bytes") or ""
        answer = await answer_frame(context, frame_limiter, sender, frame)
        await websocket.send_text(answer.model_dump_json())


async def serve_socket(
    websocket: WebSocket, context: AppContext, hub: EventHub, frame_limiter: FrameLimiter
) -> None:
    async with close_on_error(websocket):
        claims = read_claims(websocket, context)
        sender = await authenticate_member(context, claims)
        await context.rate_limiter.enforce_limit(HANDSHAKE_LIMIT, sender.user.id)
        channel = get_user_channel(context.settings, sender.user.id)
        async with hub.open_subscription(context.redis, channel) as subscription:
            if subscription.is_interrupted:
                raise build_interruption_error()
            # An access check that was published before the subscription did not reach it.
            await authenticate_member(context, claims)
            await accept_socket(websocket)
            # Only forwarding is ever cancelled, so a committed message is always published.
            forwarding_task = asyncio.create_task(forward_events(websocket, context, claims, subscription))
            try:
                with OPEN_SOCKETS.track_inprogress():
                    await answer_frames(websocket, context, frame_limiter, sender)
            finally:
                forwarding_task.cancel()
