import { isSystemPromptOpen, trackSystemPrompt } from './systemPrompts';

test('stays open until the outer of two prompts closes', async () => {
  const isOpenAfterInnerPrompt = await trackSystemPrompt(async () => {
    await trackSystemPrompt(async () => undefined);
    return isSystemPromptOpen();
  });

  expect(isOpenAfterInnerPrompt).toBe(true);
});

test('closes when the task rejects', async () => {
  await expect(trackSystemPrompt(() => Promise.reject(new Error('No activity')))).rejects.toThrow('No activity');

  expect(isSystemPromptOpen()).toBe(false);
});
