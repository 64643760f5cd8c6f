import { InvalidArgumentError, Option } from 'commander';
import { CORRECTABLE_FIELDS, WINDOW_FIELDS } from '../../ingestion/corrections/correctableFields.js';
import { SOURCE_NAMES } from '../../ingestion/sources/definitions.js';
import { formatSummaries } from '../formatNotice.js';
import {
  hideNotices,
  joinNotices,
  separateRecords,
  setFields,
  unhideNotices,
  unlinkRecords,
  unsetFields,
} from '../noticeCorrections.js';
import { listAffectedNotices, listSourceNotices } from '../noticeLookup.js';
import { CommandError, runCommand } from '../runCommand.js';

const SET_HELP = `
Fields:
  ${CORRECTABLE_FIELDS.join(', ').replace(/(.{1,76})(?: |$)/g, '$1\n  ')}applicationWindows.<window id>.<${WINDOW_FIELDS.join('|')}>

Values:
  applyEnd=2027-01-13 applyEndTime=17:00   Korea time. A new deadline drops the source's closing time
  applicantGroups=YOUTH,NEWLYWED           codes, separated by commas
  sites="경기도 의정부시 녹양동 1; 양주시"   addresses or lines of text, separated by semicolons
  winnersAt=none                           clears the field
  unitTypes='[{"name":"16A",...}]'         any list as JSON`;

function parseReason(text) {
  if (!text.trim()) throw new InvalidArgumentError('It must not be blank.');
  return text.trim();
}

const createReasonOption = () =>
  new Option('--reason <text>', 'why, for the next operator; users do not see it')
    .argParser(parseReason)
    .makeOptionMandatory();

/** Runs `applyChange(dependencies)`, then prints the notices that hold `ids`. */
const runChange = (ids, applyChange) =>
  runCommand(async (dependencies) => {
    const { publishedCount } = await applyChange(dependencies);
    if (ids.length > 0) console.log(formatSummaries(await listAffectedNotices(dependencies.db, ids)));
    console.log(`New or changed notices: ${publishedCount}`);
  });

function registerFieldCommands(program) {
  program
    .command('set')
    .description('correct fields of a notice, or give an unpublished record its deadline')
    .argument('<id>')
    .argument('<field=value...>')
    .addOption(createReasonOption())
    .addHelpText('after', SET_HELP)
    .action((id, assignments, { reason }) =>
      runChange([id], (dependencies) => setFields(dependencies, id, assignments, reason)),
    );
  program
    .command('unset')
    .description("remove corrections, so that the sources' values apply again")
    .arguments('<id> <fields...>')
    .action((id, fields) => runChange([id], (dependencies) => unsetFields(dependencies, id, fields)));
}

/** Returns the ids of the notices of `source` whose hidden state equals `isHidden`. */
async function listSourceIds(db, source, isHidden) {
  const results = (await listSourceNotices(db, source)).filter((result) => result.isHidden === isHidden);
  if (results.length === 0) throw new CommandError(`${source} has no ${isHidden ? 'hidden' : 'visible'} notice.`);
  return results.map(({ group }) => group.id);
}

function registerHidingCommands(program) {
  const addHidingCommand = (name, description, changeNotices) =>
    program
      .command(name)
      .description(description)
      .argument('[ids...]')
      .addOption(new Option('--source <name>', 'every published notice of this source').choices(SOURCE_NAMES))
      .action((ids, { source, reason }, command) => {
        if (Boolean(source) === ids.length > 0) command.error('error: give either ids or --source');
        return runChange(ids, async (dependencies) => {
          const targetIds = source ? await listSourceIds(dependencies.db, source, name === 'unhide') : ids;
          return changeNotices(dependencies, targetIds, reason);
        });
      });
  addHidingCommand(
    'hide',
    'take notices off the lists and stop their reminders, or dismiss unpublished records',
    hideNotices,
  ).addOption(createReasonOption());
  addHidingCommand('unhide', 'undo hide', unhideNotices);
}

function registerLinkCommands(program) {
  const addPairCommand = (name, description, changePair) =>
    program
      .command(name)
      .description(description)
      .arguments('<id> <other-id>')
      .action((id, otherId, { reason }) =>
        runChange([id, otherId], (dependencies) => changePair(dependencies, [id, otherId], reason)),
      );
  addPairCommand('join', "make two notices one; the agency's latest record gives the content", joinNotices).addOption(
    createReasonOption(),
  );
  addPairCommand('separate', 'keep two records in different notices', separateRecords).addOption(createReasonOption());
  addPairCommand('unlink', 'undo join or separate, so that the grouping rules apply again', unlinkRecords);
}

export function registerCorrectionCommands(program) {
  registerFieldCommands(program);
  registerHidingCommands(program);
  registerLinkCommands(program);
}
