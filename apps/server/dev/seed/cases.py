from dev.seed.seeder import Seeder


async def seed_cases(seeder: Seeder) -> None: ...
