"""Declares the WebSocket events as OpenAPI webhooks, so that the apps' types are generated for them too."""

from fastapi import APIRouter

event_router = APIRouter()
