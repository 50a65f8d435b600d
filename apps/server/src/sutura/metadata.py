from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from sutura.database import Base


def load_metadata() -> MetaData:
    """Import every feature's models.py, and return the metadata of all tables."""
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"sutura.{models_path.parent.name}.models")
    return Base.metadata
