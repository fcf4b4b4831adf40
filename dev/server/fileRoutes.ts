import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import express, {type ErrorRequestHandler, type Router} from 'express';
import {getErrorCode} from '../../domain/errors';
import {createNodeFiles} from '../node/nodeFiles';
import {checkPath} from './confinement';

const sendError: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next,
) => {
  // The status stays 200: the app handles these errors, and the browser would log any other status.
  response.json({error: {code: getErrorCode(error), message: error.message}});
};

/** Serves the `Files` service, and copies and uploads for the simulated photo library. */
export const createFileRoutes = (dataDirectory: string): Router => {
  const files = createNodeFiles(dataDirectory);
  const resolvePath = (relativePath: string): string =>
    path.join(dataDirectory, checkPath(relativePath));

  const operations = new Map<
    string,
    (first: string, second: string) => Promise<unknown>
  >([
    ['exists', files.exists],
    ['readText', files.readText],
    ['writeText', files.writeText],
    ['makeDirectory', files.makeDirectory],
    ['listDirectory', files.listDirectory],
    [
      'move',
      (source, destination) => files.move(source, checkPath(destination)),
    ],
    [
      'copy',
      (source, destination) => files.copy(source, checkPath(destination)),
    ],
    ['remove', files.remove],
    ['getSizeBytes', files.getSizeBytes],
    ['getFreeBytes', files.getFreeBytes],
  ]);

  return express
    .Router()
    .use('/data', express.static(dataDirectory))
    .put('/upload', async (request, response) => {
      await pipeline(
        request,
        createWriteStream(resolvePath(String(request.query.path))),
      );
      response.json({result: null});
    })
    .post(
      '/files/:operation',
      express.json({limit: '50mb'}),
      async (request, response) => {
        const [firstPath = '', secondArgument = '']: string[] = request.body;
        const operation = operations.get(request.params.operation);
        if (!operation) {
          throw new Error(
            `unknown file operation: ${request.params.operation}`,
          );
        }
        response.json({
          result:
            (await operation(checkPath(firstPath), secondArgument)) ?? null,
        });
      },
    )
    .use(sendError);
};
