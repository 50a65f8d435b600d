from fastapi import APIRouter

router = APIRouter(tags=["case_reviews"])
