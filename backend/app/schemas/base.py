from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain U+0000")
    return value


# PostgreSQL rejects NUL and lone surrogates. Pydantic rejects the latter in a constrained string.
UserText = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(reject_nul)]


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        extra="forbid",
    )


class ErrorResponse(Schema):
    code: str
    detail: str
