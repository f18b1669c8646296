"""Runs `uvicorn shirube.main:app` as a process."""

import os
import socket
import subprocess
import sys

import httpx2
import pytest

from tests.support.environment import build_environment

PROCESS_TIMEOUT_SECONDS = 60
SECRET = "0a1b2c3d4e5f"


def start_server(listener, environment, *arguments):
    command = [sys.executable, "-m", "uvicorn", "shirube.main:app", "--fd", str(listener.fileno())]
    return subprocess.Popen(
        [*command, *arguments],
        env=os.environ | environment,
        pass_fds=[listener.fileno()],
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


@pytest.fixture
def listener():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        yield server_socket


def test_invalid_configuration_stops_all_workers(listener, database_url):
    environment = build_environment(database_url, SHIRUBE_SECRET_KEY="")
    process = start_server(listener, environment, "--workers", "2")

    try:
        output, _ = process.communicate(timeout=PROCESS_TIMEOUT_SECONDS)
    finally:
        process.terminate()

    assert "SHIRUBE_SECRET_KEY: variable is not set" in output


def test_access_log_holds_no_credential(listener, database_url):
    process = start_server(listener, build_environment(database_url))
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"

    try:
        with httpx2.Client(base_url=base_url, timeout=PROCESS_TIMEOUT_SECONDS) as client:
            client.get(f"/sign-in/verify?token={SECRET}")
            client.put(f"/device-tokens/fcm:{SECRET}")
            client.get(f"/calendar/{SECRET}.ics")
    finally:
        process.terminate()
    output, _ = process.communicate(timeout=PROCESS_TIMEOUT_SECONDS)

    assert output.count("[redacted]") == 3
    assert SECRET not in output
