/** Locks someone other than whoever is acting. A name or a deleted account has nothing to hold. */
export const lockIfAccount = (work, userId) =>
  work.lock({ users: [userId] }).catch((error) => {
    if (error.problem?.code !== 'signed_out') throw error;
  });
