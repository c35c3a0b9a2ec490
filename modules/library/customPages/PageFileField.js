// A form control for a custom page's file. It refuses a PDF that cannot be merged, with the reason.

import { useState } from 'react';

import { FieldFrame, IconButton } from '@components/common';
import { useServices } from '@contexts/ServicesContext';
import { FilePickerButtons } from '@modules/files';

import { findPageFileProblem } from './customPageService';
import PageFileSummary from './PageFileSummary';

export default function PageFileField({ label, hint, accept, value, error, onChange, onPick }) {
  const services = useServices();
  const [problem, setProblem] = useState(null);

  async function acceptFile([file]) {
    const fileProblem = await findPageFileProblem(file, services);
    setProblem(fileProblem);
    if (fileProblem) return;
    onChange(file);
    onPick(file);
  }

  return (
    <FieldFrame label={label} hint={hint} error={problem ?? error}>
      {value ? (
        <PageFileSummary file={value}>
          <IconButton icon="close" label={`Remove ${value.name}`} onPress={() => onChange(null)} />
        </PageFileSummary>
      ) : (
        <FilePickerButtons accept={accept} onPick={acceptFile} />
      )}
    </FieldFrame>
  );
}
