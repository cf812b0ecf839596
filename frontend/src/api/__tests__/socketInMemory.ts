import { EventEmitter } from 'node:events';

/** The server's side of the stand-in: it hears the client's events and pushes its own. */
export const server = new EventEmitter();
export const sockets = [];

export async function openSocket(token) {
  const heard = new EventEmitter();
  const socket = {
    token,
    connected: true,
    push: (event, payload) => heard.emit(event, payload),
    on: (event, listener) => (heard.on(event, listener), socket),
    off: (event, listener) => (heard.off(event, listener), socket),
    emit: (event, ...args) => (server.emit(event, socket, ...args), socket),
    emitWithAck: (event, payload) => new Promise((resolve) => socket.emit(event, payload, resolve)),
    timeout: () => socket,
    connect: () => ((socket.connected = true), heard.emit('connect'), socket),
    disconnect: () => ((socket.connected = false), socket),
  };
  sockets.push(socket);
  return socket;
}
