from dev.seed.seeder import Seeder


async def seed_support_tickets(seeder: Seeder) -> None: ...
