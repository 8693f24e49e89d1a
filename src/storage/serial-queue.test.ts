import { createSerialQueue } from './serial-queue';

test('starts a task only after the previous task has finished', async () => {
  const enqueueTask = createSerialQueue();
  const events: string[] = [];

  void enqueueTask(async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.push('first finished');
  });
  await enqueueTask(async () => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('runs the next task after a rejection', async () => {
  const enqueueTask = createSerialQueue();
  await enqueueTask(() => Promise.reject(new Error('Injected failure'))).catch(() => null);

  await expect(enqueueTask(async () => 'result')).resolves.toBe('result');
});
