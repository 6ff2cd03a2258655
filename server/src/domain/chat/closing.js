export async function closeConversations() {}
