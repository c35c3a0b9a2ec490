// Opens the camera, the photo library or the document picker, and stages the files that are valid.

import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Image } from 'react-native';

import {
  findFileProblem,
  getFileCategory,
  getNameStem,
  IMAGE_MIME_TYPES,
  needsJpegConversion,
  normalizeFileMetadata,
} from '@lib/files';
import { MAX_RECORDING_SECONDS } from '@lib/limits';
import { pickDocuments } from '@utils/pickDocuments';

import { measureAssetBytes } from './assetSize';
import { convertToJpeg } from './convertToJpeg';
import { stageFile } from './localFiles';

const MEDIA_TYPES_BY_CATEGORY = { image: 'images', video: 'videos' };
const MIME_TYPES_BY_CATEGORY = {
  image: IMAGE_MIME_TYPES,
  video: 'video/*',
  pdf: 'application/pdf',
};

const IMAGE_PICKER_OPTIONS = {
  quality: 0.8,
  // Makes iOS convert HEIC and HEVC, which a teammate's browser may not decode.
  preferredAssetRepresentationMode: 'compatible',
  // Without it, picking a video that iOS has moved to iCloud fails.
  shouldDownloadFromNetwork: true,
  videoMaxDuration: MAX_RECORDING_SECONDS,
};

function describeAsset(asset, name) {
  const { uri, mimeType } = asset;
  const metadata = normalizeFileMetadata({ name: name ?? uri.split('/').at(-1), mimeType });
  return { ...metadata, uri, sizeBytes: measureAssetBytes(asset) };
}

async function launchImagePicker(launchPicker, options) {
  const { assets } = await launchPicker({ ...IMAGE_PICKER_OPTIONS, ...options });
  return (assets ?? []).map((asset) => describeAsset(asset, asset.fileName));
}

async function launchDocumentPicker({ accept, isMultiple }) {
  const type = accept.includes('other')
    ? '*/*'
    : accept.flatMap((category) => MIME_TYPES_BY_CATEGORY[category]);
  const assets = await pickDocuments({ type, multiple: isMultiple });
  return assets.map((asset) => describeAsset(asset, asset.name));
}

const PICKERS = {
  camera: {
    requestPermission: requestCameraPermissionsAsync,
    launch: () => launchImagePicker(launchCameraAsync, { mediaTypes: ['images'] }),
  },
  video: {
    requestPermission: requestCameraPermissionsAsync,
    launch: () => launchImagePicker(launchCameraAsync, { mediaTypes: ['videos'] }),
  },
  library: {
    requestPermission: requestMediaLibraryPermissionsAsync,
    launch: ({ accept, isMultiple }) =>
      launchImagePicker(launchImageLibraryAsync, {
        mediaTypes: accept.flatMap((category) => MEDIA_TYPES_BY_CATEGORY[category] ?? []),
        allowsMultipleSelection: isMultiple,
      }),
  },
  document: { launch: launchDocumentPicker },
};

function canDecodeImage(uri) {
  return new Promise((resolve) => {
    Image.getSize(
      uri,
      () => resolve(true),
      () => resolve(false),
    );
  });
}

async function convertPickedImage({ uri, name }) {
  const metadata = { name: `${getNameStem(name)}.jpg`, mimeType: 'image/jpeg' };
  return { ...normalizeFileMetadata(metadata), ...(await convertToJpeg(uri)) };
}

/** Resolves to { file } or to { problem }. */
async function stageValidFile(pickedFile, accept) {
  const problem = findFileProblem(pickedFile, accept);
  if (problem) return { problem };
  if (getFileCategory(pickedFile) === 'image' && !(await canDecodeImage(pickedFile.uri))) {
    return {
      problem: `“${pickedFile.name}” can’t be opened. Save it as a JPEG or PNG and try again.`,
    };
  }
  try {
    const source = needsJpegConversion(pickedFile)
      ? await convertPickedImage(pickedFile)
      : pickedFile;
    return { file: await stageFile(source) };
  } catch (error) {
    console.warn(`Staging ${pickedFile.uri} failed:`, error);
    return {
      problem: `“${pickedFile.name}” wasn’t saved. Free some space on this device and try again.`,
    };
  }
}

/**
 * `source` is a key of PICKERS, and `accept` lists file categories. Resolves to { files, problems,
 * isDenied }: the staged FileRefs, a message for each refused file, and the permission's outcome.
 */
export async function pickFiles(source, { accept, isMultiple }) {
  const { requestPermission, launch } = PICKERS[source];
  const isDenied = Boolean(requestPermission) && !(await requestPermission()).granted;
  const pickedFiles = isDenied ? [] : await launch({ accept, isMultiple });

  const outcomes = [];
  for (const pickedFile of pickedFiles) outcomes.push(await stageValidFile(pickedFile, accept));
  return {
    files: outcomes.flatMap(({ file }) => file ?? []),
    problems: outcomes.flatMap(({ problem }) => problem ?? []),
    isDenied,
  };
}
