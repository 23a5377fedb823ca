import pytest

from coolside.core.translations import Locale, load_catalog
from coolside.models.payment import CheckoutStatus
from tests.factories import create_service_request
from tests.helpers import open_checkout


def count_texts(node):
    if isinstance(node, str):
        return 1
    return sum(map(count_texts, node.values() if isinstance(node, dict) else node))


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


@pytest.mark.parametrize("locale", [Locale.ES, Locale.FR])
def test_page_catalog_has_as_many_texts_as_english(locale):
    assert count_texts(load_catalog(locale, "pages")) == count_texts(
        load_catalog(Locale.EN, "pages")
    )


@pytest.mark.parametrize(
    ("checkout_status", "expected_title"),
    [
        (CheckoutStatus.PAID, "Payment received"),
        (CheckoutStatus.FAILED, "Payment did not go through"),
        (CheckoutStatus.OPEN, "We are checking your payment"),
    ],
)
async def test_return_page_shows_the_providers_state(
    session, gateway, customer, customer_client, anonymous_client, checkout_status, expected_title
):
    job = await create_service_request(session, customer=customer, status="pending_payment")
    session_id = (await open_checkout(customer_client, job.id))["providerSessionId"]
    gateway.set_checkout_status(session_id, checkout_status)

    response = await anonymous_client.get(gateway.get_checkout(session_id).order.return_url)

    assert f"<h1>{expected_title}</h1>" in response.text
