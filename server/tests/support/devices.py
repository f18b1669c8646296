from sqlalchemy import select

from shirube.push.models import DeviceToken

ANDROID_TOKEN = "fcm:token-1"
IOS_TOKEN = "0a1b2c3d"


async def register_device(client, token, platform):
    return await client.put(f"/device-tokens/{token}", json={"platform": platform})


async def list_device_tokens(session):
    return (await session.scalars(select(DeviceToken.token))).all()
