import * as fc from 'fast-check';
import { EDGE_VALUES, SAMPLE_FILES } from './sample-values.ts';
import { createObjectArbitrary, createValueArbitrary, pickWeighted } from './value-arbitrary.ts';

const REQUEST_COUNT_WITH_BODY = 24;
const REQUEST_COUNT_WITHOUT_BODY = 12;

const encodeText = (value) =>
  (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();

function encodeEntries(fields) {
  const definedEntries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return definedEntries.map(([name, value]) => [name, encodeText(value)]);
}

function encodePath(routeUrl, params, query) {
  const path = routeUrl.replace(/:(\w+)/g, (_, name) => encodeURIComponent(encodeText(params[name])));
  return `${path}?${new URLSearchParams(encodeEntries(query))}`;
}

function encodeForm({ fields, fileName }, { files }) {
  const form = new FormData();
  for (const [name, text] of encodeEntries(fields)) form.append(name, text);
  for (const [name, type] of Object.entries(files))
    form.append(name, new Blob([SAMPLE_FILES[fileName]], { type }), fileName);
  return form;
}

function createBodyArbitrary({ body, multipart }, options) {
  if (multipart) {
    return fc.record({
      fields: createObjectArbitrary(multipart.fields ?? {}, options),
      fileName: pickWeighted([1, ['valid.jpg']], [1, Object.keys(SAMPLE_FILES)]),
    });
  }
  if (!body) return fc.constant(undefined);
  const nearValidBody = createValueArbitrary(body, 'body', options);
  return fc.oneof({ weight: 10, arbitrary: nearValidBody }, fc.constantFrom(...EDGE_VALUES));
}

/** Generates distinct `{ path, body }` requests from a route's schemas. */
export async function generateRequests({ url, schema = {} }, listIds, seed) {
  const options = { listIds, allowsEdgeValue: true };
  const request = fc.record({
    params: createObjectArbitrary(schema.params?.entries ?? {}, options),
    query: createObjectArbitrary(schema.querystring?.entries ?? {}, options),
    body: createBodyArbitrary(schema, options),
  });
  const requestCount = schema.body || schema.multipart ? REQUEST_COUNT_WITH_BODY : REQUEST_COUNT_WITHOUT_BODY;
  const requests = await fc.sample(request, { seed, numRuns: requestCount, unbiased: true });
  const requestsByJson = new Map(requests.map((value) => [JSON.stringify(value), value]));
  return [...requestsByJson.values()].map(({ params, query, body }) => ({
    path: encodePath(url, params, query),
    body: schema.multipart ? encodeForm(body, schema.multipart) : body,
  }));
}
