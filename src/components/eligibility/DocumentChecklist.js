/** The usual documents of a notice. The rule data lists none yet. */
export default function DocumentChecklist() {
  return null;
}
