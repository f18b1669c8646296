"""Every route, with who may call it and a request that succeeds on the sample data.

The rows run in order against one set of data, so a row that removes something follows its readers.
"""

from dataclasses import dataclass, field

from shirube.users.models import Role
from tests.support.advisor_messages import build_message_body
from tests.support.attachments import PDF
from tests.support.factories import build_event_body
from tests.support.reports import build_report_body
from tests.support.sample_data import SIGN_IN_TOKEN

# None is a caller without a session.
ANYONE = (None, *Role)
SIGNED_IN = tuple(Role)
OFFER_HOLDER = (Role.OFFER_HOLDER,)
CONSOLE = (Role.STAFF, Role.ADVISOR)
STAFF = (Role.STAFF,)

FILES = {"file": ("flyer.pdf", PDF)}
DEADLINE_BODY = {"title": "Entry sheet", "startsAt": "2031-01-13T12:30:00Z", "isDeadline": True}


@dataclass(frozen=True)
class Route:
    label: str
    roles: tuple
    body: dict | None = None
    query: dict | None = None
    files: dict | None = None
    # The sample of each path parameter whose sample has another name.
    samples: dict = field(default_factory=dict)

    @property
    def method(self):
        return self.label.split()[0]

    @property
    def path(self):
        return self.label.split()[1]

    def get_path_values(self, sample_data):
        return sample_data | {name: sample_data[key] for name, key in self.samples.items()}

    def build_request(self, sample_data):
        """Build the keyword arguments of `client.request`."""
        url = self.path.format_map(self.get_path_values(sample_data))
        content = {"json": self.body, "params": self.query, "files": self.files}
        return {"method": self.method, "url": url, **content}


DRAFT_EVENT = {"event_id": "draft_event_id"}
STARTED_EVENT = {"event_id": "started_event_id"}
MISSING_EVENT = {"event_id": "missing_event_id"}
DRAFT_MESSAGE = {"message_id": "draft_message_id"}
MESSAGE_FILE = {"attachment_id": "message_attachment_id"}
OWN_REPORT = {"report_id": "own_report_id"}
APPROVABLE_REPORT = {"report_id": "approvable_report_id"}
REJECTABLE_REPORT = {"report_id": "rejectable_report_id"}
MESSAGE_FILE_PATH = "/advisor-messages/{message_id}/attachments/{attachment_id}"

