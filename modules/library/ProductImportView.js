// Imports a supplier's price list: choose a file, correct its columns, check the preview, import.

import { useNavigation } from '@react-navigation/native';

import { Banner, Button, EmptyState, Screen, Text } from '@components/common';
import { ROUTES } from '@constants/routes';
import { formatCount } from '@lib/counts';
import { MAX_PRICE_LIST_ROW_COUNT } from '@lib/limits';
import { getTabRoute, navigateToTab } from '@utils/navigateToTab';

import ColumnsCard from './priceList/ColumnsCard';
import ImportPreview from './priceList/ImportPreview';
import { useProductImport } from './priceList/useProductImport';
import ProductTaskCard from './products/ProductTaskCard';
import { useBulkBlocker } from './products/useBulkActions';

const INTRODUCTION = `Choose a CSV or Excel (.xlsx) file with up to ${formatCount(MAX_PRICE_LIST_ROW_COUNT, 'row')}. Products you already have are matched by SKU or name, and you see every change before it’s saved.`;

function ImportFooter({ writeCount, importAction }) {
  const blocker = useBulkBlocker();
  if (importAction.isBusy) return <ProductTaskCard />;
  return (
    <>
      {blocker && (
        <Text role="status" variant="caption" align="center">
          {blocker}
        </Text>
      )}
      <Button
        label={
          writeCount > 0 ? `Import ${formatCount(writeCount, 'product')}` : 'Nothing to import'
        }
        disabled={writeCount === 0 || blocker !== null}
        onPress={importAction.run}
      />
    </>
  );
}

export default function ProductImportView() {
  const navigation = useNavigation();
  const { priceList, setPriceList, preview, pickAction, importAction } = useProductImport({
    // The import goes on if the user leaves this screen.
    onImported: () => navigation.isFocused() && navigateToTab(navigation, ROUTES.LIBRARY),
  });

  return (
    <Screen
      title="Import products"
      scroll
      backTo={getTabRoute(ROUTES.LIBRARY)}
      footer={
        preview ? (
          <ImportFooter writeCount={preview.writeCount} importAction={importAction} />
        ) : (
          <Button label="Choose a file" isBusy={pickAction.isBusy} onPress={pickAction.run} />
        )
      }
    >
      <Banner tone="danger" message={pickAction.errorMessage} />
      {preview ? (
        <>
          <ColumnsCard
            priceList={priceList}
            disabled={importAction.isBusy}
            onChange={setPriceList}
            onPickFile={pickAction.run}
          />
          <Banner tone="warning" message={preview.fileProblem} />
          {!preview.fileProblem && <ImportPreview preview={preview} />}
        </>
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="Bring in a price list"
          hint={INTRODUCTION}
        />
      )}
    </Screen>
  );
}
