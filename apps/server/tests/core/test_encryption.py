from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag

from sutura.encryption import Cipher

OLD_KEY = b"o" * 32
NEW_KEY = b"n" * 32
RECORD_ID = uuid4()


def test_text_encrypted_with_an_earlier_key_still_decrypts():
    ciphertext = Cipher([OLD_KEY]).encrypt_text("手术记录", RECORD_ID)

    assert Cipher([NEW_KEY, OLD_KEY]).decrypt_text(ciphertext, RECORD_ID) == "手术记录"


def test_ciphertext_does_not_decrypt_for_another_record():
    cipher = Cipher([OLD_KEY])

    with pytest.raises(InvalidTag):
        cipher.decrypt_text(cipher.encrypt_text("notes", RECORD_ID), uuid4())


def test_ciphertext_of_a_removed_key_names_the_setting():
    ciphertext = Cipher([OLD_KEY]).encrypt_text("notes", RECORD_ID)

    with pytest.raises(LookupError, match="ENCRYPTION_KEYS"):
        Cipher([NEW_KEY]).decrypt_text(ciphertext, RECORD_ID)
