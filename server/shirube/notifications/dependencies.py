from fastapi import BackgroundTasks, Depends

from shirube.context import Context
from shirube.notifications.delivery import deliver_due_notifications
from shirube.periodic import run_job


async def schedule_delivery(background_tasks: BackgroundTasks, context: Context) -> None:
    background_tasks.add_task(run_job, deliver_due_notifications, context)


# For a route whose service creates notifications: delivers them after the response.
DELIVER_NOTIFICATIONS = Depends(schedule_delivery)
