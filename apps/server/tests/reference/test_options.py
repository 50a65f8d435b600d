import pytest

from tests.helpers.http import build_auth_headers


@pytest.mark.parametrize(
    ("list_name", "expected_option"),
    [
        ("countries", {"value": "MW", "label": "Malawi"}),
        ("timezones", {"value": "Africa/Blantyre", "label": "Blantyre, Malawi"}),
        ("languages", {"value": "sw", "label": "Swahili"}),
        ("specialties", {"value": "Urology", "label": "Urology"}),
    ],
)
async def test_list_has_labelled_options(client, factory, list_name, expected_option):
    user = await factory.create_user()

    response = await client.get(f"/reference/{list_name}", headers=build_auth_headers(user))

    assert expected_option in response.json()
