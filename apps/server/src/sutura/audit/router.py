from fastapi import APIRouter

staff_router = APIRouter(tags=["audit"])
