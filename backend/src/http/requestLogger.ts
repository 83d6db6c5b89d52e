import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** URLs and headers hold tokens and codes, so only the route's pattern is logged. */
const buildLogRecord = (request: Request, response: Response, responseTime: number) => ({
  method: request.method,
  route: response.locals.routePath,
  status: response.statusCode,
  responseTime,
});

export const createRequestLogger = (logger: Logger): RequestHandler =>
  pinoHttp<Request, Response>({
    logger,
    // pino-http serializes each request, even though the quiet loggers omit it.
    serializers: { req: () => undefined },
    wrapSerializers: false,
    quietReqLogger: true,
    quietResLogger: true,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: (request, response, record: { responseTime: number }) =>
      buildLogRecord(request, response, record.responseTime),
    customErrorObject: (request, response, _error, record: { responseTime: number }) =>
      buildLogRecord(request, response, record.responseTime),
  });
