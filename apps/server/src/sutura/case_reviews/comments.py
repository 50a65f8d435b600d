from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.case_reviews.models import CaseComment
from sutura.case_reviews.schemas import CaseCommentCreateRequest, CaseCommentResponse
from sutura.case_reviews.service import find_active_reviewer
from sutura.cases.visibility import build_case_visibility, get_accessible_case, lock_case
from sutura.encryption import Cipher
from sutura.errors import ConflictError, ErrorCode
from sutura.notifications.models import NotificationKind
from sutura.notifications.service import notify_users
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.patient_identifiers.service import require_no_identifiers
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import build_user_visibility


def build_comment_response(
    cipher: Cipher, comment: CaseComment, author: UserSummary | None
) -> CaseCommentResponse:
    return CaseCommentResponse(
        id=comment.id,
        author=author,
        text=cipher.decrypt_text(comment.encrypted_text, comment.id),
        created_at=comment.created_at,
    )


async def list_comments(
    db_session: AsyncSession, cipher: Cipher, viewer: User, case_id: UUID, page_request: PageRequest
) -> Page[CaseCommentResponse]:
    case_log = await get_accessible_case(db_session, viewer, case_id, build_case_visibility(viewer.id))
    statement = (
        select(CaseComment, USER_SUMMARY)
        .outerjoin(User, and_(User.id == CaseComment.author_id, build_user_visibility(viewer.id)))
        .where(CaseComment.case_id == case_id)
    )
    if viewer.id != case_log.owner_id:
        statement = statement.where(CaseComment.reviewer_id == viewer.id)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=(CaseComment.created_at, CaseComment.id),
        build_item=partial(build_comment_response, cipher),
        is_descending=False,
    )


async def create_comment(
    db_session: AsyncSession, cipher: Cipher, author: User, case_id: UUID, request: CaseCommentCreateRequest
) -> CaseComment:
    """Create the comment, or return the one that an earlier request with the same client_id created."""
    case_log = await lock_case(db_session, author, case_id, build_case_visibility(author.id))
    existing_comment = await db_session.scalar(
        select(CaseComment).filter_by(author_id=author.id, case_id=case_id, client_id=request.client_id)
    )
    if existing_comment:
        return existing_comment
    reviewer = await find_active_reviewer(db_session, author, case_id)
    if reviewer is None:
        raise ConflictError(ErrorCode.USER_UNAVAILABLE, f"case {case_id} has no reviewer with access")
    require_no_identifiers(
        {"text": request.text}, is_confirmed=request.confirm_no_identifiers, can_confirm_definite=False
    )

    comment_id = uuid4()
    comment = CaseComment(
        id=comment_id,
        client_id=request.client_id,
        case_id=case_id,
        reviewer_id=reviewer.id,
        author_id=author.id,
        encrypted_text=cipher.encrypt_text(request.text, comment_id),
    )
    db_session.add(comment)
    await db_session.flush()
    await notify_users(
        db_session,
        [case_log.get_owner_id(), reviewer.id],
        NotificationKind.CASE_COMMENTED,
        actor_id=author.id,
        target_id=case_id,
    )
    return comment
