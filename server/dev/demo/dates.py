from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

CAMPUS_TIME_ZONE = ZoneInfo("Asia/Tokyo")


def get_relative_instant(day_offset: int, time_of_day: str) -> datetime:
    """Return `time_of_day` ("HH:MM") on the campus date `day_offset` days from today."""
    date = datetime.now(CAMPUS_TIME_ZONE).date() + timedelta(days=day_offset)
    return datetime.combine(date, time.fromisoformat(time_of_day), CAMPUS_TIME_ZONE)
