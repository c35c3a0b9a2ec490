// The step in which a line's dialog shows the product library in place of its fields.

import { useState } from 'react';

import { showNotice } from '@components/common';
import { ProductPicker } from '@modules/library';

import { useBuilder } from './BuilderContext';

/** Returns { openProductStep, productStep }, where `productStep` is Dialog props while open. */
export function useProductStep(line) {
  const { commands } = useBuilder();
  const [isOpen, setIsOpen] = useState(false);

  function pickProduct(product) {
    commands.setLineProduct(line.id, product);
    setIsOpen(false);
    const hasBothUnits = Boolean(product.unitPrice && product.unit && line.unit);
    if (hasBothUnits && product.unit.toUpperCase() !== line.unit.toUpperCase()) {
      showNotice(
        `This product is priced per ${product.unit}, and the line is in ${line.unit}. Check the quantity.`,
      );
    }
  }

  const productStep = {
    title: 'Choose a product',
    subtitle: line?.text,
    scroll: false,
    onBack: () => setIsOpen(false),
    children: <ProductPicker onPick={pickProduct} />,
  };
  return {
    openProductStep: () => setIsOpen(true),
    productStep: isOpen && line ? productStep : null,
  };
}
