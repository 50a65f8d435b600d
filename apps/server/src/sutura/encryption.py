import hashlib
import os
from collections.abc import Sequence
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

KEY_ID_SIZE_BYTES = 4
NONCE_SIZE_BYTES = 12
HEADER_SIZE_BYTES = KEY_ID_SIZE_BYTES + NONCE_SIZE_BYTES


def derive_key_id(key: bytes) -> bytes:
    return hashlib.sha256(key).digest()[:KEY_ID_SIZE_BYTES]


class Cipher:
    """AES-256-GCM. The first key encrypts and every key decrypts, so that keys can be rotated.

    A ciphertext is key id, nonce, then the sealed data. record_id is authenticated with it, so a
    ciphertext that is copied to another record fails to decrypt.
    """

    def __init__(self, keys: Sequence[bytes]) -> None:
        self.active_key_id = derive_key_id(keys[0])
        self._algorithms_by_key_id = {derive_key_id(key): AESGCM(key) for key in keys}

    def encrypt_bytes(self, plaintext: bytes, record_id: UUID) -> bytes:
        nonce = os.urandom(NONCE_SIZE_BYTES)
        algorithm = self._algorithms_by_key_id[self.active_key_id]
        return self.active_key_id + nonce + algorithm.encrypt(nonce, plaintext, record_id.bytes)

    def decrypt_bytes(self, ciphertext: bytes, record_id: UUID) -> bytes:
        key_id = ciphertext[:KEY_ID_SIZE_BYTES]
        algorithm = self._algorithms_by_key_id.get(key_id)
        if algorithm is None:
            raise LookupError(f"ENCRYPTION_KEYS has no key with key_id {key_id.hex()}")
        nonce = ciphertext[KEY_ID_SIZE_BYTES:HEADER_SIZE_BYTES]
        return algorithm.decrypt(nonce, ciphertext[HEADER_SIZE_BYTES:], record_id.bytes)

    def encrypt_text(self, text: str, record_id: UUID) -> bytes:
        return self.encrypt_bytes(text.encode(), record_id)

    def decrypt_text(self, ciphertext: bytes, record_id: UUID) -> str:
        return self.decrypt_bytes(ciphertext, record_id).decode()
