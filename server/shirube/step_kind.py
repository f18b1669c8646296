from enum import StrEnum


class StepKind(StrEnum):
    """A step of a selection process, shared by schedule items and report steps."""

    BRIEFING = "briefing"
    INTERNSHIP = "internship"
    ENTRY_SHEET = "entry_sheet"
    APTITUDE_TEST = "aptitude_test"
    INTERVIEW = "interview"
    OFFER = "offer"
    OTHER = "other"
