// A ScrollView that keeps the focused field clear of the keyboard and the Screen's footer.

import { use } from 'react';

import { SIZES } from '@constants/theme';

import { FooterHeightContext } from './contexts';
import { KeyboardAwareScrollView } from './keyboardViews';

export default function KeyboardScrollView(scrollViewProps) {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      bottomOffset={footerHeight + SIZES.control}
      {...scrollViewProps}
    />
  );
}
