from fastapi import APIRouter

router = APIRouter(tags=["support"])
staff_router = APIRouter(tags=["support"])
