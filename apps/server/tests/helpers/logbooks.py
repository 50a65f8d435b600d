import io
import json
from datetime import date

from openpyxl import Workbook

from sutura.case_reviews.models import CaseReview
from sutura.clock import get_current_time
from sutura.logbooks.imports.duplicates import DuplicateIndex
from sutura.logbooks.imports.parser import LogbookParser
from sutura.logbooks.imports.preview import build_preview
from sutura.logbooks.imports.schemas import ImportOptions
from sutura.logbooks.imports.table import build_table
from sutura.logbooks.spreadsheets.csv_reader import read_csv
from sutura.logbooks.spreadsheets.processes import ZIP_SIGNATURE
from sutura.logbooks.spreadsheets.xlsx_reader import read_workbook
from tests.helpers.http import build_auth_headers

TODAY = date(2026, 12, 1)


def create_csv(*lines):
    return "\n".join(lines).encode()


def create_xlsx(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def preview_logbook(content, **options):
    """Build the preview for an empty logbook, without the server or a reader process."""
    sheets = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
    import_options = ImportOptions(**options)
    parser = LogbookParser(build_table(sheets, import_options), import_options, TODAY)
    return build_preview(parser, DuplicateIndex())


def get_example_values(preview, field):
    return [getattr(example.fields, field) for example in preview.examples]


def get_problems(preview):
    return [(problem.row_number, problem.field, problem.code) for problem in preview.problems]


async def post_logbook(client, owner, content, path="/logbook/imports", **options):
    return await client.post(
        path,
        files={"file": ("logbook.csv", content)},
        data={"options": json.dumps(options)},
        headers=build_auth_headers(owner),
    )


async def get_logbook(client, owner, resource, **params):
    response = await client.get(f"/logbook/{resource}", params=params, headers=build_auth_headers(owner))
    return response.raise_for_status()


async def insert_review(factory, case, reviewer, status="signed_off"):
    await factory.insert_rows(
        CaseReview(case_id=case["id"], reviewer_id=reviewer.id, status=status, decided_at=get_current_time())
    )
