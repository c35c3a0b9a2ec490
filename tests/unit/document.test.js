// The proposal document: its content, its pages and its schema.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';
import * as v from 'valibot';

import { calculateContrast, deriveBrandPalette } from '../../lib/document/brandColor.js';
import { DOCUMENT_SCHEMA, IMAGES_SCHEMA } from '../../lib/document/documentSchema.js';
import { arrangePages, movePage, switchPage } from '../../lib/document/pages.js';
import { listDocumentFiles } from '../../lib/document/traversal.js';
import { PRICING_METHODS } from '../../lib/pricing/methods.js';
import { assertProperty } from './support/amounts.js';
import {
  createDocument,
  createFileRef,
  createPricedWorkingCopy,
  createVersion,
  createWorkingCopy,
} from './support/sampleDocuments.js';

const listIds = (items) => items.map((item) => item.id);

describe('content', () => {
  for (const method of PRICING_METHODS) {
    const document = createDocument({ workingCopy: createPricedWorkingCopy(method) });

    test(`a ${method} document passes the schema unchanged`, () => {
      assert.deepEqual(v.parse(DOCUMENT_SCHEMA, JSON.parse(JSON.stringify(document))), document);
    });

    test(`a ${method} document holds no cost or markup`, () => {
      assert.doesNotMatch(JSON.stringify(document), /612\.34|37\.5|markup|cost/i);
    });
  }

  test('the none method holds no amount, even in the changes since a priced version', () => {
    const workingCopy = createPricedWorkingCopy('none');
    workingCopy.lines[1].text = 'Backsplash – glass';
    const document = createDocument({
      workingCopy,
      previousVersion: createVersion(createDocument()),
    });
    assert.ok(listIds(document.pages).includes('changes'));
    assert.doesNotMatch(JSON.stringify(document), /\d\.\d\d|\$/);
  });

  test("the proposal's tax rate overrides the company's", () => {
    const workingCopy = createWorkingCopy({ prices: [{ id: 'proposal', taxRatePct: '0' }] });
    assert.equal(createDocument({ workingCopy }).pricing.taxRatePct, '0');
  });

  test('a section without lines is omitted', () => {
    const workingCopy = createWorkingCopy();
    workingCopy.lines.pop();
    assert.deepEqual(listIds(createDocument({ workingCopy }).groups[0].sections), ['demolition']);
  });

  test('a priced section without lines is kept', () => {
    const workingCopy = { ...createPricedWorkingCopy('per_section'), lines: [] };
    assert.deepEqual(listIds(createDocument({ workingCopy }).groups[0].sections), [
      'demolition',
      'tile',
    ]);
  });

  test('an exclusion is listed once, and not at all when removed', () => {
    const clause = { sectionId: 'tile', kind: 'exclusion', text: 'Tile sealing not included' };
    const clauses = [
      { ...clause, id: 'a' },
      { ...clause, id: 'b' },
      { ...clause, id: 'c', text: 'Permits', removed: true },
    ];
    assert.deepEqual(createDocument({ workingCopy: createWorkingCopy({ clauses }) }).exclusions, [
      clause.text,
    ]);
  });

  test('a photo that is also on the cover is listed once among the files', () => {
    const document = createDocument({
      workingCopy: createWorkingCopy({
        proposal: { photoIds: ['sink', 'deleted'], coverPhotoId: 'sink' },
      }),
      attachments: [{ id: 'sink', kind: 'photo', file: createFileRef('sink-file') }],
      company: { logo: createFileRef('logo') },
    });
    assert.deepEqual(listIds(listDocumentFiles(document)), ['logo', 'sink-file']);
  });
});

describe('pages', () => {
  const intro = { id: 'a', kind: 'intro', title: 'Hello', body: 'Dear {client}, and {Client}' };

  test('a proposal without any setup has a cover, an intro, the scope and a signature', () => {
    assert.deepEqual(listIds(createDocument().pages), ['cover', 'intro', 'scope', 'signature']);
  });

  test('a ballpark has no signature block', () => {
    const { pages } = createDocument({ workingCopy: createPricedWorkingCopy('ballpark') });
    assert.deepEqual(listIds(pages), ['cover', 'intro', 'scope']);
  });

  test("the client's name is inserted literally", () => {
    const { pages } = createDocument({
      customPages: [intro],
      opportunity: { clientName: 'A$& B' },
    });
    assert.equal(pages[1].body, 'Dear A$& B, and A$& B');
  });

  test('a second intro is off until it is switched on', () => {
    const customPages = [intro, { ...intro, id: 'b' }];
    const pages = arrangePages({}, customPages);
    const switchedPages = arrangePages(switchPage(pages, 'custom:b', true), customPages);
    assert.deepEqual([pages.at(-1).isEnabled, switchedPages.at(-1).isEnabled], [false, true]);
  });

  test('the scope cannot be hidden', () => {
    const pages = arrangePages({ hiddenPages: ['scope', 'cover'] }, []);
    assert.deepEqual(listIds(pages.filter((page) => !page.isEnabled)), ['cover']);
  });

  test('a moved page prints at its new index', () => {
    const workingCopy = createWorkingCopy({ proposal: movePage(arrangePages({}, []), 1, 3) });
    assert.deepEqual(listIds(createDocument({ workingCopy }).pages), [
      'cover',
      'scope',
      'intro',
      'signature',
    ]);
  });

  test('a deleted custom page is dropped from the order', () => {
    assert.equal(arrangePages({ pageOrder: ['custom:deleted', 'scope'] }, [])[0].id, 'scope');
  });
});

describe('the schema rejects', () => {
  const mutations = {
    'an unknown field': (document) => Object.assign(document.groups[0], { cost: '1.00' }),
    'a negative price': (document) => Object.assign(document.pricing, { lumpSum: '-1.00' }),
    'a tax rate over 30': (document) => Object.assign(document.pricing, { taxRatePct: '31' }),
    'amounts under the none method': (document) =>
      Object.assign(document.pricing, { method: 'none' }),
    'a brand color that is not a hex color': (document) =>
      Object.assign(document.company, { brandColor: 'red;}' }),
    'a date that does not exist': (document) => Object.assign(document, { date: '2027-02-30' }),
    'a page list without the scope': (document) => Object.assign(document, { pages: [] }),
  };
  for (const [description, mutate] of Object.entries(mutations)) {
    test(description, () => {
      const document = createDocument();
      mutate(document);
      assert.equal(v.safeParse(DOCUMENT_SCHEMA, document).success, false);
    });
  }

  test('an image that is not a data URI', () => {
    assert.equal(v.is(IMAGES_SCHEMA, { logo: 'logo.png' }), false);
  });
});

test('text is legible with any brand color', () => {
  assertProperty(fc.nat(0xffffff), (value) => {
    const { fill, textOnFill, text } = deriveBrandPalette(
      `#${value.toString(16).padStart(6, '0')}`,
    );
    assert.ok(calculateContrast(fill, textOnFill) >= 4.5);
    assert.ok(calculateContrast(text, '#F1F5F9') >= 4.5);
  });
});
