// The Pages tab: which pages print and in what order, and the photos on them.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, MoveControls, Row, ScrollPane, SwitchRow } from '@components/common';
import { ROUTES } from '@constants/routes';
import { SPACING } from '@constants/theme';
import { findById } from '@lib/collections';
import { arrangePages, movePage, switchPage } from '@lib/document/pages';
import { hasFixedPrice } from '@lib/pricing/methods';
import { useAccount } from '@modules/account';
import { useAttachments } from '@modules/files';
import { useCustomPages, useStandardInfo } from '@modules/library';
import { navigateToTab } from '@utils/navigateToTab';

import { usePricingActions } from '../PricingContext';
import PhotosCard from './PhotosCard';

/** Returns, by page id, why a page's switch has no effect yet. */
function usePageHints(proposal, photoIds) {
  const { company } = useAccount();
  const standardInfo = useStandardInfo();
  return {
    scope: 'Always included',
    changes: !proposal.version && 'From version 2 on',
    photos: photoIds.length === 0 && 'None chosen yet',
    standardInfo: !standardInfo.some((item) => item.enabled) && 'Turn on in the Library',
    terms: !company.termsText?.trim() && 'Add yours in Settings',
    signature: !hasFixedPrice(proposal.pricingMethod) && 'Only with a fixed price',
  };
}

function PageListCard({ proposal, photoIds }) {
  const navigation = useNavigation();
  const { saveLayout } = usePricingActions();
  const pages = arrangePages(proposal, useCustomPages());
  const hints = usePageHints(proposal, photoIds);
  const openCustomPages = () => navigateToTab(navigation, ROUTES.LIBRARY, { tab: 'customPages' });

  return (
    <Card
      title="Page order"
      icon="documents-outline"
      isList
      action={<Button variant="link" label="Custom pages" onPress={openCustomPages} />}
    >
      {pages.map(({ id, title, isEnabled }, index) => (
        <Row key={id} style={styles.row}>
          <MoveControls
            name={title}
            index={index}
            count={pages.length}
            onMove={(offset) => saveLayout(movePage(pages, index, index + offset))}
          />
          <SwitchRow
            label={title}
            hint={hints[id]}
            value={isEnabled}
            disabled={id === 'scope'}
            onChange={(isOn) => saveLayout(switchPage(pages, id, isOn))}
            style={styles.switchRow}
          />
        </Row>
      ))}
    </Card>
  );
}

export default function PagesTab({ workingCopy: { proposal } }) {
  const { attachments } = useAttachments(proposal.opportunityId);
  const photos = attachments.filter(({ kind }) => kind === 'photo').reverse();
  const photoIds = proposal.photoIds.filter((id) => findById(photos, id));
  return (
    <ScrollPane>
      <PageListCard proposal={proposal} photoIds={photoIds} />
      <PhotosCard proposal={proposal} photos={photos} photoIds={photoIds} />
    </ScrollPane>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.xs, paddingRight: SPACING.lg },
  switchRow: { flex: 1 },
});
