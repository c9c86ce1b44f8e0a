/** A new member, who knows their own user id. */
export async function addColleague(company, role, name = `Test ${role}`) {
  const client = await company.add(role, { name });
  const { user } = await client.call('getAccount');
  return Object.assign(client, { userId: user.id });
}

export const newGroup = (creator, title, ...others) =>
  creator.create('saveGroup', {
    title,
    userIds: others.map(other => other.userId),
  });

export const say = (author, chat, text, more = {}) =>
  author.create('sendMessage', { chatId: chat.id, text, ...more });
