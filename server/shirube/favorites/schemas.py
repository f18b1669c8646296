from datetime import datetime
from uuid import UUID

from shirube.schemas import ApiModel


class FavoriteRead(ApiModel):
    event_id: UUID
    created_at: datetime
