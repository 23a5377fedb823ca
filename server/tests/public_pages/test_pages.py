import pytest


@pytest.mark.parametrize("locale", ["en", "es", "fr"])
@pytest.mark.parametrize("path", ["/help", "/privacy", "/account-deletion"])
async def test_public_page_shows_the_firms_contact_details(anonymous_client, path, locale):
    response = await anonymous_client.get(path, params={"locale": locale})

    assert 'href="mailto:care@coolside.example"' in response.text


@pytest.mark.parametrize(
    ("accept_language", "expected_title"),
    [("fr-CA,fr;q=0.9,en;q=0.8", "Aide"), ("de, ES", "Ayuda"), ("ja", "Help")],
)
async def test_page_follows_the_browsers_language(
    anonymous_client, accept_language, expected_title
):
    response = await anonymous_client.get("/help", headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_title}</h1>" in response.text


async def test_locale_parameter_overrides_the_browsers_language(anonymous_client):
    response = await anonymous_client.get("/help?locale=es", headers={"Accept-Language": "fr"})

    assert "<h1>Ayuda</h1>" in response.text
