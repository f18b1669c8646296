from fastapi import BackgroundTasks, Depends

from shirube.attachments.purge import purge_orphaned_attachments
from shirube.context import Context
from shirube.periodic import run_job


async def schedule_purge(background_tasks: BackgroundTasks, context: Context) -> None:
    background_tasks.add_task(run_job, purge_orphaned_attachments, context)


# For a route that orphans attachments: removes their files after the response.
PURGE_ATTACHMENTS = Depends(schedule_purge)
