async def erase_account(client, user):
    (await client.put(f"/deletion-requests/{user.id}")).raise_for_status()
    return await client.post(f"/deletion-requests/{user.id}/process")
