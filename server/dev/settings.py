from shirube.settings import Settings


def create_dev_settings(database_url: str, public_url: str, **overrides: object) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "secret_key": "5f0c1de8a7b24c39b6e1d04a9c7f3e82",
            "university_domains": "example.ac.jp",
            "public_url": public_url,
            "website_url": "https://career.example.ac.jp/",
            "smtp_url": "smtp://localhost",
            "mail_from": "Shirube <shirube@example.ac.jp>",
            **overrides,
        }
    )
