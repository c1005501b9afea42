import { compareByCreatedAt } from '../../../logbook/solve';
import { isCsTimerJson, readCsTimerJson, unwrapJson } from './csTimerJsonReader';

/** CubeTime imitates csTimer's export, but writes `scrType` outside `opt` and no `rank`. */
export const isCubeTimeJson = (json) => {
  const entries = Object.values(unwrapJson(json.properties?.sessionData) ?? {});
  return (
    isCsTimerJson(json) &&
    entries.length > 0 &&
    entries.every((entry) => entry?.scrType !== undefined && entry.rank === undefined)
  );
};

export function* readCubeTimeJson(json) {
  const { sessions } = yield* readCsTimerJson(json);
  // Session numbers are not stable between CubeTime's exports, so the name is the key.
  return {
    sessions: sessions.map((session) => ({
      ...session,
      key: session.name,
      solves: session.solves.sort(compareByCreatedAt),
    })),
  };
}
