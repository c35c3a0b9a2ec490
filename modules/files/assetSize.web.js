// Measures a picked asset in browsers.

export function measureAssetBytes(asset) {
  return asset.file.size;
}
