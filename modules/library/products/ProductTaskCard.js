// The progress of the running bulk change to products, if there is one.

import { useStore } from 'zustand';

import { ProgressCard } from '@components/common';

import { productStore } from './productStore';

export default function ProductTaskCard({ isFloating }) {
  const task = useStore(productStore, (state) => state.task);
  return task && <ProgressCard {...task} detail="Keep Miterline open." isFloating={isFloating} />;
}
