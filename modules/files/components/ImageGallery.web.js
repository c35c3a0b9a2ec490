// Full-screen images in browsers, where the arrow keys also change the image.

import { useEffect, useState } from 'react';

import ButtonGallery from './ButtonGallery';

const OFFSETS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

export default function ImageGallery({ initialIndex, ...galleryProps }) {
  const [index, setIndex] = useState(initialIndex);

  useEffect(() => {
    const handleKeyDown = ({ key }) => setIndex((value) => value + (OFFSETS_BY_KEY[key] ?? 0));
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);

  return <ButtonGallery index={index} onIndexChange={setIndex} {...galleryProps} />;
}
