import * as v from 'valibot';

/** How far, in points, a label may sit below its field, or reach into it. */
const SLACK = 4;
const WIDEST_GAP_AFTER_BOX = 20;

/** A piece of a page's text, and where its baseline starts. */
export type Run = { text: string; x: number; y: number; endsLine: boolean };

const OptionalText = v.nullish(v.string(), '');
const AnnotationSchema = v.object({
  subtype: v.picklist(['Widget', 'FreeText']),
  rect: v.tuple([v.number(), v.number(), v.number(), v.number()]),
  hidden: v.optional(v.literal(false)),
  password: v.optional(v.literal(false)),
  pushButton: v.optional(v.literal(false)),
  checkBox: v.optional(v.boolean()),
  radioButton: v.optional(v.boolean()),
  fieldName: OptionalText,
  alternativeText: OptionalText,
  fieldValue: v.nullish(v.union([v.string(), v.array(v.string())]), ''),
  exportValue: OptionalText,
  buttonValue: OptionalText,
  options: v.optional(
    v.array(
      v.object({ exportValue: OptionalText, displayValue: OptionalText }),
    ),
    [],
  ),
  contentsObj: v.optional(v.object({ str: v.string() }), { str: '' }),
});
type Annotation = v.InferOutput<typeof AnnotationSchema>;

const isTickBox = (field: Annotation) => field.checkBox || field.radioButton;

function shownValue(field: Annotation): string {
  const { fieldValue, options } = field;
  if (field.subtype === 'FreeText') {
    return field.contentsObj.str;
  }
  if (isTickBox(field)) {
    return fieldValue && fieldValue === (field.exportValue || field.buttonValue)
      ? '[x]'
      : '[ ]';
  }
  return [fieldValue]
    .flat()
    .map(
      value =>
        options.find(option => option.exportValue === value)?.displayValue ??
        value,
    )
    .join(', ');
}

/** A tick box is labelled by the text after it on its line, and any other field by the text before. */
function labelOf(field: Annotation, leftToRight: Run[]): Run | undefined {
  const [left, bottom, right, top] = field.rect;
  const line = leftToRight.filter(({ y }) => y >= bottom - SLACK && y <= top);
  return isTickBox(field)
    ? line.find(
        ({ x }) => x >= right - SLACK && x <= right + WIDEST_GAP_AFTER_BOX,
      )
    : line.findLast(({ x }) => x < left);
}

/** Puts what was filled in beside its label. A field with no label on its line goes last, under its own name. */
export function addFormValues(runs: Run[], annotations: unknown[]): void {
  const leftToRight = runs
    .filter(run => run.text.trim())
    .sort((a, b) => a.x - b.x);
  for (const annotation of annotations) {
    const { success, output: field } = v.safeParse(
      AnnotationSchema,
      annotation,
    );
    const value = success && shownValue(field).trim();
    if (!value) {
      continue;
    }
    const label = labelOf(field, leftToRight);
    if (label) {
      label.text = isTickBox(field)
        ? `${value} ${label.text}`
        : `${label.text} ${value}`;
    } else {
      const name = field.alternativeText || field.fieldName;
      const [x, y] = field.rect;
      runs.push({
        text: name ? `\n${name}: ${value}` : `\n${value}`,
        x,
        y,
        endsLine: false,
      });
    }
  }
}
