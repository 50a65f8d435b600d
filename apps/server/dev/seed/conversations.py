from dev.seed.seeder import Seeder


async def seed_conversations(seeder: Seeder) -> None: ...
