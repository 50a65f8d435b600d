from dev.seed.seeder import Seeder


async def seed_verification_requests(seeder: Seeder) -> None: ...
