// Records each push, and keeps it in its recipient's mailbox until their app has shown it.

import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { json, Router } from 'express';

import { openJsonFile } from './jsonFile.js';

export function createPushRouter(dataDirectory) {
  const { state: pushes, saveState } = openJsonFile(path.join(dataDirectory, 'pushes.json'), []);
  const listPushes = (userId) => pushes.filter((push) => push.userId === userId);
  const router = Router().use(json());

  router.post('/:userId', ({ params, body }, response) => {
    pushes.push({ id: randomUUID(), userId: params.userId, payload: body, isDelivered: false });
    saveState();
    response.sendStatus(204);
  });

  router.get('/:userId', ({ params }, response) => {
    response.json(listPushes(params.userId));
  });

  router.get('/:userId/undelivered', ({ params }, response) => {
    response.json(listPushes(params.userId).filter((push) => !push.isDelivered));
  });

  router.delete('/:userId/undelivered/:pushId', ({ params }, response) => {
    const push = listPushes(params.userId).find(({ id }) => id === params.pushId);
    if (push) push.isDelivered = true;
    saveState();
    response.sendStatus(push ? 204 : 404);
  });

  return router;
}
