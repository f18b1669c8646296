from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import DemoAccounts


async def load_schedule(session: AsyncSession, accounts: DemoAccounts) -> None:
    return
