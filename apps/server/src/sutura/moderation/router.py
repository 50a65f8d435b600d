from fastapi import APIRouter

router = APIRouter(tags=["moderation"])
staff_router = APIRouter(tags=["moderation"])
