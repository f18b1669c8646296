import pytest

from shirube.users.models import Role
from tests.support.factories import CURRENT_YEAR
from tests.support.requests import get_invalid_fields


@pytest.mark.parametrize("student_no", ["２４ｅ１０５８２", " 24e10582 ", "24E1 0582"])
async def test_student_number_is_stored_normalized(student, student_no):
    await student.patch("/me", json={"studentNo": student_no})

    assert (await student.get("/me")).json()["studentNo"] == "24E10582"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("studentNo", "1234567"),
        ("studentNo", "あいうえおかきく"),
        ("displayName", "　 "),
        ("displayName", None),
        ("displayName", "Ha\x00na"),
        ("faculty", "x" * 51),
        ("gradYear", CURRENT_YEAR - 11),
        ("gradYear", CURRENT_YEAR + 7),
        ("reminderTime", "24:00"),
        ("role", "staff"),
        ("role", "advisor"),
    ],
)
async def test_invalid_value_gets_a_422_that_names_the_field(student, field, value):
    assert get_invalid_fields(await student.patch("/me", json={field: value})) == [field]


@pytest.mark.parametrize("grad_year", [CURRENT_YEAR - 10, CURRENT_YEAR + 6])
async def test_graduation_year_range_is_inclusive(student, grad_year):
    response = await student.patch("/me", json={"gradYear": grad_year})

    assert response.json()["gradYear"] == grad_year


async def test_patch_changes_only_the_fields_sent(student):
    before = (await student.get("/me")).json()

    after = (await student.patch("/me", json={"role": "offer_holder"})).json()

    assert after == before | {"role": "offer_holder"}


async def test_staff_cannot_change_their_role_through_the_profile(staff):
    assert (await staff.patch("/me", json={"role": "student"})).status_code == 403


async def test_staff_profile_needs_no_student_number(create_client):
    staff = await create_client(Role.STAFF, student_no=None, faculty=None, grad_year=None)

    assert (await staff.get("/me")).json()["isProfileComplete"] is True
