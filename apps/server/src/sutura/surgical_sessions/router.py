from fastapi import APIRouter

router = APIRouter(tags=["surgical_sessions"])
