import { createFakeServer, type FakeRoutes } from './fakeServer';

const ITEMS_BY_KIND = {
  suggest: ['Suggestion 1?', 'Suggestion 2?', 'Suggestion 3?', 'Suggestion 4?', 'Suggestion 5?'],
  rephrase: ['Rewrite 1?', 'Rewrite 2?', 'Rewrite 3?'],
  followup: ['Follow-up 1?', 'Follow-up 2?', 'Follow-up 3?'],
};

export const CRISIS_NOTICE = { kind: 'crisis', message: 'This deserves a person.' };

/** A fake server whose coach and interpretation return fixed text, unless `setResponse` overrides them. */
export function createFakeGenerationServer() {
  let createResponse: (() => Response | Promise<Response>) | null = null;
  const routes: FakeRoutes = {
    'POST /coach': ({ body }) => createResponse?.() ?? Response.json({ items: ITEMS_BY_KIND[body.kind], notice: null }),
    'POST /interpret': ({ body }) =>
      createResponse?.() ??
      Response.json({ text: `The situation\n${body.previousText ? 'Second text.' : 'First text.'}`, notice: null }),
  };
  return {
    ...createFakeServer(routes),
    setResponse(responseFactory: typeof createResponse) {
      createResponse = responseFactory;
    },
  };
}
