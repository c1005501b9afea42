import fc from 'fast-check';

import { UNDATED } from '../../../../utils/dateText';
import { runToCompletion } from '../../../../utils/tasks';
import { readExport } from '../../readers/__tests__/helpers';
import { writeCsTimerExport } from '../csTimerWriter';
import { buildSession, PROPERTY_OPTIONS, sessionsArbitrary } from './helpers';

const writeText = (sessions) => runToCompletion(writeCsTimerExport(sessions)).join('');
const writeJson = (...sessions) => JSON.parse(writeText(sessions));

const applyFormatLosses = (solve) => ({
  ...solve,
  penalty: solve.dnf ? 'none' : solve.penalty,
  createdAt: solve.createdAt.replace(/\d{3}Z$/, '000Z'),
});

describe('writeCsTimerExport', () => {
  it('writes the exact shape that both of csTimer’s importers accept', () => {
    expect(writeText([buildSession()])).toBe(
      String.raw`{"session1":[[[0,12345],"R U","",1700000000]],"properties":{"sessionN":1,"sessionData":"{\"1\":{\"name\":\"Main\",\"opt\":{\"scrType\":\"333\"},\"rank\":1}}"}}`,
    );
  });

  it('writes a DNF with a +2 as a DNF with its raw time', () => {
    const { session1 } = writeJson(buildSession({ dnf: true, penalty: 'plus2' }));
    expect(session1[0][0]).toEqual([-1, 12345]);
  });

  it('omits the timestamp of an undated solve', () => {
    const { session1 } = writeJson(buildSession({ createdAt: UNDATED }));
    expect(session1).toEqual([[[0, 12345], 'R U', '']]);
  });

  it('escapes markup in a session name', () => {
    const { properties } = writeJson(buildSession({ name: 'a<b & c' }));
    expect(JSON.parse(properties.sessionData)[1].name).toBe('a&lt;b &amp; c');
  });

  it('declares a session count above the default of 15', () => {
    expect(writeJson(...Array(20).fill(buildSession())).properties.sessionN).toBe(20);
  });

  it('writes one empty session when there are none', () => {
    expect(writeJson()).toMatchObject({ session1: [], properties: { sessionN: 1 } });
  });

  it('writes every solve of a session that spans several parts', () => {
    expect(writeJson(buildSession({ solveCount: 1201 })).session1).toHaveLength(1201);
  });

  it('loses only the milliseconds of dates and the +2 of DNFs when imported again', () => {
    const property = fc.property(sessionsArbitrary, (sessions) => {
      expect(readExport(writeText(sessions)).sessions).toMatchObject(
        sessions.map((session) => ({ ...session, solves: session.solves.map(applyFormatLosses) })),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
