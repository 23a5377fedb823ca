from fastapi import APIRouter

router = APIRouter(tags=["extra-charges"])
