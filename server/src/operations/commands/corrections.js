import { InvalidArgumentError, Option } from 'commander';
import { CORRECTABLE_FIELDS, WINDOW_FIELDS } from '../../ingestion/corrections/correctableFields.js';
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
import { listAffectedNotices } from '../noticeLookup.js';
import { runCommand } from '../runCommand.js';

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
    console.log(formatSummaries(await listAffectedNotices(dependencies.db, ids)));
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
  program
    .command('hide')
    .description('take notices off the lists and cancel their reminders, or dismiss unpublished records')
    .argument('<ids...>')
    .addOption(createReasonOption())
    .action((ids, { reason }) => runChange(ids, (dependencies) => hideNotices(dependencies, ids, reason)));
  program
    .command('unhide')
    .description('undo hide')
    .argument('<ids...>')
    .action((ids) => runChange(ids, (dependencies) => unhideNotices(dependencies, ids)));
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
  registerLinkCommands(program);
}
