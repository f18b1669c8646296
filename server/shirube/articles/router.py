from fastapi import APIRouter

import shirube.articles.models  # noqa: F401 - registers the table

router = APIRouter(tags=["articles"])
