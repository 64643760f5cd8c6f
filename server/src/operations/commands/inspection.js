import { toKoreaDate } from '@munpae/domain';
import { listCorrections, listRecordLinks } from '../../ingestion/corrections/correctionStore.js';
import { listNoticeFindings } from '../../ingestion/findings.js';
import { formatNotice, formatSummaries, listOperatorSections } from '../formatNotice.js';
import { inspectNotices, searchNotices } from '../noticeLookup.js';
import { CommandError, runCommand } from '../runCommand.js';

async function printMatches({ db }, words) {
  const { matchCount, results } = await searchNotices(db, words);
  if (matchCount === 0) throw new CommandError(`No id, title or site contains "${words.join(' ')}".`);
  console.log(formatSummaries(results));
  if (matchCount > results.length) console.log(`These are the newest ${results.length} of ${matchCount} matches.`);
}

async function printNotice({ db, clock }, id, options) {
  const [result] = await inspectNotices(db, [id]);
  const { group, notice, fieldAliases, records, corrections } = result;
  const links = (await listRecordLinks(db)).filter(({ aliases }) =>
    aliases.some((alias) => group.aliases.includes(alias)),
  );
  const findings = listNoticeFindings(result, toKoreaDate(clock.now()));
  console.log(
    options.json
      ? JSON.stringify({ notice, fieldAliases, records, corrections, links, findings }, null, 2)
      : formatNotice(result, { links, findings }),
  );
}

async function printCorrections({ db }) {
  const sections = listOperatorSections(await listCorrections(db), await listRecordLinks(db));
  console.log(sections.join('\n\n') || 'There are no corrections.');
}

export function registerInspectionCommands(program) {
  program
    .command('find')
    .description('list the notices, published or not, whose id, title or site contains every word')
    .argument('<words...>')
    .action((words) => runCommand((dependencies) => printMatches(dependencies, words)));
  program
    .command('show')
    .description("print a notice's records, and where each field came from")
    .argument('<id>', 'the id of a notice or of any of its records, such as GH:823')
    .option('--json', 'print everything as JSON')
    .action((id, options) => runCommand((dependencies) => printNotice(dependencies, id, options)));
  program
    .command('list')
    .description('list every correction, hidden notice, join and separation')
    .action(() => runCommand(printCorrections));
}