ROUTES = [
    Route("GET /health", ANYONE),
    Route("HEAD /health", ANYONE),
    Route("GET /openapi.json", ANYONE),
    Route("GET /config", ANYONE),
    Route("GET /flags", ANYONE),
    Route("GET /.well-known/apple-app-site-association", ANYONE),
    Route("GET /.well-known/assetlinks.json", ANYONE),
    Route("GET /delete-account", ANYONE),
    Route("GET /sign-in/verify", ANYONE),
    Route("POST /auth/link", ANYONE, {"email": "hana@example.ac.jp"}),
    Route("POST /auth/verify", ANYONE, {"token": SIGN_IN_TOKEN}),
    Route("GET /calendar/{secret}.ics", ANYONE),
    # Events and reservations.
    Route("GET /events", SIGNED_IN),
    Route("GET /events/{event_id}", SIGNED_IN),
    Route("PUT /favorites/{event_id}", SIGNED_IN),
    Route("GET /favorites", SIGNED_IN),
    Route("DELETE /favorites/{event_id}", SIGNED_IN),
    Route("POST /events/{event_id}/reservation", SIGNED_IN, {"note": "Wheelchair"}),
    Route("GET /reservations", SIGNED_IN),
    Route("GET /events/{event_id}/reservations", CONSOLE),
    Route("GET /events/{event_id}/reservations/export", CONSOLE),
    Route("POST /events/{event_id}/announcements", CONSOLE, {"message": "Bring a pen."}),
    Route("POST /events/{event_id}/check-ins", CONSOLE, {"scannedText": "Not a ticket"}),
    Route("POST /events/{event_id}/no-shows", CONSOLE, samples=STARTED_EVENT),
    Route("PATCH /reservations/{reservation_id}", CONSOLE, {"status": "attended"}),
    Route("POST /events", CONSOLE, build_event_body()),
    Route("POST /events/{event_id}/change-preview", CONSOLE, {"venue": "Room 2"}),
    Route("PATCH /events/{event_id}", CONSOLE, {"venue": "Room 2"}),
    Route("DELETE /events/{event_id}/reservation", SIGNED_IN),
    Route("DELETE /events/{event_id}", CONSOLE, samples=DRAFT_EVENT),
    Route("POST /events/{event_id}/attachments", CONSOLE, files=FILES),
    Route("GET /events/{event_id}/attachments", SIGNED_IN),
    Route("GET /events/{event_id}/attachments/{attachment_id}", SIGNED_IN),
    Route("DELETE /events/{event_id}/attachments/{attachment_id}", CONSOLE),
    # The schedule.
    Route("PUT /schedule-items/{item_id}", SIGNED_IN, DEADLINE_BODY),
    Route("GET /schedule-items", SIGNED_IN),
    Route("DELETE /schedule-items/{item_id}", SIGNED_IN),
    Route("GET /schedule/past-events", SIGNED_IN),
    Route("PUT /calendar-subscription", SIGNED_IN),
    Route("GET /calendar-subscription", SIGNED_IN),
    Route("DELETE /calendar-subscription", SIGNED_IN),
    # Reports.
    Route("GET /reports", SIGNED_IN),
    Route("GET /reports/timeline", SIGNED_IN),
    Route("GET /reports/{report_id}", SIGNED_IN),
    Route("POST /reports", OFFER_HOLDER, build_report_body()),
    Route("PUT /reports/{report_id}", OFFER_HOLDER, build_report_body(), samples=OWN_REPORT),
    Route("GET /me/reports", SIGNED_IN),
    Route("GET /me/reports/{report_id}", SIGNED_IN, samples=OWN_REPORT),
    Route("POST /reports/{report_id}/withdraw", SIGNED_IN, samples=OWN_REPORT),
    Route("DELETE /reports/{report_id}", SIGNED_IN, samples=OWN_REPORT),
    Route("GET /reports/review-queue", CONSOLE),
    Route("POST /reports/{report_id}/approve", CONSOLE, {"version": 1}, samples=APPROVABLE_REPORT),
    Route("POST /reports/{report_id}/reject", CONSOLE, {"reason": "No"}, samples=REJECTABLE_REPORT),
    # Advisor messages, articles and search.
    Route("POST /advisor-messages", CONSOLE, build_message_body()),
    Route("GET /advisor-messages", SIGNED_IN),
    Route("GET /advisor-messages/drafts", CONSOLE),
    Route("GET /advisor-messages/{message_id}", SIGNED_IN),
    Route("PUT /advisor-messages/{message_id}/read", SIGNED_IN),
    Route("PATCH /advisor-messages/{message_id}", CONSOLE, {"title": "Corrected title"}),
    Route("DELETE /advisor-messages/{message_id}", CONSOLE, samples=DRAFT_MESSAGE),
    Route("POST /advisor-messages/{message_id}/attachments", CONSOLE, files=FILES),
    Route("GET /advisor-messages/{message_id}/attachments", SIGNED_IN),
    Route(f"GET {MESSAGE_FILE_PATH}", SIGNED_IN, samples=MESSAGE_FILE),
    Route(f"DELETE {MESSAGE_FILE_PATH}", CONSOLE, samples=MESSAGE_FILE),
    Route("GET /articles", SIGNED_IN),
    Route("GET /articles/{article_id}", SIGNED_IN),
    Route("GET /search", SIGNED_IN, query={"query": "interview"}),
    # Notifications.
    Route("GET /notifications", SIGNED_IN),
    Route("POST /notifications/read", SIGNED_IN, {"ids": []}),
    Route("PUT /device-tokens/{token}", SIGNED_IN, {"platform": "ios"}),
    Route("DELETE /device-tokens/{token}", SIGNED_IN),
    # Administration.
    Route("GET /console/summary", CONSOLE),
    Route("GET /console/events", CONSOLE),
    Route("GET /members", STAFF),
    Route("GET /members/search", STAFF, query={"query": "user"}),
    Route("PUT /members/{user_id}/role", STAFF, {"role": "advisor"}),
    Route("GET /feeds", STAFF),
    Route("POST /feeds/{feed_id}/refresh", STAFF),
    Route("GET /feeds/missing-events", STAFF),
    Route(
        "POST /feeds/missing-events/{event_id}/decision",
        STAFF,
        {"decision": "keep"},
        samples=MISSING_EVENT,
    ),
    Route("PUT /flags/{name}", STAFF, {"enabled": True}),
    # The caller's account.
    Route("GET /me", SIGNED_IN),
    Route("PATCH /me", SIGNED_IN, {"displayName": "Hana"}),
    Route("DELETE /auth/session", SIGNED_IN),
    Route("DELETE /me", SIGNED_IN),
]
