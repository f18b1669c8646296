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
INSERT_USER = """
    INSERT INTO users (email, display_name, student_no)
    VALUES ('hana@example.ac.jp', '佐藤 花', '24E10582') RETURNING to_jsonb(users)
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


def test_user_of_revision_0008_is_unchanged():
    with create_temporary_database("0008") as database_url:
        user = fetch_value(database_url, INSERT_USER)

        upgrade_database(database_url)

        upgraded = fetch_value(database_url, "SELECT to_jsonb(users) FROM users")
    assert upgraded == user
