import hashlib
from collections import Counter
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.cases.models import CaseLog, CaseRole

BATCH_SIZE = 1000
FINGERPRINT_SIZE_BYTES = 16


def compute_fingerprint(case_date: date, procedure: str, role: CaseRole) -> str:
    """A hash, so that the immutable import_key does not keep text that an edit later removes."""
    identity = f"{case_date} {role} {' '.join(procedure.casefold().split())}"
    return hashlib.blake2b(identity.encode(), digest_size=FINGERPRINT_SIZE_BYTES).hexdigest()


class DuplicateIndex:
    """Matches the rows of one file, in order, against the cases that a logbook already has."""

    def __init__(self) -> None:
        self._import_keys: set[str] = set()
        # Cases that no import_key describes: those typed in, and those edited since their import.
        self._unkeyed_case_counts: Counter[str] = Counter()
        self._row_counts: Counter[str] = Counter()

    def add_cases(self, cases: Iterable[tuple[date, str, CaseRole, str | None]]) -> None:
        for case_date, procedure, role, import_key in cases:
            fingerprint = compute_fingerprint(case_date, procedure, role)
            if import_key:
                self._import_keys.add(import_key)
            if not (import_key and import_key.startswith(fingerprint)):
                self._unkeyed_case_counts[fingerprint] += 1

    def assign_import_key(self, case_date: date, procedure: str, role: CaseRole) -> str | None:
        """Return the import_key of the next such row, or None when the logbook already has its case."""
        fingerprint = compute_fingerprint(case_date, procedure, role)
        import_key = f"{fingerprint}:{self._row_counts[fingerprint]}"
        self._row_counts[fingerprint] += 1
        if import_key in self._import_keys:
            return None
        if self._unkeyed_case_counts[fingerprint] > 0:
            self._unkeyed_case_counts[fingerprint] -= 1
            return None
        return import_key


async def load_duplicate_index(db_session: AsyncSession, owner_id: UUID) -> DuplicateIndex:
    duplicate_index = DuplicateIndex()
    result = await db_session.stream(
        select(CaseLog.date, CaseLog.procedure, CaseLog.role, CaseLog.import_key).where(
            CaseLog.owner_id == owner_id
        )
    )
    async for cases in result.partitions(BATCH_SIZE):
        duplicate_index.add_cases(cases)
    return duplicate_index
