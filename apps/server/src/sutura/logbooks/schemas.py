from datetime import date, datetime
from enum import StrEnum, auto

from pydantic import Field

from sutura.schemas import ApiModel
from sutura.users.schemas import UserSummary


class ExportFormat(StrEnum):
    CSV = auto()
    XLSX = auto()


class OverviewCounts(ApiModel):
    case_count: int
    primary_count: int
    assistant_count: int
    observer_count: int
    complication_count: int
    recorded_outcome_count: int = Field(description="The denominator of the complication rate.")
    signed_off_count: int


class MonthCounts(OverviewCounts):
    month: date = Field(description="The first day of the month.")


class ProcedureCount(ApiModel):
    procedure: str
    case_count: int


class LogbookOverviewResponse(ApiModel):
    totals: OverviewCounts
    months: list[MonthCounts] = Field(description="The months that have cases, oldest first.")
    top_procedures: list[ProcedureCount]


class ConsolidationCounts(ApiModel):
    """The first seven counts add up to caseCount: cases in the primary role are split by supervision."""

    observer_count: int
    assistant_count: int
    supervisor_scrubbed_count: int
    supervisor_unscrubbed_count: int
    independent_count: int
    teaching_count: int
    unrecorded_supervision_count: int
    case_count: int
    signed_off_count: int


class ConsolidationRow(ConsolidationCounts):
    procedure: str


class ReviewerSignOffs(ApiModel):
    reviewer: UserSummary | None = Field(description="Null for all former members together.")
    case_count: int
    last_signed_at: datetime


class LogbookReportResponse(ApiModel):
    totals: ConsolidationCounts
    rows: list[ConsolidationRow]
    sign_offs: list[ReviewerSignOffs]
