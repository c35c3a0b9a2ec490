// Prints proposals with Chromium and reads the pages and text of the resulting PDFs.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { findColorBounds } from '../support/pdfPixels.js';
import { createOneLineWorkingCopy, printProposal } from './support/printing.js';
import {
  createDocument,
  createPresetScope,
  createPricedWorkingCopy,
  createVersion,
  createWorkingCopy,
  EXTRA_PAGE_IDS,
} from './support/sampleDocuments.js';

describe('page breaks', () => {
  test('one line without extra pages is one page', async () => {
    const { pages } = await printProposal({ workingCopy: createOneLineWorkingCopy('Regrout') });
    assert.equal(pages.length, 1);
  });

  test('a cover, an intro and a short scope are three pages with margins', async () => {
    const { bytes, pages } = await printProposal({ workingCopy: createWorkingCopy() });
    assert.equal(pages.length, 3);
    for (const pageNumber of [1, 2, 3]) {
      const bounds = await findColorBounds(bytes, { pageNumber, color: 'nonWhite' });
      assert.ok(
        bounds.left >= 50 && bounds.right <= 562 && bounds.top >= 40 && bounds.bottom <= 770,
        JSON.stringify(bounds),
      );
    }
  });

  test('names of the maximum length keep the cover on one page', async () => {
    const name = 'Wainscot '.repeat(22);
    const { pages } = await printProposal({
      workingCopy: createOneLineWorkingCopy('Regrout', { title: name }),
      opportunity: { clientName: name, address: name },
      company: { name, address: name },
    });
    assert.match(pages[1], /Thank you for the opportunity/);
  });

  test('each of 90 lines of free text prints exactly once', async () => {
    const steps = Array.from({ length: 90 }, (_, index) => `Step ${index + 1}: set the tile`);
    const { text } = await printProposal({
      workingCopy: createOneLineWorkingCopy(steps.join('\n')),
    });
    assert.deepEqual(text.match(/Step \d+: set the tile/g), steps);
  });

  test("a long scope keeps each section's name with its first line", async () => {
    const scope = createPresetScope(['kitchen', 'bathroom', 'adu']);
    const { pages } = await printProposal({ workingCopy: createWorkingCopy(scope) });
    for (const { id, name } of scope.sections) {
      const expected = `${name} ${scope.lines.find((line) => line.sectionId === id).itemLabel}`;
      assert.ok(
        pages.some((page) => page.includes(expected)),
        expected,
      );
    }
  });
});

describe('text', () => {
  test('markup characters print as typed in every field', async () => {
    const typed = '36" vanity & top <owner supplies>';
    const fieldNames = [
      'title',
      'line',
      'group',
      'note',
      'upgrade',
      'payment',
      'client',
      'company',
      'terms',
      'info',
    ];
    const values = Object.fromEntries(fieldNames.map((name) => [name, `${name} ${typed}`]));
    const { text } = await printProposal({
      workingCopy: {
        ...createOneLineWorkingCopy(values.line, { title: values.title }),
        groups: [{ id: 'kitchen', name: values.group }],
        clauses: [{ id: 'rule', kind: 'note', text: values.note }],
        prices: [
          { id: 'proposal', payments: [{ label: values.payment, basis: 'percent', value: '100' }] },
          { id: 'upgrade', kind: 'upgrade', title: values.upgrade, amount: '1' },
        ],
      },
      opportunity: { clientName: values.client },
      company: { name: values.company, termsText: values.terms },
      standardInfo: [{ title: 'Hours', body: values.info, enabled: true }],
    });
    assert.deepEqual(
      Object.values(values).filter((value) => !text.includes(value)),
      [],
    );
  });

  test('a name in four scripts is in the footer of every page', async () => {
    const clientName = 'Nguyễn 王 Иванова שרה';
    const { pages } = await printProposal({ opportunity: { clientName } });
    for (const page of pages) {
      const footer = page.slice(page.lastIndexOf('Proposal 270108-K7Q'));
      assert.deepEqual(
        clientName.split(' ').filter((word) => !footer.includes(word)),
        [],
        footer,
      );
    }
  });

  test('a tax rate prints with three decimals', async () => {
    const { text } = await printProposal({ company: { taxRatePct: '8.875' } });
    assert.match(text, /Tax \(8\.875%\) \$355\.00 Total \$4,355\.00/);
  });

  test('the odd cent goes to the first of two equal payments', async () => {
    const workingCopy = createPricedWorkingCopy('lump_sum');
    workingCopy.prices[0].lumpSum = '1000.01';
    const { text } = await printProposal({ workingCopy, company: { taxRatePct: '0' } });
    assert.match(text, /Deposit 50% \$500\.01 On completion 50% \$500\.00/);
  });

  const expectedPrices = {
    per_product: /Kitchen \$5,000\.00/,
    per_section: /Demolition \$1,000\.00.* Tile and Stone \$2,500\.50.* Total \$3,780\.54/,
    ballpark: /before tax \$15,000\.00 – \$20,000\.00/,
    none: /^[^$%]+$/,
  };
  for (const [method, expected] of Object.entries(expectedPrices)) {
    test(`${method} prints its own prices`, async () => {
      const { text } = await printProposal({ workingCopy: createPricedWorkingCopy(method) });
      assert.match(text, expected);
    });
  }

  test('a change order prints the difference in price', async () => {
    const { pages } = await printProposal({
      workingCopy: createPricedWorkingCopy('per_product'),
      previousVersion: createVersion(createDocument(), 'accepted'),
    });
    assert.match(pages[2], /Change order .* Difference \+\$1,080\.00 New total \$5,400\.00/);
  });

  test('a signed copy records the acceptance, even with the signature block off', async () => {
    const workingCopy = createPricedWorkingCopy('lump_sum');
    workingCopy.proposal.hiddenPages = EXTRA_PAGE_IDS;
    const acceptance = {
      signerName: 'Dana Q. Sample',
      signature: { kind: 'drawn', path: 'M10 10L500 150' },
      acceptedOn: 'January 9, 2027',
      upgradeIds: ['lighting'],
      documentHash: 'abc123',
    };
    const { text } = await printProposal({ workingCopy }, { acceptance });
    assert.match(
      text,
      /Dana Q\. Sample .*January 9, 2027 .*\$5,292\.00 .*Under-cabinet lighting .*abc123/,
    );
  });
});
