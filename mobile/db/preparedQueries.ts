import type { Session } from './database';

/** Calls `prepareQuery` once for each session. Building the SQL of a short query costs more than running it. */
export function memoizeQuery<Query>(prepareQuery: (session: Session) => Query): (session: Session) => Query {
  const queriesBySession = new WeakMap<Session, Query>();
  return (session) => {
    const query = queriesBySession.get(session) ?? prepareQuery(session);
    queriesBySession.set(session, query);
    return query;
  };
}
