/**
 * A minimal PDF with one line of text a page, at 72, 720. An empty line makes a page with no text,
 * like a scan. `annotations`, `font` and `catalog` are further entries, in PDF syntax.
 */
export function pdfOf(
  lines,
  { isLocked = false, annotations = [], font = '', catalog = '' } = {},
) {
  const pages = lines.flatMap((line, place) => {
    const drawing = line && `BT /F1 12 Tf 72 720 Td (${line}) Tj ET`;
    return [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents ${
        5 + 2 * place
      } 0 R/Annots[${annotations
        .map(entries => `<<${entries}>>`)
        .join('')}]/Resources<</Font<</F1 3 0 R>>>>>>`,
      `<</Length ${drawing.length}>>\nstream\n${drawing}\nendstream`,
    ];
  });
  const objects = [
    `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
    `<</Type/Pages/Count ${lines.length}/Kids[${lines
      .map((_, place) => `${4 + 2 * place} 0 R`)
      .join(' ')}]>>`,
    `<</Type/Font/Subtype/Type1/BaseFont/Helvetica${font}>>`,
    ...pages,
  ];
  const hash = `<${'ab'.repeat(32)}>`;
  const lock = isLocked
    ? `/ID[<01><01>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O ${hash}/U ${hash}>>`
    : '';
  return Buffer.from(
    `%PDF-1.4\n${objects
      .map((body, place) => `${place + 1} 0 obj\n${body}\nendobj\n`)
      .join('')}trailer\n<</Root 1 0 R${lock} >>\n%%EOF`,
  );
}
