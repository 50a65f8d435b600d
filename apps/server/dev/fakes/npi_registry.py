from sutura.integrations.npi_registry import NpiRecord, NpiStatus, PersonName


def build_active_record(first_name: str, middle_name: str, last_name: str, specialty: str) -> NpiRecord:
    name = PersonName(first_name=first_name, middle_name=middle_name, last_name=last_name)
    return NpiRecord(NpiStatus.ACTIVE, names=(name,), specialty=specialty)


# None stands for a registry that does not answer.
RECORDS_BY_NPI = {
    "1234567893": build_active_record("DANIEL", "CHIDI", "OKAFOR", "Surgery"),
    "1999999984": build_active_record("JOSE", "D", "ORTIZ VEGA", "Surgery, Vascular Surgery"),
    "1999999976": build_active_record("HANNAH", "", "COLE", "Nurse Anesthetist, Certified Registered"),
    "1999999968": NpiRecord(NpiStatus.ORGANIZATION),
    "1999999950": NpiRecord(NpiStatus.DEACTIVATED),
    "1999999992": None,
}


class FakeNpiRegistry:
    async def fetch_record(self, npi: str) -> NpiRecord | None:
        return RECORDS_BY_NPI.get(npi, NpiRecord(NpiStatus.NOT_FOUND))
