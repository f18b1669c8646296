"""Builds the push gateway that the settings describe."""

import logging
from pathlib import Path

import jwt

from shirube.database import Database
from shirube.push.apns import ApnsCredentials, ApnsProvider
from shirube.push.fcm import FcmProvider, ServiceAccount
from shirube.push.gateway import DisabledPushGateway, PushGateway
from shirube.push.models import DevicePlatform
from shirube.push.provider import PushProvider
from shirube.push.provider_gateway import ProviderPushGateway
from shirube.settings import ConfigurationError, Settings

logger = logging.getLogger(__name__)

KEY_FILE_ERRORS = (OSError, ValueError, jwt.InvalidKeyError)


def create_fcm_provider(settings: Settings, service_account_file: Path) -> FcmProvider:
    try:
        account = ServiceAccount.model_validate_json(service_account_file.read_bytes())
        return FcmProvider(str(settings.fcm_url), account)
    except KEY_FILE_ERRORS:
        raise ConfigurationError(
            "SHIRUBE_FCM_SERVICE_ACCOUNT_FILE: file is not a readable service account key in JSON"
        ) from None


def create_apns_provider(settings: Settings, key_file: Path) -> ApnsProvider:
    try:
        signing_key = jwt.Key.load(key_file.read_bytes(), "ES256")
    except KEY_FILE_ERRORS:
        raise ConfigurationError(
            "SHIRUBE_APNS_KEY_FILE: file is not a readable ES256 key in PEM"
        ) from None
    credentials = ApnsCredentials(
        signing_key, settings.apns_key_id, settings.apple_team_id, settings.ios_bundle_id
    )
    return ApnsProvider(str(settings.apns_url), credentials)


def create_push_gateway(settings: Settings, database: Database) -> PushGateway:
    providers: dict[DevicePlatform, PushProvider] = {}
    if service_account_file := settings.fcm_service_account_file:
        providers[DevicePlatform.ANDROID] = create_fcm_provider(settings, service_account_file)
    if key_file := settings.apns_key_file:
        providers[DevicePlatform.IOS] = create_apns_provider(settings, key_file)
    if not providers:
        return DisabledPushGateway()
    logger.info("push delivery is on: platforms=%s", ",".join(providers))
    return ProviderPushGateway(database, providers)
