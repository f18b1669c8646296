from typing import Annotated, Self

from pydantic import Field, model_validator

from shirube.localization import Locale
from shirube.schemas import IDENTIFIER, SINGLE_LINE, ApiModel
from shirube.users.email_address import EmailAddress
from shirube.users.schemas import UserRead


class SignInLinkRequest(ApiModel):
    email: EmailAddress
    locale: Locale = Locale.EN


class SignInVerification(ApiModel):
    token: Annotated[str, Field(max_length=200), SINGLE_LINE] | None = None
    email: EmailAddress | None = None
    code: Annotated[str, Field(pattern=r"^[0-9]{8}$"), IDENTIFIER] | None = None

    @model_validator(mode="after")
    def require_credential(self) -> Self:
        if self.token is None and (self.email is None or self.code is None):
            raise ValueError("either token, or email and code, is required")
        return self


class SignInResult(ApiModel):
    session_token: str
    user: UserRead
