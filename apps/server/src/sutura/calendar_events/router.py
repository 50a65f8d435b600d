from fastapi import APIRouter

router = APIRouter(tags=["calendar_events"])
