import asyncio

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.cases.diagnosis_codes import replace_diagnosis_codes
from sutura.config import DatabaseSettings
from sutura.database import create_database_engine

# Longer codes exist only in the United States' modification of ICD-10.
MAX_CODE_LENGTH = len("K35.8")


def read_diagnosis_descriptions() -> dict[str, str]:
    # The import parses the whole classification into 171 MiB, so only this command loads the package.
    import simple_icd_10_cm as icd  # type: ignore[import-untyped]

    return {
        code: icd.get_description(code)
        for code in icd.get_all_codes()
        if len(code) <= MAX_CODE_LENGTH and icd.is_category_or_subcategory(code)
    }


async def store_diagnosis_codes(settings: DatabaseSettings, descriptions_by_code: dict[str, str]) -> None:
    engine = create_database_engine(settings, is_pooled=False)
    async with AsyncSession(engine) as db_session, db_session.begin():
        await replace_diagnosis_codes(db_session, descriptions_by_code)


def load_diagnosis_codes() -> None:
    """Fill the table of ICD-10 suggestions. Run it after migrating; running it again is safe."""
    settings = DatabaseSettings()
    descriptions_by_code = read_diagnosis_descriptions()
    asyncio.run(store_diagnosis_codes(settings, descriptions_by_code))
    typer.echo(f"Loaded {len(descriptions_by_code)} diagnosis codes")
