// The Company profile route, with the logo handled by the files module.

import { StyleSheet } from 'react-native';

import { showUndo } from '@components/common';
import { getCompanyPath } from '@lib/documentPaths';
import { CompanyProfileView, LogoField, useAccount } from '@modules/account';
import { FilePickerButtons, FileThumbnail, saveFile } from '@modules/files';

export default function CompanyProfileScreen() {
  const { id, logo } = useAccount().company;

  function saveLogo(file, previousFile) {
    saveFile({ path: getCompanyPath(id), field: 'logo', kind: 'logo', file, previousFile });
  }

  function removeLogo() {
    saveLogo(null, logo);
    showUndo('Logo removed.', () => saveLogo(logo, null));
  }

  const logoField = (
    <LogoField
      preview={
        logo && <FileThumbnail file={logo} contentFit="contain" style={StyleSheet.absoluteFill} />
      }
      picker={<FilePickerButtons accept={['image']} onPick={([file]) => saveLogo(file, logo)} />}
      onRemove={removeLogo}
    />
  );
  return <CompanyProfileView logoField={logoField} />;
}
