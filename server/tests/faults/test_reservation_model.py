"""Random sequences of changes to one event, compared with a model made of two collections."""

from collections import Counter

from anyio import to_thread
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.factories import create_event
from tests.support.properties import build_settings, run_coroutine
from tests.support.requests import cancel_reservation, reserve_event
from tests.support.roster import fetch_roster, set_reservation_status

STUDENT_COUNT = 5
STUDENT_INDEXES = st.integers(0, STUDENT_COUNT - 1)
CAPACITIES = st.sampled_from([1, 2, 3, None])
MARKED_STATUSES = ("attended", "no_show")


class EventModel:
    def __init__(self, capacity):
        self.capacity = capacity
        self.occupied_statuses = {}
        self.waitlist = []
        self.promoted_ids = []

    def has_remaining_capacity(self):
        return self.capacity is None or len(self.occupied_statuses) < self.capacity

    def get_status(self, reservation_id):
        if reservation_id in self.waitlist:
            return "waitlisted"
        return self.occupied_statuses.get(reservation_id)

    def add_reservation(self, reservation_id):
        if self.has_remaining_capacity():
            self.occupied_statuses[reservation_id] = "confirmed"
        else:
            self.waitlist.append(reservation_id)

    def remove_reservation(self, reservation_id):
        self.occupied_statuses.pop(reservation_id, None)
        self.waitlist = [other_id for other_id in self.waitlist if other_id != reservation_id]
        self.promote_waitlist()

    def promote_waitlist(self):
        while self.waitlist and self.has_remaining_capacity():
            self.promoted_ids.append(self.waitlist.pop(0))
            self.occupied_statuses[self.promoted_ids[-1]] = "confirmed"

    def get_states(self):
        """Return (status, position) by reservation id."""
        occupied = {key: (status, None) for key, status in self.occupied_statuses.items()}
        return occupied | {
            key: ("waitlisted", position) for position, key in enumerate(self.waitlist, start=1)
        }


class ReservationMachine(RuleBasedStateMachine):
    def __init__(self, session, staff, create_client, push_gateway):
        super().__init__()
        self.session = session
        self.staff = staff
        self.create_client = create_client
        self.pushes = push_gateway.sent

    @initialize(capacity=CAPACITIES, holder_count=st.integers(1, STUDENT_COUNT))
    def create_event(self, capacity, holder_count):
        self.pushes.clear()
        self.event = run_coroutine(create_event(self.session, capacity=capacity))
        self.model = EventModel(capacity)
        self.students = [run_coroutine(self.create_client()) for _ in range(STUDENT_COUNT)]
        self.latest_ids = {}
        self.user_ids = {}
        for index in range(holder_count):
            self.reserve_event(index)

    @rule(index=STUDENT_INDEXES)
    def reserve_event(self, index):
        is_held = self.model.get_status(self.latest_ids.get(index)) is not None

        response = run_coroutine(reserve_event(self.students[index], self.event))

        assert response.status_code == (409 if is_held else 201)
        if not is_held:
            reservation = response.json()
            self.latest_ids[index] = reservation["id"]
            self.user_ids[reservation["id"]] = self.students[index].user.id
            self.model.add_reservation(reservation["id"])
            expected_state = self.model.get_states()[reservation["id"]]
            assert (reservation["status"], reservation["position"]) == expected_state

    @rule(index=STUDENT_INDEXES)
    def cancel_reservation(self, index):
        status = self.model.get_status(self.latest_ids.get(index))

        response = run_coroutine(cancel_reservation(self.students[index], self.event))

        assert response.status_code == {None: 404, "attended": 409, "no_show": 409}.get(status, 200)
        if response.is_success:
            self.model.remove_reservation(self.latest_ids[index])

    @precondition(lambda self: self.latest_ids)
    @rule(data=st.data(), status=st.sampled_from(["confirmed", *MARKED_STATUSES, "cancelled"]))
    def set_status_as_staff(self, data, status):
        reservation_id = self.latest_ids[data.draw(st.sampled_from(sorted(self.latest_ids)))]
        is_allowed = status == "cancelled" or reservation_id in self.model.occupied_statuses

        response = run_coroutine(set_reservation_status(self.staff, reservation_id, status))

        assert response.status_code == (200 if is_allowed else 409)
        if status == "cancelled":
            self.model.remove_reservation(reservation_id)
        elif is_allowed:
            self.model.occupied_statuses[reservation_id] = status

    @rule(capacity=CAPACITIES)
    def change_capacity(self, capacity):
        is_allowed = capacity is None or capacity >= len(self.model.occupied_statuses)

        request = self.staff.patch(f"/events/{self.event.id}", json={"capacity": capacity})

        assert run_coroutine(request).status_code == (200 if is_allowed else 409)
        if is_allowed:
            self.model.capacity = capacity
            self.model.promote_waitlist()

    @rule(index=STUDENT_INDEXES)
    def delete_account(self, index):
        assert run_coroutine(self.students[index].delete("/me")).status_code == 204

        self.students[index] = run_coroutine(self.create_client())
        reservation_id = self.latest_ids.pop(index, None)
        if self.model.get_status(reservation_id) not in MARKED_STATUSES:
            self.model.remove_reservation(reservation_id)

    @invariant()
    def compare_roster(self):
        roster = run_coroutine(fetch_roster(self.staff, self.event))

        assert self.model.get_states() == {
            entry["id"]: (entry["status"], entry["position"])
            for entry in roster["items"]
            if entry["status"] != "cancelled"
        }
        assert roster["event"]["occupiedCount"] == len(self.model.occupied_statuses)
        assert roster["event"]["waitlistCount"] == len(self.model.waitlist)

    @invariant()
    def compare_promotion_pushes(self):
        recipient_ids = [push.user_id for push in self.pushes if push.title == "You have a place"]

        assert Counter(recipient_ids) == Counter(map(self.user_ids.get, self.model.promoted_ids))


async def test_server_agrees_with_the_model(session, staff, create_client, push_gateway):
    await to_thread.run_sync(
        lambda: run_state_machine_as_test(
            lambda: ReservationMachine(session, staff, create_client, push_gateway),
            settings=build_settings(example_count=8, stateful_step_count=20),
        )
    )
