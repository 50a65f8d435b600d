from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, field_validator
from pydantic.dataclasses import dataclass

from sutura.cases.models import CaseOutcome, CaseRole
from sutura.cases.schemas import CaseFields
from sutura.logbooks.spreadsheets.sheets import MAX_COLUMN_COUNT
from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.schemas import ApiModel


class ImportField(StrEnum):
    """The values are the field names of CaseFields."""

    DATE = auto()
    PROCEDURE = auto()
    ROLE = auto()
    DIAGNOSIS_CODE = auto()
    OUTCOME = auto()
    SUPERVISION_LEVEL = auto()
    SUPERVISOR = auto()
    HOSPITAL = auto()
    NOTES = auto()


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class ImportOptions(IdentifierCheckedRequest):
    """The user's corrections. Whatever is absent is detected from the file."""

    sheet_name: str | None = None
    column_fields: list[ImportField | None] | None = Field(
        default=None, max_length=MAX_COLUMN_COUNT, description="Each column's field, or null to leave it out."
    )
    date_order: DateOrder | None = None
    roles: dict[str, CaseRole | None] = Field(default={}, description="Keyed by the preview's role texts.")
    outcomes: dict[str, CaseOutcome | None] = Field(
        default={}, description="Keyed by the preview's outcome texts. Null is stored as not recorded."
    )

    @field_validator("column_fields")
    @classmethod
    def validate_unique_fields(
        cls, fields: list[ImportField | None] | None
    ) -> list[ImportField | None] | None:
        single_fields = [field for field in fields or [] if field not in (None, ImportField.NOTES)]
        if len(set(single_fields)) < len(single_fields):
            raise ValueError("only notes can come from more than one column")
        return fields


class RowProblemCode(StrEnum):
    MISSING = auto()
    INVALID = auto()
    TOO_LONG = auto()
    FUTURE_DATE = auto()
    DEFINITE_IDENTIFIER = auto()
    POSSIBLE_IDENTIFIER = auto()


# A preview can hold tens of thousands of problems, and slots take a tenth of a model's memory.
@dataclass(slots=True, config=ApiModel.model_config)
class RowProblem:
    row_number: int
    field: ImportField
    code: RowProblemCode
    excerpt: str


class ImportColumn(ApiModel):
    index: int
    header: str
    example: str
    field: ImportField | None
    is_patient_data: bool = Field(description="The column can never be imported, and has no example.")


class ValueMapping(ApiModel):
    text: str
    row_count: int


class RoleMapping(ValueMapping):
    role: CaseRole | None


class OutcomeMapping(ValueMapping):
    outcome: CaseOutcome | None
    is_recognized: bool


class AmbiguousDate(ApiModel):
    text: str
    day_first: date | None
    month_first: date | None


class ExampleCase(ApiModel):
    row_number: int
    fields: CaseFields


class ImportCounts(ApiModel):
    new_count: int = 0
    duplicate_count: int = Field(default=0, description="Rows that the logbook already has.")
    problem_count: int = Field(default=0, description="Rows with at least one problem.")


class ImportPreviewResponse(ApiModel):
    counts: ImportCounts
    sheet_names: list[str]
    sheet_name: str
    columns: list[ImportColumn]
    ambiguous_date: AmbiguousDate | None = Field(description="Set when the dates do not settle their order.")
    date_order: DateOrder | None = Field(description="Null until the user settles ambiguous dates.")
    roles: list[RoleMapping]
    outcomes: list[OutcomeMapping]
    problems: list[RowProblem]
    examples: list[ExampleCase] = Field(description="The first new cases, as they would be saved.")


class LogbookImportResponse(ApiModel):
    id: UUID
    file_name: str
    case_count: int
    created_at: datetime


class ImportUndoResponse(ApiModel):
    removed_count: int
    kept_count: int = Field(description="Cases that were edited or sent for review after the import.")
