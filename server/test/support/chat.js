import { connect } from './socket.js';

/** Team `a`, which has a vice-captain, has challenged `b`. `online(person)` opens their chat. */
export async function chatScene(app, t) {
  const [a, b] = [await app.team({ size: 3 }), await app.team()];
  await app.setRole(a, a.people[1], 'vice_captain');
  const challenge = await app.challenge(a, b, { inHours: 3 });
  const [{ id: conversationId }] = (
    await b.captain.get(`/conversations?teamId=${a.id}&otherTeamId=${b.id}`)
  ).items;
  async function online(person) {
    const live = await connect(app.url, person.token);
    t.after(() => live.socket.close());
    const call = (name, more) => live.socket.emitWithAck(name, { conversationId, ...more });
    const texts = () =>
      live.heard.filter(({ name }) => name === 'message:new').map(({ text }) => text);
    return {
      ...live,
      call,
      texts,
      say: (text, clientId) => call('message:send', { text, clientId }),
    };
  }
  return { a, b, challenge, online, path: `/conversations/${conversationId}` };
}
