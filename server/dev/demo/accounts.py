"""Fictional users: one demo account per role, and students who fill the events."""

import itertools
import random
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shirube.users.models import Role, User

DEMO_EMAILS = [
    "hana.sato@example.ac.jp",
    "kenta.mori@example.ac.jp",
    "yuko.tanaka@example.ac.jp",
    "mariko.ueda@example.ac.jp",
]
GIVEN_NAMES = ["Yui", "Ren", "Mei", "Sora", "Haruto", "Aoi", "Riku", "Mio", "Kaito", "Rin"]
FAMILY_NAMES = ["Abe", "Fujita", "Kato", "Ishii", "Ogawa", "Hayashi", "Kondo", "Noguchi"]
JAPANESE_NAMES = ["髙橋 陽菜", "渡辺 蓮", "伊藤 結衣", "山本 湊", "中村 さくら", "小林 悠真"]
FACULTY_BY_CODE = {"E": "Economics", "L": "Law", "S": "Science", "T": "Engineering"}


@dataclass(frozen=True)
class DemoAccounts:
    student: User
    offer_holder: User
    staff: User
    advisor: User
    other_students: list[User]


def build_other_students(grad_year: int) -> list[User]:
    generator = random.Random(1)
    names = [" ".join(name) for name in itertools.product(GIVEN_NAMES, FAMILY_NAMES)]
    names += JAPANESE_NAMES
    generator.shuffle(names)
    students = []
    for index, name in enumerate(names):
        faculty_code = generator.choice(list(FACULTY_BY_CODE))
        student_no = f"{(grad_year - 4) % 100}{faculty_code}{20011 + index * 137}"
        students.append(
            User(
                email=f"{student_no.lower()}@example.ac.jp",
                display_name=name,
                student_no=student_no,
                faculty=FACULTY_BY_CODE[faculty_code],
                grad_year=grad_year,
            )
        )
    return students


async def load_accounts(session: AsyncSession) -> DemoAccounts:
    year = datetime.now(UTC).year
    student_email, offer_holder_email, staff_email, advisor_email = DEMO_EMAILS
    accounts = DemoAccounts(
        student=User(
            email=student_email,
            display_name="Hana Sato",
            student_no=f"{(year - 3) % 100}E10582",
            faculty="Economics",
            grad_year=year + 1,
        ),
        offer_holder=User(
            email=offer_holder_email,
            display_name="Kenta Mori",
            student_no=f"{(year - 4) % 100}T10347",
            faculty="Engineering",
            grad_year=year,
            role=Role.OFFER_HOLDER,
        ),
        staff=User(email=staff_email, display_name="Yuko Tanaka", role=Role.STAFF),
        advisor=User(email=advisor_email, display_name="Mariko Ueda", role=Role.ADVISOR),
        other_students=build_other_students(year + 1),
    )
    session.add_all([accounts.student, accounts.offer_holder, accounts.staff, accounts.advisor])
    session.add_all(accounts.other_students)
    await session.flush()
    return accounts
