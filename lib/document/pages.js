// The pages that a proposal can have, their order, and which of them are switched on.

export const PAGE_TITLES = {
  cover: 'Cover page',
  intro: 'Intro page',
  changes: 'What changed',
  scope: 'Scope and price',
  photos: 'Job photos',
  standardInfo: 'Standard info',
  terms: 'Terms',
  signature: 'Signature',
};

export const DEFAULT_PAGE_ORDER = Object.keys(PAGE_TITLES);

function compareCustomPages(left, right) {
  return left.id < right.id ? -1 : 1;
}

// The first custom cover and the first custom intro supply the content of the built-in pages.
function listAvailablePages(customPages) {
  const sortedPages = [...customPages].sort(compareCustomPages);
  const builtInPages = DEFAULT_PAGE_ORDER.map((kind) => ({
    id: kind,
    kind,
    title: PAGE_TITLES[kind],
    customPage: sortedPages.find((customPage) => customPage.kind === kind) ?? null,
  }));
  const additionalPages = sortedPages
    .filter((customPage) => !builtInPages.some((page) => page.customPage === customPage))
    .map((customPage) => ({
      id: `custom:${customPage.id}`,
      kind: customPage.kind,
      title: customPage.title || customPage.file?.name || 'Custom page',
      customPage,
    }));
  return [...builtInPages, ...additionalPages];
}

/**
 * Returns [{ id, kind, title, customPage, isEnabled }] in print order. A page that `pageOrder`
 * lacks comes last, and is enabled unless it is an alternative cover or intro.
 */
export function arrangePages({ pageOrder = [], hiddenPages = [] }, customPages) {
  const pages = listAvailablePages(customPages);
  const orderedIds = [...new Set([...pageOrder, ...pages.map((page) => page.id)])];

  const isEnabled = ({ id, kind }) => {
    const isAlternative = id !== kind && kind !== 'upload';
    if (isAlternative && !pageOrder.includes(id)) return false;
    return kind === 'scope' || !hiddenPages.includes(id);
  };

  return orderedIds
    .flatMap((id) => pages.filter((page) => page.id === id))
    .map((page) => ({ ...page, isEnabled: isEnabled(page) }));
}

function toArrangement(pages) {
  return {
    pageOrder: pages.map((page) => page.id),
    hiddenPages: pages.filter((page) => !page.isEnabled).map((page) => page.id),
  };
}

/** Returns the { pageOrder, hiddenPages } of `pages` with one page switched on or off. */
export function switchPage(pages, pageId, isEnabled) {
  return toArrangement(pages.map((page) => (page.id === pageId ? { ...page, isEnabled } : page)));
}

/** Returns the { pageOrder, hiddenPages } of `pages` with one page moved to `targetIndex`. */
export function movePage(pages, sourceIndex, targetIndex) {
  const movedPages = pages.filter((_, index) => index !== sourceIndex);
  movedPages.splice(targetIndex, 0, pages[sourceIndex]);
  return toArrangement(movedPages);
}
