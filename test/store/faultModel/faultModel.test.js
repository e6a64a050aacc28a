import * as fc from 'fast-check';
import { EDIT_COMMANDS, FAULT_COMMANDS, STORAGE_COMMANDS } from './commands';
import { createSession } from './session';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 300);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 200;
const COMMANDS = { ...EDIT_COMMANDS, ...STORAGE_COMMANDS, ...FAULT_COMMANDS };

const pickName = (commands) => fc.constantFrom(...Object.keys(commands));

// Single commands, and the runs of commands that uniform sampling would rarely produce.
const commandNamesArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.tuple(pickName(EDIT_COMMANDS)) },
  { weight: 2, arbitrary: fc.tuple(pickName(STORAGE_COMMANDS)) },
  { weight: 1, arbitrary: fc.tuple(pickName(FAULT_COMMANDS)) },
  { weight: 2, arbitrary: fc.constant(['addShop', 'updateOrder', 'waitForSaves']) },
  { weight: 2, arbitrary: pickName(EDIT_COMMANDS).map((edit) => [edit, 'waitForSaves', 'undo']) },
  {
    weight: 3,
    arbitrary: fc
      .tuple(pickName(EDIT_COMMANDS), pickName(FAULT_COMMANDS), fc.constantFrom('waitForSaves', 'restoreBackup'))
      .map((names) => [...names, 'restart']),
  },
);
const choicesArbitrary = fc.array(fc.nat(47), { minLength: 12, maxLength: 12 });
const sequenceArbitrary = fc.noBias(
  fc.array(fc.tuple(commandNamesArbitrary, choicesArbitrary), { maxLength: 30, size: 'max' }),
);

async function runSequence(steps) {
  const session = await createSession();
  for (const [commandNames, choices] of steps) {
    const remainingChoices = [...choices];
    for (const commandName of commandNames) {
      // Distinct timestamps, without firing the save timers.
      jest.setSystemTime(Date.now() + 1000);
      await COMMANDS[commandName](session, (values) => values[remainingChoices.shift() % values.length]);
    }
  }
  await session.restart();
}

test(
  'after any sequence of actions and faults, a restart loses no acknowledged change, record link or photo file',
  () => fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), { numRuns: SEQUENCE_COUNT }),
  TIMEOUT_MS,
);
