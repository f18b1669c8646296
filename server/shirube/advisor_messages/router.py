from fastapi import APIRouter

router = APIRouter(tags=["advisor_messages"])
