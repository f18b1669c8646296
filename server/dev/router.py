"""Routes for the demo account picker and for end-to-end tests."""

from fastapi import APIRouter
from sqlalchemy import select

from dev.adapters import ConsoleMailer
from dev.demo.accounts import DEMO_EMAILS
from dev.demo.feeds import sample_feed_router
from shirube.auth.schemas import SignInResult
from shirube.auth.sessions import create_session_token
from shirube.context import Context, Session
from shirube.errors import NotFoundError
from shirube.mail.mailer import Mail
from shirube.schemas import ApiModel, ItemList
from shirube.users.email_address import EmailAddress
from shirube.users.models import User
from shirube.users.schemas import UserRead
from shirube.users.service import get_or_create_user


class DemoSessionCreate(ApiModel):
    email: EmailAddress


def create_dev_router(mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    router.include_router(sample_feed_router)

    @router.get("/accounts")
    async def list_demo_accounts(session: Session) -> ItemList[UserRead]:
        users = await session.scalars(select(User).where(User.email.in_(DEMO_EMAILS)))
        ordered_users = sorted(users, key=lambda user: DEMO_EMAILS.index(user.email))
        return ItemList(items=[UserRead.model_validate(user) for user in ordered_users])

    @router.post("/sessions")
    async def create_demo_session(
        body: DemoSessionCreate, session: Session, context: Context
    ) -> SignInResult:
        user = await get_or_create_user(session, body.email)
        session_token = await create_session_token(session, context.settings, user.id)
        await session.commit()
        return SignInResult(session_token=session_token, user=UserRead.model_validate(user))

    @router.get("/mail/{recipient}")
    async def get_last_mail(recipient: str) -> Mail:
        if recipient not in mailer.last_mail_by_recipient:
            raise NotFoundError(f"no mail was sent to recipient={recipient}")
        return mailer.last_mail_by_recipient[recipient]

    return router
