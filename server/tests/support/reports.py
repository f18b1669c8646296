from tests.support.factories import CURRENT_YEAR


def build_step(date="2025-03-03", **overrides):
    return {"date": date, "place": "Online", "action": "First interview", **overrides}


def build_report_body(**overrides):
    """Build the JSON body of a valid submission."""
    return {
        "status": "submitted",
        "industry": "it",
        "companyCategory": "Web start-up",
        "gradYear": CURRENT_YEAR,
        "message": "Record yourself for ten minutes a day, and start before you feel ready.",
        "steps": [build_step()],
        **overrides,
    }


async def post_report(writer, **overrides):
    return await writer.post("/reports", json=build_report_body(**overrides))


async def put_report(writer, report, **overrides):
    return await writer.put(f"/reports/{report['id']}", json=build_report_body(**overrides))


async def submit_report(writer, **overrides):
    return (await post_report(writer, **overrides)).raise_for_status().json()


async def post_action(client, report, action, **body):
    """`action` is "approve", "reject" or "withdraw"."""
    return await client.post(f"/reports/{report['id']}/{action}", json=body or None)


async def publish_report(writer, reviewer, **overrides):
    report = await submit_report(writer, **overrides)
    return (await post_action(reviewer, report, "approve")).raise_for_status().json()


def get_ids(reports):
    return [report["id"] for report in reports]
