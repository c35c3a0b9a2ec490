// The Library on a phone: its editors, the product cache, and importing and exporting files.

import { PDFDocument } from '@cantoo/pdf-lib';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import { readDeviceFileText } from '@services/deviceFiles';

import { buildUser } from '../../dev/seed/userBuilder';
import { buildLibraryDocuments, SAMPLE_PRODUCT } from '../support/libraryItems';
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/viewports';
import { createWorkbook } from '../support/workbooks';
import { renderApp, setConnection } from './renderApp';
import { pressButton } from './support/buttons';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function openProducts(products) {
  const { user } = buildUser();
  const documents = buildLibraryDocuments(user, 'products', products);
  return renderApp({ path: '/library', user, documents });
}

function mockPickedFile(name, contents, mimeType) {
  const file = new File(Paths.cache, name);
  file.write(contents);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name, mimeType }] });
}

async function pickPriceList(name, contents) {
  mockPickedFile(name, contents);
  await renderApp({ path: '/library/import' });
  await pressButton('Choose a file');
}

test.each([
  ['products', 'New product', 'Name is required.'],
  ['presets', 'New preset', 'Add at least one line.'],
  ['tradeModules', 'New trade module', 'Add at least one item.'],
  ['keywordRules', 'New rule', 'Keyword is required.'],
  ['standardInfo', 'New standard info', 'Text is required.'],
  ['customPages', 'New page', 'Add a PDF or an image.'],
])('the %s editor says what a blank form lacks', async (tab, buttonLabel, expectedMessage) => {
  await renderApp({ path: `/library?tab=${tab}` });
  await pressButton(buttonLabel);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a product created offline is listed at once', async () => {
  await openProducts([]);
  await setConnection(false);

  await pressButton('New product');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Bar sink');
  await pressButton('Save');

  expect(await screen.findByText('Bar sink')).toBeOnTheScreen();
});

test('a product without a price says so in its row', async () => {
  await openProducts([{ ...SAMPLE_PRODUCT, unitPrice: null }]);

  expect(await screen.findByText('No price')).toBeOnTheScreen();
});

test('products are cached in a device file and not in AsyncStorage', async () => {
  const newestProduct = { ...SAMPLE_PRODUCT, name: 'Newest product' };
  const { user } = await openProducts([{ ...SAMPLE_PRODUCT, updatedAt: 1 }, newestProduct]);
  const readStorage = async () =>
    String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  // Only the newest product, the result of the change listener, passes through sync.
  await waitFor(async () => expect(await readStorage()).toContain('Newest product'));

  expect(await readStorage()).not.toContain('Bar faucet');
  expect(await readDeviceFileText(user.userId, 'cache/products-own.json')).toContain('Bar faucet');
});

test('sharing a product on the free plan opens the upsell', async () => {
  await openProducts([SAMPLE_PRODUCT]);
  await pressButton(/Bar faucet/);

  fireEvent(await screen.findByLabelText('Share with my team'), 'valueChange', true);

  expect(await screen.findByText(/Sharing products is part of Pro/)).toBeOnTheScreen();
});

test('deleting all products can be undone', async () => {
  await openProducts([SAMPLE_PRODUCT, { ...SAMPLE_PRODUCT, name: 'Door', sku: '' }]);
  await pressButton('Product actions');
  await pressButton(/Delete 2 products/);
  await screen.findByText('No products yet');

  await pressButton('Undo');

  expect(await screen.findByRole('heading', { name: '2 products' })).toBeOnTheScreen();
});

test('an untitled custom page is named after its file', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Five stars');
  mockPickedFile('reviews.pdf', await pdf.save(), 'application/pdf');
  await renderApp({ path: '/library?tab=customPages' });
  await pressButton('New page');

  await pressButton('Files');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue('reviews'));
});

test('unsaved text beside the list survives a tap on another row and a rotation', async () => {
  const { user } = buildUser();
  const rule = { keyword: 'sauna', kind: 'note', text: 'Heater by owner' };
  const documents = buildLibraryDocuments(user, 'keywordRules', [rule]);
  await renderApp({
    path: '/library?tab=keywordRules',
    user,
    documents,
    viewport: TABLET_VIEWPORT,
  });
  await pressButton(/^sauna/);
  fireEvent.changeText(await screen.findByLabelText('Text'), 'Heater by others');

  await pressButton(/Tile sealing not included/);
  await pressButton('Keep editing');
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...PHONE_VIEWPORT } }));

  expect(screen.queryByLabelText('Search keyword rules')).toBeNull();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Heater by others');
});

test('a Windows-1252 list is read although the phone’s TextDecoder has only UTF-8', async () => {
  const bytes = Uint8Array.from('name,price\nCaf\xe9 table,10', (character) =>
    character.charCodeAt(0),
  );

  await pickPriceList('prices.csv', bytes);

  expect(await screen.findByText('Café table')).toBeOnTheScreen();
});

test('a large workbook is read although the phone has no Worker', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => [
    `Copper pipe ${index}`,
    `P-${index}`,
    2.5,
  ]);

  await pickPriceList(
    'prices.xlsx',
    createWorkbook({ Prices: [['Name', 'SKU', 'Price'], ...rows] }),
  );

  expect(await screen.findByRole('button', { name: 'Import 5,000 products' })).toBeEnabled();
});

test('an unreadable file gives the reason and nothing to import', async () => {
  await pickPriceList('truncated.csv', new TextEncoder().encode('name,price\nTape,1\n"Door'));

  expect(await screen.findByText(/Row 3 .* never closed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('an export opens the share sheet with a CSV file', async () => {
  await openProducts([SAMPLE_PRODUCT]);

  await pressButton('Product actions');
  await pressButton(/Export 1 product/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain(
    '"Bar faucet","BF-1","EA","129.00"',
  );
});
