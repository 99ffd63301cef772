import { AppError } from '../../../../src/domain/errors';
import { MAX_FILE_PAGES } from '../../../../src/domain/knowledge/importing';
import { addFormValues, type Run } from './formValues';

type Pdf = Awaited<ReturnType<typeof import('unpdf').getDocumentProxy>>;

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const refusal = (message: string) => new AppError('invalid', message);

async function pageText(pdf: Pdf, number: number): Promise<string> {
  const page = await pdf.getPage(number);
  const items = (await page.getTextContent()).items.filter(
    item => 'str' in item,
  );
  // A PDF keeps such letters in drawing order, and each writer splits and joins them differently.
  if (items.some(item => item.dir === 'rtl' || RIGHT_TO_LEFT.test(item.str))) {
    throw refusal(
      `Page ${number} has right-to-left text, such as Arabic or Hebrew, which comes out of a PDF in the wrong order. Save the original as a text file and import that.`,
    );
  }
  const runs = items.map(
    ({ str, hasEOL, transform: [, , , , x, y] }): Run => ({
      text: str,
      x,
      y,
      endsLine: hasEOL,
    }),
  );
  addFormValues(runs, await page.getAnnotations());
  return (
    runs
      .map(run => run.text + (run.endsLine ? '\n' : ''))
      .join('')
      // Private-use characters are glyphs that only the PDF's own font can draw.
      .replace(/\p{Co}/gu, '')
  );
}

async function checkReadable(pdf: Pdf): Promise<void> {
  if (pdf.numPages > MAX_FILE_PAGES) {
    throw refusal(
      `That PDF has ${pdf.numPages} pages. The limit is ${MAX_FILE_PAGES}.`,
    );
  }
  const { info } = await pdf.getMetadata();
  const { IsXFAPresent, IsAcroFormPresent } = info as Record<string, unknown>;
  if (IsXFAPresent && !IsAcroFormPresent) {
    throw refusal(
      'That PDF is an XFA form, whose pages hold none of its text. Print it to a new PDF first.',
    );
  }
}

/** The text of each page, with what was filled in on it. */
export async function* pdfPages(bytes: Uint8Array): AsyncGenerator<string> {
  const { getDocumentProxy } = await import('unpdf');
  let pdf: Pdf | undefined;
  try {
    pdf = await getDocumentProxy(bytes, { verbosity: 0 });
    await checkReadable(pdf);
    for (let number = 1; number <= pdf.numPages; number++) {
      yield await pageText(pdf, number);
    }
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    throw refusal(
      (error as Error).name === 'PasswordException'
        ? 'That PDF is locked with a password. Save a copy without one first.'
        : 'That file is damaged, or is not really a PDF.',
    );
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
