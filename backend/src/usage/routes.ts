import type {FastifyPluginAsync} from 'fastify';
import {usageReportSchema} from '@domain/usage/usageEvents';
import {parseRequest} from '../errors';

export const registerUsageRoutes: FastifyPluginAsync = async server => {
  server.post('/usage', async (request, reply) => {
    const {counts} = parseRequest(usageReportSchema, request.body);
    server.log.info({counts}, 'usage');
    return reply.status(204).send();
  });
};
