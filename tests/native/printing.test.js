// Printing on a phone when the native call never settles.

import { printToFileAsync } from 'expo-print';

import { printPdf } from '@services/pdf/pdfEngine';

import { createDocument } from '../unit/support/sampleDocuments';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(() => new Promise(() => {})) }));
jest.useFakeTimers();

const startPrint = () => printPdf({ document: createDocument() }).catch((error) => error);

afterEach(async () => {
  await jest.runAllTimersAsync();
  printToFileAsync.mockClear();
});

test('a print that never settles fails with a timeout', async () => {
  const outcome = startPrint();

  await jest.runAllTimersAsync();

  expect((await outcome).message).toMatch(/did not settle/);
});

test('a second print waits for the first', async () => {
  startPrint();
  startPrint();

  await jest.advanceTimersByTimeAsync(0);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});
