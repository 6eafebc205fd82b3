import { Server } from 'socket.io';
import { MAX_BODY_BYTES } from '#rules/limits.js';
import { switchOf } from '#rules/notices.js';
import { problem } from '#rules/problems.js';
import { joinCluster } from '../../db/cluster.js';
import { describeError } from '../../http/errors.js';
import { Refusal } from '../../services/refusal.js';
import { findNotices } from '../notices/queries.js';
import { noticeShape } from '../notices/shapes.js';
import { answerCalls, groundRoom, tournamentRoom } from './socket-calls.js';

const LONGEST_TIMER = 2 ** 31 - 1;

// Rooms hold one user or one session and never a team: who may hear is looked up for each event.
export const userRoom = (userId) => `user ${userId}`;
const sessionRoom = (sessionId) => `session ${sessionId}`;

const publicPart = (notice) =>
  Object.fromEntries(Object.keys(noticeShape.properties).map((name) => [name, notice[name]]));

function admitSignedIn(io, context, identify) {
  const sessionOf = ({ handshake: { auth } }) =>
    typeof auth.token === 'string' ? identify(auth.token) : null;

  io.use(async (socket, next) => {
    try {
      socket.data.session = await sessionOf(socket);
      if (!socket.data.session) throw new Refusal(problem('signed_out'));
      next();
    } catch (error) {
      const data = describeError(error, context);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', async (socket) => {
    const { id, userId, expiresAt } = socket.data.session;
    socket.join([userRoom(userId), sessionRoom(id)]);
    const lifetime = Math.min(expiresAt - Date.parse(context.clock.now()), LONGEST_TIMER);
    const expiry = setTimeout(() => socket.disconnect(true), lifetime).unref();
    socket.on('disconnect', () => clearTimeout(expiry));
    // A sign-out between the check above and joining the room would have missed this socket.
    const stillValid = await sessionOf(socket).catch(() => null);
    if (!stillValid) socket.disconnect(true);
  });
}

/** The job that hangs up on suspended accounts, even if the command's events were lost. */
export async function disconnectSuspended({ db }, io) {
  const ids = await db('accounts').whereNotNull('suspendedAt').pluck('id');
  if (ids.length > 0) io.local.in(ids.map(userRoom)).disconnectSockets(true);
}

/** Passes what committed transactions raised on to the users' open apps. */
export function attachSockets(app, context, identify) {
  const { db, events, log } = context;
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_BODY_BYTES,
  });
  app.decorate('io', io);
  // The phones reconnect by themselves after a closed transport, but not after a disconnect.
  app.addHook('preClose', async () => void io.engine.close());
  if (context.config.databaseUrl) {
    // Reconnecting makes each app catch up, and has its session checked again.
    const reconnectAll = () => io.sockets.sockets.forEach((socket) => socket.conn.close());
    app.addHook('onClose', joinCluster(io, context, reconnectAll));
  }
  admitSignedIn(io, context, identify);
  answerCalls(io, context);

  events.on('changed', ({ userIds, ...change }) => {
    // With no room named, Socket.IO would send to everyone.
    if (userIds.length > 0) io.to(userIds.map(userRoom)).emit('changed', change);
  });

  events.on('message', ({ userIds, message }) =>
    io.to(userIds.map(userRoom)).emit('message:new', message),
  );
  events.on('groundChanged', (id) => io.to(groundRoom(id)).emit('changed', { kind: 'ground', id }));
  events.on('tournamentChanged', ({ id, toldIds }) =>
    io
      .to(tournamentRoom(id))
      .except(toldIds.map(userRoom))
      .emit('changed', { kind: 'tournament', id }),
  );

  events.on('sessionEnded', (id) => io.in(sessionRoom(id)).disconnectSockets(true));

  events.on('notices', async (rows) => {
    // Whoever acted gets their reply first, since two squads' notices take a while to send.
    await new Promise(setImmediate);
    try {
      const seqs = rows.map((row) => row.seq);
      for (const notice of await findNotices(db, seqs)) {
        const { quiet } = rows.find((row) => row.id === notice.id);
        const muted = notice.switchedOff.includes(switchOf(notice.type));
        io.to(userRoom(notice.userId)).emit('notice:new', { ...publicPart(notice), quiet, muted });
      }
    } catch (error) {
      // They are safe in the inbox, where the app finds them when it next looks.
      log.error({ err: error }, 'Notices were not sent live');
    }
  });
}
