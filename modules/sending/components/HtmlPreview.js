// A proposal as HTML, shown while its PDF is out of reach.

import { useEffect, useMemo, useState } from 'react';

import { HtmlViewer } from '@components/common';
import { useServices } from '@contexts/ServicesContext';
import { renderProposalHtml } from '@lib/document/html/proposalHtml';
import { listDocumentFiles } from '@lib/document/traversal';
import { loadPrintFiles } from '@modules/files';

export default function HtmlPreview({ document }) {
  const services = useServices();
  const [images, setImages] = useState({});
  const html = useMemo(() => renderProposalHtml(document, { images }), [document, images]);

  useEffect(() => {
    if (listDocumentFiles(document).length === 0) return undefined;
    let isCurrent = true;
    loadPrintFiles(document, services).then((files) => isCurrent && setImages(files.images));
    return () => {
      isCurrent = false;
    };
  }, [document, services]);

  return <HtmlViewer html={html} label="Proposal preview" />;
}
