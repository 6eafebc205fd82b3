/** Has a team's captain post what a match needs, and gives the calls that follow from that. */
export async function postWanted(team, match, wanted) {
  const path = `/matches/${match.id}`;
  const want = (body) => team.captain.call('PUT', `${path}/wanted`, body);
  await team.captain.put(`${path}/wanted`, wanted);
  return {
    match,
    path,
    want,
    /** `sender` is a team, offered as the opponent, or a person. Gives the offer's path. */
    async offer(sender, body) {
      const teamId = sender.captain && sender.id;
      const { id } = await (sender.captain ?? sender).post(`${path}/offers`, { teamId, ...body });
      return `${path}/offers/${id}`;
    },
    seenBy: async (person) => (await person.get(`${path}/wanted`)).items,
  };
}
