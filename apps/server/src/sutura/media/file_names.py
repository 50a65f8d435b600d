from pathlib import PureWindowsPath

from sutura.patient_identifiers.detector import find_patient_identifiers

MAX_FILE_NAME_LENGTH = 120


def sanitize_file_name(file_name: str) -> str:
    """Drop directories and control characters. Return "" for a name with a definite patient identifier."""
    base_name = "".join(filter(str.isprintable, PureWindowsPath(file_name).name))[:MAX_FILE_NAME_LENGTH]
    has_identifier = any(match.is_definite for match in find_patient_identifiers(base_name))
    return "" if has_identifier else base_name


def sanitize_pdf_name(file_name: str) -> str:
    stem = file_name[: -len(".pdf")] if file_name.lower().endswith(".pdf") else file_name
    return f"{sanitize_file_name(stem).strip() or 'Document'}.pdf"
