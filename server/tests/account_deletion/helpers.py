async def post_erasure(client, user):
    (await client.put(f"/deletion-requests/{user.id}")).raise_for_status()
    return await client.post(f"/deletion-requests/{user.id}/process")


async def erase_account(client, user):
    return (await post_erasure(client, user)).raise_for_status()
