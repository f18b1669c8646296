"""Failures of a whole import. Each leaves the imported events and articles unchanged."""

from http import HTTPStatus

from shirube.errors import AppError


class FeedError(AppError):
    """`detail` must not contain the feed's URL, which can hold a secret."""

    status = HTTPStatus.BAD_GATEWAY
    code = "feed_import_failed"


class FeedUnreachableError(FeedError):
    code = "feed_unreachable"


class FeedTimeoutError(FeedError):
    code = "feed_timeout"


class FeedTooLargeError(FeedError):
    code = "feed_too_large"


class TooManyItemsError(FeedError):
    code = "feed_too_many_items"


class FeedUnparsableError(FeedError):
    code = "feed_unparsable"
