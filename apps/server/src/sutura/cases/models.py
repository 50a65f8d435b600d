import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey
from sutura.media.columns import MediaRefList
from sutura.media.schemas import MediaRef

INITIAL_VERSION = 1


class CaseRole(StrEnum):
    PRIMARY = auto()
    ASSISTANT = auto()
    OBSERVER = auto()


class CaseOutcome(StrEnum):
    UNCOMPLICATED = auto()
    COMPLICATION = auto()
    OTHER = auto()


class SupervisionLevel(StrEnum):
    SUPERVISOR_SCRUBBED = auto()
    SUPERVISOR_UNSCRUBBED = auto()
    INDEPENDENT = auto()
    TEACHING = auto()


class CaseLog(Base):
    __tablename__ = "case_logs"
    __table_args__ = (
        UniqueConstraint("owner_id", "client_id"),
        UniqueConstraint("owner_id", "import_key"),
        # The included columns let statistics, suggestions and search counts skip the table, where one owner's
        # cases are spread over many pages. One index with all of them could exceed 2,704 bytes per entry.
        Index(
            None,
            "owner_id",
            "date",
            "created_at",
            "id",
            postgresql_include=[
                "procedure",
                "role",
                "outcome",
                "supervision_level",
                "supervisor",
                "hospital",
            ],
        ),
        Index(None, "owner_id", "lowercase_procedure", postgresql_include=["diagnosis_code"]),
        Index(None, "import_id", postgresql_where=text("import_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # None for a case that a legal hold kept after its owner's purge. Nobody can see such a case.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # None for an imported case.
    client_id: Mapped[UUID | None]
    date: Mapped[datetime.date]
    procedure: Mapped[str]
    # Lowering every row's text is most of the cost of searching or sorting a large logbook.
    lowercase_procedure: Mapped[str] = mapped_column(Computed("lower(procedure)", persisted=True))
    diagnosis_code: Mapped[str | None]
    role: Mapped[CaseRole]
    outcome: Mapped[CaseOutcome | None]
    supervision_level: Mapped[SupervisionLevel | None]
    supervisor: Mapped[str] = mapped_column(server_default="")
    hospital: Mapped[str] = mapped_column(server_default="")
    encrypted_notes: Mapped[bytes]
    media: Mapped[list[MediaRef]] = mapped_column(MediaRefList, server_default="[]")
    # Increases with each edit that changes the case.
    version: Mapped[int] = mapped_column(server_default=str(INITIAL_VERSION))
    import_id: Mapped[UUID | None]
    # Identifies the logbook row that the case came from. An edit never changes it.
    import_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    def get_owner_id(self) -> UUID:
        """Return the owner of a case that passed a visibility predicate."""
        if self.owner_id is None:
            raise LookupError(f"case {self.id} has no owner")
        return self.owner_id


class DiagnosisCode(Base):
    __tablename__ = "diagnosis_codes"

    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    description: Mapped[str]
    # The description's normalized words and their synonyms, each after a space.
    search_text: Mapped[str]
