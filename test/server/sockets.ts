import { io } from 'socket.io-client';

const opened = [];
afterEach(() => opened.splice(0).forEach(socket => socket.close()));

/** A connected socket, with the events that it has `heard` as pairs of name and payload. */
export function connect(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  opened.push(socket);
  const heard = [];
  socket.onAny((...event) => heard.push(event));
  const join = projectId => socket.emitWithAck('project:join', { projectId });
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve({ socket, heard, join })).on('connect_error', reject);
  });
}
