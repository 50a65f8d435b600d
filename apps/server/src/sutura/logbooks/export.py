import asyncio
import codecs
import csv
import io
from collections.abc import Iterable
from functools import cache
from typing import Any
from zoneinfo import ZoneInfo

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.case_reviews.models import CaseReview
from sutura.cases.models import CaseLog
from sutura.cases.queries import DATE_SORT_COLUMNS
from sutura.cases.service import UNENCRYPTED_FIELDS
from sutura.context import commit_transaction
from sutura.encryption import Cipher
from sutura.logbooks.schemas import ExportFormat
from sutura.logbooks.spreadsheets.formulas import escape_formula
from sutura.logbooks.spreadsheets.processes import write_workbook
from sutura.logbooks.statistics import SIGN_OFF_JOIN
from sutura.users.models import User
from sutura.users.visibility import build_user_visibility

BATCH_SIZE = 1000
MEDIA_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
HEADER = [
    "Date",
    "Procedure",
    "Diagnosis code",
    "Role",
    "Outcome",
    "Supervision level",
    "Supervisor",
    "Hospital",
    "Notes",
    "Signed off by",
    "Signed off on",
]

SELECT_EXPORTED_COLUMNS = (
    select(*CaseLog.__table__.c["id", "encrypted_notes", *UNENCRYPTED_FIELDS])
    .add_columns(CaseReview.decided_at, User.display_name)
    .select_from(CaseLog)
    .outerjoin(CaseReview, SIGN_OFF_JOIN)
    .order_by(*DATE_SORT_COLUMNS)
)


@cache
def format_enum_value(value: str | None) -> str:
    return (value or "").replace("_", " ").capitalize()


def format_cells(cipher: Cipher, owner: User, row: Row[*tuple[Any, ...]]) -> list[str]:
    sign_off_cells = ["", ""]
    if row.decided_at:
        signed_date = row.decided_at.astimezone(ZoneInfo(owner.timezone)).date()
        sign_off_cells = [row.display_name or "Former member", signed_date.isoformat()]
    return [
        row.date.isoformat(),
        row.procedure,
        row.diagnosis_code or "",
        format_enum_value(row.role),
        format_enum_value(row.outcome),
        format_enum_value(row.supervision_level),
        row.supervisor,
        row.hospital,
        cipher.decrypt_text(row.encrypted_notes, row.id),
        *sign_off_cells,
    ]


def encode_csv(rows: Iterable[list[str]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(map(escape_formula, cells) for cells in rows)
    return buffer.getvalue().encode()


def encode_json_lines(rows: Iterable[list[str]]) -> bytes:
    return b"".join(to_json(cells) + b"\n" for cells in rows)


async def export_cases(
    db_session: AsyncSession,
    cipher: Cipher,
    owner: User,
    conditions: list[ColumnElement[bool]],
    export_format: ExportFormat,
) -> bytes:
    is_csv = export_format == ExportFormat.CSV
    encode_rows = encode_csv if is_csv else encode_json_lines
    output = io.BytesIO()
    # Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
    output.writelines([codecs.BOM_UTF8 if is_csv else b"", encode_rows([HEADER])])

    result = await db_session.stream(
        SELECT_EXPORTED_COLUMNS.outerjoin(
            User, and_(User.id == CaseReview.reviewer_id, build_user_visibility(owner.id))
        ).where(*conditions)
    )
    async for rows in result.partitions(BATCH_SIZE):
        output.write(await asyncio.to_thread(encode_rows, (format_cells(cipher, owner, row) for row in rows)))

    record_audit_event(db_session, AuditAction.CASES_EXPORTED, actor_id=owner.id)
    await commit_transaction(db_session)
    return output.getvalue() if is_csv else await write_workbook(output.getvalue())
