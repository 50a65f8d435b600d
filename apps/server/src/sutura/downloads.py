from urllib.parse import quote


def build_download_headers(file_name: str) -> dict[str, str]:
    """Percent-encoding preserves any script, and keeps file_name out of the header's syntax."""
    return {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"}
