// Files: picking, staging, uploading, viewing and printing them, and an opportunity's attachments.

export { default as AttachmentsPanel } from './AttachmentsPanel';
export { default as FilesHost } from './FilesHost';
export { default as FilePickerButtons } from './components/FilePickerButtons';
export { default as FileSummary } from './components/FileSummary';
export { default as FileThumbnail } from './components/FileThumbnail';
export { default as FileViewer } from './components/FileViewer';
export { addAttachment } from './attachmentService';
export { deleteDocumentWithFile, saveFile } from './fileDocuments';
export { clearViewedFiles, readFileBytes } from './localFiles';
export { loadPrintFiles } from './printFiles';
export { enqueueUpload, UPLOAD_TIMEOUT_MS, uploadStagedFile } from './uploads';
export { useAttachments } from './useAttachments';
export { useOfflineFiles } from './useOfflineFiles';
export { useFileLoader } from './useFileLoader';
