from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from shirube.auth.dependencies import ConsoleCaller, require_feature
from shirube.context import Context, Session
from shirube.flags.models import Feature
from shirube.notifications.dependencies import DELIVER_NOTIFICATIONS
from shirube.roster import check_in, export, queries, service
from shirube.roster.schemas import (
    AnnouncementCreate,
    AnnouncementResult,
    CheckInCreate,
    CheckInResult,
    ReservationUpdate,
    Roster,
    RosterEntry,
)

router = APIRouter(tags=["roster"], dependencies=[require_feature(Feature.EVENTS)])


@router.get("/events/{event_id}/reservations")
async def get_roster(event_id: UUID, caller: ConsoleCaller, session: Session) -> Roster:
    return await queries.get_roster(session, event_id)


@router.patch("/reservations/{reservation_id}", dependencies=[DELIVER_NOTIFICATIONS])
async def update_reservation(
    reservation_id: UUID, body: ReservationUpdate, caller: ConsoleCaller, session: Session
) -> RosterEntry:
    return await service.update_reservation(session, reservation_id, body)


@router.post("/events/{event_id}/no-shows")
async def mark_remaining_no_show(event_id: UUID, caller: ConsoleCaller, session: Session) -> Roster:
    await service.mark_remaining_no_show(session, event_id)
    return await queries.get_roster(session, event_id)


@router.post("/events/{event_id}/announcements", dependencies=[DELIVER_NOTIFICATIONS])
async def send_announcement(
    event_id: UUID, body: AnnouncementCreate, caller: ConsoleCaller, session: Session
) -> AnnouncementResult:
    recipient_count = await service.send_announcement(session, event_id, body)
    return AnnouncementResult(recipient_count=recipient_count)


@router.post("/events/{event_id}/check-ins")
async def check_in_ticket(
    event_id: UUID, body: CheckInCreate, caller: ConsoleCaller, session: Session
) -> CheckInResult:
    return await check_in.check_in_ticket(session, event_id, body.scanned_text)


@router.get(
    "/events/{event_id}/reservations/export",
    response_class=Response,
    responses={200: {"content": {export.XLSX_MEDIA_TYPE: {}}}},
)
async def export_roster(
    event_id: UUID, caller: ConsoleCaller, session: Session, context: Context
) -> Response:
    roster = await queries.get_roster(session, event_id)
    time_zone = context.settings.time_zone
    content = await run_in_threadpool(
        export.build_workbook, roster.items, caller.user.locale, time_zone
    )
    headers = {
        "Content-Disposition": export.build_content_disposition(roster.event, time_zone),
    }
    return Response(content, media_type=export.XLSX_MEDIA_TYPE, headers=headers)
