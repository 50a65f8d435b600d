from dataclasses import dataclass

from sutura.case_reviews.models import CaseComment
from sutura.cases.models import CaseLog
from sutura.chat.models import Message
from sutura.database import Base


@dataclass(frozen=True)
class EncryptedColumn:
    name: str
    plaintext_name: str


# Each is encrypted with its row's id as the record_id. Key rotation and the data export read this list.
ENCRYPTED_COLUMNS: dict[type[Base], EncryptedColumn] = {
    Message: EncryptedColumn("encrypted_text", plaintext_name="text"),
    CaseLog: EncryptedColumn("encrypted_notes", plaintext_name="notes"),
    CaseComment: EncryptedColumn("encrypted_text", plaintext_name="text"),
}
