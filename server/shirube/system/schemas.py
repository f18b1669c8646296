from shirube.schemas import ApiModel


class CampusConfig(ApiModel):
    university_domains: list[str]
    website_url: str
    time_zone: str
    graduation_month: int
