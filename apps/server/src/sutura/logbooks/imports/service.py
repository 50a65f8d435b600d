import asyncio
from collections.abc import Iterator
from datetime import timedelta
from itertools import islice
from uuid import UUID, uuid4

from psycopg import AsyncConnection, sql
from sqlalchemy import and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.cases.filters import HAS_REVIEW
from sutura.cases.models import INITIAL_VERSION, CaseLog
from sutura.cases.service import delete_cases, get_column_values
from sutura.clock import get_current_time
from sutura.encryption import Cipher
from sutura.errors import ErrorCode, InvalidInputError, NotFoundError
from sutura.logbooks.imports.duplicates import load_duplicate_index
from sutura.logbooks.imports.parser import LogbookParser, NewCase
from sutura.logbooks.imports.schemas import ImportCounts, ImportUndoResponse
from sutura.logbooks.models import LogbookImport
from sutura.media.file_names import sanitize_file_name

BATCH_SIZE = 500

CaseRecord = dict[str, object]


async def lock_logbook(db_session: AsyncSession, owner_id: UUID) -> None:
    """Serialize one owner's imports and undos until the transaction ends."""
    await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"logbook:{owner_id}"))))


def build_case_record(cipher: Cipher, logbook_import: LogbookImport, new_case: NewCase) -> CaseRecord:
    case_id = uuid4()
    # Cases of one date sort by created_at, so this keeps the file's order.
    created_at = logbook_import.created_at + timedelta(microseconds=new_case.row_number)
    return {
        "id": case_id,
        "owner_id": logbook_import.owner_id,
        "import_id": logbook_import.id,
        "import_key": new_case.import_key,
        "encrypted_notes": cipher.encrypt_text(new_case.fields.notes, case_id),
        "created_at": created_at,
        "updated_at": created_at,
        **get_column_values(new_case.fields),
    }


async def copy_case_records(db_session: AsyncSession, records: Iterator[CaseRecord]) -> None:
    """Insert records with COPY. The iterator parses and encrypts, so it advances off the event loop."""
    pooled_connection = await (await db_session.connection()).get_raw_connection()
    connection = pooled_connection.driver_connection
    assert isinstance(connection, AsyncConnection)
    while batch := await asyncio.to_thread(lambda: list(islice(records, BATCH_SIZE))):
        statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
            sql.Identifier(CaseLog.__tablename__), sql.SQL(", ").join(map(sql.Identifier, batch[0]))
        )
        async with connection.cursor() as cursor, cursor.copy(statement) as copy:
            for record in batch:
                await copy.write_row(list(record.values()))


async def import_cases(
    db_session: AsyncSession, cipher: Cipher, parser: LogbookParser, *, owner_id: UUID, file_name: str
) -> ImportCounts:
    """Save the new cases in one transaction, and skip the rows that have a problem."""
    if parser.date_order is None:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, "dateOrder is required, since the dates are ambiguous"
        )
    await lock_logbook(db_session, owner_id)
    logbook_import = LogbookImport(
        id=uuid4(),
        owner_id=owner_id,
        file_name=sanitize_file_name(file_name) or "Logbook",
        created_at=get_current_time(),
    )
    new_cases = parser.parse_new_cases(await load_duplicate_index(db_session, owner_id))
    await copy_case_records(
        db_session, (build_case_record(cipher, logbook_import, new_case) for new_case in new_cases)
    )
    if parser.counts.new_count > 0:
        logbook_import.case_count = parser.counts.new_count
        db_session.add(logbook_import)
        record_audit_event(
            db_session, AuditAction.CASES_IMPORTED, actor_id=owner_id, target_id=logbook_import.id
        )
    return parser.counts


async def undo_import(db_session: AsyncSession, *, owner_id: UUID, import_id: UUID) -> ImportUndoResponse:
    await lock_logbook(db_session, owner_id)
    logbook_import = await db_session.get(LogbookImport, import_id)
    if logbook_import is None or logbook_import.owner_id != owner_id:
        raise NotFoundError("import", import_id)

    is_imported = CaseLog.import_id == import_id
    removed_count = await delete_cases(
        db_session, and_(is_imported, CaseLog.version == INITIAL_VERSION, ~HAS_REVIEW)
    )
    kept_ids = await db_session.scalars(
        update(CaseLog).where(is_imported).values(import_id=None).returning(CaseLog.id)
    )
    await db_session.delete(logbook_import)
    record_audit_event(db_session, AuditAction.CASE_IMPORT_UNDONE, actor_id=owner_id, target_id=import_id)
    return ImportUndoResponse(removed_count=removed_count, kept_count=len(kept_ids.all()))
