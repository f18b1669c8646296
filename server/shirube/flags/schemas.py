from shirube.schemas import ApiModel


class FlagsRead(ApiModel):
    events: bool
    schedule: bool
    reports: bool
    advisor_messages: bool
    articles: bool


class FlagWrite(ApiModel):
    enabled: bool
