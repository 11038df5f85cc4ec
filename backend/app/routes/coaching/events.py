"""The WebSocket of live events; docs/coaching.md describes the protocol."""

import asyncio
from contextlib import suppress
from typing import TypeVar

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from app.errors import DatabaseUnavailableError, UnauthorizedError
from app.schemas.event import AuthenticationFrame, ControlEvent, PingFrame
from app.services.event_broker import CloseCode, EventBroker, Subscription
from app.services.tokens import TokenClaims, authenticate_token, decode_token

AUTHENTICATION_TIMEOUT_SECONDS = 10

Frame = TypeVar("Frame", AuthenticationFrame, PingFrame)

router = APIRouter()


async def receive_frame(websocket: WebSocket, frame_type: type[Frame]) -> Frame:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return frame_type.model_validate_json(message.get("text") or "")
    except ValidationError as error:
        raise WebSocketException(CloseCode.INVALID_FRAME) from error


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return (await receive_frame(websocket, AuthenticationFrame)).token
    except TimeoutError as error:
        raise WebSocketException(CloseCode.AUTHENTICATION_TIMEOUT) from error


async def verify_token(app: FastAPI, claims: TokenClaims) -> None:
    try:
        async with app.state.read_session_factory() as session:
            await authenticate_token(session, claims=claims)
    except (DatabaseUnavailableError, PoolTimeoutError) as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER) from error


async def forward_frames(websocket: WebSocket, subscription: Subscription) -> None:
    await websocket.send_text(ControlEvent(type="ready").model_dump_json())
    while isinstance(item := await subscription.queue.get(), str):
        await websocket.send_text(item)
    raise WebSocketException(item)


async def answer_pings(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        await receive_frame(websocket, PingFrame)
        subscription.send_frame(ControlEvent(type="pong").model_dump_json())


async def exchange_frames(websocket: WebSocket, subscription: Subscription) -> None:
    """Runs both directions until one raises, and raises that exception."""
    try:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(forward_frames(websocket, subscription))
            tasks.create_task(answer_pings(websocket, subscription))
    except ExceptionGroup as group:
        raise group.exceptions[0] from None


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    # A client cannot tell a refused handshake from being offline, so every refusal is a close code.
    await websocket.accept()
    broker: EventBroker = websocket.app.state.event_broker
    with suppress(WebSocketDisconnect):
        encoded_token = await receive_token(websocket)
        try:
            claims = decode_token(websocket.app.state.settings, encoded_token=encoded_token)
            # Subscribing first ensures that no revocation falls between the check and the stream.
            with broker.subscribe(claims.account_id, claims.token_id) as subscription:
                await verify_token(websocket.app, claims)
                await exchange_frames(websocket, subscription)
        except UnauthorizedError as error:
            raise WebSocketException(CloseCode.UNAUTHORIZED) from error
