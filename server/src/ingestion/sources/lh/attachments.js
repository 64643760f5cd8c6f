import { listAttachments } from '../../parsing/attachments.js';
import { parseText } from '../../parsing/text.js';
import { groupBy, listRows, listUnique, sortByContent } from '../../parsing/values.js';

// A notice for many complexes has several drawings of each. The rest are on the notice's own page.
const MAX_DRAWING_COUNT = 12;

const isFloorPlan = ({ kindName, fileName }) => /평면/.test(`${kindName} ${fileName}`);

// Each link opens a page that shows the image, and file names are the designer's, so a drawing is named by its kind.
function listDrawings(rows) {
  const drawings = sortByContent(
    rows.map((row) => ({
      siteName: parseText(row.BZDT_NM ?? row.LCC_NT_NM),
      kindName: parseText(row.SL_PAN_AHFL_DS_CD_NM ?? row.LS_SPL_INF_UPL_FL_DS_CD_NM) ?? '단지 이미지',
      fileName: parseText(row.CMN_AHFL_NM)?.replace(/\.\w+$/, ''),
      url: row.AHFL_URL,
    })),
  );
  const hasSeveralSites = listUnique(drawings.map(({ siteName }) => siteName)).length > 1;
  const getName = ({ siteName, kindName }) => listUnique([hasSeveralSites ? siteName : null, kindName]).join(' ');
  return [...groupBy(drawings, getName)]
    .flatMap(([name, members]) =>
      members.map((drawing) => ({
        ...drawing,
        kind: 'PLAN',
        name: members.length > 1 && drawing.fileName ? `${name} (${drawing.fileName})` : name,
      })),
    )
    .sort((first, second) => isFloorPlan(second) - isFloorPlan(first))
    .slice(0, MAX_DRAWING_COUNT);
}

/** Reads the files of `dsAhflInfo` and the drawings of `dsSbdAhfl`. */
export const parseLhAttachments = ({ dsAhflInfo, dsSbdAhfl }) =>
  listAttachments([
    ...listRows(dsAhflInfo).map((row) => ({
      name: row.CMN_AHFL_NM,
      url: row.AHFL_URL,
      kindName: row.SL_PAN_AHFL_DS_CD_NM,
    })),
    ...listDrawings(listRows(dsSbdAhfl)),
  ]);
