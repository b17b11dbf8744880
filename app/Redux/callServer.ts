import type {BaseQueryApi, BaseQueryFn} from '@reduxjs/toolkit/query';
import type {Endpoint} from '@sanh/common/api/endpoint';
import {wireRequest} from '@sanh/common/api/request';
import {isOutage, isWithheld, toFailure, type Failure} from '../Models/Failure';
import type {Services} from '../Services/Services';
import type {SavedAnswers} from '../Services/Session/savedAnswers';
import {
  savedDataShown,
  serverAnswered,
  serverMissed,
  type WithConnection,
} from './connectionSlice';

export interface Call {
  endpoint: Endpoint;
  input: Record<string, unknown>;
}

export type Outcome<Data> = {data: Data; error?: undefined} | {error: Failure};

/** Runs one exchange with the server, and notes whether it could be reached. */
export async function exchange<Data>(
  {dispatch, extra}: BaseQueryApi,
  run: (services: Services) => Promise<Data>,
): Promise<Outcome<Data>> {
  const services = extra as Services;
  const outcome: Outcome<Data> = await run(services).then(
    data => ({data}),
    (error: unknown) => ({error: toFailure(error)}),
  );
  if (!outcome.error) dispatch(serverAnswered(services.clock.now().getTime()));
  else if (isOutage(outcome.error)) dispatch(serverMissed());
  return outcome;
}

function send(
  {endpoint, input}: Call,
  api: BaseQueryApi,
): Promise<Outcome<unknown>> {
  return exchange(api, async ({session, client}) => {
    const caller =
      endpoint.access === 'public' || !session ? client : session.client;
    // RTK Query takes undefined for a missing answer.
    return (await caller.call(endpoint, input)) ?? null;
  });
}

/** Saves each answer, and gives the saved one when the server cannot be reached. */
async function read(
  call: Call,
  api: BaseQueryApi,
  answers: SavedAnswers,
): Promise<Outcome<unknown>> {
  const {path} = wireRequest(call.endpoint, call.input);
  const {online} = (api.getState() as WithConnection).connection;

  async function saved(): Promise<Outcome<unknown> | undefined> {
    const answer = await answers.get(path);
    if (answer) api.dispatch(savedDataShown(answer.savedAt));
    return answer && {data: answer.data};
  }

  const withoutWaiting = online ? undefined : await saved();
  if (withoutWaiting) return withoutWaiting;

  const outcome = await send(call, api);
  if (outcome.error && isOutage(outcome.error)) {
    return (await saved()) ?? outcome;
  }

  // A full disk must not hide an answer that has arrived.
  if (!outcome.error) {
    const savedAt = (api.extra as Services).clock.now().getTime();
    void Promise.allSettled([
      answers.save({path, data: outcome.data, savedAt}),
    ]);
  } else if (isWithheld(outcome.error)) {
    await answers.forget(path);
  }
  return outcome;
}

export const callServer: BaseQueryFn<Call, unknown, Failure> = (call, api) => {
  const {session} = api.extra as Services;
  const {method, access} = call.endpoint;
  const isPrivateRead =
    api.type === 'query' && method === 'GET' && access !== 'public';
  return session && isPrivateRead
    ? read(call, api, session.answers)
    : send(call, api);
};
