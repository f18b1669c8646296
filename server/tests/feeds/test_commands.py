from tests.support.feeds import build_calendar, build_vevent

FEED_URL = "https://coop.example.jp/events.ics"


async def test_import_feed_prints_what_was_created_and_skipped(run_command, tmp_path):
    path = tmp_path / "events.ics"
    invalid_vevent = build_vevent(uid="invalid", summary="Seminar", dtstart=None)
    path.write_bytes(build_calendar(build_vevent(), invalid_vevent).encode())

    result = await run_command("import-feed", str(path), "--host-body", "coop")

    assert "created 1, updated 0, unchanged 0, skipped 1" in result.output
    assert "skipped Seminar: DTSTART" in result.output


async def test_import_feed_names_a_missing_file(run_command, tmp_path):
    result = await run_command("import-feed", str(tmp_path / "absent.ics"), "--host-body", "coop")

    assert result.exit_code == 1
    assert "absent.ics: No such file" in result.output


async def test_feed_added_twice_is_listed_once(run_command):
    await run_command("add-feed", FEED_URL, "--host-body", "coop")
    await run_command("add-feed", FEED_URL.replace("https", "webcal"), "--host-body", "coop")

    assert (await run_command("list-feeds")).output.count("coop.example.jp") == 1


async def test_add_feed_refuses_another_host_for_a_registered_feed(run_command):
    await run_command("add-feed", FEED_URL, "--host-body", "coop")

    result = await run_command("add-feed", FEED_URL, "--host-body", "other")

    assert "registered with host_body=coop" in result.output


async def test_add_feed_refuses_a_path(run_command):
    assert (await run_command("add-feed", "events.ics", "--host-body", "coop")).exit_code == 2


async def test_removed_feed_is_not_listed(run_command):
    await run_command("add-feed", FEED_URL, "--host-body", "coop")

    await run_command("remove-feed", FEED_URL)

    assert (await run_command("list-feeds")).output == "no feed is registered\n"
