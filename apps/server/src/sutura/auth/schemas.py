from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field

from sutura.schemas import STORABLE_TEXT_PATTERN, ApiModel, UserText

NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(min_length=1, max_length=128, pattern=STORABLE_TEXT_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=10)]
SixDigitCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
DeviceName = Annotated[UserText, Field(max_length=100)]


class RegistrationRequest(ApiModel):
    email: NormalizedEmail
    password: NewPassword
    accepts_terms: Literal[True]


class RegistrationConfirmRequest(RegistrationRequest):
    code: SixDigitCode
    device_name: DeviceName = ""


class CredentialsRequest(ApiModel):
    email: NormalizedEmail
    password: Password


class LoginRequest(CredentialsRequest):
    code: SixDigitCode | None = Field(default=None, description="The emailed code. Only staff need it.")
    device_name: DeviceName = ""


class PasswordResetRequest(ApiModel):
    email: NormalizedEmail


class PasswordResetConfirmRequest(PasswordResetRequest):
    code: SixDigitCode
    password: NewPassword
    device_name: DeviceName = ""


class RefreshTokenRequest(ApiModel):
    refresh_token: str = Field(max_length=1000, pattern=STORABLE_TEXT_PATTERN)


class AccessTokenResponse(ApiModel):
    access_token: str


class TokenPairResponse(AccessTokenResponse):
    refresh_token: str
