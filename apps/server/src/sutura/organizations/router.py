from fastapi import APIRouter

router = APIRouter(tags=["organizations"])
staff_router = APIRouter(tags=["organizations"])
