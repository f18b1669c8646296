from fastapi import APIRouter

from shirube.reports import models  # noqa: F401 - registers the tables

router = APIRouter(tags=["reports"])
