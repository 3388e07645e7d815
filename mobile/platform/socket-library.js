// Gives the library's script a name of its own in the web build.
export { io } from 'socket.io-client';
