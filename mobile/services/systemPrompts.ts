let openPromptCount = 0;

/** Marks `task` as showing system UI that the app asked for. On Android such UI sends the app to the background. */
export async function trackSystemPrompt<Result>(task: () => Promise<Result>): Promise<Result> {
  openPromptCount += 1;
  try {
    return await task();
  } finally {
    openPromptCount -= 1;
  }
}

export function isSystemPromptOpen(): boolean {
  return openPromptCount > 0;
}
