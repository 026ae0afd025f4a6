import Fastify from 'fastify';

export const buildApp = async () => Fastify({forceCloseConnections: true});
