from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.flags.models import Feature, FeatureFlag
from shirube.flags.schemas import FlagsRead


async def get_flags(session: AsyncSession) -> FlagsRead:
    disabled = set(await session.scalars(select(FeatureFlag.name).where(~FeatureFlag.enabled)))
    return FlagsRead.model_validate({feature.value: feature not in disabled for feature in Feature})


async def set_flag(session: AsyncSession, feature: Feature, enabled: bool) -> None:
    await session.execute(
        insert(FeatureFlag)
        .values(name=feature, enabled=enabled)
        .on_conflict_do_update(index_elements=["name"], set_={"enabled": enabled})
    )
    await session.commit()
