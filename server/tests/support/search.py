async def fetch_search_results(client, query):
    return (await client.get("/search", params={"query": query})).raise_for_status().json()


async def count_search_results(client, query):
    """Return the number of results in each group that has any."""
    results = await fetch_search_results(client, query)
    return {group: len(items) for group, items in results.items() if items}
