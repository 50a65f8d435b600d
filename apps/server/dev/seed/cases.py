from datetime import timedelta
from random import Random
from uuid import uuid4

from pydantic import BaseModel

from dev.seed.pictures import render_picture
from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.case_reviews.comments import create_comment
from sutura.case_reviews.models import CaseReview, CaseReviewStatus
from sutura.case_reviews.schemas import CaseCommentCreateRequest
from sutura.cases.models import CaseLog, CaseOutcome, CaseRole, SupervisionLevel
from sutura.cases.service import get_local_date, replace_media

COMPLICATION_RATE = 0.045
SIGN_OFF_RATE = 0.7
# The history ends where the cases of the seed data begin.
HISTORY_AGE_DAYS = range(8, 350)


class CaseSeed(BaseModel):
    age_days: int = 0
    procedure: str
    diagnosis_code: str | None = None
    role: CaseRole = CaseRole.PRIMARY
    outcome: CaseOutcome = CaseOutcome.UNCOMPLICATED
    supervision_level: SupervisionLevel | None = None
    notes: str
    pictures: list[str] = []
    review_status: CaseReviewStatus | None = None
    # Each comment is its author's login and its text.
    comments: list[tuple[str, str]] = []


class ProcedureSeed(BaseModel):
    name: str
    diagnosis_code: str
    weight: int
    notes: str
    complication: str


class LogbookSeed(BaseModel):
    owner: str
    reviewer: str
    hospital: str
    cases: list[CaseSeed]
    history_count: int = 0
    procedures: list[ProcedureSeed] = []


def generate_history(logbook: LogbookSeed) -> list[CaseSeed]:
    """Invent a year in which the owner moves from assisting to operating alone."""
    random = Random(logbook.owner)
    seeds = []
    for _ in range(logbook.history_count):
        (procedure,) = random.choices(logbook.procedures, [item.weight for item in logbook.procedures])
        age_days = random.choice(HISTORY_AGE_DAYS)
        progress = 1 - age_days / HISTORY_AGE_DAYS.stop
        (role,) = random.choices(list(CaseRole), [3 + 9 * progress, 5 - 3 * progress, 1 - progress])
        (supervision_level,) = random.choices(list(SupervisionLevel), [1 - progress, 0.4, progress, 0.05])
        has_complication = random.random() < COMPLICATION_RATE
        seeds.append(
            CaseSeed(
                age_days=age_days,
                procedure=procedure.name,
                diagnosis_code=procedure.diagnosis_code,
                role=role,
                outcome=CaseOutcome.COMPLICATION if has_complication else CaseOutcome.UNCOMPLICATED,
                supervision_level=supervision_level if role == CaseRole.PRIMARY else None,
                notes=f"{procedure.notes} {procedure.complication}" if has_complication else procedure.notes,
                review_status=CaseReviewStatus.SIGNED_OFF if random.random() < SIGN_OFF_RATE else None,
            )
        )
    return seeds


def build_case_log(seeder: Seeder, logbook: LogbookSeed, seed: CaseSeed) -> CaseLog:
    owner = seeder.users[logbook.owner]
    case_id = uuid4()
    created_at = get_past_time(days=seed.age_days)
    return CaseLog(
        id=case_id,
        owner_id=owner.id,
        date=get_local_date(owner) - timedelta(days=seed.age_days),
        supervisor=seeder.users[logbook.reviewer].display_name,
        hospital=logbook.hospital,
        encrypted_notes=seeder.context.cipher.encrypt_text(seed.notes, case_id),
        media=[],
        created_at=created_at,
        updated_at=created_at,
        **seed.model_dump(include={"procedure", "diagnosis_code", "role", "outcome", "supervision_level"}),
    )


async def seed_case_details(seeder: Seeder, logbook: LogbookSeed, seed: CaseSeed, case_log: CaseLog) -> None:
    owner = seeder.users[logbook.owner]
    media_keys = [await seeder.upload_file(owner, render_picture(name)) for name in seed.pictures]
    await replace_media(seeder.db_session, owner, case_log, media_keys)
    if seed.review_status:
        is_pending = seed.review_status == CaseReviewStatus.REQUESTED
        seeder.db_session.add(
            CaseReview(
                case_id=case_log.id,
                reviewer_id=seeder.users[logbook.reviewer].id,
                status=seed.review_status,
                requested_at=case_log.created_at,
                decided_at=None if is_pending else case_log.created_at + timedelta(hours=20),
            )
        )
    for index, (login, text) in enumerate(seed.comments, start=1):
        request = CaseCommentCreateRequest(client_id=uuid4(), text=text)
        comment = await create_comment(
            seeder.db_session, seeder.context.cipher, seeder.users[login], case_log.id, request
        )
        comment.created_at = case_log.created_at + timedelta(hours=5 * index)


async def seed_cases(seeder: Seeder) -> None:
    for logbook in map(LogbookSeed.model_validate, load_seed_data("cases")["logbooks"]):
        seeds = [*logbook.cases, *generate_history(logbook)]
        case_logs = [build_case_log(seeder, logbook, seed) for seed in seeds]
        seeder.db_session.add_all(case_logs)
        await seeder.db_session.flush()
        for seed, case_log in zip(seeds, case_logs, strict=True):
            await seed_case_details(seeder, logbook, seed, case_log)
