import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton } from '@tests/support/render-app';
import { renderTestDetail } from '@tests/support/render-history';

async function renderReportScreen() {
  const services = await renderTestDetail('canal-walk');
  await pressButton('Report');
  await enterText('Title', 'Towpath');
  return services;
}

async function shareReport() {
  await pressButton('Share PDF');
  await advanceTime(1000);
}

describe('ReportScreen', () => {
  it('shares a PDF that is named after its title', async () => {
    const { fileSharer } = await renderReportScreen();

    await shareReport();

    expect(fileSharer.sharedFiles[0].fileName).toMatch(/^Wayping-Towpath-.*\.pdf$/);
  });

  it('shares nothing when it is cancelled during printing', async () => {
    const { fileSharer, pdfPrinter } = await renderReportScreen();
    pdfPrinter.printToPdf = () => new Promise((resolve) => setTimeout(() => resolve('AAAA'), 5000));

    await shareReport();
    await pressButton('Cancel');
    await advanceTime(10_000);

    expect(fileSharer.sharedFiles).toEqual([]);
  });

  it('keeps the typed text when printing fails', async () => {
    const { pdfPrinter } = await renderReportScreen();
    pdfPrinter.printToPdf = () => Promise.reject(new Error('ENOSPC'));

    await shareReport();

    expect(screen.getByText('Couldn’t make the report')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Towpath');
  });
});
