import {hasBody, pathFields} from '@sanh/common/api/endpoint';
import {wireRequest} from '@sanh/common/api/request';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {serverForFile} from '../../support/testServer';
import {
  createScene,
  endpoints,
  routeSettings,
  routeTable,
  send,
  usualCaller,
} from './table/routeTable';

const server = await serverForFile(routeSettings);

const SEED = Number(process.env.FUZZ_SEED ?? 2027);

/** No field takes any of these. */
const malformed = [
  'a\0b',
  {a: {b: ['\0']}},
  ['\0'],
  `${'\u0001'.repeat(2000)}x`,
  `a${'\u0301\u0323'.repeat(16)}`,
];

/** Some fields take some of these. */
const awkward = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      null,
      '',
      ' ',
      [],
      true,
      0,
      -1,
      0.001,
      2 ** 31,
      10 ** 13,
      1e308,
      "'; drop table users; --",
      '%_\\',
      '<b>한국</b>',
      'ệ'.repeat(201),
      '0000-01-01',
      '1900-01-01',
      '2199-12-31',
      '2027-02-30',
      '00000000-0000-7000-8000-000000000000',
      ['00000000-0000-7000-8000-000000000000'],
    ),
  },
  {weight: 1, arbitrary: fc.jsonValue({maxDepth: 2})},
);

async function statusOf(request) {
  const response = await request;
  await response.arrayBuffer();
  return response.status;
}

const isRefusal = status => status >= 400 && status < 500;

test.each(Object.keys(routeTable))(
  '%s refuses malformed input, and fails on none',
  async route => {
    const endpoint = endpoints[route];
    const {callers, prepare} = await createScene(server);
    const caller = callers[usualCaller(route)];
    const valid = await prepare(route);
    const fields = Object.keys(endpoint.input.shape);
    const tryWith = (field, value) =>
      statusOf(send(caller, route, {...valid, [field]: value}));

    for (const field of fields) {
      const inUrl = !hasBody(endpoint) || pathFields(endpoint).includes(field);
      const values = inUrl
        ? ['a\0b', 'x'.repeat(5_000)]
        : [...malformed, '\ud800', 'x'.repeat(200_000)];
      for (const value of values) {
        expect(
          await tryWith(field, value),
          `${field} = ${JSON.stringify(value).slice(0, 30)}`,
        ).toSatisfy(isRefusal);
      }
    }

    if (hasBody(endpoint)) {
      const {path} = wireRequest(endpoint, {...valid, sender: undefined});
      for (const body of [
        '{"cut": ',
        '"text"',
        JSON.stringify({padding: 'x'.repeat(1_100_000)}),
      ]) {
        const request = caller.send(path, {
          method: endpoint.method,
          body,
          headers: {'content-type': 'application/json'},
        });
        expect(await statusOf(request), body.slice(0, 30)).toSatisfy(isRefusal);
      }
    }

    for (const [index, field] of fields.entries()) {
      for (const value of fc.sample(awkward, {
        seed: SEED + route.length * 100 + index,
        numRuns: 6,
      })) {
        expect(
          await tryWith(field, value),
          `${field} = ${JSON.stringify(value)}`,
        ).toBeLessThan(500);
      }
    }
  },
);
