from shirube.errors import ConflictError, NotFoundError


class ReservationNotFoundError(NotFoundError):
    code = "reservation_not_found"


class AlreadyReservedError(ConflictError):
    code = "already_reserved"


class ReservationClosedError(ConflictError):
    code = "reservation_closed"


class EventNotReservableError(ConflictError):
    code = "event_not_reservable"


class EventCancelledError(ConflictError):
    code = "event_cancelled"


class CancellationClosedError(ConflictError):
    code = "cancellation_closed"


class ProfileIncompleteError(ConflictError):
    code = "profile_incomplete"
