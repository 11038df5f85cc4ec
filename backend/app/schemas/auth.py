from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from app.schemas.account import AccountResponse
from app.schemas.base import Schema


def remove_whitespace(value: str) -> str:
    return "".join(value.split())


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
CodeText = Annotated[
    str, Field(pattern=r"^\s*([0-9]\s*){6}$", max_length=32), AfterValidator(remove_whitespace)
]


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerificationRequest(Schema):
    email: EmailAddress
    code: CodeText


class SessionResponse(Schema):
    token: str
    account: AccountResponse
