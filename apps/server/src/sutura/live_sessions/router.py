from fastapi import APIRouter

router = APIRouter(tags=["live_sessions"])
webhook_router = APIRouter(tags=["live_sessions"])
