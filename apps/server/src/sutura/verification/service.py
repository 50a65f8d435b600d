import unicodedata
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.context import commit_transaction
from sutura.errors import ConflictError, ErrorCode
from sutura.integrations.npi_registry import NpiRegistry
from sutura.media.attachments import attach_media
from sutura.media.models import MediaRecordType
from sutura.users.models import User, UserRole, VerificationStatus
from sutura.verification.models import VerificationRequest
from sutura.verification.npi import is_registry_match, validate_check_digit
from sutura.verification.schemas import VerificationResponse, VerificationSubmission


async def get_verification(db_session: AsyncSession, user: User) -> VerificationResponse:
    latest_request = await db_session.scalar(
        select(VerificationRequest)
        .where(VerificationRequest.user_id == user.id)
        .order_by(VerificationRequest.created_at.desc())
        .limit(1)
    )
    return VerificationResponse(status=user.verification, latest_request=latest_request)


def normalize_licence_number(licence_number: str | None) -> str | None:
    characters = unicodedata.normalize("NFKC", licence_number or "").casefold()
    return "".join(filter(str.isalnum, characters)) or None


async def submit_request(
    db_session: AsyncSession, user: User, submission: VerificationSubmission
) -> VerificationRequest:
    """Create a pending request. A Supporter becomes a Provider."""
    if submission.npi:
        validate_check_digit(submission.npi)
    # The row lock serializes a retried submission with its original.
    await db_session.refresh(user, with_for_update={"key_share": True})
    if user.verification in (VerificationStatus.PENDING, VerificationStatus.VERIFIED):
        raise ConflictError(
            ErrorCode.VERIFICATION_ALREADY_SUBMITTED,
            f"verification must be none or rejected, got {user.verification}",
        )

    request = VerificationRequest(
        id=uuid4(),
        user_id=user.id,
        normalized_licence_number=normalize_licence_number(submission.licence_number),
        **submission.model_dump(by_alias=False, exclude={"document_key"}),
    )
    request.media = await attach_media(
        db_session,
        [submission.document_key],
        uploader_id=user.id,
        record_type=MediaRecordType.VERIFICATION_REQUEST,
        record_id=request.id,
    )
    db_session.add(request)
    user.role = UserRole.PROVIDER
    user.verification = VerificationStatus.PENDING
    # Profile setup follows in onboarding, and need not ask for these again.
    user.country = user.country or submission.country
    user.specialty = user.specialty or submission.specialty
    await db_session.flush()
    return request


async def check_registry(
    db_session: AsyncSession, registry: NpiRegistry, request: VerificationRequest
) -> None:
    """Store the registry's answer on request. It commits first, so a slow registry holds no connection."""
    if request.npi is None:
        return
    await commit_transaction(db_session)
    if record := await registry.fetch_record(request.npi):
        request.registry_match = is_registry_match(request.legal_name, record)
        request.registry_status = record.status
        request.registry_name = record.names[0].full_name if record.names else None
        request.registry_specialty = record.specialty
