from dev.seed.seeder import Seeder


async def seed_groups(seeder: Seeder) -> None: ...
