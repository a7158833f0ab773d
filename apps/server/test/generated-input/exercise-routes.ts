import { MINUTE_MS } from '@campus/domain';
import { onTestFinished, vi } from 'vitest';
import { startAuthSession } from '../../src/features/auth/auth-service.ts';
import { generateRequests } from './generate-requests.ts';
import { GUARDS_PASSED_HEADER } from './populated-campus.ts';
import { createIdIndex } from './stored-rows.ts';

// Set INPUT_SEED to generate other requests.
const SEED = Number(process.env.INPUT_SEED ?? 1);
// Rows are created before they are changed and read, and deleted last. HEAD shares the handler of GET.
const METHOD_ORDER = ['POST', 'PUT', 'PATCH', 'GET', 'DELETE'];

function readUserRow({ database }, userId) {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** Restores the user's row first, because an earlier request can have changed or deleted the account. */
async function signIn({ database, context }, userRow) {
  await database
    .insertInto('users')
    .values(userRow)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(userRow))
    .execute();
  return startAuthSession(context, userRow);
}

/** The rate limiter reads the system time, not the campus's clock. */
function expireRateLimits() {
  vi.setSystemTime(Date.now() + MINUTE_MS);
}

async function sendRequests(campus, tokens, { method, url }, requests) {
  const responses = [];
  for (const request of requests) {
    const { status, headers, body } = await campus.request(tokens, method, request.path, request.body);
    responses.push({ route: `${method} ${url}`, request, status, body });
    // A guard does not read the input, so it would reject the remaining requests too.
    if ([401, 403].includes(status) && !headers.has(GUARDS_PASSED_HEADER)) break;
  }
  return responses;
}

/** Sends generated requests to every route as `user`, who can be null, and returns the responses. */
export async function exerciseRoutes(campus, user) {
  onTestFinished(() => void vi.useRealTimers());
  const userRow = user && (await readUserRow(campus, user.id));
  const routes = METHOD_ORDER.flatMap((method) => campus.routes.filter((route) => route.method === method));
  const idIndex = createIdIndex(campus.database);

  const responses = [];
  let tokens = null;
  let hasDataChanged = true;
  for (const [routeIndex, route] of routes.entries()) {
    expireRateLimits();
    if (hasDataChanged) {
      await idIndex.addNewTables();
      tokens = userRow && (await signIn(campus, userRow));
    }
    const listIds = (fieldName) => idIndex.listIds(route.url, fieldName);
    const requests = await generateRequests(route, listIds, SEED * routes.length + routeIndex);
    const routeResponses = await sendRequests(campus, tokens, route, requests);
    hasDataChanged = route.method !== 'GET' && routeResponses.some(({ status }) => status < 300);
    responses.push(...routeResponses);
  }
  return responses;
}
