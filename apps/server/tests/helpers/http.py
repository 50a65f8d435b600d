from dev.settings import build_dev_settings
from sutura.auth.tokens import create_token_pair

TOKEN_SETTINGS = build_dev_settings()


def create_tokens(user):
    return create_token_pair(TOKEN_SETTINGS, user.auth_session)


def build_auth_headers(user):
    return {"Authorization": f"Bearer {create_tokens(user).access_token}"}


def get_error(response):
    """Return the status and error code of a refusal."""
    return response.status_code, response.json()["code"]


def get_item_values(response, field):
    """Return one field of every item of a page."""
    return [item[field] for item in response.raise_for_status().json()["items"]]
