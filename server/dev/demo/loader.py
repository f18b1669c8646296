from sqlalchemy import delete, select, update

from dev.demo.accounts import load_accounts
from dev.demo.advisor_messages import load_advisor_messages
from dev.demo.articles import load_articles
from dev.demo.events import load_events
from dev.demo.feeds import load_feeds
from dev.demo.flyer import load_flyer
from dev.demo.reports import load_reports
from dev.demo.schedule import load_schedule
from shirube.database import Database
from shirube.notifications.models import Notification, NotificationMail
from shirube.settings import Settings
from shirube.users.models import User


async def load_demo_data_once(settings: Settings) -> None:
    """Load the demo data in one transaction, unless the database already has a user."""
    database = Database(str(settings.database_url))
    async with database.create_session() as session:
        if await session.scalar(select(User.id).limit(1)) is None:
            accounts = await load_accounts(session)
            await load_events(session, accounts)
            await load_flyer(session, settings)
            await load_schedule(session, accounts)
            await load_reports(session, accounts)
            await load_advisor_messages(session, accounts)
            await load_articles(session)
            await load_feeds(session, settings)
            # Demo notifications belong in the inbox but not in the delivery log.
            await session.execute(update(Notification).values(push_due_at=None))
            await session.execute(delete(NotificationMail))
            await session.commit()
    await database.close()
