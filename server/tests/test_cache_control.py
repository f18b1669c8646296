async def test_response_forbids_caching(student):
    assert (await student.get("/me")).headers["cache-control"] == "no-store"
