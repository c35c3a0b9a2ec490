// Reads the bytes at a blob: or HTTP URL in browsers.

export { fetchFileBytes as readUriBytes } from './fetchFile';
