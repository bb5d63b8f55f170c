import {generatePDF} from 'react-native-html-to-pdf';
import {pdfRenderer} from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

beforeEach(() => {
  generatePDF.mockReset().mockResolvedValue({filePath: '/cache/PDF_1.pdf'});
});

test('asks for white A4 without padding, in a temporary file', async () => {
  await pdfRenderer.renderPdf('<p>Invoice</p>');

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Invoice</p>',
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('resolves to the path of the file', async () => {
  expect(await pdfRenderer.renderPdf('<p></p>')).toBe('/cache/PDF_1.pdf');
});

test('starts a second conversion only after the first has finished', async () => {
  const events = [];
  generatePDF.mockImplementation(async ({html}) => {
    events.push(`start ${html}`);
    await jest.advanceTimersByTimeAsync(100);
    events.push(`finish ${html}`);
    return {filePath: html};
  });

  await Promise.all([pdfRenderer.renderPdf('A'), pdfRenderer.renderPdf('B')]);

  expect(events).toEqual(['start A', 'finish A', 'start B', 'finish B']);
});
