from fastapi import APIRouter
from sqlalchemy import select

from shirube.context import Context
from shirube.system.schemas import CampusConfig

router = APIRouter(tags=["system"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health(context: Context) -> None:
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(select(1))


@router.get("/config")
async def get_campus_config(context: Context) -> CampusConfig:
    settings = context.settings
    return CampusConfig(
        university_domains=settings.university_domains,
        website_url=str(settings.website_url),
        time_zone=settings.time_zone.key,
        graduation_month=settings.graduation_month,
    )
