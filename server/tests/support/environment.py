def build_environment(database_url, **overrides):
    """Build the environment variables that the production entry requires."""
    return {
        "DATABASE_URL": database_url,
        "SHIRUBE_SECRET_KEY": "9d41c7e05b3a48f2a6c8e1b7d3f05a94",
        "SHIRUBE_UNIVERSITY_DOMAINS": "example.ac.jp",
        "SHIRUBE_PUBLIC_URL": "https://shirube.example.ac.jp",
        "SHIRUBE_WEBSITE_URL": "https://career.example.ac.jp",
        "SHIRUBE_SMTP_URL": "smtp://127.0.0.1:2525",
        "SHIRUBE_MAIL_FROM": "shirube@example.ac.jp",
        **overrides,
    }
