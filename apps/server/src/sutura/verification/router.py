from fastapi import APIRouter

router = APIRouter(tags=["verification"])
staff_router = APIRouter(tags=["verification"])
