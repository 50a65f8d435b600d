import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# OWASP's Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)

# A small pool bounds the CPU and memory that a burst of sign-ins takes from other requests.
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="hashing")


async def hash_secret(secret: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(hashing_executor, crypt_context.hash, secret)


async def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """When secret_hash is None, passlib verifies a dummy hash, so that unknown accounts take as long."""
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, crypt_context.verify, secret, secret_hash
    )
