from datetime import timedelta
from random import Random

from pydantic import BaseModel

from dev.seed.licences import draw_licence, encode_licence
from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.auth.models import Account
from sutura.reference.options import COUNTRY_NAMES
from sutura.users.models import User, UserRole, VerificationStatus
from sutura.users.service import insert_user
from sutura.verification.models import Profession, VerificationRequestStatus
from sutura.verification.schemas import VerificationSubmission
from sutura.verification.service import check_registry, submit_request


class RequestSeed(BaseModel):
    login: str
    age_hours: float = 24 * 90
    status: VerificationRequestStatus = VerificationRequestStatus.PENDING
    profession: Profession = Profession.SURGEON
    legal_name: str | None = None
    npi: str | None = None
    licence_number: str | None = None
    photo_angle_degrees: int | None = None
    reason: str | None = None
    is_revoked: bool = False


async def create_applicant(seeder: Seeder, login: str, profile: dict[str, str]) -> User:
    password_hash = seeder.users["pending"].account.password_hash
    account = Account(email=f"{login}@example.com", password_hash=password_hash)
    user = User(account=account, role=UserRole.PROVIDER, created_at=get_past_time(days=7), **profile)
    await insert_user(seeder.db_session, user)
    return user


async def build_submission(seeder: Seeder, user: User, seed: RequestSeed) -> VerificationSubmission:
    legal_name = seed.legal_name or user.display_name
    licence_number = seed.licence_number or f"{user.country}-{Random(seed.login).randrange(10_000, 100_000)}"
    licence = draw_licence(
        legal_name=legal_name,
        country_name=COUNTRY_NAMES[str(user.country)],
        specialty=user.specialty,
        number=licence_number,
    )
    document = encode_licence(licence, seed.photo_angle_degrees)
    return VerificationSubmission(
        legal_name=legal_name,
        profession=seed.profession,
        country=user.country,
        specialty=user.specialty,
        npi=seed.npi,
        licence_number=licence_number,
        document_key=await seeder.upload_file(user, document, "Practising licence.pdf"),
    )


async def seed_request(seeder: Seeder, user: User, seed: RequestSeed) -> None:
    # seed_users sets each user's final status, in which a submission would be refused.
    user.verification = VerificationStatus.NONE
    request = await submit_request(seeder.db_session, user, await build_submission(seeder, user, seed))
    await check_registry(seeder.db_session, seeder.context.integrations.npi_registry, request)
    request.created_at = get_past_time(hours=seed.age_hours)
    if seed.status != VerificationRequestStatus.PENDING:
        request.status = seed.status
        request.reason = seed.reason
        request.is_revoked = seed.is_revoked
        request.reviewed_at = request.created_at + timedelta(hours=19, minutes=25)
        user.verification = VerificationStatus(seed.status)


async def seed_verification_requests(seeder: Seeder) -> None:
    data = load_seed_data("verification_requests")
    applicants = {
        login: await create_applicant(seeder, login, profile) for login, profile in data["applicants"].items()
    }
    users = seeder.users | applicants
    seeds = [RequestSeed.model_validate(request_data) for request_data in data["requests"]]
    listed_logins = {seed.login for seed in seeds}
    seeds += [
        RequestSeed(login=login, status=VerificationRequestStatus.VERIFIED)
        for login, user in seeder.users.items()
        if user.is_verified and login not in listed_logins
    ]
    for seed in seeds:
        await seed_request(seeder, users[seed.login], seed)
