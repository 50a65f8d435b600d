from sutura.cases.models import CaseLog
from sutura.errors import ConflictError, ErrorCode


def require_current_version(case_log: CaseLog, version: int) -> None:
    if version != case_log.version:
        raise ConflictError(
            ErrorCode.CASE_VERSION_CONFLICT, f"version must be {case_log.version}, got {version}"
        )
