from dev.seed.seeder import Seeder


async def seed_organizations(seeder: Seeder) -> None: ...
