from dataclasses import replace

import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["AB"] * 32)


@pytest.fixture
def override_settings(app, context):
    def replace_settings(**values):
        app.state.context = replace(context, settings=context.settings.model_copy(update=values))

    return replace_settings


async def test_apple_file_links_the_sign_in_path(anonymous, override_settings):
    override_settings(apple_team_id="TEAM123456", ios_bundle_id="jp.example.shirube")

    response = await anonymous.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.jp.example.shirube"], "components": [{"/": "/sign-in/verify"}]}
    ]


async def test_android_file_names_the_package_and_its_certificates(anonymous, override_settings):
    override_settings(
        android_package="jp.example.shirube", android_certificate_fingerprints=[FINGERPRINT]
    )

    [statement] = (await anonymous.get(ANDROID_PATH)).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "jp.example.shirube",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_unconfigured_app_link_file_is_404(anonymous, path):
    assert (await anonymous.get(path)).status_code == 404


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_title"),
    [
        ("", "en-GB", "Delete your account"),
        ("", "ja,en;q=0.8", "アカウントの削除"),
        ("?locale=en", "ja", "Delete your account"),
    ],
)
async def test_deletion_page_uses_the_requested_language(
    anonymous, query, accept_language, expected_title
):
    headers = {"Accept-Language": accept_language}

    response = await anonymous.get(f"/delete-account{query}", headers=headers)

    assert f"<title>{expected_title}</title>" in response.text


@pytest.mark.parametrize(
    ("support_email", "expected_address"),
    [(None, "shirube@example.ac.jp"), ("help@example.ac.jp", "help@example.ac.jp")],
)
async def test_deletion_page_links_the_contact_address(
    anonymous, override_settings, support_email, expected_address
):
    override_settings(support_email=support_email)

    assert f'href="mailto:{expected_address}"' in (await anonymous.get("/delete-account")).text
