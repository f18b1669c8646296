from shirube.push.models import DevicePlatform
from shirube.schemas import ApiModel


class DeviceTokenWrite(ApiModel):
    platform: DevicePlatform
