from dev.seed.seeder import Seeder


async def seed_reports(seeder: Seeder) -> None: ...
