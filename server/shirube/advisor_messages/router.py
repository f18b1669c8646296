from fastapi import APIRouter

import shirube.advisor_messages.models  # noqa: F401 - registers the tables

router = APIRouter(tags=["advisor_messages"])
