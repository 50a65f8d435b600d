"""Search conditions for a statement that joins VerificationRequest, User and Account."""

from sqlalchemy import ColumnElement, func, intersect, literal_column, or_, select, union_all

from sutura.auth.models import Account
from sutura.search.matching import select_prefix_matches
from sutura.search.models import SearchTargetType
from sutura.search.normalization import build_query_prefixes, split_words
from sutura.users.models import User
from sutura.verification.models import VerificationRequest
from sutura.verification.service import normalize_licence_number

SEARCHED_COLUMNS = [
    VerificationRequest.legal_name,
    VerificationRequest.npi,
    VerificationRequest.licence_number,
    User.display_name,
    Account.email,
]

# The expression of the table's index, which a bound parameter would not match.
LEGAL_NAME_WORDS = func.to_tsvector(literal_column("'simple'"), VerificationRequest.legal_name)


def build_substring_match(search_text: str) -> ColumnElement[bool]:
    return or_(*(column.icontains(search_text, autoescape=True) for column in SEARCHED_COLUMNS))


def build_indexed_match(search_text: str) -> ColumnElement[bool]:
    """Match a whole email address, NPI or licence number, or prefixes of the words of either name."""
    word_query = func.to_tsquery("simple", " & ".join(f"{word}:*" for word in split_words(search_text)))
    user_id_statements = [
        select(User.id).join(User.account).where(Account.email == search_text.lower()),
        select(VerificationRequest.user_id).where(
            or_(
                VerificationRequest.npi == search_text,
                VerificationRequest.normalized_licence_number
                == (normalize_licence_number(search_text) or ""),
                LEGAL_NAME_WORDS.bool_op("@@")(word_query),
            )
        ),
    ]
    if prefixes := build_query_prefixes(search_text):
        matches = intersect(*(select_prefix_matches(SearchTargetType.USER, prefix) for prefix in prefixes))
        user_id_statements.append(select(matches.subquery().c.target_id))
    return User.id.in_(union_all(*user_id_statements).subquery().select())
