from uuid import UUID

from fastapi import APIRouter

from shirube.auth.dependencies import CurrentCaller, require_feature
from shirube.context import Context, Session
from shirube.flags.models import Feature
from shirube.notifications.dependencies import DELIVER_NOTIFICATIONS
from shirube.reservations import booking, service
from shirube.reservations.schemas import ReservationCreate, ReservationRead
from shirube.schemas import ItemList

router = APIRouter(tags=["reservations"], dependencies=[require_feature(Feature.EVENTS)])


@router.post("/events/{event_id}/reservation", status_code=201)
async def create_reservation(
    event_id: UUID, caller: CurrentCaller, context: Context, body: ReservationCreate | None = None
) -> ReservationRead:
    fields = body or ReservationCreate()
    return await booking.create_reservation(context.database, caller.user, event_id, fields)


@router.delete("/events/{event_id}/reservation", dependencies=[DELIVER_NOTIFICATIONS])
async def cancel_reservation(
    event_id: UUID, caller: CurrentCaller, session: Session
) -> ReservationRead:
    reservation = await service.cancel_reservation(session, caller.user.id, event_id)
    return ReservationRead.model_validate(reservation)


@router.get("/reservations")
async def list_reservations(caller: CurrentCaller, session: Session) -> ItemList[ReservationRead]:
    reservations = await service.list_reservations(session, caller.user.id)
    return ItemList(items=[ReservationRead.model_validate(item) for item in reservations])
