// Full-screen images on phones and tablets: with swiping where that fits the window, else buttons.

import { useState } from 'react';
import { Dimensions } from 'react-native';

import ButtonGallery from './ButtonGallery';
import SwipeGallery from './SwipeGallery';

// react-native-image-viewing measures the screen once, at import. At any other width, as on a
// rotated tablet, it misplaces its pages and reports the index of another image.
const LAUNCH_SCREEN_WIDTH = Math.round(Dimensions.get('screen').width);

const hasLaunchWidth = () => Math.round(Dimensions.get('window').width) === LAUNCH_SCREEN_WIDTH;

export default function ImageGallery({ initialIndex, ...galleryProps }) {
  const [canSwipe] = useState(hasLaunchWidth);
  const [index, setIndex] = useState(initialIndex);

  if (canSwipe) return <SwipeGallery initialIndex={initialIndex} {...galleryProps} />;
  return <ButtonGallery index={index} onIndexChange={setIndex} {...galleryProps} />;
}
