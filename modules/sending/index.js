// Sending: the preview, sends, frozen versions and the client's answer.

export { default as PreviewView } from './PreviewView';
export { SEND_JOB_TYPE } from './sendService';
export { default as SigningView } from './SigningView';
export { default as VersionList } from './VersionList';
export { default as VersionView } from './VersionView';
