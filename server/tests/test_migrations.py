"""Rows stored under an earlier revision survive the upgrade."""

import psycopg

from dev.databases import create_temporary_database
from shirube.migrations import upgrade_database

INSERT_ATTACHMENT = """
    WITH message AS (
        INSERT INTO advisor_messages (title, body, topic, status)
        VALUES ('Tips', 'Text', 'other', 'draft') RETURNING id
    )
    INSERT INTO attachments (advisor_message_id, file_name, media_type, byte_count)
    SELECT id, 'flyer.pdf', 'application/pdf', 15 FROM message
    RETURNING to_jsonb(attachments)
"""


def fetch_value(database_url, statement):
    with psycopg.connect(database_url) as connection:
        [(value,)] = connection.execute(statement)
    return value


def test_attachment_of_revision_0008_is_kept_without_a_digest():
    with create_temporary_database("0008") as database_url:
        attachment = fetch_value(database_url, INSERT_ATTACHMENT)

        upgrade_database(database_url)

        upgraded = fetch_value(database_url, "SELECT to_jsonb(attachments) FROM attachments")
    assert upgraded == attachment | {"content_digest": None}
