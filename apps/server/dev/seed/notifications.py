from dev.seed.seeder import Seeder


async def seed_notifications(seeder: Seeder) -> None: ...
