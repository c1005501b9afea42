import { createEventLookup, createOtherEvent, createTrainerEvent, EVENTS } from './events';

/** Scrambles of these types are typed in or fetched, so they can be any puzzle's. */
export const PUZZLELESS_SCRAMBLE_TYPES = ['input', 'remoteComp', 'remoteBattle', 'remoteOther'];

export const getScrambleTypeEvent = createEventLookup([
  [EVENTS.cube2, '222so 222o 2223 2226 222nb'],
  [EVENTS.cube3, '333 333o 333noob'],
  [EVENTS.cube4, '444wca 444m 444 444yj'],
  [EVENTS.cube5, '555wca 555'],
  [EVENTS.cube6, '666wca 666si 666p 666s'],
  [EVENTS.cube7, '777wca 777si 777p 777s'],
  [EVENTS.skewb, 'skbso skbo skb skbnb'],

  [EVENTS.oneHanded, '333oh'],
  [EVENTS.fewestMoves, '333fm'],
  [EVENTS.blindfolded3, '333ni 333bld'],
  [EVENTS.blindfolded4, '444bld'],
  [EVENTS.blindfolded5, '555bld'],
  [createOtherEvent('3x3', 'With feet'), '333ft'],
  [createOtherEvent('3x3', 'Multi-blind'), 'r3ni'],

  [createTrainerEvent('2x2'), '222eg 222eg0 222eg1 222eg2 222tc 222tcp 222tcn 222lsall'],
  [
    createTrainerEvent('3x3'),
    `edges corners 333custom nocache_333bldspec nocache_333patspec pll oll ll lsll lsll2 zbll coll
     cll ell 2gll zzll zbls eols wvls vls f2l eoline eocross easyc easyxc sbrx cmll lse lsemu mt3qb
     mteole mttdr mt6cp mtcdrll mtl5ep ttll 2gen 2genl roux 3gen_F 3gen_L RrU 333drud half`,
  ],
  [
    createTrainerEvent('4x4'),
    `4edge RrUu 444ll 444ell 444edo 444cto 444ctud 444ud3c 444l8e 444ctrl 444rlda 444rlca 444poll
     444ppll`,
  ],
  [createTrainerEvent('5x5'), '5edge'],
  [createTrainerEvent('6x6'), '6edge'],
  [createTrainerEvent('7x7'), '7edge'],

  [EVENTS.clock, 'clkwca clkwcab clknf clk clko clkc clke'],
  [EVENTS.megaminx, 'mgmp mgmc mgmo mgmso'],
  [EVENTS.mirrorBlocks, 'mrbl'],
  [EVENTS.pyraminx, 'pyrso pyro pyrm pyrnb'],
  [EVENTS.square1, 'sqrs sq1h sq1t'],
  [EVENTS.relay, 'r3 r234 r2345 r23456 r234567 r234w r2345w r23456w r234567w'],
]);
