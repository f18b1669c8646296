"""Every feature's router. Importing this module also registers every table."""

from shirube.account_deletion.router import router as account_deletion_router
from shirube.advisor_messages.router import router as advisor_messages_router
from shirube.articles.router import router as articles_router
from shirube.attachments.router import router as attachments_router
from shirube.auth.router import router as auth_router
from shirube.calendar_subscriptions.router import router as calendar_subscriptions_router
from shirube.console.router import router as console_router
from shirube.events.router import router as events_router
from shirube.favorites.router import router as favorites_router
from shirube.feeds.router import router as feeds_router
from shirube.flags.router import router as flags_router
from shirube.live.router import router as live_router
from shirube.members.router import router as members_router
from shirube.notifications.router import router as notifications_router
from shirube.push.router import router as push_router
from shirube.reports.router import router as reports_router
from shirube.reservations.router import router as reservations_router
from shirube.roster.router import router as roster_router
from shirube.schedule.router import router as schedule_router
from shirube.search.router import router as search_router
from shirube.site.router import router as site_router
from shirube.system.router import router as system_router
from shirube.users.router import router as users_router

ROUTERS = [
    reservations_router,
    users_router,
    auth_router,
    system_router,
    flags_router,
    events_router,
    favorites_router,
    notifications_router,
    push_router,
    schedule_router,
    calendar_subscriptions_router,
    account_deletion_router,
    reports_router,
    advisor_messages_router,
    search_router,
    console_router,
    roster_router,
    members_router,
    attachments_router,
    feeds_router,
    articles_router,
    live_router,
    site_router,
]
