"""The client sends the file with each preview and with the import, so the server never stores it."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile
from pydantic import Json
from sqlalchemy import select

from sutura.auth.dependencies import VerifiedProvider
from sutura.cases.service import get_local_date
from sutura.context import Context, DatabaseSession, commit_transaction
from sutura.logbooks.imports import service
from sutura.logbooks.imports.duplicates import load_duplicate_index
from sutura.logbooks.imports.parser import LogbookParser
from sutura.logbooks.imports.preview import build_preview
from sutura.logbooks.imports.schemas import (
    ImportCounts,
    ImportOptions,
    ImportPreviewResponse,
    ImportUndoResponse,
    LogbookImportResponse,
)
from sutura.logbooks.imports.table import build_table
from sutura.logbooks.models import LogbookImport
from sutura.logbooks.spreadsheets.processes import read_sheets
from sutura.logbooks.spreadsheets.sheets import MAX_FILE_SIZE_BYTES
from sutura.media.router import MULTIPART_OVERHEAD_BYTES
from sutura.pagination import Page, PageQuery, fetch_page
from sutura.rate_limits import RateLimit

UPLOAD_LIMIT = RateLimit("logbook_upload_per_user", max_count=100, window_minutes=10)
MAX_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(prefix="/imports")


async def read_uploaded_logbook(
    file: UploadFile,
    current_user: VerifiedProvider,
    context: Context,
    db_session: DatabaseSession,
    options: Annotated[Json[ImportOptions] | None, Form()] = None,
) -> LogbookParser:
    await commit_transaction(db_session)
    await context.rate_limiter.enforce_limit(UPLOAD_LIMIT, current_user.id)
    options = options or ImportOptions()
    table = await asyncio.to_thread(build_table, await read_sheets(file), options)
    return await asyncio.to_thread(LogbookParser, table, options, get_local_date(current_user))


UploadedLogbook = Annotated[LogbookParser, Depends(read_uploaded_logbook)]


@router.post("/preview", max_body_size=MAX_BODY_SIZE_BYTES)
async def preview_logbook_import(
    parser: UploadedLogbook, current_user: VerifiedProvider, db_session: DatabaseSession
) -> ImportPreviewResponse:
    duplicate_index = await load_duplicate_index(db_session, current_user.id)
    await commit_transaction(db_session)
    return await asyncio.to_thread(build_preview, parser, duplicate_index)


@router.post("", max_body_size=MAX_BODY_SIZE_BYTES)
async def import_logbook(
    file: UploadFile,
    parser: UploadedLogbook,
    current_user: VerifiedProvider,
    context: Context,
    db_session: DatabaseSession,
) -> ImportCounts:
    return await service.import_cases(
        db_session, context.cipher, parser, owner_id=current_user.id, file_name=file.filename or ""
    )


@router.get("")
async def list_logbook_imports(
    page_request: PageQuery, current_user: VerifiedProvider, db_session: DatabaseSession
) -> Page[LogbookImportResponse]:
    return await fetch_page(
        db_session,
        select(LogbookImport).where(LogbookImport.owner_id == current_user.id),
        page_request,
        sort_columns=[LogbookImport.created_at, LogbookImport.id],
        build_item=LogbookImportResponse.model_validate,
    )


@router.delete("/{import_id}")
async def undo_logbook_import(
    import_id: UUID, current_user: VerifiedProvider, db_session: DatabaseSession
) -> ImportUndoResponse:
    return await service.undo_import(db_session, owner_id=current_user.id, import_id=import_id)
