from dev.seed.seeder import Seeder


async def seed_surgical_sessions(seeder: Seeder) -> None: ...
