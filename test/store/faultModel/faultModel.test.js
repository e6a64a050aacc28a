import * as fc from 'fast-check';
import { EDIT_COMMANDS, FAULT_COMMANDS, STORAGE_COMMANDS } from './commands';
import { createSession } from './session';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 150);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 200;
const COMMANDS = { ...EDIT_COMMANDS, ...STORAGE_COMMANDS, ...FAULT_COMMANDS };

const commandNameArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...Object.keys(EDIT_COMMANDS)) },
  { weight: 2, arbitrary: fc.constant('addShop') },
  { weight: 3, arbitrary: fc.constant('waitForSaves') },
  { weight: 3, arbitrary: fc.constantFrom(...Object.keys(STORAGE_COMMANDS)) },
  { weight: 3, arbitrary: fc.constantFrom(...Object.keys(FAULT_COMMANDS)) },
);
const stepArbitrary = fc.tuple(commandNameArbitrary, fc.array(fc.nat(47), { minLength: 4, maxLength: 4 }));
const sequenceArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }));

async function runSequence(steps) {
  const session = await createSession();
  for (const [commandName, choices] of steps) {
    const remainingChoices = [...choices];
    // Distinct timestamps, without firing the save timers.
    jest.setSystemTime(Date.now() + 1000);
    await COMMANDS[commandName](session, (values) => values[remainingChoices.shift() % values.length]);
  }
  await session.restart();
}

test(
  'after any sequence of actions and faults, a restart loses no acknowledged change, record link or photo file',
  () => fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), { numRuns: SEQUENCE_COUNT }),
  TIMEOUT_MS,
);
